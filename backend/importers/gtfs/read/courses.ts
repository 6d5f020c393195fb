import { Column } from "@gratweg/core/routing/build/column";
import { Sequences } from "./sequences";
import type { StopTime } from "./trip-times";

export const NO_COURSE = -1;

/**
 * What is kept of stop_times.txt. A course is a line with its calls, and a timing is the seconds from a trip's start
 * to each call. Trips share both, so memory grows with the trips and not with their rows.
 */
export class Courses {
  /** By trip. */
  readonly ofTrip: Int32Array;
  readonly starts: Int32Array;
  readonly timings: Uint32Array;
  /** By course. */
  readonly firstCalls = [0];
  readonly stops = new Column(Uint32Array);
  readonly flags = new Column(Uint8Array);
  readonly headsigns = new Column(Uint32Array);
  private readonly knownCourses = new Sequences();
  private readonly knownTimings = new Sequences();
  readonly offsets = this.knownTimings.values;

  constructor(tripCount: number) {
    this.ofTrip = new Int32Array(tripCount).fill(NO_COURSE);
    this.starts = new Int32Array(tripCount);
    this.timings = new Uint32Array(tripCount);
  }

  get count(): number {
    return this.firstCalls.length - 1;
  }

  callCount(course: number): number {
    return this.firstCalls[course + 1]! - this.firstCalls[course]!;
  }

  set(trip: number, line: number, calls: StopTime[]): void {
    const start = calls[0]!.departure;
    const [course, offsets]: [number[], number[]] = [[line], []];
    for (const { stop, flags, headsign, arrival, departure } of calls) {
      course.push(stop, flags, headsign);
      offsets.push(arrival - start, departure - start);
    }
    this.ofTrip[trip] = this.knownCourses.numberOf(course);
    if (this.ofTrip[trip] === this.count) this.addCourse(calls);
    this.timings[trip] = this.knownTimings.firsts[this.knownTimings.numberOf(offsets)]!;
    this.starts[trip] = start;
  }

  private addCourse(calls: StopTime[]): void {
    for (const { stop, flags, headsign } of calls) {
      this.stops.push(stop);
      this.flags.push(flags);
      this.headsigns.push(headsign);
    }
    this.firstCalls.push(this.stops.length);
  }
}
