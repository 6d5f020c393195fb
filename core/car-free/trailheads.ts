import { secondsInMinute } from "date-fns/constants";
import FlatQueue from "flatqueue";
import { onceForEach } from "../functions/once-for-each";
import { boundsOf, growBounds } from "../geo/bounds";
import type { Surroundings } from "../places/radar";
import { farthestM } from "../places/reachability";
import { positionAtPlace } from "../routing/plan/snap";
import type { TripQuery } from "../routing/plan/trips";
import { travellerOf } from "../routing/plan/wishes";
import { INWARD, OUTWARD } from "../routing/search/frontier";
import type { Timetable } from "../transit/timetable";
import type { Station } from "../transit/timetable-data";
import type { Seconds } from "../transit/transit-day";
import type { StationTimes } from "./home-links";
import { NearestSources, totalOf, walkingMinutesOn, type Reached, type Source } from "./nearest-sources";

/** These searches spread a way's climb evenly along it, so the planner's time can be a little shorter. */
const LEEWAY_MIN = 10;

export type Region = Surroundings & { timetable: Timetable };

/** The few stations that are worth trying for a summit. */
export interface Trailheads {
  /** In the place index. */
  summit: number;
  starts: Station[];
  ends: Station[];
}

/**
 * Searches from each summit four times: for the shortest and the earliest way up, and for the shortest way down and the
 * one that can be begun latest. Soonest on top first, and those outside the catchment after all others.
 */
export function* findTrailheads(
  { graph, places, timetable }: Region,
  { arrivals, departures, catchment }: StationTimes,
  query: TripQuery,
): Generator<Trailheads> {
  const traveller = travellerOf(query, query.now);
  const positionOf = onceForEach((station: Station) =>
    positionAtPlace(graph, timetable.stations.pointAt(station), traveller),
  );
  const sourcesOf = (times: Map<Station, Seconds>, weight: number): Source[] =>
    [...times].flatMap(([station, time]) => {
      const position = positionOf(station);
      return position ? { station, position, handicapMin: (weight * time) / secondsInMinute } : [];
    });
  const [starts, ends] = [sourcesOf(arrivals, 0), sourcesOf(departures, 0)];
  if (starts.length === 0 || ends.length === 0) return;

  const mostMin = query.budgetMin + LEEWAY_MIN;
  const walking = walkingMinutesOn(graph, query);
  const shortestUp = new NearestSources(graph, starts, INWARD, walking);
  const earliestUp = new NearestSources(graph, sourcesOf(arrivals, 1), INWARD, walking);
  const shortestDown = new NearestSources(graph, ends, OUTWARD, walking);
  const latestDown = new NearestSources(graph, sourcesOf(departures, -1), OUTWARD, walking);

  function search(summit: number): { trailheads: Trailheads; onTopMin: number } | undefined {
    const point = places.pointAt(summit);
    const leastUpMin = shortestUp.atLeastFor(point);
    if (leastUpMin + shortestDown.atLeastFor(point) > mostMin) return undefined;
    const top = positionAtPlace(graph, point, traveller);
    const down = top && shortestDown.bestFor(top, mostMin - leastUpMin);
    const up = down && shortestUp.bestFor(top, mostMin - down.minutes);
    if (!up) return undefined;
    const [earliest, latest] = [earliestUp.bestFor(top)!, latestDown.bestFor(top)!];
    const stationsOf = (...ways: Reached[]): Station[] => [...new Set(ways.map(({ source }) => source.station))];
    const ends = stationsOf(down, up, earliest, latest).filter((end) => departures.has(end));
    return { trailheads: { summit, starts: stationsOf(up, earliest), ends }, onTopMin: totalOf(earliest) };
  }

  /** A summit queues by the soonest that it could be reached, and once it has been searched, by the true time. */
  function* soonestFirst(summits: number[]): Generator<Trailheads> {
    const queue = new FlatQueue<number | Trailheads>();
    for (const summit of summits) queue.push(summit, earliestUp.atLeastFor(places.pointAt(summit)));
    for (let next = queue.pop(); next !== undefined; next = queue.pop()) {
      if (typeof next === "object") yield next;
      else {
        const found = search(next);
        if (found) queue.push(found.trailheads, found.onTopMin);
      }
    }
  }

  function isNear(summit: number): boolean {
    const { lat, lon } = places.pointAt(summit);
    return catchment.contains(lat, lon);
  }
  const inReach = growBounds(boundsOf(starts.map(({ position }) => position.point)), 2 * farthestM(query));
  const summits = places.indexesWithin(inReach, ["summit"]);
  yield* soonestFirst(summits.filter(isNear));
  yield* soonestFirst(summits.filter((summit) => !isNear(summit)));
}
