import Flatbush from "flatbush";
import { boundsOfEdges, EDGES_PER_BOX } from "../graph/edge-bounds";
import type { GraphData, Network } from "../graph/graph-data";

/** Adds what every search needs, which is enough for a cut-out on a phone. */
export function indexNetwork(network: Network): GraphData {
  return {
    ...network,
    ...listArcs(network.edges.junctions, network.junctionIds.length),
    tree: new Uint8Array(indexEdges(network, EDGES_PER_BOX)?.data ?? new ArrayBuffer(0)),
  };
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

export function indexEdges(network: Network, edgesPerBox: number): Flatbush | undefined {
  const count = network.edges.kinds.length;
  if (count === 0) return undefined;
  const tree = new Flatbush(Math.ceil(count / edgesPerBox), undefined, Int32Array);
  for (let first = 0; first < count; first += edgesPerBox) {
    tree.add(...boundsOfEdges(network, first, Math.min(count, first + edgesPerBox)));
  }
  tree.finish();
  return tree;
}
