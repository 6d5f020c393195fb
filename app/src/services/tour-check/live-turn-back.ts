import { buildCourse, type Course } from "@gratweg/core/guidance/course/course";
import { asRejoining, asWalked } from "@gratweg/core/tour-check/day-walk";
import type { DayDeadlines } from "@gratweg/core/tour-check/deadline";
import { turnBack, type TurnBack } from "@gratweg/core/tour-check/turn-back";
import { ON_SUMMIT_M } from "@gratweg/core/tour-check/turning-point";
import { lineKey } from "@/api/line-key";
import type { LiveTour, TourRoute } from "../guidance/live-tour";
import { plannedRouteOf } from "../guidance/tour-kit";
import type { TourSession } from "../guidance/tour-session";

/** Kept with the tour, so that the margin needs neither a signal nor a screen. */
interface DeadlinesNote extends DayDeadlines {
  line: string;
}

export interface LiveTurnBack extends Pick<DayDeadlines, "uncounted"> {
  turn: TurnBack;
  isSummit: boolean;
}

const leftCourses = new WeakMap<TourRoute, Course>();

/** A way back to the route ends in mid-tour, so the deadlines that count are those of the route itself. */
export function timedRouteOf(route: TourRoute): TourRoute {
  return route.escape?.rejoins ? plannedRouteOf(route) : route;
}

/** Those of the planned route outlast an escape, since one may return to it. */
function noteFor({ escape }: TourRoute): string {
  return escape ? "escape deadlines" : "deadlines";
}

export function rememberDeadlines(session: TourSession, route: TourRoute, found: DayDeadlines): Promise<void> {
  const { deadlines, uncounted } = found;
  return session.remember(noteFor(route), { line: lineKey(route.plan), deadlines, uncounted } satisfies DeadlinesNote);
}

/** Undefined after a change of route, until the new one's have been worked out. */
export function deadlinesOf({ head, state }: LiveTour): DayDeadlines | undefined {
  if (!head.route) return undefined;
  const route = timedRouteOf(head.route);
  const note = state.notes[noteFor(route)] as DeadlinesNote | undefined;
  return note?.line === lineKey(route.plan) ? note : undefined;
}

/** From the walker's place on the route, at today's pace. */
export function liveTurnBack(tour: LiveTour, now: Date): LiveTurnBack | null {
  const { course, head, state } = tour;
  const note = deadlinesOf(tour);
  if (!head.route || !course || !note || state.guidance.status === "arrived") return null;
  const timed = timedRouteOf(head.route);
  const left = timed === head.route ? undefined : courseOf(timed);
  const headway = left ? asRejoining(left, head.route.escape!.left!.alongM, course, state.guidance, now) : undefined;
  const turn = turnBack(left ?? course, note.deadlines, headway ?? asWalked(course, state.guidance, now));
  if (!turn) return null;
  const { uncounted } = note;
  // Someone on an escape has turned already, and must not be sent back to where it began.
  if (head.route.escape) return { turn: { ...turn, leave: null, late: null }, isSummit: false, uncounted };
  const isSummit = (course.guide?.landmarks ?? []).some(
    ({ type, atM }) => type === "summit" && turn.leave && Math.abs(atM - turn.leave.atM) <= ON_SUMMIT_M,
  );
  return { turn, isSummit, uncounted };
}

function courseOf(route: TourRoute): Course {
  if (!leftCourses.has(route)) leftCourses.set(route, buildCourse(route));
  return leftCourses.get(route)!;
}
