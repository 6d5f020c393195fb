import { secondsInHour } from "date-fns/constants";
import type { RouteSegment } from "../contract/segments";
import type { Course } from "../guidance/course/course";
import { clamp, interpolate } from "../math/interpolate";
import { climbEfficiency } from "./efforts";
import { isClimb } from "./listing";

/** The first fix of a tour seldom lies on the very start. */
const STARTS_WITHIN_M = 25;
/** Over less, the error of a position outweighs the climb. */
const RATE_AFTER_S = 60;

/** Where on the route the walker was, and when, in epoch milliseconds. */
export interface Passing {
  alongM: number;
  alongTime: number;
}

export interface SegmentRun extends RouteSegment {
  /** Null for one that was joined part-way. */
  startTime: number | null;
}

export interface LiveEffort extends RouteSegment {
  share: number;
  leftM: number;
  seconds: number | null;
  /** Positive when ahead of the best effort at the same place. */
  leadSeconds: number | null;
  climbRateMh: number | null;
  avgHr: number | null;
  climbEfficiency: number | null;
}

/** The same object for as long as the walker stays on one segment. */
export function runAt(
  segments: readonly RouteSegment[],
  run: SegmentRun | null,
  before: Passing | null,
  now: Passing,
): SegmentRun | null {
  const holds = ({ fromM, toM }: RouteSegment): boolean => fromM <= now.alongM && now.alongM < toM;
  if (run && holds(run)) return run;
  const entered = segments.find(holds);
  return entered ? { ...entered, startTime: timeAt(entered.fromM, before, now) } : null;
}

function timeAt(atM: number, before: Passing | null, now: Passing): number | null {
  if (before && before.alongM < atM) {
    return interpolate([before.alongM, now.alongM], [before.alongTime, now.alongTime], atM);
  }
  return now.alongM - atM <= STARTS_WITHIN_M ? now.alongTime : null;
}

export function effortSoFar(
  { timeline, ascentsM }: Course,
  { startTime, ...onRoute }: SegmentRun,
  { alongM, alongTime }: Passing,
  avgHr: number | null,
): LiveEffort {
  const { segment, fromM, toM, best } = onRoute;
  const share = clamp((alongM - fromM) / (toM - fromM), 0, 1);
  const place = { ...onRoute, share, leftM: (1 - share) * (toM - fromM), avgHr };
  if (startTime === null)
    return { ...place, seconds: null, leadSeconds: null, climbRateMh: null, climbEfficiency: null };

  const seconds = (alongTime - startTime) / 1000;
  const ascentAt = (atM: number): number => interpolate(timeline.distancesM, ascentsM, atM);
  const gainM = ascentAt(alongM) - ascentAt(fromM);
  const hasRate = isClimb(segment) && seconds >= RATE_AFTER_S;
  return {
    ...place,
    seconds,
    leadSeconds: best && secondsAt(best.splits, share) - seconds,
    climbRateMh: hasRate ? (gainM * secondsInHour) / seconds : null,
    climbEfficiency: hasRate ? climbEfficiency(gainM, seconds, avgHr) : null,
  };
}

function secondsAt(splits: number[], share: number): number {
  return interpolate([...splits.keys()], splits, share * (splits.length - 1));
}
