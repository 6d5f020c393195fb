import type { RoutePlan } from "../contract/planning";
import { distancesAlong } from "../geo/line";
import { interpolate } from "../math/interpolate";
import { climbAlong } from "./climb";
import { defaultGradientCurve, minutesPerKmAt, type GradientCurve } from "./gradient-curve";
import { isOnFoot } from "./pace";
import { stretchMinutes } from "./route-time";

const MS_PER_MINUTE = 60_000;

export type TimedRoute = Pick<RoutePlan, "profile" | "pace" | "geometry" | "stretches" | "durationMin">;

/** Forwards from a start, or backwards from being at a point by a time. The point is the end unless `atM` is given. */
export type TimelineAnchor = { startAt: Date } | { arriveAt: Date; atM?: number };

export type TimelineOptions = TimelineAnchor & {
  /** Spread evenly over the moving time. */
  breaksMin?: number;
  /** A learned curve, for routes on foot. */
  curve?: GradientCurve;
};

/** The clock time at each point of a route. */
export interface Timeline {
  startAt: Date;
  endAt: Date;
  /** By index of the geometry. */
  distancesM: Float64Array;
  /** By index of the geometry, breaks included. */
  elapsedMin: Float64Array;
}

export function buildTimeline(route: TimedRoute, options: TimelineOptions): Timeline {
  const distancesM = distancesAlong(route.geometry);
  const totalMin = route.durationMin + (options.breaksMin ?? 0);
  const effort = isOnFoot(route.profile)
    ? effortOnFoot(route, distancesM, options.curve ?? defaultGradientCurve(route.pace))
    : effortByBike(route, distancesM);
  const totalEffort = effort[effort.length - 1] || 1;
  const elapsedMin = effort.map((soFar) => (soFar / totalEffort) * totalMin);
  const startAt =
    "startAt" in options
      ? options.startAt
      : minutesAfter(options.arriveAt, -interpolate(distancesM, elapsedMin, options.atM ?? Infinity));
  return { startAt, endAt: minutesAfter(startAt, totalMin), distancesM, elapsedMin };
}

export function timeAtIndex({ startAt, elapsedMin }: Timeline, index: number): Date {
  return minutesAfter(startAt, elapsedMin[index]!);
}

export function timeAtDistance({ startAt, distancesM, elapsedMin }: Timeline, distanceM: number): Date {
  return minutesAfter(startAt, interpolate(distancesM, elapsedMin, distanceM));
}

export function distanceAtTime({ startAt, distancesM, elapsedMin }: Timeline, time: Date): number {
  return interpolate(elapsedMin, distancesM, (time.getTime() - startAt.getTime()) / MS_PER_MINUTE);
}

function effortOnFoot({ geometry }: TimedRoute, distancesM: Float64Array, curve: GradientCurve): Float64Array {
  const effort = new Float64Array(geometry.length);
  for (let index = 1; index < geometry.length; index++) {
    const stepM = distancesM[index]! - distancesM[index - 1]!;
    const slope = stepM > 0 ? (geometry[index]!.ele - geometry[index - 1]!.ele) / stepM : 0;
    effort[index] = effort[index - 1]! + stepM * minutesPerKmAt(curve, slope);
  }
  return effort;
}

function effortByBike({ geometry, stretches, profile, pace }: TimedRoute, distancesM: Float64Array): Float64Array {
  const effort = new Float64Array(geometry.length);
  for (const stretch of stretches) {
    for (let index = stretch.fromIdx + 1; index <= stretch.toIdx; index++) {
      const step = {
        distanceM: distancesM[index]! - distancesM[index - 1]!,
        ...climbAlong(geometry, index - 1, index),
      };
      effort[index] = effort[index - 1]! + stretchMinutes(step, stretch, profile, pace);
    }
  }
  return effort;
}

/** Rounds alike in both directions, so that a timeline built backwards ends on its deadline to the millisecond. */
function minutesAfter(time: Date, minutes: number): Date {
  return new Date(time.getTime() + Math.sign(minutes) * Math.round(Math.abs(minutes) * MS_PER_MINUTE));
}
