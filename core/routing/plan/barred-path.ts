import type { Path } from "../graph/position";
import { exclusionOf } from "../profiles/exclusion";
import { AllowanceSpent } from "../search/allowance";
import { ArcCosts } from "../search/arc-costs";
import { findPath } from "../search/find-path";
import type { Query } from "./find-legs";
import { snapPoint } from "./snap";

/** So dear that the path takes a barred way only where there is no other. */
const BARRED_FACTOR = 50;
/** No bounds hold for these costs, so the search is given up rather than left to grow with the graph. */
const MAX_STEPS = 200_000;

/** The path between two waypoints if nothing were barred. It only serves to name what is in the way. */
export function findBarredPath({ graph, waypoints, traveller, allowance }: Query): Path | undefined {
  const [from, to] = waypoints.map((waypoint) => snapPoint(graph, waypoint, traveller));
  if (typeof from !== "object" || typeof to !== "object") return undefined;
  const costs = new ArcCosts(graph, {
    climb: 0,
    factorOf(kind, direction) {
      const cause = exclusionOf(graph.factsOfKind(kind), direction, traveller);
      return cause === "noTerrain" ? Infinity : cause ? BARRED_FACTOR : 1;
    },
  });
  try {
    return findPath(graph, costs, from.position, to.position, allowance ?? { steps: MAX_STEPS }) ?? undefined;
  } catch (error) {
    if (error instanceof AllowanceSpent && !allowance) return undefined;
    throw error;
  }
}
