import type { TimetableNote } from "../contract/transit";
import { planeDistanceM } from "../geo/plane";
import type { Point } from "../geo/point";
import { ridesOn } from "./board/departing";
import { lapsedOn } from "./coverage";
import { MODES } from "./run";
import type { Timetable } from "./timetable";
import type { Station } from "./timetable-data";
import { instantOf, secondsOf, travelDayOf } from "./transit-day";

/** Between a lift's mapped end and its stop in a timetable. */
const STATION_WITHIN_M = 200;

export interface LiftTimetable {
  /** That day's rides in order, so the first and last give its hours. None means that it does not run that day. */
  rides: { depart: string; arrive: string }[];
  timetables: TimetableNote[];
}

/** A lift's rides from one of its ends to the other on the day of `at`. Null where no valid timetable knows them. */
export function liftTimetable(timetable: Timetable, from: Point, to: Point, at: Date): LiftTimetable | null {
  const day = travelDayOf(secondsOf(at));
  for (const entry of stationsAt(timetable, from, to)) {
    const exit = stationsAt(timetable, to, from).find((station) => hasLiftBetween(timetable, entry, station));
    if (exit === undefined) continue;
    const rides = ridesOn(timetable, entry, day).flatMap(({ run, from: position, depart }) => {
      const end = run.exitsAfter(position).find((later) => run.stationAt(later) === exit);
      if (run.mode !== "lift" || end === undefined) return [];
      return { depart: instantOf(depart), arrive: instantOf(run.arrivalAt(end)) };
    });
    const timetables = timetable.notesAt(timetable.stopsOf(entry));
    if (rides.length > 0 || lapsedOn(timetables, day).length === 0) return { rides, timetables };
  }
  return null;
}

function stationsAt({ stations }: Timetable, end: Point, otherEnd: Point): Station[] {
  return stations.indexesNear(end, Math.min(STATION_WITHIN_M, planeDistanceM(end, otherEnd) / 2));
}

function hasLiftBetween(timetable: Timetable, entry: Station, exit: Station): boolean {
  const arrivals = timetable.visitsAt(exit);
  return timetable
    .visitsAt(entry)
    .filter(({ pattern }) => MODES[timetable.vehicleOf(pattern)] === "lift")
    .some(({ pattern, position }) => arrivals.some((visit) => visit.pattern === pattern && visit.position > position));
}
