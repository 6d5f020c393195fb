import { secondsToChange } from "../change-rules";
import { Run, type Ride } from "../run";
import type { Timetable } from "../timetable";
import { CALL, type Stop } from "../timetable-data";
import { PatternQueue } from "./pattern-queue";
import { NO_RIDE, RideLog } from "./ride-log";
import { RunCursor } from "./run-cursor";
import { BACKWARD, entrySide, FORWARD, type Sense } from "./sense";
import { MAX_RIDES, MAX_WAIT_SECONDS, type Sweep } from "./sweep";

const NONE = -1;

/**
 * Delling, Pajor and Werneck, "Round-Based Public Transit Routing" (2012): round n finds what n rides reach.
 * The arrays are made once, and a search clears only what the one before it touched. Times are signed by the sense.
 */
class Raptor {
  /** By stop: when one can get on there, and when a ride gets there. */
  readonly ready: Float64Array;
  readonly arrived: Float64Array;
  readonly touched: Stop[] = [];
  private readonly readyBy: Int32Array;
  private readonly arrivedBy: Int32Array;
  private readonly isMarked: Uint8Array;
  private readonly isRuled: Uint8Array;
  private readonly secondsToTarget: Int32Array;
  private readonly queue: PatternQueue;
  private readonly log: RideLog;
  private readonly cursor: RunCursor;
  private marked: Stop[] = [];
  private reached: Stop[] = [];
  private limit = Infinity;
  private best = NO_RIDE;
  private lastOfEarlierRounds = NO_RIDE;
  private isImpatient = false;
  private corridor: Sweep["corridor"];
  private fence: Sweep["fence"];
  private leads: Sweep["leads"];

  constructor(
    private readonly timetable: Timetable,
    private readonly sense: Sense,
  ) {
    const { stopCount, data } = timetable;
    this.ready = new Float64Array(stopCount).fill(Infinity);
    this.arrived = new Float64Array(stopCount).fill(Infinity);
    this.readyBy = new Int32Array(stopCount);
    this.arrivedBy = new Int32Array(stopCount).fill(NO_RIDE);
    this.isMarked = new Uint8Array(stopCount);
    this.isRuled = new Uint8Array(stopCount);
    this.secondsToTarget = new Int32Array(stopCount).fill(NONE);
    this.queue = new PatternQueue(data, sense);
    this.log = new RideLog(timetable);
    this.cursor = new RunCursor(data, sense);
  }

  /** The fewest rides that reach a target soonest, in the order of travel. None if no target is reached. */
  search(sweep: Sweep): Ride[] {
    const { sources, targets, time, limit, maxRides = MAX_RIDES, isImpatient = false, corridor, fence, leads } = sweep;
    const { queue } = this;
    this.clear();
    this.limit = this.sense * limit;
    this.isImpatient = isImpatient;
    this.corridor = corridor;
    this.fence = fence;
    this.leads = leads;
    for (const { stop, seconds } of targets) this.secondsToTarget[stop] = seconds;
    for (const { stop, seconds } of sources) this.mark(stop, this.sense * time + seconds, NO_RIDE, 0);
    for (let round = 0; round < maxRides && this.marked.length > 0; round++) {
      for (const pattern of queue.collect(this.marked, this.ready, this.limit)) {
        this.ride(pattern, queue.firstMarkOf(pattern), queue.finalMarkOf(pattern));
      }
      this.unmark();
      this.change();
    }
    for (const { stop } of targets) this.secondsToTarget[stop] = NONE;
    const rides = this.log.trace(this.best);
    return this.sense === FORWARD ? rides.reverse() : rides;
  }

  private clear(): void {
    for (const stop of this.touched) {
      this.ready[stop] = this.arrived[stop] = Infinity;
      this.arrivedBy[stop] = NO_RIDE;
    }
    this.touched.length = 0;
    this.unmark();
    this.log.clear();
    this.queue.clear();
    this.best = this.lastOfEarlierRounds = NO_RIDE;
  }

  private touch(stop: Stop): void {
    if (this.ready[stop] === Infinity && this.arrived[stop] === Infinity) this.touched.push(stop);
  }

  private mark(stop: Stop, time: number, ride: number, isRuled: number): void {
    this.touch(stop);
    if (!this.isMarked[stop]) this.marked.push(stop);
    this.isMarked[stop] = 1;
    this.ready[stop] = time;
    this.readyBy[stop] = ride;
    this.isRuled[stop] = isRuled;
  }

  private unmark(): void {
    for (const stop of this.marked) this.isMarked[stop] = 0;
    this.marked = [];
  }

  /** Goes along a pattern on the earliest run that can be caught so far. */
  private ride(pattern: number, firstMark: number, finalMark: number): void {
    const { sense, cursor, ready, arrived, isMarked, fence, corridor } = this;
    const { feeds, patternFeeds, firstPatterns, firstStops } = this.timetable.data;
    const feedIndex = patternFeeds[pattern]!;
    const { patterns, calls, trips, offsets, calendar, stops } = feeds[feedIndex]!;
    const firstStop = firstStops[feedIndex]!;
    const firstCall = patterns.firstCalls[pattern - firstPatterns[feedIndex]!]!;
    const callCount = patterns.firstCalls[pattern - firstPatterns[feedIndex]! + 1]! - firstCall;
    const { stops: callStops, flags: callFlags } = calls;
    const side = entrySide(sense);
    const noEntry = sense === FORWARD ? CALL.noPickUp : CALL.noDropOff;
    const noExit = sense === FORWARD ? CALL.noDropOff : CALL.noPickUp;
    const leads = this.leads?.patterns.has(pattern) ? this.leads : undefined;
    let trip = NONE;
    let dayIndex = 0;
    let start = 0;
    let timing = 0;
    let entry = 0;
    let before = NO_RIDE;
    let spare = 0;

    cursor.open(pattern);
    for (let position = firstMark; position >= 0 && position < callCount; position += sense) {
      const own = callStops[firstCall + position]!;
      const flags = callFlags[firstCall + position]!;
      const stop = firstStop + own;
      let time = trip === NONE ? Infinity : sense * (start + offsets[timing + 2 * position + 1 - side]!);
      if (leads && sense === BACKWARD) time += leads.at(pattern, position, -time);
      if (time > this.limit) {
        if (sense === FORWARD ? position > finalMark : position < finalMark) return;
      } else if (time < arrived[stop]! && !(flags & noExit)) {
        const isOfUse =
          (!fence || time + fence.ready[stop]! <= 0) &&
          (!corridor || corridor.contains(stops.lats[own]!, stops.lons[own]!));
        if (isOfUse) this.arrive(stop, time, this.log.add(pattern, trip, dayIndex, entry, position, before));
      }
      if (!isMarked[stop] || flags & noEntry) continue;
      const onBoard = trip === NONE ? Infinity : sense * (start + offsets[timing + 2 * position + side]!);
      let wait = onBoard - ready[stop]!;
      if (wait < 0 || (leads && this.hasTwinLeft(pattern, position, stop, onBoard))) continue;
      if (trip === NONE || this.isRuled[stop] || this.isImpatient || wait >= cursor.headwayBefore(trip, position)) {
        if (!this.catchRun(pattern, position, stop, Math.min(onBoard, this.limit))) continue;
        if (cursor.trip !== trip || cursor.dayIndex !== dayIndex) spare = -1;
        ({ trip, dayIndex } = cursor);
        start = calendar.dayStarts[dayIndex]! + trips.starts[trip]!;
        timing = trips.timings[trip]!;
        wait = cursor.time - ready[stop]!;
      }
      // Of the stops at which the same run can be caught, the one with most time to spare is the best to change at.
      if (wait <= spare) continue;
      spare = wait;
      entry = position;
      before = this.readyBy[stop]!;
    }
  }

  /** Moves the cursor to the first run that can be caught at a marked stop. */
  private catchRun(pattern: number, position: number, stop: Stop, latest: number): boolean {
    const { cursor } = this;
    if (!cursor.seek(position, this.ready[stop]!, latest)) return false;
    while (this.hasTwinLeft(pattern, position, stop, cursor.time)) if (!cursor.advance(latest)) return false;
    if (this.readyBy[stop] === NO_RIDE || !(this.isRuled[stop] || this.isImpatient)) return true;
    const before = this.log.rideAt(this.readyBy[stop]!);
    const isForward = this.sense === FORWARD;
    do {
      const wait = cursor.time - (isForward ? before.arrive : -before.depart);
      if (this.isImpatient && wait > MAX_WAIT_SECONDS) return false;
      if (!this.isRuled[stop]) return true;
      const run = new Run(this.timetable, pattern, cursor.trip, cursor.dayIndex);
      const needed = isForward
        ? secondsToChange(before.run, before.to, run, position)
        : secondsToChange(run, position, before.run, before.from);
      if (wait >= needed) return true;
    } while (cursor.advance(latest));
    return false;
  }

  private hasTwinLeft(pattern: number, position: number, stop: Stop, time: number): boolean {
    if (!this.leads || this.sense === BACKWARD) return false;
    return time - this.leads.at(pattern, position, time) < this.ready[stop]!;
  }

  private arrive(stop: Stop, time: number, ride: number): void {
    this.touch(stop);
    if (this.arrivedBy[stop]! <= this.lastOfEarlierRounds) this.reached.push(stop);
    this.arrived[stop] = time;
    this.arrivedBy[stop] = ride;
    if (this.secondsToTarget[stop] === NONE) return;
    const atTarget = time + this.secondsToTarget[stop]!;
    if (atTarget < this.limit || (atTarget === this.limit && this.best === NO_RIDE)) {
      this.limit = atTarget;
      this.best = ride;
    }
  }

  private change(): void {
    const { data } = this.timetable;
    const { firsts, stops, seconds, isRuled } = this.sense === FORWARD ? data.changesFrom : data.changesTo;
    const { ready, limit, fence } = this;
    for (const from of this.reached) {
      const ride = this.arrivedBy[from]!;
      this.lastOfEarlierRounds = Math.max(this.lastOfEarlierRounds, ride);
      for (let change = firsts[from]!; change < firsts[from + 1]!; change++) {
        const time = this.arrived[from]! + seconds[change]!;
        const stop = stops[change]!;
        const isOfUse = time < ready[stop]! && time <= limit && (!fence || time + fence.arrived[stop]! <= 0);
        if (isOfUse) this.mark(stop, time, ride, isRuled[change]!);
      }
    }
    this.reached = [];
  }
}

const raptors = new WeakMap<Timetable, [Raptor, Raptor]>();

export function raptorOf(timetable: Timetable, sense: Sense): Raptor {
  if (!raptors.has(timetable))
    raptors.set(timetable, [new Raptor(timetable, FORWARD), new Raptor(timetable, BACKWARD)]);
  return raptors.get(timetable)![sense === FORWARD ? 0 : 1];
}
