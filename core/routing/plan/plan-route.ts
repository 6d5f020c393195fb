import type { PlanRequest, RoutePlan } from "../../contract/planning";
import type { Point } from "../../geo/point";
import { paceOf } from "../../pace/pace";
import type { Graph } from "../graph/graph";
import type { Allowance } from "../search/allowance";
import { diagnose } from "./diagnose";
import { findLegs, findShortcut } from "./find-legs";
import { findLiftLegs, type FindLift } from "./lift-legs";
import { noRoute } from "./no-route";
import { STATED_GAP_M } from "./snap";
import { summarise } from "./summarise";
import { tracePaths } from "./trace";
import { travellerOf, type Wishes } from "./wishes";

export interface PlanContext {
  now: Date;
  /** The name of the place that a waypoint was set on. */
  placeNameAt?(point: Point): string | null;
  findLift?: FindLift;
  allowance?: Allowance;
}

/** Throws the 422 refusal where there is no route. */
export function planOnGraph(
  graph: Graph,
  request: Wishes & Pick<PlanRequest, "waypoints">,
  { now, placeNameAt, findLift, allowance }: PlanContext,
): RoutePlan {
  const { profile, waypoints, startAt, breaksMin = 0, bikeLevel } = request;
  const traveller = travellerOf(request, now);
  const { gradeLimit, allowFerrata, allowGlacier } = traveller;
  const liftLegs = findLiftLegs(waypoints, profile, findLift);
  if ("cause" in liftLegs) throw noRoute({ ...liftLegs, fix: null }, gradeLimit);
  const query = { graph, waypoints, traveller, allowance };
  const found = findLegs(query, { looksBeyondLimits: true });
  if ("cause" in found) throw noRoute(diagnose(query, found), gradeLimit);

  const gaps = found.snaps.flatMap(({ gapM }, waypointIdx) => {
    if (gapM <= STATED_GAP_M) return [];
    return { waypointIdx, gapM: Math.round(gapM), placeName: placeNameAt?.(waypoints[waypointIdx]!) ?? null };
  });
  const shortcuts = found.legs.flatMap((leg, legIdx) => {
    const shortcut = findShortcut(query, leg);
    return shortcut ? { legIdx, ...shortcut } : [];
  });
  const paths = found.legs.map(({ path }) => path);
  const options = { gradeLimit, allowFerrata, allowGlacier, startAt, breaksMin, bikeLevel };
  return summarise(
    { profile, options, pace: paceOf(request) },
    { ...tracePaths(query, paths, liftLegs), waypoints, gaps, shortcuts },
  );
}
