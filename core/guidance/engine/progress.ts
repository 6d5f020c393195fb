import { bisector, sum } from "d3-array";
import { bearingDeg } from "../../geo/bearing";
import { planeDistanceM } from "../../geo/plane";
import type { Point } from "../../geo/point";
import { lengthWithoutRides } from "../../lifts/rides";
import { interpolate } from "../../math/interpolate";
import { plannedMinutes, type Course } from "../course/course";
import type { Manoeuvre } from "../course/cue";
import { pointAt } from "../course/manoeuvres";
import type { Pointer } from "./prompt";
import type { GuidanceState } from "./state";
import { paceFactor } from "./todays-pace";

/** A turn stays the next one until it is surely behind. */
export const PASSED_M = 10;
const ROUND_TRIP = { endsWithinM: 300, begunAfterM: 300, homeStretchM: 1500 };

const byPosition = bisector((manoeuvre: Manoeuvre) => manoeuvre.atM);

export interface Remaining {
  distanceM: number;
  ascentM: number;
  /** At today's pace, without breaks. */
  minutes: number;
}

/** From one point of the route to a later one, at today's pace. Lifts take their own time. */
export function minutesToday(course: Course, { pace }: GuidanceState, fromM: number, toM: number): number {
  const ridingMin = sum(course.timeline.rides, (ride) =>
    Math.max(0, plannedMinutes(course, Math.max(fromM, ride.fromM), Math.min(toM, ride.toM))),
  );
  return (plannedMinutes(course, fromM, toM) - ridingMin) * paceFactor(pace) + ridingMin;
}

export function remainingOf(course: Course, state: GuidanceState): Remaining {
  const { timeline, lengthM, ascentsM } = course;
  return {
    distanceM: lengthWithoutRides({ fromM: state.alongM, toM: lengthM }, timeline.rides),
    ascentM: ascentsM[ascentsM.length - 1]! - interpolate(timeline.distancesM, ascentsM, state.alongM),
    minutes: minutesToday(course, state, state.alongM, lengthM),
  };
}

/** The next manoeuvre, and the one after it. */
export function comingUp({ manoeuvres }: Course, { alongM }: GuidanceState): [Manoeuvre, Manoeuvre | undefined] {
  const next = byPosition.left(manoeuvres, alongM - PASSED_M);
  return [manoeuvres[next]!, manoeuvres[next + 1]];
}

export function isRiding({ timeline }: Course, { status, alongM }: GuidanceState): boolean {
  return status === "onRoute" && timeline.rides.some(({ fromM, toM }) => fromM + PASSED_M < alongM && alongM < toM);
}

/** Someone who walks to the start of a round trip along its last stretch has not nearly finished it. */
export function joinableUpToM(course: Course, { alongM }: GuidanceState): number {
  const { lengthM } = course;
  const isRoundTrip = planeDistanceM(pointAt(course, 0), pointAt(course, lengthM)) < ROUND_TRIP.endsWithinM;
  const hasBegun = alongM > Math.min(ROUND_TRIP.begunAfterM, lengthM / 4);
  return isRoundTrip && !hasBegun ? Math.max(lengthM / 2, lengthM - ROUND_TRIP.homeStretchM) : lengthM;
}

/** Where to take up the route, as the crow flies. */
export function pointerToRoute(course: Course, state: GuidanceState, from: Point): Pointer & { point: Point } {
  const atM =
    state.status === "returning" ? state.alongM : course.marks.nearest(from, joinableUpToM(course, state)).atM;
  const point = pointAt(course, atM);
  return { point, distanceM: planeDistanceM(from, point), headingDeg: bearingDeg(from, point) };
}
