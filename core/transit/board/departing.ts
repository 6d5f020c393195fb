import { rideOn, Run, type Ride } from "../run";
import { RunCursor } from "../search/run-cursor";
import { BACKWARD, FORWARD, type Sense } from "../search/sense";
import type { Timetable } from "../timetable";
import { CALL, type Station } from "../timetable-data";
import { travelDayStart, type Day, type Seconds } from "../transit-day";
import { withoutTwins } from "../twins";

/** What can be boarded at a station between two times, both included: in order, each as far as it takes anyone. */
export function ridesFrom(timetable: Timetable, station: Station, earliest: Seconds, latest: Seconds): Ride[] {
  const rides: Ride[] = [];
  visitCalls(timetable, station, FORWARD, earliest, latest, (run, position) => {
    let exit = run.lastPosition;
    while (exit > position && run.has(exit, CALL.noDropOff)) exit--;
    if (exit > position) rides.push(rideOn(run, position, exit));
  });
  const doubt = ({ run }: Ride): number => (run.feed.facts.kind === "published" ? 0 : 1);
  return rides.sort((a, b) => a.depart - b.depart || doubt(a) - doubt(b) || b.arrive - a.arrive);
}

/** What sets down at a station between two times: the last first, each from its first stop. */
export function ridesTo(timetable: Timetable, station: Station, earliest: Seconds, latest: Seconds): Ride[] {
  const rides: Ride[] = [];
  visitCalls(timetable, station, BACKWARD, -latest, -earliest, (run, position) => rides.push(rideOn(run, 0, position)));
  return rides.sort((a, b) => b.arrive - a.arrive);
}

function visitCalls(
  timetable: Timetable,
  station: Station,
  sense: Sense,
  earliest: number,
  latest: number,
  visit: (run: Run, position: number) => void,
): void {
  const cursor = new RunCursor(timetable.data, sense);
  for (const stop of timetable.stopsOf(station)) {
    cursor.visitCalls(stop, earliest, latest, (pattern, position) =>
      visit(new Run(timetable, pattern, cursor.trip, cursor.dayIndex), position),
    );
  }
}

/** A station's departures of a day and its night, each vehicle once. */
export function ridesOn(timetable: Timetable, station: Station, day: Day): Ride[] {
  const zone = zoneAt(timetable, station);
  return withoutTwins(ridesFrom(timetable, station, travelDayStart(day, zone), travelDayStart(day + 1, zone) - 1));
}

export function zoneAt(timetable: Timetable, station: Station): string {
  return timetable.zoneOf(timetable.stopsOf(station)[0]!);
}
