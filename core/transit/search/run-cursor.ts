import { secondsInDay, secondsInHour } from "date-fns/constants";
import { runsOn } from "../timetable";
import type { FeedData, Stop, TimetableData } from "../timetable-data";
import { SHORTEST_DAY_SECONDS } from "../transit-day";
import { entrySide, FORWARD, noEntryFlag, type Sense } from "./sense";

/** Finds the runs of one pattern at a time, on any day, and allocates nothing. Its times are signed by its sense. */
export class RunCursor {
  trip = 0;
  dayIndex = 0;
  time = Infinity;
  private feed!: FeedData;
  private starts!: Int32Array;
  private timings!: Uint32Array;
  private offsets!: Int32Array;
  /** The pattern's first trip in the order of the search, and how many it has. */
  private nearTrip = 0;
  private tripCount = 0;
  private firstCall = 0;
  private slot = 0;

  constructor(
    private readonly data: TimetableData,
    private readonly sense: Sense,
  ) {}

  open(pattern: number): void {
    const feedIndex = this.data.patternFeeds[pattern]!;
    const own = pattern - this.data.firstPatterns[feedIndex]!;
    const feed = this.data.feeds[feedIndex]!;
    if (feed !== this.feed) {
      this.feed = feed;
      this.offsets = feed.offsets;
      this.starts = feed.trips.starts;
      this.timings = feed.trips.timings;
    }
    const { firstTrips, firstCalls } = this.feed.patterns;
    this.firstCall = firstCalls[own]!;
    this.tripCount = firstTrips[own + 1]! - firstTrips[own]!;
    this.nearTrip = this.sense === FORWARD ? firstTrips[own]! : firstTrips[own + 1]! - 1;
  }

  /** Moves to the first run that calls at the position between two times, both included. */
  seek(position: number, earliest: number, latest: number): boolean {
    const { sense } = this;
    const { dayStarts } = this.feed.calendar;
    this.slot = 2 * position + entrySide(sense);
    // The first day whose final trip may not have left. The hour allows for summer time.
    const sinceFinal = earliest - this.timeOfDay(this.tripCount - 1) - sense * dayStarts[0]! - secondsInHour;
    const day = (sense * Math.ceil(sinceFinal / secondsInDay)) | 0;
    return this.scan(sense === FORWARD ? Math.max(day, 0) : Math.min(day, dayStarts.length - 1), 0, earliest, latest);
  }

  /** Moves on to the run after the one found. */
  advance(latest: number): boolean {
    return this.scan(this.dayIndex, Math.abs(this.trip - this.nearTrip) + 1, this.time, latest);
  }

  /** Stands in turn on each run that can be got on at a stop between two times. */
  visitCalls(stop: Stop, earliest: number, latest: number, visit: (pattern: number, position: number) => void): void {
    const { firsts, patterns, positions } = this.data.visits;
    for (let at = firsts[stop]!; at < firsts[stop + 1]!; at++) {
      this.open(patterns[at]!);
      let isFound = this.letsOn(positions[at]!) && this.seek(positions[at]!, earliest, latest);
      for (; isFound; isFound = this.advance(latest)) visit(patterns[at]!, positions[at]!);
    }
  }

  letsOn(position: number): boolean {
    return (this.feed.calls.flags[this.firstCall + position]! & noEntryFlag(this.sense)) === 0;
  }

  /** At least how long before a trip the one ahead of it calls at a position. */
  headwayBefore(trip: number, position: number): number {
    const rank = Math.abs(trip - this.nearTrip);
    this.slot = 2 * position + entrySide(this.sense);
    const ahead = rank > 0 ? this.timeOfDay(rank - 1) : this.timeOfDay(this.tripCount - 1) - SHORTEST_DAY_SECONDS;
    return this.timeOfDay(rank) - ahead;
  }

  private scan(firstDay: number, firstRank: number, earliest: number, latest: number): boolean {
    const { sense, tripCount, nearTrip } = this;
    const { calendar } = this.feed;
    const { dayStarts } = calendar;
    const { services } = this.feed.trips;
    for (let day = firstDay; day >= 0 && day < dayStarts.length; day += sense) {
      const dayStart = sense * dayStarts[day]!;
      let rank = day === firstDay ? firstRank : 0;
      for (let high = tripCount; rank < high;) {
        const middle = (rank + high) >> 1;
        if (dayStart + this.timeOfDay(middle) < earliest) rank = middle + 1;
        else high = middle;
      }
      for (; rank < tripCount; rank++) {
        const time = dayStart + this.timeOfDay(rank);
        if (time > latest) return false;
        const trip = sense === FORWARD ? nearTrip + rank : nearTrip - rank;
        if (!runsOn(calendar, services[trip]!, day)) continue;
        this.trip = trip;
        this.dayIndex = day;
        this.time = time;
        return true;
      }
    }
    return false;
  }

  private timeOfDay(rank: number): number {
    const trip = this.sense === FORWARD ? this.nearTrip + rank : this.nearTrip - rank;
    return Math.imul(this.sense, this.starts[trip]! + this.offsets[this.timings[trip]! + this.slot]!);
  }
}
