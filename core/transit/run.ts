import type { Mode, Service, Vehicle } from "../contract/transit";
import { textAt } from "../places/text-column";
import type { Timetable } from "./timetable";
import { CALL, type FeedData, type Station, type Stop } from "./timetable-data";
import type { Seconds } from "./transit-day";

export const MODES: Record<Vehicle, Mode> = {
  train: "train",
  metro: "train",
  tram: "tram",
  bus: "bus",
  boat: "bus",
  cableCar: "lift",
  funicular: "lift",
};

/** A trip on one day. Its calls are known by their position. */
export class Run {
  readonly feed: FeedData;
  readonly line: number;
  readonly lastPosition: number;
  private readonly firstCall: number;
  readonly firstStop: Stop;
  private readonly start: Seconds;
  private readonly timing: number;

  constructor(
    readonly timetable: Timetable,
    readonly pattern: number,
    readonly trip: number,
    readonly dayIndex: number,
  ) {
    const { feeds, patternFeeds, firstPatterns, firstStops } = timetable.data;
    const feedIndex = patternFeeds[pattern]!;
    const own = pattern - firstPatterns[feedIndex]!;
    this.feed = feeds[feedIndex]!;
    this.line = this.feed.patterns.lines[own]!;
    this.firstCall = this.feed.patterns.firstCalls[own]!;
    this.lastPosition = this.feed.patterns.firstCalls[own + 1]! - this.firstCall - 1;
    this.firstStop = firstStops[feedIndex]!;
    this.start = this.feed.calendar.dayStarts[dayIndex]! + this.feed.trips.starts[trip]!;
    this.timing = this.feed.trips.timings[trip]!;
  }

  get lineName(): string {
    return this.text(this.feed.lines.names[this.line]!) ?? "";
  }

  get mode(): Mode {
    return MODES[this.timetable.vehicleOf(this.pattern)];
  }

  /** As its own feed numbers it. */
  feedStopAt(position: number): number {
    return this.feed.calls.stops[this.firstCall + position]!;
  }

  stopAt(position: number): Stop {
    return this.firstStop + this.feedStopAt(position);
  }

  stationAt(position: number): Station {
    return this.timetable.stationOf(this.stopAt(position));
  }

  platformAt(position: number): string | null {
    return this.text(this.feed.stops.platforms[this.feedStopAt(position)]!);
  }

  headsignAt(position: number): string {
    const { calls, trips } = this.feed;
    const given = this.text(calls.headsigns[this.firstCall + position] || trips.headsigns[this.trip]!);
    return given ?? this.timetable.nameOf(this.stationAt(this.lastPosition));
  }

  has(position: number, flag: number): boolean {
    return (this.feed.calls.flags[this.firstCall + position]! & flag) !== 0;
  }

  arrivalAt(position: number): Seconds {
    return this.timeAt(2 * position);
  }

  departureAt(position: number): Seconds {
    return this.timeAt(2 * position + 1);
  }

  /** The later positions at which one may get off. */
  exitsAfter(position: number): number[] {
    const exits: number[] = [];
    for (let exit = position + 1; exit <= this.lastPosition; exit++)
      if (!this.has(exit, CALL.noDropOff)) exits.push(exit);
    return exits;
  }

  text(index: number): string | null {
    return index === 0 ? null : textAt(this.feed.texts, index);
  }

  /** Each position has two slots: its arrival, and then its departure. */
  timeAt(slot: number): Seconds {
    return this.start + this.feed.offsets[this.timing + slot]!;
  }
}

/** A run between two of its positions. */
export interface Ride {
  run: Run;
  from: number;
  to: number;
  depart: Seconds;
  arrive: Seconds;
}

export function rideOn(run: Run, from: number, to: number): Ride {
  return { run, from, to, depart: run.departureAt(from), arrive: run.arrivalAt(to) };
}

/** Without `to`, only what holds for getting on. */
export function serviceOf(run: Run, from: number, to?: number): Service {
  const needs = (atStart: number, atEnd: number): boolean =>
    run.has(from, atStart) || (to !== undefined && run.has(to, atEnd));
  const isOnRequest = needs(CALL.askPickUp, CALL.askDropOff);
  return {
    line: run.lineName,
    mode: run.mode,
    vehicle: run.timetable.vehicleOf(run.pattern),
    headsign: run.headsignAt(from),
    tripName: run.text(run.feed.trips.names[run.trip]!),
    booking: needs(CALL.bookPickUp, CALL.bookDropOff) ? "bookAhead" : isOnRequest ? "onRequest" : null,
    isApproximate: needs(CALL.approximate, CALL.approximate),
  };
}
