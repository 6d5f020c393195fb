import { rangeOfChange, secondsToChange } from "../change-rules";
import { Run, type Ride } from "../run";
import type { Timetable } from "../timetable";
import type { Changes, Stop } from "../timetable-data";
import type { Seconds } from "../transit-day";
import { PatternQueue } from "./pattern-queue";
import { NO_RIDE, RideLog } from "./ride-log";
import { RunCursor } from "./run-cursor";
import { entrySide, FORWARD, noEntryFlag, opposite, type Sense } from "./sense";
import { FLAG, StopLabels } from "./stop-labels";
import { MAX_WAIT_SECONDS, type Access, type LowerBounds, type Sweep } from "./sweep";

const NONE = -1;
/** In a narrow search, a minute still to go counts as so many that have passed. */
const GREED = 5;

/**
 * Delling, Pajor and Werneck, "Round-Based Public Transit Routing" (2012): round n finds what n rides reach.
 * It drops whatever cannot reach a target by the limit. Times are signed by the sense.
 */
export class Raptor implements LowerBounds {
  readonly labels: StopLabels;
  /** Whether it has dropped stops to keep to its breadth, and so may have missed something. */
  isNarrowed = false;
  hasGivenUp = false;
  private readonly changes: Changes;
  private readonly queue: PatternQueue;
  private readonly log: RideLog;
  private readonly cursor: RunCursor;
  private sweep!: Sweep;
  private limit = Infinity;
  private best = NO_RIDE;

  constructor(
    private readonly timetable: Timetable,
    readonly sense: Sense,
  ) {
    this.changes = sense === FORWARD ? timetable.data.changesFrom : timetable.data.changesTo;
    this.labels = new StopLabels(this.changes);
    this.queue = new PatternQueue(timetable, sense);
    this.log = new RideLog(timetable);
    this.cursor = new RunCursor(timetable.data, sense);
  }

  begin({ targets, limit, ahead, maxRides, patience, maxStops, breadth, corridor, fence, twins }: Sweep): this {
    // Always in one shape, which the loops below rely on for their speed.
    this.sweep = { targets, limit, ahead, maxRides, patience, maxStops, breadth, corridor, fence, twins };
    this.limit = this.sense * limit;
    this.best = NO_RIDE;
    this.isNarrowed = this.hasGivenUp = false;
    this.labels.clear(targets);
    this.log.clear(this.limit);
    return this;
  }

  /** Whether it reached a target sooner. Called again for an earlier time, it follows only what that improves. */
  search(sources: readonly Access[], time: Seconds): boolean {
    const { labels, queue, best } = this;
    const { maxRides = Infinity, maxStops = Infinity, breadth = Infinity } = this.sweep;
    for (const { stop, seconds } of sources) {
      const ready = this.sense * time + seconds;
      if (this.isWorthWaiting(stop, ready)) labels.mark(stop, ready, NO_RIDE);
    }
    for (let round = 0; round < maxRides && labels.marked.length > 0; round++) {
      this.hasGivenUp = labels.touched.length > maxStops;
      if (this.hasGivenUp) break;
      for (const stop of labels.marked) queue.addAt(stop, labels.soonestAt(stop), this.latestAt(stop));
      queue.drain((pattern, firstMark, finalMark) => this.ride(pattern, firstMark, finalMark));
      labels.unmark();
      if (labels.reached.length > breadth) this.narrow(breadth);
      labels.drainArrivals((stop, arrival, ride) => this.change(stop, arrival, ride));
    }
    return this.best !== best;
  }

  /** The fewest rides that reach a target soonest, in the order of travel. None if no target is reached. */
  rides(): Ride[] {
    const rides = this.log.trace(this.best);
    return this.sense === FORWARD ? rides.reverse() : rides;
  }

  at(stop: Stop): number {
    return this.labels.arrived[stop]!;
  }

  private narrow(breadth: number): void {
    const { ahead } = this.sweep;
    this.isNarrowed = true;
    this.labels.keepBest(breadth, (stop) => this.at(stop) + GREED * ahead.at(stop));
  }

  /** The last moment at which getting on is of use. */
  private latestAt(stop: Stop): number {
    const { ahead, fence } = this.sweep;
    const latest = this.limit - ahead.at(stop);
    return fence ? Math.min(latest, -fence.at(stop)) : latest;
  }

  private isWorthWaiting(stop: Stop, time: number): boolean {
    if (time >= this.labels.ready[stop]!) return false;
    // The fence is only looked up, while a least time may have to be worked out.
    const { ahead, fence } = this.sweep;
    if (fence && time > -fence.at(stop)) return false;
    this.labels.touch(stop);
    return time + ahead.at(stop) <= this.limit;
  }

  /** Goes along a pattern on the earliest run that can be caught so far. */
  private ride(pattern: number, firstMark: number, finalMark: number): void {
    const { sense, cursor, labels } = this;
    const { ready, arrived, flags: stopFlags } = labels;
    const { ahead, corridor, patience } = this.sweep;
    const { feeds, patternFeeds, firstPatterns, firstStops } = this.timetable.data;
    const feedIndex = patternFeeds[pattern]!;
    const { patterns, calls, trips, offsets, calendar, stops } = feeds[feedIndex]!;
    const firstStop = firstStops[feedIndex]!;
    const firstCall = patterns.firstCalls[pattern - firstPatterns[feedIndex]!]!;
    const callCount = patterns.firstCalls[pattern - firstPatterns[feedIndex]! + 1]! - firstCall;
    const { stops: callStops, flags: callFlags } = calls;
    const side = entrySide(sense);
    const noEntry = noEntryFlag(sense);
    const noExit = noEntryFlag(opposite(sense));
    const twins = this.sweep.twins?.patterns.has(pattern) ? this.sweep.twins : undefined;
    let trip = NONE;
    let dayIndex = 0;
    let start = 0;
    let timing = 0;
    let entry = 0;
    let before = NO_RIDE;
    let waited = 0;
    let isOfUse = false;

    cursor.open(pattern);
    for (let position = firstMark; position >= 0 && position < callCount; position += sense) {
      if (!isOfUse && Math.imul(sense, position - finalMark) > 0) return;
      const own = callStops[firstCall + position]!;
      const flags = callFlags[firstCall + position]!;
      const stop = firstStop + own;
      if (isOfUse && !(flags & noExit)) {
        const slot = 2 * position + 1 - side;
        const margin = twins ? twins.marginAt({ pattern, trip, dayIndex }, slot) : 0;
        const time = sense * (start + offsets[timing + slot]!) + margin;
        if (time < arrived[stop]! || stopFlags[stop]! & FLAG.hasRules) {
          labels.touch(stop);
          isOfUse = time - margin + ahead.at(stop) <= this.limit;
          if (isOfUse && (!corridor || corridor.contains(stops.lats[own]!, stops.lons[own]!))) {
            this.arrive(stop, time, this.log.add(pattern, trip, dayIndex, entry, position, before, time, waited));
          }
        }
      }
      if (!(stopFlags[stop]! & FLAG.isMarked) || flags & noEntry) continue;
      const onBoard = trip === NONE ? Infinity : sense * (start + offsets[timing + 2 * position + side]!);
      if (trip !== NONE && !patience && !(stopFlags[stop]! & FLAG.hasChances)) {
        const wait = onBoard - ready[stop]!;
        if (wait < 0 || wait < cursor.headwayBefore(trip, position)) continue;
      }
      const after = this.catchRun(pattern, position, stop, onBoard);
      if (after === undefined) continue;
      if (trip !== NONE && Math.imul(sense, cursor.dayIndex - dayIndex || cursor.trip - trip) >= 0) continue;
      ({ trip, dayIndex } = cursor);
      start = calendar.dayStarts[dayIndex]! + trips.starts[trip]!;
      timing = trips.timings[trip]!;
      entry = position;
      before = after;
      waited = after === NO_RIDE ? 0 : this.log.waitedBefore(after) + cursor.time - this.log.arrivalOf(after);
      isOfUse = true;
    }
  }

  /** Moves the cursor to the first run that can be caught at a marked stop by then, and gives the ride before it. */
  private catchRun(pattern: number, position: number, stop: Stop, onBoard: number): number | undefined {
    const { ready, readyBy, flags } = this.labels;
    const latest = Math.min(onBoard, this.latestAt(stop));
    const after = this.seekAfter(readyBy[stop]!, pattern, position, ready[stop]!, latest, false)
      ? readyBy[stop]
      : undefined;
    return flags[stop]! & FLAG.hasChances ? this.takeChances(pattern, position, stop, latest, after) : after;
  }

  /** The same for an earlier run than the cursor's, which only a rule lets one catch. */
  private takeChances(
    pattern: number,
    position: number,
    stop: Stop,
    latest: number,
    sure: number | undefined,
  ): number | undefined {
    const { cursor } = this;
    let [after, { trip, dayIndex, time }] = [sure, cursor];
    for (const chance of this.labels.chancesAt(stop)) {
      if (!this.seekAfter(chance.ride, pattern, position, chance.time, after === undefined ? latest : time - 1, true))
        continue;
      ({ trip, dayIndex, time } = cursor);
      after = chance.ride;
    }
    Object.assign(cursor, { trip, dayIndex, time });
    return after;
  }

  private seekAfter(
    ride: number,
    pattern: number,
    position: number,
    ready: number,
    until: number,
    isRuled: boolean,
  ): boolean {
    const { cursor } = this;
    const { patience, twins } = this.sweep;
    const latest = patience && ride !== NO_RIDE && ready <= until ? Math.min(until, this.endOfPatience(ride)) : until;
    let isFound = ready <= latest && cursor.seek(position, ready, latest);
    if (!isRuled && !twins?.patterns.has(pattern)) return isFound;
    while (isFound && !this.isInTime(ride, pattern, position, ready, isRuled)) isFound = cursor.advance(latest);
    return isFound;
  }

  private endOfPatience(ride: number): number {
    const { log } = this;
    return log.arrivalOf(ride) + MAX_WAIT_SECONDS - (this.sweep.patience === "inAll" ? log.waitedBefore(ride) : 0);
  }

  /** For the cursor's run, by the rules and by every feed. */
  private isInTime(ride: number, pattern: number, position: number, ready: number, isRuled: boolean): boolean {
    const { cursor, sense, log } = this;
    const run = new Run(this.timetable, pattern, cursor.trip, cursor.dayIndex);
    const leaves = cursor.time - (this.sweep.twins?.marginAt(run, 2 * position + entrySide(sense)) ?? 0);
    if (!isRuled || leaves < ready) return leaves >= ready;
    const left = log.rideAt(ride);
    const needed =
      sense === FORWARD
        ? secondsToChange(left.run, left.to, run, position)
        : secondsToChange(run, position, left.run, left.from);
    return leaves - log.arrivalOf(ride) >= needed;
  }

  private arrive(stop: Stop, time: number, ride: number): void {
    this.labels.arrive(stop, time, ride);
    const atTarget = time + this.labels.walkToTargetFrom(stop);
    if (atTarget < this.limit || (atTarget === this.limit && this.best === NO_RIDE)) {
      this.limit = atTarget;
      this.best = ride;
    }
  }

  private change(from: Stop, arrival: number, ride: number): void {
    const { firsts, stops, seconds, isRuled } = this.changes;
    for (let change = firsts[from]!, end = firsts[from + 1]!; change < end; change++) {
      const time = arrival + seconds[change]!;
      const stop = stops[change]!;
      if (isRuled[change]) this.changeByRules(arrival, ride, stop, time);
      else if (this.isWorthWaiting(stop, time)) this.labels.mark(stop, time, ride);
    }
  }

  private changeByRules(arrival: number, ride: number, stop: Stop, atBest: number): void {
    const { labels } = this;
    if (!this.isWorthWaiting(stop, atBest)) return;
    const left = this.log.rideAt(ride);
    const { least, most } =
      this.sense === FORWARD
        ? rangeOfChange(left.run, left.to, stop, "from")
        : rangeOfChange(left.run, left.from, stop, "to");
    const [perhaps, surely] = [Math.max(atBest, arrival + least), Math.max(atBest, arrival + most)];
    if (perhaps < surely && this.isWorthWaiting(stop, perhaps)) labels.addChance(stop, perhaps, ride);
    if (this.isWorthWaiting(stop, surely)) labels.mark(stop, surely, ride);
  }
}
