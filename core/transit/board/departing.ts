import { rideOn, Run, type Ride } from "../run";
import { RunCursor } from "../search/run-cursor";
import { FORWARD } from "../search/sense";
import type { Timetable } from "../timetable";
import { CALL, type Station } from "../timetable-data";
import { travelDayStart, type Day, type Seconds } from "../transit-day";
import { withoutTwins } from "../twins";

/** What can be boarded at a station between two times, both included: in order, each as far as it takes anyone. */
export function ridesFrom(timetable: Timetable, station: Station, earliest: Seconds, latest: Seconds): Ride[] {
  const cursor = new RunCursor(timetable.data, FORWARD);
  const rides: Ride[] = [];
  for (const { pattern, position } of timetable.visitsAt(station)) {
    cursor.open(pattern);
    let exit: number | undefined;
    for (let found = cursor.seek(position, earliest, latest); found; found = cursor.advance(latest)) {
      const run = new Run(timetable, pattern, cursor.trip, cursor.dayIndex);
      exit ??= run.exitsAfter(position).at(-1);
      if (exit === undefined || run.has(position, CALL.noPickUp)) break;
      rides.push(rideOn(run, position, exit));
    }
  }
  const doubt = ({ run }: Ride): number => (run.feed.facts.kind === "published" ? 0 : 1);
  return rides.sort((a, b) => a.depart - b.depart || doubt(a) - doubt(b) || b.arrive - a.arrive);
}

/** A station's departures of a day and its night, each vehicle once. */
export function ridesOn(timetable: Timetable, station: Station, day: Day): Ride[] {
  const zone = zoneAt(timetable, station);
  return withoutTwins(ridesFrom(timetable, station, travelDayStart(day, zone), travelDayStart(day + 1, zone) - 1));
}

export function zoneAt(timetable: Timetable, station: Station): string {
  return timetable.zoneOf(timetable.stopsOf(station)[0]!);
}
