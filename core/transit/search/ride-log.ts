import { rideOn, Run, type Ride } from "../run";
import type { Timetable } from "../timetable";

export const NO_RIDE = -1;
const FIELDS = 8;
/** One large search must not hold its memory for good. */
const KEPT_RIDES = 1 << 17;

/** The rides that a search has found worth taking, each with the one before it. */
export class RideLog {
  private values = new Int32Array(1024 * FIELDS);
  private length = 0;
  private origin = 0;

  constructor(private readonly timetable: Timetable) {}

  /** Times are held as seconds from `origin`. */
  clear(origin: number): void {
    this.origin = origin;
    if (this.values.length > KEPT_RIDES * FIELDS) this.values = new Int32Array(KEPT_RIDES * FIELDS);
    this.length = 0;
  }

  add(
    pattern: number,
    trip: number,
    dayIndex: number,
    entry: number,
    exit: number,
    before: number,
    arrival: number,
    waited: number,
  ): number {
    const at = this.length;
    if (at === this.values.length) {
      const larger = new Int32Array(2 * at);
      larger.set(this.values);
      this.values = larger;
    }
    const { values } = this;
    values[at] = pattern;
    values[at + 1] = trip;
    values[at + 2] = dayIndex;
    values[at + 3] = Math.min(entry, exit);
    values[at + 4] = Math.max(entry, exit);
    values[at + 5] = before;
    values[at + 6] = arrival - this.origin;
    values[at + 7] = waited;
    this.length += FIELDS;
    return at;
  }

  rideAt(at: number): Ride {
    const { values } = this;
    const run = new Run(this.timetable, values[at]!, values[at + 1]!, values[at + 2]!);
    return rideOn(run, values[at + 3]!, values[at + 4]!);
  }

  /** Signed by the search's sense. */
  arrivalOf(at: number): number {
    return this.origin + this.values[at + 6]!;
  }

  /** Between all rides up to this one. */
  waitedBefore(at: number): number {
    return this.values[at + 7]!;
  }

  /** From this ride back to where the search began. */
  trace(last: number): Ride[] {
    const rides: Ride[] = [];
    for (let at = last; at !== NO_RIDE; at = this.values[at + 5]!) rides.push(this.rideAt(at));
    return rides;
  }
}
