import type { RoutePlan } from "../contract/planning";
import { distancesAlong } from "../geo/line";
import type { Point3 } from "../geo/point";
import { clamp, lastIndexAtMost } from "../math/interpolate";
import { summarise, type PlanSettings } from "../routing/plan/summarise";
import { unknownStretches } from "./unknown-ways";

// Near enough that the router finds the same ways when the route is edited, and few enough to leave room for more.
const WAYPOINT_SPACING_M = 1_000;
const LEGS = { min: 3, max: 60 };

/** A plan that follows a given line exactly. Its heights must already be filtered. */
export function planAlong(geometry: Point3[], settings: PlanSettings): RoutePlan {
  const distances = distancesAlong(geometry);
  const lastIdx = geometry.length - 1;
  const legs = clamp(Math.round(distances[lastIdx]! / WAYPOINT_SPACING_M), LEGS.min, LEGS.max);
  const between = Array.from({ length: legs - 1 }, (_, leg) =>
    lastIndexAtMost(distances, (distances[lastIdx]! * (leg + 1)) / legs),
  );
  const waypointIdx = [...new Set([0, ...between, lastIdx])];
  const stretches = unknownStretches(waypointIdx, distances);
  const waypoints = waypointIdx.map((index) => geometry[index]!);
  return summarise(settings, { waypoints, waypointIdx, geometry, stretches, gaps: [], shortcuts: [] });
}
