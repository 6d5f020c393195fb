import Flatbush from "flatbush";
import { Graph } from "../graph/graph";
import type { GraphData, Network } from "../graph/graph-data";
import { NO_LIMITS } from "../profiles/exclusion";
import { LANDMARK_SETS } from "../profiles/profiles";
import { costsFor, landmarkKey } from "../profiles/traveller-costs";
import { measureLandmarks } from "../search/landmarks";

/** Adds what every search needs, which is enough for a cut-out on a phone. */
export function indexWithoutLandmarks(network: Network): GraphData {
  return {
    ...network,
    ...listArcs(network.edges.junctions, network.junctionIds.length),
    tree: new Uint8Array(indexEdges(network)?.data ?? new ArrayBuffer(0)),
    landmarks: [],
  };
}

/** Also adds the landmarks that speed up long searches. */
export function indexNetwork(network: Network, progress?: (fraction: number) => void): GraphData {
  const data = indexWithoutLandmarks(network);
  const graph = new Graph(data);
  const landmarks = LANDMARK_SETS.map(({ profiles, count }, done) => {
    progress?.(done / LANDMARK_SETS.length);
    const costs = profiles.map((profile) => costsFor(graph, { profile, ...NO_LIMITS, day: null }));
    return { key: landmarkKey(profiles), ...measureLandmarks(graph, costs, count) };
  });
  return { ...data, landmarks };
}

/** Sorts the arcs by the junction at which they start. */
export function listArcs(junctions: Uint32Array, junctionCount: number): Pick<GraphData, "firstArcs" | "arcs"> {
  const firstArcs = new Uint32Array(junctionCount + 1);
  for (const junction of junctions) firstArcs[junction]!++;
  for (let junction = 1; junction <= junctionCount; junction++) firstArcs[junction]! += firstArcs[junction - 1]!;
  const arcs = new Uint32Array(junctions.length);
  for (let arc = junctions.length - 1; arc >= 0; arc--) arcs[--firstArcs[junctions[arc]!]!] = arc;
  return { firstArcs, arcs };
}

export function indexEdges({ edges, points: { lats, lons } }: Network): Flatbush | undefined {
  if (edges.kinds.length === 0) return undefined;
  const tree = new Flatbush(edges.kinds.length, undefined, Int32Array);
  for (let arc = 0; arc < edges.points.length; arc += 2) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let point = edges.points[arc]!; point <= edges.points[arc + 1]!; point++) {
      west = Math.min(west, lons[point]!);
      south = Math.min(south, lats[point]!);
      east = Math.max(east, lons[point]!);
      north = Math.max(north, lats[point]!);
    }
    tree.add(west, south, east, north);
  }
  tree.finish();
  return tree;
}
