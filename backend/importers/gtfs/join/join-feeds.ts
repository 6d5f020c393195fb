import type { PlaceSummary } from "@gratweg/core/contract/places";
import { buildPlaceIndex } from "@gratweg/core/places/place-index";
import { buildNameIndex, type NamedEntry } from "@gratweg/core/places/search/name-index";
import { groundHeight, type Terrain } from "@gratweg/core/terrain/terrain";
import type { FeedData, TimetableData } from "@gratweg/core/transit/timetable-data";
import { cumsum } from "d3-array";
import { groupIndexes } from "../group-indexes";
import { buildChanges, type ServedStop } from "./changes";
import { sitesOf, type Site } from "./sites";
import { joinSites } from "./stations";

/** In search, a stop ranks below the village that it is named after, and a busy one above a quiet one. */
const FAME = { most: 0.4, fromTrips: 1_000 };

/** Makes one network of the feeds. The terrain gives stops their height, and walks between them their climb. */
export function joinFeeds(feeds: FeedData[], terrain?: Terrain): TimetableData {
  const firstsOf = (count: (feed: FeedData) => number): Uint32Array =>
    new Uint32Array(cumsum([0, ...feeds.map(count)]));
  const numbering = {
    feeds,
    firstStops: firstsOf(({ stops }) => stops.lats.length),
    firstSites: firstsOf(({ sites }) => sites.lats.length),
    firstPatterns: firstsOf(({ patterns }) => patterns.lines.length),
  };
  const { patternFeeds, visits } = listVisits(
    numbering,
    firstsOf(({ calls }) => calls.stops.length),
  );

  const sites = feeds.flatMap(sitesOf);
  const stations = joinSites(sites.filter(({ trips }) => trips > 0));
  const stationOfSite = new Map(
    stations.flatMap((members, station) => members.map((site) => [site, station] as const)),
  );
  const siteStations = Int32Array.from(sites, (site) => stationOfSite.get(site) ?? -1);

  const served = feeds.flatMap(({ stops }, feed) =>
    Array.from(stops.sites, (site, index): ServedStop => {
      const [stop, station] = [numbering.firstStops[feed]! + index, siteStations[numbering.firstSites[feed]! + site]!];
      return { stop, station, feed, lat: stops.lats[index]!, lon: stops.lons[index]! };
    }).filter(({ stop, station }) => station >= 0 && visits.firsts[stop]! < visits.firsts[stop + 1]!),
  );
  const byStation = groupIndexes(
    Uint32Array.from(served, ({ station }) => station),
    stations.length,
  );
  return {
    ...numbering,
    patternFeeds,
    visits,
    siteStations,
    stations: buildPlaceIndex(stations.map(([site]) => placeOf(site!, terrain))),
    stationNames: buildNameIndex(stations.map(namesOf)),
    stationStops: { firsts: byStation.firsts, stops: byStation.indexes.map((index) => served[index]!.stop) },
    ...buildChanges(numbering, served, terrain),
  };
}

function listVisits(
  { feeds, firstStops, firstPatterns }: Pick<TimetableData, "feeds" | "firstStops" | "firstPatterns">,
  firstCalls: Uint32Array,
): Pick<TimetableData, "patternFeeds" | "visits"> {
  const callCount = firstCalls.at(-1)!;
  const [stops, owners, positions] = [
    new Uint32Array(callCount),
    new Uint32Array(callCount),
    new Uint16Array(callCount),
  ];
  const patternFeeds = new Uint16Array(firstPatterns.at(-1)!);
  feeds.forEach(({ patterns, calls }, feed) => {
    patternFeeds.fill(feed, firstPatterns[feed], firstPatterns[feed + 1]);
    patterns.lines.forEach((_, pattern) => {
      for (let call = patterns.firstCalls[pattern]!; call < patterns.firstCalls[pattern + 1]!; call++) {
        stops[firstCalls[feed]! + call] = firstStops[feed]! + calls.stops[call]!;
        owners[firstCalls[feed]! + call] = firstPatterns[feed]! + pattern;
        positions[firstCalls[feed]! + call] = call - patterns.firstCalls[pattern]!;
      }
    });
  });
  const { firsts, indexes } = groupIndexes(stops, firstStops.at(-1)!);
  const patterns = indexes.map((call) => owners[call]!);
  return {
    patternFeeds,
    visits: { firsts, patterns, positions: positions.map((_, visit) => positions[indexes[visit]!]!) },
  };
}

function placeOf({ id, name, lat, lon }: Site, terrain?: Terrain): PlaceSummary {
  const unknown = { grade: null, gradeIsMinimum: false, untested: false, unstaffed: false };
  return { id, type: "stop", name, lat, lon, ele: groundHeight(terrain, { lat, lon }), ...unknown };
}

function namesOf(sites: Site[]): NamedEntry {
  const { lat, lon, trips } = sites[0]!;
  const fame = FAME.most * Math.min(1, Math.log(trips) / Math.log(FAME.fromTrips));
  return { lat, lon, fame, names: sites.map(({ name }) => name) };
}
