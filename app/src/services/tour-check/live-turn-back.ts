import { asWalked } from "@gratweg/core/tour-check/day-walk";
import type { DayDeadlines } from "@gratweg/core/tour-check/deadline";
import { turnBack, type TurnBack } from "@gratweg/core/tour-check/turn-back";
import { ON_SUMMIT_M } from "@gratweg/core/tour-check/turning-point";
import { lineKey } from "@/api/line-key";
import type { LiveTour } from "../guidance/live-tour";

export const DEADLINES_NOTE = "deadlines";

/** Kept with the tour, so that the margin needs neither a signal nor a screen. */
export interface DeadlinesNote extends DayDeadlines {
  line: string;
}

export interface LiveTurnBack extends Pick<DayDeadlines, "uncounted"> {
  turn: TurnBack;
  isSummit: boolean;
}

/** Undefined after a change of route, until the new one's have been worked out. */
export function deadlinesOf({ course, state }: LiveTour): DeadlinesNote | undefined {
  const note = state.notes[DEADLINES_NOTE] as DeadlinesNote | undefined;
  return course && note?.line === lineKey(course.plan) ? note : undefined;
}

/** From the walker's place on the route, at today's pace. */
export function liveTurnBack(tour: LiveTour, now: Date): LiveTurnBack | null {
  const { course, state } = tour;
  const note = deadlinesOf(tour);
  if (!course || !note || state.guidance.status === "arrived") return null;
  const turn = turnBack(course, note.deadlines, asWalked(course, state.guidance, now));
  const isSummit = (course.guide?.landmarks ?? []).some(
    ({ type, atM }) => type === "summit" && turn?.leave && Math.abs(atM - turn.leave.atM) <= ON_SUMMIT_M,
  );
  return turn && { turn, isSummit, uncounted: note.uncounted };
}
