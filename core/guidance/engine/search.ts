import { least } from "d3-array";
import { millisecondsInMinute } from "date-fns/constants";
import { planeDistanceM } from "../../geo/plane";
import type { Point } from "../../geo/point";
import { plannedMinutes, type Course } from "../course/course";
import type { Pass } from "../course/marks";
import { secondsBetween, type UsableReading } from "../reading";
import { catchUp, join } from "./join";
import { joinableUpToM, pointerToRoute } from "./progress";
import type { GuidanceState, Guided, Search } from "./state";
import { toleranceM } from "./tolerances";

const OFF_ROUTE = { fixes: 4, seconds: 8, accuracyM: 30 };
const BACK_ON_ROUTE_FIXES = 3;
/** The route is expected this near to where it was left, or as far on as twice the planned speed leads. */
const EXPECTED = { withinM: 200, speedFactor: 2 };
/** Between switchbacks, a metre nearer to the fix outweighs this many along the route. */
const NEARNESS_WEIGHT = 10;
/** How much longer than the straight line a winding trail may be. */
const WINDING = 4;
const REMINDER = { afterS: 120, furtherByM: 100 };

const JUST_BEGUN: Search = { away: null, met: null, told: null, hasLeftLine: false };

/** For a fix that does not fit the known place on the route: the walker is on another part of it, or on none. */
export function search(course: Course, state: GuidanceState, reading: UsableReading): Guided {
  const known = state.search ?? JUST_BEGUN;
  const isAway = state.status === "offRoute" || (state.status === "approaching" && known.told !== null);
  const passes = passesNear(course, state, reading, toleranceM(isAway && !known.met ? "onRoute" : "offRoute", reading));
  if (passes.length === 0) return stray(course, state, reading, known);

  const met = { count: (known.met?.count ?? 0) + 1, point: known.met?.point ?? reading };
  const waiting = { ...state, search: { ...known, away: null, met } };
  if (state.status === "approaching") return resume(course, state, reading, passes);
  if (met.count < BACK_ON_ROUTE_FIXES) return { state: waiting, prompts: [] };

  const expected = passes.filter(({ atM }) => isExpected(course, state, reading, atM));
  if (expected.length > 0) return resume(course, state, reading, expected);

  // A far part of the route counts only once it is followed: its way back may be just the wrong branch of a junction.
  const movedM = planeDistanceM(met.point, reading);
  if (movedM < toleranceM("moved", reading)) return { state: waiting, prompts: [] };
  const origins = passesNear(course, state, met.point, toleranceM("offRoute", reading));
  const followed = passes.filter(({ atM }) =>
    origins.some((origin) => atM - origin.atM > movedM / 2 && atM - origin.atM < movedM * WINDING),
  );
  const wentWrong = state.status === "wrongWay" || state.status === "returning";
  if (followed.length > 0 && (known.hasLeftLine || !wentWrong)) {
    return resume(course, { ...state, status: "offRoute" }, reading, followed);
  }

  const status = followed.length > 0 ? "returning" : "wrongWay";
  const afresh = { ...known, away: null, told: null, met: { ...met, point: reading } };
  const next: GuidanceState = { ...state, status, tracker: null, alongTime: reading.time, search: afresh };
  const { distanceM, headingDeg } = pointerToRoute(course, next, reading);
  return { state: next, prompts: status === state.status ? [] : [{ kind: status, distanceM, headingDeg }] };
}

function passesNear(course: Course, state: GuidanceState, point: Point, reachM: number): Pass[] {
  const upToM = joinableUpToM(course, state);
  return course.marks.passes(point, reachM).filter(({ atM }) => atM <= upToM);
}

function isExpected(
  course: Course,
  { alongM, alongTime }: GuidanceState,
  reading: UsableReading,
  atM: number,
): boolean {
  if (Math.abs(atM - alongM) <= EXPECTED.withinM) return true;
  const minutes = (reading.time - alongTime) / millisecondsInMinute;
  return atM > alongM && plannedMinutes(course, alongM, atM) <= minutes * EXPECTED.speedFactor;
}

function resume(course: Course, state: GuidanceState, reading: UsableReading, passes: readonly Pass[]): Guided {
  const { atM } = least(passes, (pass) => Math.abs(pass.atM - state.alongM) + pass.offRouteM * NEARNESS_WEIGHT)!;
  if (state.status === "onRoute") return { state: catchUp(course, state, reading, atM), prompts: [] };
  return join(course, state, reading, { atM, kind: state.status === "approaching" ? "start" : "rejoined" });
}

function stray(course: Course, state: GuidanceState, reading: UsableReading, known: Search): Guided {
  const { distanceM, headingDeg } = pointerToRoute(course, state, reading);
  const isTelling = reading.accuracyM <= OFF_ROUTE.accuracyM || distanceM > 2 * toleranceM("offRoute", reading);
  if (!isTelling) return { state: { ...state, search: { ...known, met: null } }, prompts: [] };

  const away = { count: (known.away?.count ?? 0) + 1, time: known.away?.time ?? reading.time };
  const { told } = known;
  const isSure = away.count >= OFF_ROUTE.fixes && secondsBetween(away, reading) >= OFF_ROUTE.seconds;
  const isNews =
    !told || (secondsBetween(told, reading) >= REMINDER.afterS && distanceM > told.distanceM + REMINDER.furtherByM);
  if (!isSure || !isNews) return { state: { ...state, search: { ...known, away, met: null } }, prompts: [] };

  const isApproaching = state.status === "approaching";
  return {
    state: {
      ...state,
      status: isApproaching ? "approaching" : "offRoute",
      tracker: null,
      search: { away, met: null, hasLeftLine: true, told: { time: reading.time, distanceM } },
    },
    prompts: [{ kind: isApproaching ? "approach" : told ? "stillOffRoute" : "offRoute", distanceM, headingDeg }],
  };
}
