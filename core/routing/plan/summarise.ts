import type { RoutePlan, RouteWarning, Stretch, WarningKind } from "../../contract/planning";
import { climbAlong } from "../../pace/climb";
import { routeMinutes } from "../../pace/route-time";
import { gradeOfRank, gradeRank } from "../grade";

export type PlanSettings = Pick<RoutePlan, "profile" | "options" | "pace">;

/** What the legs of a plan hold, each on its own. All else is summed from it. */
export type PlanLegs = Pick<RoutePlan, "waypointIdx" | "geometry" | "stretches" | "gaps" | "shortcuts">;

export function summarise({ profile, options, pace }: PlanSettings, legs: PlanLegs): RoutePlan {
  const { waypointIdx, geometry, stretches, gaps, shortcuts } = legs;
  const distanceM = lengthOf(stretches);
  const { ascentM, descentM } = climbAlong(geometry);
  return {
    profile,
    options,
    pace,
    waypoints: waypointIdx.map((index) => ({ lat: geometry[index]!.lat, lon: geometry[index]!.lon })),
    waypointIdx,
    distanceM,
    ascentM,
    descentM,
    durationMin: routeMinutes({ profile, geometry, stretches, distanceM, ascentM, descentM }, pace),
    maxGrade: gradeOfRank(stretches.reduce((rank, { grade }) => Math.max(rank, gradeRank(grade)), 0)),
    ungradedM: lengthOf(stretches.filter(({ grade }) => grade === null)),
    liftLegIds: [],
    warnings: warningsOf(stretches),
    gaps,
    shortcuts,
    stretches,
    geometry,
  };
}

/** Summed in centimetres, so that parts add up exactly. */
function lengthOf(spans: readonly { lengthM: number }[]): number {
  return spans.reduce((lengthCm, { lengthM }) => lengthCm + Math.round(lengthM * 100), 0) / 100;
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
