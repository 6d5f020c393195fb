import { MAX_ROUTE_KM, type NoRoute, type RouteWaypoint, type Shortcut } from "../../contract/planning";
import { distancesAlong } from "../../geo/line";
import { isRideBetween } from "../../lifts/rides";
import { isOnFoot } from "../../pace/pace";
import type { Graph } from "../graph/graph";
import { pathLengthCm, travelledArcs, type Path, type Position } from "../graph/position";
import { NO_LIMITS, type Limits, type Traveller } from "../profiles/exclusion";
import { costsFor } from "../profiles/traveller-costs";
import type { Allowance } from "../search/allowance";
import { findPath } from "../search/find-path";
import { leastFix } from "./least-limits";
import { snapPoint, type Snap } from "./snap";

const DETOUR_RATIO = 1.5;

export interface Query {
  graph: Graph;
  waypoints: readonly RouteWaypoint[];
  traveller: Traveller;
  allowance?: Allowance;
}

export interface Leg {
  /** That of a lift ride has no arcs. */
  path: Path;
  /** The best path with no limits, where the traveller's limits rule it out. */
  beyondLimits?: Path;
}

export interface FoundLegs {
  snaps: Snap[];
  legs: Leg[];
}

export type Failure = Pick<NoRoute, "cause" | "waypointIdx" | "legIdx">;

export function findLegs(query: Query, { looksBeyondLimits = false } = {}): FoundLegs | Failure {
  const snaps: Snap[] = [];
  for (const waypoint of query.waypoints) {
    const snap = snapPoint(query.graph, waypoint, query.traveller);
    if (typeof snap === "string") return { cause: snap, waypointIdx: snaps.length, legIdx: null };
    snaps.push(snap);
  }
  if (distancesAlong(query.waypoints).at(-1)! > MAX_ROUTE_KM * 1000)
    return { cause: "tooLong", waypointIdx: null, legIdx: null };
  const legs: Leg[] = [];
  for (let legIdx = 0; legIdx < snaps.length - 1; legIdx++) {
    const [from, to] = [snaps[legIdx]!.position, snaps[legIdx + 1]!.position];
    const isRide = isRideBetween(query.waypoints[legIdx]!, query.waypoints[legIdx + 1]!);
    const leg = isRide ? { path: { from, to, arcs: [], cost: 0 } } : findLeg(query, from, to, looksBeyondLimits);
    if (!leg) return { cause: "disconnected", waypointIdx: null, legIdx };
    legs.push(leg);
  }
  return { snaps, legs };
}

/** What the user would gain by raising a limit, where that is much. */
export function findShortcut(query: Query, { path, beyondLimits }: Leg): Omit<Shortcut, "legIdx"> | null {
  if (!beyondLimits) return null;
  const lengthCm = (found: Path | null): number => (found ? pathLengthCm(query.graph, found) : Infinity);
  const detourCm = lengthCm(path);
  const isShortcut = (found: Path | null): boolean => detourCm > DETOUR_RATIO * lengthCm(found);
  if (!isShortcut(beyondLimits)) return null;
  const fix = leastFix(query.traveller, (limits) => isShortcut(search(query, path.from, path.to, limits)));
  return { savedM: Math.round((detourCm - lengthCm(search(query, path.from, path.to, fix))) / 100), fix };
}

/** To look beyond the limits, it searches with none first. Mostly that path keeps them, and one search has answered both questions. */
function findLeg(query: Query, from: Position, to: Position, looksBeyondLimits: boolean): Leg | null {
  const { graph, traveller } = query;
  const best = search(query, from, to, looksBeyondLimits ? NO_LIMITS : {});
  if (!best) return null;
  const costs = costsFor(graph, traveller);
  if (!isOnFoot(traveller.profile) || travelledArcs(graph, best).every((arc) => costs.allows(arc)))
    return { path: best };
  const path = search(query, from, to, {});
  return path && { path, beyondLimits: best };
}

function search(query: Query, from: Position, to: Position, limits: Partial<Limits>): Path | null {
  return findPath(query.graph, costsFor(query.graph, { ...query.traveller, ...limits }), from, to, query.allowance);
}
