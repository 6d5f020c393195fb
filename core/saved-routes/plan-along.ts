import type { RoutePlan, RouteWaypoint } from "../contract/planning";
import { distancesAlong } from "../geo/line";
import type { Point3 } from "../geo/point";
import type { RideStretch } from "../lifts/rides";
import { otherStation } from "../lifts/stations";
import { clamp, lastIndexAtMost } from "../math/interpolate";
import { summarise, type PlanSettings } from "../routing/plan/summarise";
import { unknownStretches } from "./unknown-ways";

// Near enough that the router finds the same ways when the route is edited, and few enough to leave room for more.
const WAYPOINT_SPACING_M = 1_000;
const LEGS = { min: 3, max: 60 };

export interface LinePoint extends Point3 {
  /** The ride that leads here from the point before. */
  byLift?: Pick<RideStretch, "ride" | "name">;
}

interface Stop extends Pick<RouteWaypoint, "lift"> {
  index: number;
}

/** A plan that follows a given line exactly. Its heights must already be filtered. */
export function planAlong(line: LinePoint[], settings: PlanSettings): RoutePlan {
  const geometry = line.map(({ lat, lon, ele }) => ({ lat, lon, ele }));
  const distances = distancesAlong(geometry);
  const lastIdx = geometry.length - 1;
  const legs = clamp(Math.round(distances[lastIdx]! / WAYPOINT_SPACING_M), LEGS.min, LEGS.max);
  const between = Array.from({ length: legs - 1 }, (_, leg) =>
    lastIndexAtMost(distances, (distances[lastIdx]! * (leg + 1)) / legs),
  );
  const stations = liftStations(line);
  const others = [...new Set([0, ...between, lastIdx])].filter((at) => stations.every(({ index }) => index !== at));
  const stops = [...stations, ...others.map((index): Stop => ({ index }))].sort((a, b) => a.index - b.index);
  const waypointIdx = stops.map(({ index }) => index);
  const stretches = unknownStretches(waypointIdx, distances).map((stretch) => {
    const { byLift } = line[stretch.toIdx]!;
    return byLift ? { ...stretch, ...byLift, wayType: "lift" as const, lengthM: 0 } : stretch;
  });
  const waypoints = stops.map(({ index, lift }) => ({ ...geometry[index]!, lift }));
  return summarise(settings, { waypoints, waypointIdx, geometry, stretches, gaps: [], shortcuts: [] });
}

function liftStations(line: LinePoint[]): Stop[] {
  return line.flatMap(({ byLift }, index): Stop[] => {
    if (!byLift) return [];
    const { liftId: id, from } = byLift.ride;
    return [
      { index: index - 1, lift: { id, station: from } },
      { index, lift: { id, station: otherStation(from) } },
    ];
  });
}
