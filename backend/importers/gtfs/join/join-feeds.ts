import type { PlaceSummary } from "@gratweg/core/contract/places";
import { buildPlaceIndex } from "@gratweg/core/places/place-index";
import { buildNameIndex, type NamedEntry } from "@gratweg/core/places/search/name-index";
import { groundHeight, type Terrain } from "@gratweg/core/terrain/terrain";
import type { FeedData, TimetableData } from "@gratweg/core/transit/timetable-data";
import { cumsum } from "d3-array";
import { groupIndexes } from "../group-indexes";
import { buildChanges, type ServedStop } from "./changes";
import { shortcutsOf } from "./hops";
import { sitesOf, type Site } from "./sites";
import { joinSites } from "./stations";
import { listVisits } from "./visits";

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
  const { patternFeeds, visits, hours } = listVisits(numbering);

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
  const changes = buildChanges(numbering, served, terrain);
  const shortcuts = shortcutsOf({ ...numbering, ...changes, siteStations }, stations.length);
  return {
    ...numbering,
    patternFeeds,
    visits,
    siteStations,
    stations: buildPlaceIndex(stations.map(([site]) => placeOf(site!, terrain))),
    stationNames: buildNameIndex(stations.map(namesOf)),
    stationStops: { firsts: byStation.firsts, stops: byStation.indexes.map((index) => served[index]!.stop) },
    ...changes,
    guides: { shortcuts, hours },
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
