import { millisecondsInMinute } from "date-fns/constants";
import { plannedMinutes, type Course } from "../course/course";

const LAP_M = 100;
/** The plan counts as this much evidence, so that the first slow minutes do not double the day. */
const TRUST_IN_PLAN_MIN = 20;
/** A lap that takes longer than this many times its share holds a rest, which says nothing of the pace. */
const SLOWEST_LAP = 2.5;

export interface TodaysPace {
  plannedMin: number;
  spentMin: number;
  /** Where and when the lap being timed began. */
  lap: { atM: number; time: number } | null;
}

export const UNTIMED: TodaysPace = { plannedMin: 0, spentMin: 0, lap: null };

/** Today's moving time as a multiple of the planned one. */
export function paceFactor({ plannedMin, spentMin }: TodaysPace): number {
  return (spentMin + TRUST_IN_PLAN_MIN) / (plannedMin + TRUST_IN_PLAN_MIN);
}

export function timeProgress(course: Course, pace: TodaysPace, atM: number, time: number): TodaysPace {
  const { lap } = pace;
  if (lap && atM - lap.atM < LAP_M) return pace;
  const next = { ...pace, lap: { atM, time } };
  if (!lap || course.timeline.rides.some(({ fromM, toM }) => fromM < atM && lap.atM < toM)) return next;
  const plannedMin = plannedMinutes(course, lap.atM, atM);
  const spentMin = Math.min((time - lap.time) / millisecondsInMinute, plannedMin * paceFactor(pace) * SLOWEST_LAP);
  return { ...next, plannedMin: pace.plannedMin + plannedMin, spentMin: pace.spentMin + spentMin };
}
