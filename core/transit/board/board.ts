import type { AnswerOf } from "../../contract/endpoint";
import { VEHICLES, type Board, type Departure, type listNearbyStops } from "../../contract/transit";
import { planeDistanceM } from "../../geo/plane";
import type { Point } from "../../geo/point";
import { coverageOn } from "../coverage";
import { serviceOf } from "../run";
import type { Timetable } from "../timetable";
import type { Station } from "../timetable-data";
import { instantOf, LOOK_AHEAD_DAYS, secondsOf, travelDayOf, travelDayStart, type Seconds } from "../transit-day";
import { ridesOn, zoneAt } from "./departing";
import { firstOfEachDirection } from "./extremes";

/** Two whole days at all but the largest stations. */
const BOARD_DEPARTURES = 1_000;
const NEARBY = { stops: 8, departures: 20, withinM: 15_000 };

export function boardAt(timetable: Timetable, station: Station, at: Date, limit: number = BOARD_DEPARTURES): Board {
  const id = timetable.stations.idAt(station);
  const zone = zoneAt(timetable, station);
  // A departure stays on the board for its whole minute.
  const since = Math.floor(secondsOf(at) / 60) * 60;
  const today = travelDayOf(since, zone);
  const departures: Departure[] = [];
  let firstLeftOut: Seconds | undefined;
  let day = today;
  for (let hasNextDay = false; !hasNextDay && day <= today + LOOK_AHEAD_DAYS; day++) {
    const rides = ridesOn(timetable, station, day);
    const [firsts, lasts] = [firstOfEachDirection(rides), firstOfEachDirection([...rides].reverse())];
    for (const ride of rides.filter(({ depart }) => depart >= since)) {
      const { run, from, depart } = ride;
      const [isFirst, isLast] = [firsts.has(ride), lasts.has(ride)];
      if (departures.length < limit || isFirst || isLast) {
        const platform = run.platformAt(from);
        departures.push({ stopId: id, time: instantOf(depart), platform, isFirst, isLast, ...serviceOf(run, from) });
      } else firstLeftOut ??= depart;
    }
    hasNextDay = day > today && rides.length > 0;
  }

  const until = travelDayStart(day, zone);
  const facts = factsOfStation(timetable, station);
  return {
    ...facts,
    from: instantOf(since),
    departures,
    completeUntil: instantOf(firstLeftOut ?? until),
    until: instantOf(until),
    coverage: coverageOn(facts.timetables, today),
  };
}

export function factsOfStation(
  timetable: Timetable,
  station: Station,
): Point & Pick<Board, "id" | "name" | "vehicles" | "timetables"> {
  const calling = new Set(timetable.visitsAt(station).map(({ pattern }) => timetable.vehicleOf(pattern)));
  return {
    id: timetable.stations.idAt(station),
    name: timetable.nameOf(station),
    ...timetable.stations.pointAt(station),
    vehicles: VEHICLES.filter((vehicle) => calling.has(vehicle)),
    timetables: timetable.notesAt(timetable.stopsOf(station)),
  };
}

export function boardsNear(
  timetable: Timetable | undefined,
  point: Point,
  at: Date,
  limit: number = NEARBY.stops,
): AnswerOf<typeof listNearbyStops> {
  if (!timetable) return { items: [], coverage: "missing" };
  const items = timetable.stations.indexesNear(point, NEARBY.withinM, { limit }).map((station) => {
    const board = boardAt(timetable, station, at, NEARBY.departures);
    return { ...board, distanceM: Math.round(planeDistanceM(point, board)) };
  });
  const timetables = items.flatMap((board) => board.timetables);
  return { items, coverage: coverageOn(timetables, travelDayOf(secondsOf(at))) };
}
