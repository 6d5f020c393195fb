import { startOfMinute } from "date-fns/startOfMinute";
import type { DayCheck } from "./check-day";
import { asPlanned, type DayWalk, type Headway } from "./day-walk";
import { marginsTo, urgencyOf, type Deadline, type Margin, type Urgency } from "./deadline";
import { lateAdvice, type LateAdvice } from "./late-advice";
import { SAME_PLACE_M, turningPointOf, type TurningPoint } from "./turning-point";

export interface Leave {
  from: TurningPoint["kind"] | "start";
  atM: number;
  by: Date;
}

/** The tightest deadline ahead, and what it means for the walker. */
export interface TurnBack extends Margin {
  urgency: Urgency;
  /** The last minute to leave the turning point, or else the start. Null once both are behind. */
  leave: Leave | null;
  /** Set when the margin is gone. */
  late: LateAdvice | null;
  /** With it, the tightest deadline that can still be met. */
  next: Margin | null;
  /** To every deadline ahead, tightest first. */
  margins: Margin[];
}

/** Null where no deadline lies ahead. */
export function turnBack(walk: DayWalk, deadlines: readonly Deadline[], headway: Headway): TurnBack | null {
  const margins = marginsTo(
    deadlines.filter(({ atM }) => atM >= headway.atM),
    headway.timeAt,
  );
  const [tightest] = margins;
  if (!tightest) return null;
  const urgency = urgencyOf(tightest.marginMin);
  const inTime = {
    ...tightest,
    margins,
    urgency,
    leave: leaveFor(tightest.deadline, walk, headway),
    late: null,
    next: null,
  };
  if (urgency !== "gone") return inTime;
  const ahead = margins.map(({ deadline }) => deadline);
  // The times beyond a lift hold only for someone who rides it.
  const missedLifts = margins.filter(({ deadline, marginMin }) => deadline.kind === "lift" && marginMin < 0);
  const reachM = Math.min(...missedLifts.map(({ deadline }) => deadline.atM));
  const next = margins.find(({ deadline, marginMin }) => marginMin >= 0 && deadline.atM <= reachM) ?? null;
  return { ...inTime, late: lateAdvice(walk, ahead, headway), next };
}

/** Before setting out. Where an earlier start by daylight is still possible, that is the cure for being late. */
export function plannedTurnBack({ walk, deadlines, daylight }: DayCheck, now: Date): TurnBack | null {
  const headway = asPlanned(walk);
  const turn = turnBack(walk, deadlines, headway);
  if (!turn?.late) return turn;
  const by = latestAt(0, turn.deadline, headway);
  return by >= now && by >= daylight.dawn ? { ...turn, late: null, leave: { from: "start", atM: 0, by } } : turn;
}

/** The last whole minute at which one can leave a point and still meet the deadline. */
function latestAt(atM: number, deadline: Deadline, { timeAt }: Headway): Date {
  return startOfMinute(deadline.by - (timeAt(deadline.atM) - timeAt(atM)));
}

function leaveFor(deadline: Deadline, { plan, timeline }: DayWalk, headway: Headway): Leave | null {
  const turn = turningPointOf(plan.geometry, timeline.distancesM);
  // The time matters most during the rest on top, where a fix may well lie a few steps past it.
  if (turn && turn.atM <= deadline.atM && headway.atM <= turn.atM + SAME_PLACE_M) {
    const atM = Math.max(turn.atM, headway.atM);
    return { from: turn.kind, atM, by: latestAt(atM, deadline, headway) };
  }
  const { atM } = headway;
  return atM <= SAME_PLACE_M ? { from: "start", atM, by: latestAt(atM, deadline, headway) } : null;
}
