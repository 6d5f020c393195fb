import { VEHICLES, type TimetableNote, type Vehicle } from "../contract/transit";
import type { Point } from "../geo/point";
import { lastIndexAtMost } from "../math/interpolate";
import { PlaceIndex } from "../places/place-index";
import { textAt, type TextColumn } from "../places/text-column";
import type { Calendar, FeedData, Station, Stop, TimetableData } from "./timetable-data";
import { dateOf, type Day } from "./transit-day";

/** A pattern's call at a stop. */
export interface Visit {
  pattern: number;
  position: number;
}

/** Every imported feed, joined at its stations. */
export class Timetable {
  readonly stations: PlaceIndex;
  readonly stopCount: number;

  constructor(readonly data: TimetableData) {
    this.stations = new PlaceIndex(data.stations);
    this.stopCount = data.firstStops[data.feeds.length]!;
  }

  stationOf(stop: Stop): Station {
    const { feed, index, feedIndex } = this.locate(stop);
    return this.data.siteStations[this.data.firstSites[feedIndex]! + feed.stops.sites[index]!]!;
  }

  pointOf(stop: Stop): Point {
    const { feed, index } = this.locate(stop);
    return { lat: feed.stops.lats[index]!, lon: feed.stops.lons[index]! };
  }

  zoneOf(stop: Stop): string {
    return this.feedOf(stop).facts.timeZone;
  }

  feedOf(stop: Stop): FeedData {
    return this.data.feeds[lastIndexAtMost(this.data.firstStops, stop)]!;
  }

  nameOf(station: Station): string {
    return textAt(this.data.stations.names, station);
  }

  stopsOf(station: Station): Stop[] {
    const { firsts, stops } = this.data.stationStops;
    return Array.from(stops.subarray(firsts[station], firsts[station + 1]));
  }

  visitsAt(station: Station): Visit[] {
    const { firsts, patterns, positions } = this.data.visits;
    const visits: Visit[] = [];
    for (const stop of this.stopsOf(station)) {
      for (let visit = firsts[stop]!; visit < firsts[stop + 1]!; visit++) {
        visits.push({ pattern: patterns[visit]!, position: positions[visit]! });
      }
    }
    return visits;
  }

  vehicleOf(pattern: number): Vehicle {
    const feedIndex = this.data.patternFeeds[pattern]!;
    const { lines, patterns } = this.data.feeds[feedIndex]!;
    return VEHICLES[lines.vehicles[patterns.lines[pattern - this.data.firstPatterns[feedIndex]!]!]!]!;
  }

  /** Takes the id that any of a station's feeds gives it, so a stored id outlives the import of another feed. */
  findStation(id: string): Station | undefined {
    for (const [feedIndex, { facts, sites }] of this.data.feeds.entries()) {
      if (!id.startsWith(`${facts.id}:`)) continue;
      const site = indexInSorted(sites.ids, id.slice(facts.id.length + 1));
      const station = site < 0 ? -1 : this.data.siteStations[this.data.firstSites[feedIndex]! + site]!;
      if (station >= 0) return station;
    }
    return undefined;
  }

  /** The timetables that these stops come from. */
  notesAt(stops: readonly Stop[]): TimetableNote[] {
    return [...new Set(stops.map((stop) => this.locate(stop).feed))].map(noteOf);
  }

  private locate(stop: Stop): { feed: FeedData; feedIndex: number; index: number } {
    const feedIndex = lastIndexAtMost(this.data.firstStops, stop);
    return { feed: this.data.feeds[feedIndex]!, feedIndex, index: stop - this.data.firstStops[feedIndex]! };
  }
}

export function runsOn({ running, bytesPerDay }: Calendar, service: number, dayIndex: number): boolean {
  return (running[dayIndex * bytesPerDay + (service >> 3)]! & (1 << (service & 7))) !== 0;
}

export function lastDayOf({ calendar }: FeedData): Day {
  return calendar.firstDay + calendar.dayStarts.length - 1;
}

export function noteOf(feed: FeedData): TimetableNote {
  const { id, name, kind, importedAt } = feed.facts;
  return { id, name, kind, importedAt, validFrom: dateOf(feed.calendar.firstDay), validUntil: dateOf(lastDayOf(feed)) };
}

function indexInSorted(texts: TextColumn, text: string): number {
  let [low, high] = [0, texts.starts.length - 2];
  while (low <= high) {
    const middle = (low + high) >>> 1;
    const found = textAt(texts, middle);
    if (found === text) return middle;
    if (found < text) low = middle + 1;
    else high = middle - 1;
  }
  return -1;
}
