import { secondsInMinute } from "date-fns/constants";
import { onceForEach } from "../functions/once-for-each";
import { boundsOf, growBounds } from "../geo/bounds";
import type { Surroundings } from "../places/radar";
import { farthestM } from "../places/reachability";
import { positionAtPlace } from "../routing/plan/snap";
import type { TripQuery } from "../routing/plan/trips";
import { travellerOf } from "../routing/plan/wishes";
import { INWARD, OUTWARD, type Sense } from "../routing/search/frontier";
import type { Timetable } from "../transit/timetable";
import type { Station } from "../transit/timetable-data";
import type { Seconds } from "../transit/transit-day";
import { nearestSources, walkingMinutesByArc, type Reached } from "./nearest-sources";

export type Region = Surroundings & { timetable: Timetable };

/** The few stations that are worth trying for a summit. */
export interface Trailheads {
  /** In the place index. */
  summit: number;
  starts: Station[];
  ends: Station[];
}

/**
 * Searches from all stations at once, four times: for the earliest and the shortest way up, and for the shortest way
 * down and the one that can be begun latest. Soonest on top first.
 */
export function findTrailheads(
  { graph, places, timetable }: Region,
  arrivals: Map<Station, Seconds>,
  departures: Map<Station, Seconds>,
  query: TripQuery,
  maxTargets: number,
): Trailheads[] {
  const traveller = travellerOf(query, query.now);
  const positionOf = onceForEach((station: Station) =>
    positionAtPlace(graph, timetable.stations.pointAt(station), traveller),
  );
  const starts = [...arrivals.keys()].flatMap((station) => positionOf(station)?.point ?? []);
  if (starts.length === 0) return [];
  const summits = places.indexesWithin(growBounds(boundsOf(starts), 2 * farthestM(query)), ["summit"]);
  const tops = summits.map((summit) => positionAtPlace(graph, places.pointAt(summit), traveller));

  const minutesOn = walkingMinutesByArc(graph, query);
  const search = (sense: Sense, times: Map<Station, Seconds>, weight: number): (Reached | undefined)[] => {
    const sources = [...times].flatMap(([station, time]) => {
      const position = positionOf(station);
      return position ? { station, position, handicapMin: (weight * time) / secondsInMinute } : [];
    });
    return nearestSources(graph, sources, tops, { sense, minutesOn, budgetMin: query.budgetMin, maxTargets });
  };
  const [earliest, shortestUp] = [search(OUTWARD, arrivals, 1), search(OUTWARD, arrivals, 0)];
  const [latest, shortestDown] = [search(INWARD, departures, -1), search(INWARD, departures, 0)];

  return summits
    .map((summit, at) => {
      const stationsOf = (...searches: (Reached | undefined)[][]): Station[] => [
        ...new Set(searches.flatMap((reached) => reached[at]?.source.station ?? [])),
      ];
      const ends = stationsOf(shortestDown, shortestUp, earliest, latest).filter((end) => departures.has(end));
      return { summit, starts: stationsOf(shortestUp, earliest), ends, onTop: earliest[at]?.minutes ?? Infinity };
    })
    .filter((found) => found.starts.length > 0 && found.ends.length > 0)
    .sort((a, b) => a.onTop - b.onTop);
}
