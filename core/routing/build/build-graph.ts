import { packTexts } from "../../places/text-column";
import type { Terrain } from "../../terrain/terrain";
import type { GraphData, Network } from "../graph/graph-data";
import { cutEdges } from "./cut-edges";
import type { Draft } from "./draft";
import { Glaciers, type Outline } from "./glaciers";
import { addHeights } from "./heights";
import { indexEdges, indexNetwork } from "./index-network";
import { addNetworkFacts } from "./network-facts";
import { selectEdges } from "./select-edges";
import { addSlopeFacts } from "./slope-facts";
import type { WayStore } from "./way-store";

export interface Landscape {
  terrain: Terrain;
  glaciers: readonly Outline[];
}

export function buildGraph(store: WayStore, landscape: Landscape, progress?: (fraction: number) => void): GraphData {
  progress?.(0);
  const network = inSpatialOrder(buildNetwork(store, landscape));
  return indexNetwork(network, (fraction) => progress?.((1 + fraction) / 2));
}

function buildNetwork(store: WayStore, { terrain, glaciers }: Landscape): Network {
  const { kinds } = store;
  const edges = cutEdges(store, new Glaciers(glaciers));
  const junctionIds = store.junctionIds.values();
  const points = {
    lats: store.lats.values(),
    lons: store.lons.values(),
    heights: new Uint16Array(store.lats.length),
    stepsCm: store.stepsCm.values(),
  };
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
  return { points, edges, junctionIds, kinds: packTexts(kinds.texts.keys()), names: packTexts(store.names.keys()) };
}

/** What is near on the ground becomes near in memory, so that a search in a large graph stays in the cache. */
function inSpatialOrder(network: Network): Network {
  return selectEdges(network, indexEdges(network)?.search(-Infinity, -Infinity, Infinity, Infinity) ?? []);
}
