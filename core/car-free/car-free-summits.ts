import { MAX_CAR_FREE_SUMMITS, type CarFreeDay, type CarFreeSummit, type Trailhead } from "../contract/car-free";
import type { TripSnow } from "../contract/reachability";
import type { Point } from "../geo/point";
import { figuresOf } from "../places/reachability";
import { Catalogue } from "../routing/build/catalogue";
import { planOnGraph } from "../routing/plan/plan-route";
import type { RoundTrip, TripQuery } from "../routing/plan/trips";
import { coverageOn } from "../transit/coverage";
import type { Station } from "../transit/timetable-data";
import { calendarDayOf, instantOf, secondsOf, travelDayStart } from "../transit/transit-day";
import { HomeLinks, type Link } from "./home-links";
import { outingPlanner, type Outing } from "./outings";
import { findTrailheads, type Region } from "./trailheads";

/** Many are too hard, too long or without a way home. */
const SUMMITS_ROUND_STATIONS = 1.5 * MAX_CAR_FREE_SUMMITS;

export type CarFreeTrips = Omit<CarFreeDay, "items"> & {
  items: (Omit<CarFreeSummit, "place"> & { placeId: string })[];
};

export const NO_TIMETABLE: CarFreeTrips = {
  items: [],
  journeys: [],
  problem: null,
  coverage: "missing",
  timetables: [],
};

/** `startAt` is the earliest time to leave home, and the budget is for the walk. Soonest home first. */
export function carFreeSummits(
  region: Region,
  home: Point,
  asked: TripQuery,
  snowOn: (trip: Pick<RoundTrip, "line">) => TripSnow,
): CarFreeTrips {
  const { graph, places, timetable } = region;
  // Whoever asks in the small hours means the day that is coming.
  const askedFor = secondsOf(asked.startAt ?? asked.now);
  const query = { ...asked, startAt: instantOf(Math.max(askedFor, travelDayStart(calendarDayOf(askedFor)))) };
  const links = new HomeLinks(region, home, query, new Date(query.startAt));
  const homeStops = links.stopsAtHome.map(({ stop }) => stop);
  if (homeStops.length === 0) return { ...NO_TIMETABLE, problem: "noStopAtStart" };

  const times = links.stationTimes(places, SUMMITS_ROUND_STATIONS);
  const planOuting = outingPlanner(region, links, query);
  const outings: Outing[] = [];
  for (const found of findTrailheads(region, times, query)) {
    const outing = planOuting(found);
    if (outing && outings.push(outing) === MAX_CAR_FREE_SUMMITS) break;
  }

  const offered = new Catalogue<Link>();
  const trailheadAt = (at: Station): Trailhead => ({ ...timetable.stations.pointAt(at), name: timetable.nameOf(at) });
  const items = outings
    .sort((a, b) => a.back.arrive - b.back.arrive || a.endAt.getTime() - b.endAt.getTime())
    .map(({ summit, trips, out, back, ...outing }) => {
      const [start, end] = [trailheadAt(outing.start), trailheadAt(outing.end)];
      const waypoints = [start, places.pointAt(summit), end];
      return {
        ...outing,
        ...figuresOf(trips),
        placeId: places.idAt(summit),
        start,
        end,
        startAt: outing.startAt.toISOString(),
        endAt: outing.endAt.toISOString(),
        outIdx: offered.numberOf(out),
        backIdx: offered.numberOf(back),
        snow: snowOn({ line: () => planOnGraph(graph, { ...query, waypoints }, query).geometry }),
      };
    });
  const boarded = offered.keys().flatMap(({ rides }) => rides.map(({ run, from }) => run.stopAt(from)));
  return {
    items,
    journeys: offered.keys().map((link) => link.journey()),
    problem: null,
    coverage: coverageOn(timetable.notesAt(homeStops), links.day),
    timetables: timetable.notesAt([...homeStops, ...boarded]),
  };
}
