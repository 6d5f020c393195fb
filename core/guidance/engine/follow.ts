import { planeDistanceM } from "../../geo/plane";
import { plannedSpeedMs, type Course } from "../course/course";
import { destinationOf, pointAt } from "../course/manoeuvres";
import { MARK_SPACING_M } from "../course/marks";
import { secondsBetween, type UsableReading } from "../reading";
import { announce } from "./announce";
import { join } from "./join";
import { search } from "./search";
import type { GuidanceState, Guided } from "./state";
import { timeProgress } from "./todays-pace";
import { toleranceM } from "./tolerances";
import { likeliest, track, type Tracker } from "./tracker";

/** Progress is plausible up to this multiple of the planned speed, or of the measured one. */
const SPEED_HEADROOM = { planned: 2, measured: 1.3 };
const WRONG_WAY_AFTER_S = 10;
const RETRACED_M = 30;

/** For a walker whose place on the route is known. */
export function follow(
  course: Course,
  before: GuidanceState,
  known: Tracker,
  reading: UsableReading,
  seconds: number,
): Guided {
  const tracker = track(course.marks, known, { reading, seconds, allowedM: topSpeedMs(course, before) * seconds });
  const { mark, retreatM } = likeliest(tracker);
  if (course.marks.distanceM(mark, reading) > toleranceM("offRoute", reading)) {
    return search(course, { ...before, tracker }, reading);
  }

  const alongM = course.marks.alongM(mark);
  const retreat = retreatM > toleranceM("wrongWay", reading) ? (before.retreat ?? { time: reading.time }) : null;
  const state = { ...before, tracker, retreat, alongM, alongTime: reading.time, search: null };
  if (state.status === "wrongWay") {
    const hasTurned = alongM - state.lowestM > toleranceM("moved", reading);
    if (hasTurned) return join(course, state, reading, { atM: alongM, kind: "rejoined" });
    return { state: { ...state, lowestM: Math.min(state.lowestM, alongM) }, prompts: [] };
  }
  if (retreat && secondsBetween(retreat, reading) >= WRONG_WAY_AFTER_S) return turnRound(course, state, reading);
  if (hasArrived(course, alongM, reading)) {
    const arrived: GuidanceState = { ...state, status: "arrived", alongM: course.lengthM, tracker: null };
    return { state: arrived, prompts: [{ kind: "arrived", place: destinationOf(course) }] };
  }
  return announce(course, { ...state, pace: timeProgress(course, state.pace, alongM, reading.time) }, reading);
}

function topSpeedMs(course: Course, { alongM, speedMs }: GuidanceState): number {
  return Math.max(plannedSpeedMs(course, alongM) * SPEED_HEADROOM.planned, speedMs * SPEED_HEADROOM.measured);
}

function hasArrived(course: Course, alongM: number, reading: UsableReading): boolean {
  const withinM = toleranceM("arrival", reading);
  return course.lengthM - alongM <= withinM && planeDistanceM(reading, pointAt(course, course.lengthM)) <= 2 * withinM;
}

/** Where the route itself comes back this way, turning round only cuts it short, and turning again takes that back. */
function turnRound(course: Course, state: GuidanceState, reading: UsableReading): Guided {
  const { alongM, isCutShort } = state;
  const cameFrom = pointAt(course, alongM + RETRACED_M);
  const opposite = course.marks
    .passes(pointAt(course, alongM), MARK_SPACING_M)
    .filter(({ atM }) => Math.abs(atM - alongM) > RETRACED_M)
    .filter(({ atM }) => planeDistanceM(pointAt(course, atM - RETRACED_M), cameFrom) <= MARK_SPACING_M);

  const wayBack = opposite.find(({ atM }) => atM > alongM);
  const pass = wayBack ?? (isCutShort ? opposite.at(-1) : undefined);
  if (!pass) return { state: { ...state, status: "wrongWay", lowestM: alongM }, prompts: [{ kind: "wrongWay" }] };
  const turned = { ...state, isCutShort: wayBack !== undefined, summaryTime: 0 };
  return join(course, turned, reading, { atM: pass.atM, kind: wayBack ? "turnedBack" : "rejoined" });
}
