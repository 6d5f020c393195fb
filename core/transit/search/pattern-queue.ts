import { hourBits } from "../call-hours";
import type { Timetable } from "../timetable";
import type { Stop } from "../timetable-data";
import { FORWARD, type Sense } from "./sense";

/** The patterns of a round, each with the stretch on which it can be got on. */
export class PatternQueue {
  private queued: number[] = [];
  /** By pattern: its marked positions, counted from 1. */
  private readonly lowest: Uint16Array;
  private readonly highest: Uint16Array;

  constructor(
    private readonly timetable: Timetable,
    private readonly sense: Sense,
  ) {
    this.lowest = new Uint16Array(timetable.data.patternFeeds.length);
    this.highest = new Uint16Array(timetable.data.patternFeeds.length);
  }

  /** Adds those that may call at a stop between two signed times. */
  addAt(stop: Stop, earliest: number, latest: number): void {
    const { lowest, highest, timetable } = this;
    const { visits, guides } = timetable.data;
    const { calendar } = timetable.feedOf(stop);
    const hours =
      this.sense === FORWARD ? hourBits(calendar, earliest, latest) : hourBits(calendar, -latest, -earliest);
    for (let visit = visits.firsts[stop]!, end = visits.firsts[stop + 1]!; visit < end; visit++) {
      if (guides && (guides.hours[visit]! & hours) === 0) continue;
      const pattern = visits.patterns[visit]!;
      const mark = visits.positions[visit]! + 1;
      if (highest[pattern] === 0) {
        this.queued.push(pattern);
        lowest[pattern] = highest[pattern] = mark;
      } else if (mark < lowest[pattern]!) lowest[pattern] = mark;
      else if (mark > highest[pattern]!) highest[pattern] = mark;
    }
  }

  /** Empties the queue. */
  drain(ride: (pattern: number, firstMark: number, finalMark: number) => void): void {
    const { lowest, highest } = this;
    const [firsts, finals] = this.sense === FORWARD ? [lowest, highest] : [highest, lowest];
    for (const pattern of this.queued) {
      ride(pattern, firsts[pattern]! - 1, finals[pattern]! - 1);
      highest[pattern] = 0;
    }
    this.queued = [];
  }
}
