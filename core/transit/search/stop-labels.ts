import { lastIndexAtMost } from "../../math/interpolate";
import type { Changes, Stop } from "../timetable-data";
import type { Access } from "./sweep";

export const FLAG = {
  isTouched: 1,
  isMarked: 2,
  isReached: 4,
  isTarget: 8,
  /** Rules for single trips or lines lead from it, so a later arrival may have a connection that the first has not. */
  hasRules: 16,
  hasChances: 32,
} as const;

/** Being at a stop in time for those runs only that a rule names. */
interface Chance {
  time: number;
  ride: number;
}

/** What a search knows of each stop. The arrays are made once, and only what a search has touched is cleared. */
export class StopLabels {
  /** When any run can be caught there, and when a ride gets there. */
  readonly ready: Float64Array;
  readonly arrived: Float64Array;
  readonly readyBy: Int32Array;
  readonly flags: Uint8Array;
  /** Also those at which the search was cut off. */
  touched: Stop[] = [];
  /** Where the next round gets on. */
  marked: Stop[] = [];
  /** Where this round has arrived sooner than any before. */
  reached: Stop[] = [];
  private readonly arrivedBy: Int32Array;
  private readonly chances = new Map<Stop, Chance[]>();
  private targets: readonly Access[] = [];
  private latecomers: [stop: Stop, time: number, ride: number][] = [];

  constructor({ firsts, isRuled }: Changes) {
    const stopCount = firsts.length - 1;
    this.ready = new Float64Array(stopCount).fill(Infinity);
    this.arrived = new Float64Array(stopCount).fill(Infinity);
    this.readyBy = new Int32Array(stopCount);
    this.arrivedBy = new Int32Array(stopCount);
    this.flags = new Uint8Array(stopCount);
    for (let change = isRuled.indexOf(1); change >= 0; change = isRuled.indexOf(1, change + 1)) {
      this.flags[lastIndexAtMost(firsts, change)] = FLAG.hasRules;
    }
  }

  clear(targets: readonly Access[]): void {
    this.unmark();
    for (const stop of this.touched) {
      this.ready[stop] = this.arrived[stop] = Infinity;
      this.flags[stop]! &= FLAG.hasRules;
    }
    this.touched = [];
    this.targets = targets;
    for (const { stop } of targets) {
      this.touch(stop);
      this.flags[stop]! |= FLAG.isTarget;
    }
  }

  touch(stop: Stop): void {
    if (this.raise(stop, FLAG.isTouched)) this.touched.push(stop);
  }

  mark(stop: Stop, time: number, ride: number): void {
    if (this.raise(stop, FLAG.isMarked)) this.marked.push(stop);
    this.ready[stop] = time;
    this.readyBy[stop] = ride;
  }

  addChance(stop: Stop, time: number, ride: number): void {
    if (this.raise(stop, FLAG.isMarked)) this.marked.push(stop);
    if (this.raise(stop, FLAG.hasChances)) this.chances.set(stop, []);
    this.chancesAt(stop).push({ time, ride });
  }

  chancesAt(stop: Stop): Chance[] {
    return this.chances.get(stop)!;
  }

  soonestAt(stop: Stop): number {
    const ready = this.ready[stop]!;
    return this.flags[stop]! & FLAG.hasChances
      ? Math.min(ready, ...this.chancesAt(stop).map(({ time }) => time))
      : ready;
  }

  unmark(): void {
    for (const stop of this.marked) this.flags[stop]! &= ~(FLAG.isMarked | FLAG.hasChances);
    this.marked = [];
    if (this.chances.size > 0) this.chances.clear();
  }

  arrive(stop: Stop, time: number, ride: number): void {
    const isSooner = time < this.arrived[stop]!;
    if (!isSooner) return void this.latecomers.push([stop, time, ride]);
    if (this.raise(stop, FLAG.isReached)) this.reached.push(stop);
    else if (this.flags[stop]! & FLAG.hasRules)
      this.latecomers.push([stop, this.arrived[stop]!, this.arrivedBy[stop]!]);
    this.arrived[stop] = time;
    this.arrivedBy[stop] = ride;
  }

  keepBest(count: number, rankOf: (stop: Stop) => number): void {
    const ranks = new Float64Array(this.reached.map(rankOf));
    const worst = ranks.slice().sort()[count - 1]!;
    for (const stop of this.reached) this.flags[stop]! &= ~FLAG.isReached;
    this.reached = this.reached.filter((_, index) => ranks[index]! <= worst);
    this.latecomers = this.latecomers.filter(([stop]) => rankOf(stop) <= worst);
  }

  /** Hands over the arrivals of a round. */
  drainArrivals(change: (stop: Stop, time: number, ride: number) => void): void {
    for (const stop of this.reached) {
      this.flags[stop]! &= ~FLAG.isReached;
      change(stop, this.arrived[stop]!, this.arrivedBy[stop]!);
    }
    for (const latecomer of this.latecomers) change(...latecomer);
    this.reached = [];
    this.latecomers = [];
  }

  walkToTargetFrom(stop: Stop): number {
    return this.flags[stop]! & FLAG.isTarget ? this.targets.find((target) => target.stop === stop)!.seconds : Infinity;
  }

  /** Whether the flag was down. */
  private raise(stop: Stop, flag: number): boolean {
    const before = this.flags[stop]!;
    this.flags[stop] = before | flag;
    return (before & flag) === 0;
  }
}
