import { millisecondsInMinute } from "date-fns/constants";
import type { LiftKind } from "../contract/planning";
import type { Service, TimetableNote } from "../contract/transit";
import { COMFORTABLE_MARGIN_MIN } from "../places/reach-in-time";

/** Data that must be labelled wherever it shows. */
export type Doubt = Exclude<TimetableNote["kind"], "published">;

type Cause =
  | { kind: "dusk" | "thunder" | "hut" | "inn" }
  | { kind: "lift"; vehicle: LiftKind }
  | { kind: "connection"; vehicle: Service["mode"] };

/** Plain data in epoch milliseconds, so that a tour under way can store it. */
export type Deadline = Cause & {
  /** One must be at this point of the day's walk by this time. */
  atM: number;
  by: number;
  /** The time to name: a bus leaves later than the walk must end. */
  time: number;
  doubt?: Doubt;
};
/** Those that any day may have. An inn's closing counts only on an escape to it. */
export type DeadlineKind = Exclude<Deadline["kind"], "inn">;

export interface DayDeadlines {
  deadlines: Deadline[];
  /** What may set a tighter deadline, but has no known time that day. */
  uncounted: DeadlineKind[];
}

export interface Margin {
  deadline: Deadline;
  /** Whole minutes, rounded down. Negative once the deadline is missed. */
  marginMin: number;
}

export type Urgency = "ample" | "tight" | "gone";

/** Tightest first. */
export function marginsTo(deadlines: readonly Deadline[], timeAt: (atM: number) => number): Margin[] {
  return deadlines
    .map((deadline) => ({ deadline, spareMs: deadline.by - timeAt(deadline.atM) }))
    .sort((a, b) => a.spareMs - b.spareMs)
    .map(({ deadline, spareMs }) => ({ deadline, marginMin: Math.floor(spareMs / millisecondsInMinute) }));
}

export function urgencyOf(marginMin: number): Urgency {
  return marginMin < 0 ? "gone" : marginMin < COMFORTABLE_MARGIN_MIN ? "tight" : "ample";
}

/** Opening hours count the closing minute as closed. */
export function closingAt(closing: Date): Pick<Deadline, "by" | "time"> {
  return { time: closing.getTime(), by: closing.getTime() - millisecondsInMinute };
}

export function doubtAbout(timetables: readonly TimetableNote[] = []): Doubt | undefined {
  return timetables.map(({ kind }) => kind).find((kind) => kind !== "published");
}
