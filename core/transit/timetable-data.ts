import type { TimetableKind } from "../contract/transit";
import type { PlaceIndexData } from "../places/place-index";
import type { NameIndex } from "../places/search/name-index";
import type { TextColumn } from "../places/text-column";
import type { Day } from "./transit-day";

// Each `first…` array has one more entry than it has owners: owner n holds the entries from first[n] up to first[n + 1].

/** A platform or kerb, numbered through all feeds. Inside a feed, stops count from 0. */
export type Stop = number;
/** What travellers call a stop: the platforms of one name, from every feed. */
export type Station = number;

export const CALL = {
  noPickUp: 1,
  noDropOff: 2,
  bookPickUp: 4,
  bookDropOff: 8,
  askPickUp: 16,
  askDropOff: 32,
  approximate: 64,
} as const;

export interface FeedFacts {
  /** Shared by a feed's editions, and the first part of its stops' ids. */
  id: string;
  name: string;
  fileName: string;
  kind: TimetableKind;
  timeZone: string;
  agencies: string[];
  importedAt: string;
}

export interface Calendar {
  firstDay: Day;
  /** For each day of validity, the instant from which its times count. */
  dayStarts: Float64Array;
  bytesPerDay: number;
  /** Day by day, one bit for each service. */
  running: Uint8Array;
}

/** Rows of transfers.txt, by pair of stops and then from the general to the particular. */
export interface ChangeRules {
  /** From stop × the feed's count of stops + to stop. */
  pairs: Float64Array;
  fromLines: Int32Array;
  toLines: Int32Array;
  fromTrips: Int32Array;
  toTrips: Int32Array;
  seconds: Int32Array;
}

/** One GTFS feed. It refers to no other, so an import leaves the others as they are. Names are indexes of `texts`. */
export interface FeedData {
  facts: FeedFacts;
  calendar: Calendar;
  /** The first is empty. */
  texts: TextColumn;
  /** The feed's own stations, sorted by id. */
  sites: { ids: TextColumn; names: TextColumn; lats: Float64Array; lons: Float64Array };
  stops: { sites: Uint32Array; platforms: Uint32Array; lats: Float64Array; lons: Float64Array };
  lines: { names: Uint32Array; vehicles: Uint8Array; operators: Uint32Array; phones: Uint32Array };
  /** Trips of one line with the same calls, in order. None overtakes another, not even one of the day before. */
  patterns: { lines: Uint32Array; firstCalls: Uint32Array; firstTrips: Uint32Array };
  calls: { stops: Uint32Array; flags: Uint8Array; headsigns: Uint32Array };
  trips: {
    starts: Int32Array;
    /** Where the trip's times begin in `offsets`. */
    timings: Uint32Array;
    services: Uint32Array;
    headsigns: Uint32Array;
    names: Uint32Array;
    /** Its place in trips.txt, by which change rules know it. */
    rows: Uint32Array;
  };
  /** Arrival and departure at each call, in seconds from a trip's start. Trips that are timed alike share them. */
  offsets: Int32Array;
  changeRules: ChangeRules;
}

/** For each stop, the stops between which and it one can change, itself included. */
export interface Changes {
  firsts: Uint32Array;
  stops: Uint32Array;
  /** Where `isRuled`, the time depends on the trips, and this is the least. */
  seconds: Uint16Array;
  isRuled: Uint8Array;
}

/**
 * The stations as nodes, linked by the least time between them on any day. The quickest way between two leads up to
 * nodes of higher numbers, through the core, and down again.
 */
export interface Shortcuts {
  stopNodes: Uint32Array;
  /** Nodes below it are linked only to higher ones. */
  firstOfCore: number;
  firstLinks: Uint32Array;
  nodes: Uint32Array;
  seconds: Uint32Array;
}

/** What spares a search most of the timetable. */
export interface Guides {
  shortcuts: Shortcuts;
  /** By visit: the parts of the day in which it is made. */
  hours: Int32Array;
}

export interface TimetableData {
  feeds: FeedData[];
  /** By feed. */
  firstStops: Uint32Array;
  firstSites: Uint32Array;
  firstPatterns: Uint32Array;
  patternFeeds: Uint16Array;
  /** −1 where nothing calls. */
  siteStations: Int32Array;
  stations: PlaceIndexData;
  stationNames: NameIndex;
  stationStops: { firsts: Uint32Array; stops: Uint32Array };
  /** Where patterns call at each stop. */
  visits: { firsts: Uint32Array; patterns: Uint32Array; positions: Uint16Array };
  changesFrom: Changes;
  changesTo: Changes;
  /** A pack without them is searched more slowly. */
  guides?: Guides;
}
