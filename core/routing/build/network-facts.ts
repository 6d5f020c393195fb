import { passageOn } from "../conditions";
import { isRoad, type EdgeFacts } from "../edge-facts";
import { findComponents } from "../graph/components";
import type { Edge } from "../graph/graph-data";
import type { Flag } from "./catalogue";
import type { Draft } from "./draft";

const LONG_TUNNEL_M = 200;
/** A fragment is stray when it is shorter than this, and also small beside the region's main network. */
const STRAY_M = 2000;
const STRAY_SHARE = 0.25;

/** Facts of whole runs of edges, however the mappers split them into ways. */
export function addNetworkFacts(draft: Draft): void {
  const isRoadTunnel = ({ tunnel, way }: EdgeFacts): boolean => Boolean(tunnel) && isRoad(way);
  flagRuns(draft, "longTunnel", isRoadTunnel, (lengthM) => lengthM > LONG_TUNNEL_M);

  const isOpen = ({ foot, bike, offTerrain }: EdgeFacts): boolean =>
    !offTerrain && (passageOn(foot, null) === "open" || passageOn(bike, null) === "open");
  flagRuns(draft, "stray", isOpen, (lengthM, longestM) => lengthM < Math.min(STRAY_M, STRAY_SHARE * longestM));
}

function flagRuns(
  draft: Draft,
  flag: Flag,
  belongs: (facts: EdgeFacts) => boolean,
  applies: (lengthM: number, longestM: number) => boolean,
): void {
  const { edges, edgeCount, junctionCount } = draft;
  const members = new Uint8Array(edgeCount).map((_, edge) => Number(belongs(draft.factsOf(edge))));
  const components = findComponents(edges, junctionCount, (edge) => members[edge] === 1);
  const runOf = (edge: Edge): number => components[edges.junctions[2 * edge]!]!;
  const lengthsM = new Float64Array(junctionCount);
  members.forEach((isMember, edge) => (lengthsM[runOf(edge)]! += (isMember * edges.lengthsCm[edge]!) / 100));
  const longestM = lengthsM.reduce((longest, lengthM) => Math.max(longest, lengthM), 0);
  members.forEach((isMember, edge) => {
    if (isMember && applies(lengthsM[runOf(edge)]!, longestM)) draft.flag(edge, flag);
  });
}
