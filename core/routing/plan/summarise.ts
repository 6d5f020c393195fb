import type { RoutePlan, RouteWarning, Stretch, WarningKind } from "../../contract/planning";
import { ridesIn } from "../../lifts/rides";
import { routeMinutes } from "../../pace/route-time";
import { stagesOf } from "../../stages/stages";
import { gradeOfRank, gradeRank } from "../grade";
import { extentOfLegs, lengthOf } from "./extent";
import { bareWaypoint } from "./splice";

export type PlanSettings = Pick<RoutePlan, "profile" | "options" | "pace">;

/** What the legs of a plan hold, each on its own. All else is summed from it. */
export type PlanLegs = Pick<RoutePlan, "waypoints" | "waypointIdx" | "geometry" | "stretches" | "gaps" | "shortcuts">;

export function summarise({ profile, options, pace }: PlanSettings, legs: PlanLegs): RoutePlan {
  const { waypointIdx, geometry, stretches, gaps, shortcuts } = legs;
  const { distanceM, ascentM, descentM } = extentOfLegs(legs);
  return {
    profile,
    options,
    pace,
    waypoints: legs.waypoints.map((waypoint, at) => bareWaypoint(waypoint, geometry[waypointIdx[at]!])),
    waypointIdx,
    distanceM,
    ascentM,
    descentM,
    durationMin: routeMinutes({ profile, geometry, stretches, distanceM, ascentM, descentM }, pace),
    maxGrade: gradeOfRank(stretches.reduce((rank, { grade }) => Math.max(rank, gradeRank(grade)), 0)),
    ungradedM: lengthOf(stretches.filter(({ grade }) => grade === null)),
    liftLegIds: ridesIn(stretches).map(({ ride }) => ride.liftId),
    stages: stagesOf(legs),
    warnings: warningsOf(stretches),
    gaps,
    shortcuts,
    stretches,
    geometry,
  };
}

/** One warning for each unbroken run of stretches that carry it. */
function warningsOf(stretches: readonly Stretch[]): RouteWarning[] {
  const warnings: RouteWarning[] = [];
  const latest: Partial<Record<WarningKind, RouteWarning>> = {};
  for (const stretch of stretches) {
    for (const kind of stretch.warnings) {
      const { fromIdx, toIdx, lengthM } = stretch;
      const run = latest[kind];
      if (run?.toIdx === fromIdx) Object.assign(run, { toIdx, lengthM: lengthOf([run, stretch]) });
      else warnings.push((latest[kind] = { kind, fromIdx, toIdx, lengthM }));
    }
  }
  return warnings;
}
