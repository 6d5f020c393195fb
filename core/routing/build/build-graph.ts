import { lerp } from "../../math/interpolate";
import { packTexts, textAt } from "../../places/text-column";
import type { Terrain } from "../../terrain/terrain";
import type { EdgeFacts } from "../edge-facts";
import { Graph } from "../graph/graph";
import type { GraphData, Network, WholeNumbers } from "../graph/graph-data";
import { Kinds } from "./catalogue";
import { cutEdges } from "./cut-edges";
import type { Draft } from "./draft";
import { Glaciers, type Outline } from "./glaciers";
import { addHeights } from "./heights";
import { buildHierarchy } from "./hierarchy";
import { indexEdges, indexNetwork } from "./index-network";
import { addNetworkFacts } from "./network-facts";
import { selectEdges } from "./select-edges";
import { addSlopeFacts } from "./slope-facts";
import type { WayStore } from "./way-store";

export interface Landscape {
  terrain: Terrain;
  glaciers: readonly Outline[];
}

/** Empties the store. No step holds on to what the one before it made, since each takes gigabytes for the Alps. */
export function buildGraph(store: WayStore, landscape: Landscape, progress?: (fraction: number) => void): GraphData {
  progress?.(0);
  const network = cutInSpatialOrder(store, new Glaciers(landscape.glaciers));
  progress?.(0.1);
  const data = indexNetwork(withHeightsAndFacts(network, landscape.terrain));
  progress?.(0.25);
  return { ...data, hierarchy: buildHierarchy(new Graph(data), (fraction) => progress?.(lerp(0.25, 1, fraction))) };
}

/** What is near on the ground becomes near in memory, so that the terrain and every search stay in their caches. */
function cutInSpatialOrder(store: WayStore, glaciers: Glaciers): Network {
  const network = cutEdges(store, glaciers);
  return selectEdges(network, indexEdges(network, 1)?.search(-Infinity, -Infinity, Infinity, Infinity) ?? []);
}

function withHeightsAndFacts(network: Network, terrain: Terrain): Network {
  const { points, edges, junctionIds } = network;
  const kinds = new Kinds();
  for (let kind = 0; kind < network.kinds.starts.length - 1; kind++) {
    kinds.kindOf(JSON.parse(textAt(network.kinds, kind)) as EdgeFacts);
  }
  const draft: Draft = {
    points,
    edges,
    edgeCount: edges.kinds.length,
    junctionCount: junctionIds.length,
    factsOf: (edge) => kinds.factsOf(edges.kinds[edge]!),
    flag: (edge, flag) => (edges.kinds[edge] = kinds.withFlag(edges.kinds[edge]!, flag)),
  };
  addHeights(draft, terrain);
  addSlopeFacts(draft);
  addNetworkFacts(draft);
  return {
    ...network,
    edges: {
      ...edges,
      ascentsDm: narrowed(edges.ascentsDm),
      kinds: narrowed(edges.kinds),
      wayIds: narrowed(edges.wayIds),
    },
    kinds: packTexts(kinds.texts.keys()),
  };
}

function narrowed(values: WholeNumbers): WholeNumbers {
  const fit = (bits: number): boolean => values.every((value: number) => value >= 0 && value < 2 ** bits);
  return fit(16) ? new Uint16Array(values) : fit(32) ? new Uint32Array(values) : values;
}
