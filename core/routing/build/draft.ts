import type { EdgeFacts } from "../edge-facts";
import type { Edge, Edges, Points } from "../graph/graph-data";
import type { Flag } from "./catalogue";

/** A network that is cut into edges, while its heights and remaining facts are worked out. */
export interface Draft {
  points: Points;
  edges: Edges;
  edgeCount: number;
  junctionCount: number;
  factsOf(edge: Edge): EdgeFacts;
  flag(edge: Edge, flag: Flag): void;
}

/** Tunnels and bridges run level between their ends, whatever the ground does. */
export function leavesGround({ tunnel, bridge }: EdgeFacts): boolean {
  return Boolean(tunnel || bridge);
}
