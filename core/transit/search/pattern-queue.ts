import type { Stop, TimetableData } from "../timetable-data";
import { RunCursor } from "./run-cursor";
import { FORWARD, type Sense } from "./sense";

const UNSEEN = 0;
const IDLE = 1;
const RUNNING = 2;
const QUEUED = 3;

/** Picks each round's patterns. Most are variants that run a few times a day, and one look rules them out of a search. */
export class PatternQueue {
  private readonly states: Uint8Array;
  /** By pattern: its marked positions. */
  private readonly lowest: Uint16Array;
  private readonly highest: Uint16Array;
  private readonly cursor: RunCursor;
  private seen: number[] = [];

  constructor(
    private readonly data: TimetableData,
    private readonly sense: Sense,
  ) {
    this.states = new Uint8Array(data.patternFeeds.length);
    this.lowest = new Uint16Array(data.patternFeeds.length);
    this.highest = new Uint16Array(data.patternFeeds.length);
    this.cursor = new RunCursor(data, sense);
  }

  clear(): void {
    for (const pattern of this.seen) this.states[pattern] = UNSEEN;
    this.seen = [];
  }

  /** The patterns that call at the marked stops and run before the limit. */
  collect(marked: readonly Stop[], ready: Float64Array, limit: number): number[] {
    const { states, lowest, highest } = this;
    const { firsts, patterns, positions } = this.data.visits;
    // No later round is ready sooner, so what is idle now stays so.
    let soonest = Infinity;
    for (const stop of marked) if (ready[stop]! < soonest) soonest = ready[stop]!;
    const queued: number[] = [];
    for (const stop of marked) {
      for (let visit = firsts[stop]!, end = firsts[stop + 1]!; visit < end; visit++) {
        const pattern = patterns[visit]!;
        const position = positions[visit]!;
        const state = states[pattern] === UNSEEN ? this.lookAt(pattern, soonest, limit) : states[pattern];
        if (state === RUNNING) {
          queued.push(pattern);
          states[pattern] = QUEUED;
          lowest[pattern] = highest[pattern] = position;
        } else if (state === QUEUED) {
          if (position < lowest[pattern]!) lowest[pattern] = position;
          else if (position > highest[pattern]!) highest[pattern] = position;
        }
      }
    }
    for (const pattern of queued) states[pattern] = RUNNING;
    return queued;
  }

  firstMarkOf(pattern: number): number {
    return (this.sense === FORWARD ? this.lowest : this.highest)[pattern]!;
  }

  finalMarkOf(pattern: number): number {
    return (this.sense === FORWARD ? this.highest : this.lowest)[pattern]!;
  }

  private lookAt(pattern: number, soonest: number, limit: number): number {
    this.seen.push(pattern);
    this.cursor.open(pattern);
    return (this.states[pattern] = this.cursor.runsBetween(soonest, limit) ? RUNNING : IDLE);
  }
}
