import type { RouteGuide } from "../../contract/guidance";
import type { RoutePlan } from "../../contract/planning";
import type { GradientCurve } from "../../pace/gradient-curve";
import { buildTimeline } from "../../pace/timeline";
import { dayPlans } from "../../stages/day-plan";

/** One day's route with all that guidance needs, as plain data that can be stored. */
export interface GuidedRoute {
  plan: RoutePlan;
  /** Null where it could not be fetched. There are then no turns, and everything else works. */
  guide: RouteGuide | null;
  curve?: GradientCurve;
}

/** One stage of a tour. A tour without stages is its own only day. */
export function guidedDay(tour: GuidedRoute, dayIndex: number): GuidedRoute {
  const { plan, guide } = tour;
  const stage = plan.stages[dayIndex];
  if (!stage) return tour;
  const timeline = buildTimeline(plan, { startAt: new Date(0) });
  const [fromM, toM] = [timeline.distancesM[stage.fromIdx]!, timeline.distancesM[stage.toIdx]!];
  return {
    ...tour,
    plan: dayPlans(plan, timeline)[dayIndex]!,
    guide: guide && {
      ...guide,
      groundM: guide.groundM?.slice(stage.fromIdx, stage.toIdx + 1),
      choices: guide.choices
        .filter(({ fromIdx, toIdx }) => fromIdx > stage.fromIdx && toIdx < stage.toIdx)
        .map((choice) => ({ ...choice, fromIdx: choice.fromIdx - stage.fromIdx, toIdx: choice.toIdx - stage.fromIdx })),
      landmarks: guide.landmarks
        .filter(({ atM }) => atM >= Math.floor(fromM) && atM <= Math.ceil(toM))
        .map((landmark) => ({ ...landmark, atM: Math.max(0, landmark.atM - fromM) })),
    },
  };
}
