import { millisecondsInMinute } from "date-fns/constants";
import { HIDDEN_END_M, hideStart, type LinePoint } from "../activities/hidden-ends";
import { MAX_LIVE_POINTS, type LiveRoute, type LiveStatus } from "../contract/live";
import type { RouteSegment } from "../contract/segments";
import { planeDistanceM } from "../geo/plane";
import type { Point } from "../geo/point";
import type { Course } from "../guidance/course/course";
import { minutesToday } from "../guidance/engine/progress";
import type { GuidanceState, GuidanceStatus } from "../guidance/engine/state";
import type { UsableReading } from "../guidance/reading";
import { lengthWithoutRides } from "../lifts/rides";

/** The rest of the limit is room for the points on both sides of each hidden part. */
const ROUTE_POINTS = MAX_LIVE_POINTS / 2;
const JUMP_M = 100;

const STATES: Record<GuidanceStatus, LiveStatus["state"]> = {
  approaching: "moving",
  onRoute: "moving",
  wrongWay: "offRoute",
  returning: "offRoute",
  offRoute: "offRoute",
  arrived: "moving",
};

export const NO_FIX: LiveStatus = {
  state: "locating",
  fixAt: null,
  position: null,
  remaining: null,
  segment: null,
  climbEfficiency: null,
};

export interface SharedTour {
  walked: readonly LinePoint[];
  position: UsableReading | null;
  isPaused: boolean;
  course: Course | null;
  guidance: GuidanceState;
  effort: (Pick<RouteSegment, "segment" | "fromM"> & Pick<LiveStatus, "climbEfficiency">) | null;
}

/** All that leaves the device of a shared tour. Its start is hidden by the rule of public activities. */
export function liveViewOf(tour: SharedTour): { status: LiveStatus; route: LiveRoute } {
  const { position, course, guidance, effort, isPaused } = tour;
  if (!position) return { status: NO_FIX, route: [] };
  const hidden: LiveStatus = { ...NO_FIX, state: "hidden", fixAt: new Date(position.time).toISOString() };
  const walked = hideStart(withJumps(tour.walked));
  // Until the start is behind, a jump of the receiver can still move it onto a part of the route.
  if (walked.shown.length === 0) return { status: hidden, route: [] };

  const planned = hideStart(course?.plan.geometry.map(({ lat, lon }, index) => ({ lat, lon, index })) ?? []);
  const line = planned.shown.filter((point) => !walked.hides(point));
  const route = thinned(line);
  const state = stateOf(tour, position);
  const isShown = (point: Point): boolean => !walked.hides(point) && !planned.hides(point);
  // A round trip ends in the hidden part, and its viewers wait for just that news.
  if (!isShown(position)) return { status: state === "arrived" ? { ...hidden, state } : hidden, route };

  const { segment, climbEfficiency } =
    effort && effort.fromM > HIDDEN_END_M && [effort.segment.fromJunction, effort.segment.toJunction].every(isShown)
      ? effort
      : NO_FIX;
  // A round trip's full remainder would measure the way to its hidden start.
  const end = guidance.status === "onRoute" && !isPaused ? line.at(-1) : undefined;
  const remaining = course && end ? remainingTo(course, guidance, end.index, position.time) : null;
  const status: LiveStatus = {
    state,
    fixAt: hidden.fixAt,
    position: { ...rounded(position), accuracyM: Math.ceil(position.accuracyM) },
    remaining,
    segment,
    climbEfficiency,
  };
  return { status, route };
}

/** Guidance ends at the goal. Whoever walks on, as down from a summit, is under way again. */
function stateOf({ course, guidance, isPaused }: SharedTour, position: Point): LiveStatus["state"] {
  const goal = guidance.status === "arrived" ? course?.plan.geometry.at(-1) : undefined;
  if (goal && planeDistanceM(goal, position) <= HIDDEN_END_M) return "arrived";
  return isPaused ? "paused" : STATES[guidance.status];
}

/** A jump from where the receiver was last used is no way walked. */
function withJumps(points: readonly LinePoint[]): LinePoint[] {
  return points.map((point, index) =>
    index > 0 && planeDistanceM(points[index - 1]!, point) > JUMP_M ? { ...point, resumes: true } : point,
  );
}

function remainingTo(course: Course, guidance: GuidanceState, index: number, time: number): LiveStatus["remaining"] {
  const fromM = guidance.alongM;
  const toM = Math.max(fromM, course.timeline.distancesM[index]!);
  const minute = Math.round(time / millisecondsInMinute + minutesToday(course, guidance, fromM, toM));
  return {
    distanceM: Math.round(lengthWithoutRides({ fromM, toM }, course.timeline.rides)),
    arriveAt: new Date(minute * millisecondsInMinute).toISOString(),
  };
}

/** Only drops points, since one that was placed between two others could fall into the hidden part. */
function thinned(line: (Point & { index: number })[]): LiveRoute {
  const stride = Math.ceil(line.length / ROUTE_POINTS);
  return line.flatMap((point, at) => {
    const [begins, ends] = [-1, 1].map((step) => line[at + step]?.index !== point.index + step);
    if (begins && at > 0) return { ...rounded(point), resumes: true };
    return ends || at % stride === 0 ? rounded(point) : [];
  });
}

function rounded({ lat, lon }: Point): Point {
  return { lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)) };
}
