import { millisecondsInMinute } from "date-fns/constants";
import type { RoutePlan } from "../contract/planning";
import { distancesAlong } from "../geo/line";
import { distanceSpans, ridesIn, type DistanceSpan, type IndexSpan } from "../lifts/rides";
import { interpolate } from "../math/interpolate";
import { stepEfforts } from "./effort";
import type { GradientCurve } from "./gradient-curve";
import { routeMinutes } from "./route-time";
import { minutesAfter, scheduleDays, type DayTimes } from "./tour-days";

/** A position this little past a night's hut is still the hut, and so has the time of arriving. */
const AT_THE_HUT_M = 1;

export type TimedRoute = Pick<RoutePlan, "profile" | "pace" | "geometry" | "stretches" | "durationMin"> &
  Partial<Pick<RoutePlan, "stages">>;

/** Forwards from a start, or backwards from being at a point by a time. The point is the end unless `atM` is given. */
export type TimelineAnchor = { startAt: Date } | { arriveAt: Date; atM?: number };

export type TimelineOptions = TimelineAnchor & {
  /** For each day, spread evenly over its moving time. */
  breaksMin?: number;
  /** A learned curve, for routes on foot. */
  curve?: GradientCurve;
};

/** The clock time at each point of a route. */
export interface Timeline extends DayTimes {
  /** By index of the geometry, along lifts too. */
  distancesM: Float64Array;
  /** By index of the geometry, with breaks, lift rides and nights. */
  elapsedMin: Float64Array;
  /** One for each stage, or one in all. The anchor sets its own day; the others start in the morning. */
  days: DayTimes[];
  rides: DistanceSpan[];
  /** The two arrays above, with a step for each night. */
  knots: { atM: ArrayLike<number>; elapsedMin: ArrayLike<number> };
}

export function buildTimeline(route: TimedRoute, options: TimelineOptions): Timeline {
  const distancesM = distancesAlong(route.geometry);
  const spans = daySpans(route);
  const elapsedMin = minutesUnderWay(route, spans, distancesM, options);
  const daysMin = spans.map(({ fromIdx, toIdx }) => elapsedMin[toIdx]! - elapsedMin[fromIdx]!);

  let days: DayTimes[];
  if ("startAt" in options) days = scheduleDays(daysMin, 0, options.startAt);
  else {
    const atM = Math.min(options.atM ?? Infinity, distancesM[distancesM.length - 1]!);
    const day = spans.findIndex(({ toIdx }) => atM <= distancesM[toIdx]! + AT_THE_HUT_M);
    const sinceStartMin = interpolate(distancesM, elapsedMin, atM) - elapsedMin[spans[day]!.fromIdx]!;
    days = scheduleDays(daysMin, day, minutesAfter(options.arriveAt, -sinceStartMin));
  }

  const knots = spans.length > 1 ? addNights(distancesM, elapsedMin, spans, days) : { atM: distancesM, elapsedMin };
  const rides = distanceSpans(ridesIn(route.stretches), distancesM);
  return { startAt: days[0]!.startAt, endAt: days.at(-1)!.endAt, distancesM, elapsedMin, days, rides, knots };
}

export function timeAtIndex({ startAt, elapsedMin }: Timeline, index: number): Date {
  return minutesAfter(startAt, elapsedMin[index]!);
}

export function timeAtDistance({ startAt, knots }: Timeline, distanceM: number): Date {
  return minutesAfter(startAt, interpolate(knots.atM, knots.elapsedMin, distanceM));
}

export function distanceAtTime({ startAt, knots }: Timeline, time: Date): number {
  return interpolate(knots.elapsedMin, knots.atM, minutesBetween(startAt, time));
}

/** From one distance to another, without the nights on the way. */
export function daytimeMinutes(timeline: Timeline, { fromM, toM }: DistanceSpan): number {
  const [from, to] = [timeAtDistance(timeline, fromM), timeAtDistance(timeline, toM)];
  const shareOf = ({ startAt, endAt }: DayTimes): number =>
    Math.max(0, minutesBetween(startAt > from ? startAt : from, endAt < to ? endAt : to));
  return timeline.days.reduce((sum, day) => sum + shareOf(day), 0);
}

function minutesBetween(from: Date, to: Date): number {
  return (to.getTime() - from.getTime()) / millisecondsInMinute;
}

type DaySpan = IndexSpan & { movingMin: number };

function daySpans(route: TimedRoute): DaySpan[] {
  if (!route.stages?.length) return [{ fromIdx: 0, toIdx: route.geometry.length - 1, movingMin: route.durationMin }];
  return route.stages.map((stage) => {
    const { fromIdx, toIdx } = stage;
    const stretches = route.stretches.filter((stretch) => stretch.fromIdx >= fromIdx && stretch.toIdx <= toIdx);
    return { fromIdx, toIdx, movingMin: routeMinutes({ ...route, ...stage, stretches }, route.pace) };
  });
}

/** To each point, as if one day followed the other without a night. */
function minutesUnderWay(
  route: TimedRoute,
  spans: readonly DaySpan[],
  distancesM: Float64Array,
  { breaksMin = 0, curve }: TimelineOptions,
): Float64Array {
  const minutes = stepEfforts(route, distancesM, curve);
  for (const { fromIdx, toIdx, movingMin } of spans) {
    const steps = minutes.subarray(fromIdx + 1, toIdx + 1);
    const total = steps.reduce((sum, effort) => sum + effort, 0) || 1;
    for (let step = 0, soFar = 0; step < steps.length; step++) {
      soFar += steps[step]!;
      steps[step] = minutes[fromIdx]! + (soFar / total) * (movingMin + breaksMin);
    }
  }
  for (const { fromIdx, toIdx, ride } of ridesIn(route.stretches)) {
    const cableM = distancesM[toIdx]! - distancesM[fromIdx]! || 1;
    for (let index = fromIdx + 1; index < minutes.length; index++) {
      minutes[index]! += ride.durationMin * (index < toIdx ? (distancesM[index]! - distancesM[fromIdx]!) / cableM : 1);
    }
  }
  return minutes;
}

/** Delays `elapsedMin` after each hut by the night spent there. */
function addNights(
  distancesM: Float64Array,
  elapsedMin: Float64Array,
  spans: readonly DaySpan[],
  days: readonly DayTimes[],
): Timeline["knots"] {
  const knots = { atM: [0], elapsedMin: [0] };
  let nightsMin = 0;
  spans.forEach(({ fromIdx, toIdx }, day) => {
    if (day > 0) {
      const nightMin = minutesBetween(days[day - 1]!.endAt, days[day]!.startAt);
      const doorM = Math.min(distancesM[fromIdx]! + AT_THE_HUT_M, distancesM[fromIdx + 1] ?? Infinity);
      const arrivalMin = knots.elapsedMin.at(-1)!;
      knots.atM.push(doorM, doorM);
      knots.elapsedMin.push(arrivalMin, arrivalMin + nightMin);
      nightsMin += nightMin;
    }
    for (let index = fromIdx + 1; index <= toIdx; index++) {
      knots.atM.push(distancesM[index]!);
      knots.elapsedMin.push((elapsedMin[index]! += nightsMin));
    }
  });
  return knots;
}
