import { planeDistanceM } from "@gratweg/core/geo/plane";
import { isOnEarth, type Point } from "@gratweg/core/geo/point";
import { foldName } from "@gratweg/core/places/search/fold";
import { packTexts } from "@gratweg/core/places/text-column";
import type { FeedData } from "@gratweg/core/transit/timetable-data";
import { group, median } from "d3-array";
import type { Tables } from "./tables";
import { readName, type Texts } from "./values";

/** Stops of one name and with no parent are one station within this distance. */
const NAMESAKES_WITHIN_M = 300;
const FAR_FROM_FEED_M = 2_000_000;
const MAX_ID_LENGTH = 200;

interface Location extends Point {
  id: string;
  name: string;
  parent: string;
  platform: string;
}

export interface Stops {
  numbers: Map<string, number>;
  /** The stop of that id, or the stops of that station. */
  under(id: string): number[];
  data: Pick<FeedData, "stops" | "sites">;
}

export async function readStops(tables: Tables, texts: Texts): Promise<Stops> {
  const { platforms, stations } = await readLocations(tables);
  const stops = [...platforms.values()].flatMap((stop) => {
    const parent = stations.get(stop.parent);
    const { lat, lon } = hasPosition(stop) || !parent ? stop : parent;
    if (hasPosition({ lat, lon })) return { ...stop, lat, lon, name: stop.name || parent?.name || stop.id };
    tables.note("stops.txt, skipped: no position");
    return [];
  });
  mendSwappedPositions([...stops, ...stations.values()], tables);

  const siteOfStop = findSites(stops, stations);
  const sites = [...new Set(siteOfStop)].sort((a, b) => (a.id < b.id ? -1 : 1));
  const siteNumbers = new Map(sites.map((site, number) => [site, number]));
  const numbers = new Map(stops.map(({ id }, number) => [id, number]));
  const children = group(stops.keys(), (number) => stops[number]!.parent || undefined);
  return {
    numbers,
    under: (id) => (numbers.has(id) ? [numbers.get(id)!] : (children.get(id) ?? [])),
    data: {
      stops: {
        sites: Uint32Array.from(siteOfStop, (site) => siteNumbers.get(site)!),
        platforms: Uint32Array.from(stops, ({ platform }) => texts.add(platform)),
        ...positionsOf(stops),
      },
      sites: {
        ids: packTexts(sites.map(({ id }) => id)),
        names: packTexts(sites.map(({ name }) => name)),
        ...positionsOf(sites),
      },
    },
  };
}

async function readLocations(tables: Tables): Promise<Record<"platforms" | "stations", Map<string, Location>>> {
  const [platforms, stations] = [new Map<string, Location>(), new Map<string, Location>()];
  const needed = ["stop_id", "stop_name", "stop_lat", "stop_lon"] as const;
  await tables.read("stops.txt", { needed, optional: ["location_type", "parent_station", "platform_code"] }, (row) => {
    // The further types are entrances and the ways inside a station.
    const locations = [platforms, stations][Number(row.location_type)];
    const { stop_id: id, parent_station: parent, platform_code: platform } = row;
    if (!id || Math.max(id.length, parent.length) > MAX_ID_LENGTH) return "no usable id";
    if (locations?.has(id)) return "repeated id";
    const [lat, lon] = [Number(row.stop_lat || NaN), Number(row.stop_lon || NaN)];
    locations?.set(id, { id, name: readName(row.stop_name), parent, platform, lat, lon });
  });
  return { platforms, stations };
}

function hasPosition(point: Point): boolean {
  return isOnEarth(point) && (point.lat !== 0 || point.lon !== 0);
}

function mendSwappedPositions(locations: Location[], tables: Tables): void {
  const middle = { lat: median(locations, ({ lat }) => lat) ?? 0, lon: median(locations, ({ lon }) => lon) ?? 0 };
  for (const location of locations) {
    const swapped = { lat: location.lon, lon: location.lat };
    if (planeDistanceM(middle, location) > FAR_FROM_FEED_M && planeDistanceM(middle, swapped) < FAR_FROM_FEED_M / 2) {
      Object.assign(location, swapped);
      tables.note("stops.txt, mended: latitude and longitude swapped");
    }
  }
}

/** For each stop its parent station, or else the first of the stops that share its missing parent or its name. */
function findSites(stops: Location[], stations: Map<string, Location>): Location[] {
  const parents = new Map([...stations].filter(([, station]) => station.name && hasPosition(station)));
  const sitesByName = new Map<string, Location[]>();
  return stops.map((stop) => {
    if (stop.parent) {
      if (!parents.has(stop.parent)) parents.set(stop.parent, { ...stop, id: stop.parent });
      return parents.get(stop.parent)!;
    }
    const name = foldName(stop.name);
    const namesakes = sitesByName.get(name) ?? [];
    const site = namesakes.find((namesake) => planeDistanceM(namesake, stop) <= NAMESAKES_WITHIN_M);
    if (!site) sitesByName.set(name, [stop, ...namesakes]);
    return site ?? stop;
  });
}

function positionsOf(points: Point[]): { lats: Float64Array; lons: Float64Array } {
  return { lats: Float64Array.from(points, ({ lat }) => lat), lons: Float64Array.from(points, ({ lon }) => lon) };
}
