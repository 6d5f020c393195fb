import type { RouteWaypoint } from "../../contract/planning";
import type { Point } from "../../geo/point";
import type { PlanLegs } from "./summarise";

export function isSamePoint(a: Point, b: Point): boolean {
  return a.lat === b.lat && a.lon === b.lon;
}

/** The waypoint with nothing but its place and its marks, moved to `point` if one is given. */
export function bareWaypoint(waypoint: RouteWaypoint, { lat, lon }: Point = waypoint): RouteWaypoint {
  const { night, lift } = waypoint;
  return { lat, lon, ...(night && { night }), ...(lift && { lift }) };
}

/** The legs between two of a plan's waypoints, numbered from zero. */
export function sliceLegs(plan: PlanLegs, fromWaypoint: number, toWaypoint: number): PlanLegs {
  const fromIdx = plan.waypointIdx[fromWaypoint]!;
  const toIdx = plan.waypointIdx[toWaypoint]!;
  const legs = {
    waypoints: plan.waypoints.slice(fromWaypoint, toWaypoint + 1),
    waypointIdx: plan.waypointIdx.slice(fromWaypoint, toWaypoint + 1),
    geometry: plan.geometry.slice(fromIdx, toIdx + 1),
    stretches: plan.stretches.filter((stretch) => stretch.fromIdx >= fromIdx && stretch.toIdx <= toIdx),
    gaps: plan.gaps.filter(({ waypointIdx }) => waypointIdx >= fromWaypoint && waypointIdx <= toWaypoint),
    shortcuts: plan.shortcuts.filter(({ legIdx }) => legIdx >= fromWaypoint && legIdx < toWaypoint),
  };
  return renumber(legs, -fromWaypoint, -fromIdx);
}

/** Joins parts of which each starts where the one before it ends, and gives null if one does not. */
export function joinLegs(parts: readonly PlanLegs[]): PlanLegs | null {
  let joined = parts[0]!;
  for (const part of parts.slice(1)) {
    const lastWaypoint = joined.waypointIdx.length - 1;
    const lastIdx = joined.geometry.length - 1;
    if (!isSamePoint(joined.geometry[lastIdx]!, part.geometry[0]!)) return null;
    const next = renumber(part, lastWaypoint, lastIdx);
    joined = {
      waypoints: joined.waypoints.concat(next.waypoints.slice(1)),
      waypointIdx: joined.waypointIdx.concat(next.waypointIdx.slice(1)),
      geometry: joined.geometry.concat(next.geometry.slice(1)),
      stretches: joined.stretches.concat(next.stretches),
      gaps: joined.gaps.concat(next.gaps.filter(({ waypointIdx }) => waypointIdx > lastWaypoint)),
      shortcuts: joined.shortcuts.concat(next.shortcuts),
    };
  }
  return joined;
}

function renumber(legs: PlanLegs, byWaypoints: number, byPoints: number): PlanLegs {
  return {
    waypoints: legs.waypoints,
    waypointIdx: legs.waypointIdx.map((index) => index + byPoints),
    geometry: legs.geometry,
    stretches: legs.stretches.map((stretch) => ({
      ...stretch,
      fromIdx: stretch.fromIdx + byPoints,
      toIdx: stretch.toIdx + byPoints,
    })),
    gaps: legs.gaps.map((gap) => ({ ...gap, waypointIdx: gap.waypointIdx + byWaypoints })),
    shortcuts: legs.shortcuts.map((shortcut) => ({ ...shortcut, legIdx: shortcut.legIdx + byWaypoints })),
  };
}
