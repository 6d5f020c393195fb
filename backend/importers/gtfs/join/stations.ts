import { planeDistanceM } from "@gratweg/core/geo/plane";
import { foldWords } from "@gratweg/core/places/search/fold";
import { sort } from "d3-array";
import { neighboursAmong } from "./neighbours";
import { TRAIN, type Site } from "./sites";

/** Two feeds mean the same station where it has a mode in common, and they place it this near. */
const SAME_WITHIN_M = { anyName: 30, railway: 150, likeName: 400 };
const HOME_GROUND_M = 3_000;

/** The sites that make each station: at most one from each feed, and first the one that gives it its name and id. */
export function joinSites(sites: Site[]): Site[][] {
  const near = neighboursAmong(sites);
  const matches = sites.flatMap((a) =>
    near(a, SAME_WITHIN_M.likeName)
      .filter((b) => a.feed < b.feed && isSameStation(a, b))
      .map((b) => [a, b] as const),
  );
  const stations = new Map(sites.map((site) => [site, [site]]));
  for (const [a, b] of sort(matches, (match) => planeDistanceM(...match))) {
    const joined = [...stations.get(a)!, ...stations.get(b)!];
    if (new Set(joined.map(({ feed }) => feed)).size < joined.length) continue;
    for (const site of joined) stations.set(site, joined);
  }
  // The feed with the most stops around is the local one, whose name stands on the sign.
  const isLocal = (site: Site): number => near(site, HOME_GROUND_M).filter(({ feed }) => feed === site.feed).length;
  return [...new Set(stations.values())].map((station) =>
    station.length === 1 ? station : sort(station, (site) => -isLocal(site)),
  );
}

function isSameStation(a: Site, b: Site): boolean {
  const [modes, apartM] = [a.modes & b.modes, planeDistanceM(a, b)];
  if (modes === 0) return false;
  if (apartM <= (modes & TRAIN ? SAME_WITHIN_M.railway : SAME_WITHIN_M.anyName)) return true;
  const [shorter, longer] = sort([foldWords(a.name), foldWords(b.name)], (words) => words.length) as [
    string[],
    string[],
  ];
  // "Feldkirch" is "Feldkirch Bahnhof", but the bus stop "Feldkirch Bahnhof" is not "Feldkirch Bahnhof Süd".
  const mayDiffer = (modes & TRAIN) !== 0;
  return (mayDiffer || shorter.length === longer.length) && shorter.every((word) => longer.includes(word));
}
