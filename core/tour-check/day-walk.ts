import { least } from "d3-array";
import { millisecondsInMinute } from "date-fns/constants";
import type { RoutePlan } from "../contract/planning";
import type { Course } from "../guidance/course/course";
import { minutesToday, remainingOf } from "../guidance/engine/progress";
import type { GuidanceState } from "../guidance/engine/state";
import { paceFactor } from "../guidance/engine/todays-pace";
import type { GradientCurve } from "../pace/gradient-curve";
import { buildTimeline, timeAtDistance, type Timeline } from "../pace/timeline";
import { minutesAfter } from "../pace/tour-days";
import { ON_WAY_M } from "../routing/plan/snap";
import { dayPlans } from "../stages/day-plan";

/** One day of a tour, as a route of its own. A guidance `Course` is one too. */
export interface DayWalk {
  plan: RoutePlan;
  timeline: Timeline;
  curve?: GradientCurve;
}

/** Where someone is on a day's walk, and how fast they go on. */
export interface Headway {
  atM: number;
  /** When they reach a point ahead, in epoch milliseconds. */
  timeAt: (atM: number) => number;
  /** Their time as a multiple of the plain moving time. */
  slowness: number;
}

export function dayWalks(plan: RoutePlan, timeline: Timeline, curve?: GradientCurve): DayWalk[] {
  if (plan.stages.length === 0) return [{ plan, timeline, curve }];
  const { breaksMin } = plan.options;
  return dayPlans(plan, timeline).map((day, index) => ({
    plan: day,
    timeline: buildTimeline(day, { startAt: timeline.days[index]!.startAt, breaksMin, curve }),
    curve,
  }));
}

export function lengthOf({ timeline: { distancesM } }: DayWalk): number {
  return distancesM[distancesM.length - 1]!;
}

/** From the start, with the planned breaks. */
export function asPlanned({ plan, timeline }: DayWalk): Headway {
  const slowness = 1 + plan.options.breaksMin / (plan.durationMin || 1);
  return { atM: 0, slowness, timeAt: (atM) => timeAtDistance(timeline, atM).getTime() };
}

/** From here and now, at today's pace and without further breaks. */
export function asWalked(course: Course, state: GuidanceState, now: Date): Headway {
  return {
    atM: state.alongM,
    slowness: paceFactor(state.pace),
    timeAt: (atM) => now.getTime() + minutesToday(course, state, state.alongM, atM) * millisecondsInMinute,
  };
}

/** For someone on a way back to `course`, which they left at `leftAtM`: from where and when they will reach it. */
export function asRejoining(
  course: Course,
  leftAtM: number,
  wayBack: Course,
  state: GuidanceState,
  now: Date,
): Headway {
  const passes = course.marks.passes(wayBack.plan.geometry.at(-1)!, ON_WAY_M);
  const alongM = least(passes, ({ atM }) => Math.abs(atM - leftAtM))?.atM ?? leftAtM;
  return asWalked(course, { ...state, alongM }, minutesAfter(now, remainingOf(wayBack, state).minutes));
}
