import { range } from "d3-array";
import { secondsInMinute } from "date-fns/constants";
import type { EscapeStop } from "../../contract/escape";
import type { Service } from "../../contract/transit";
import { onceForEach } from "../../functions/once-for-each";
import { Catalogue } from "../../routing/build/catalogue";
import { factsOfStation } from "../../transit/board/board";
import { ridesOn } from "../../transit/board/departing";
import { serviceOf, type Ride } from "../../transit/run";
import type { Timetable } from "../../transit/timetable";
import { CALL, type Station } from "../../transit/timetable-data";
import { instantOf, travelDayStart, type Day } from "../../transit/transit-day";
import type { Homeward } from "./homeward";
import { packColumns } from "./pack-columns";

/** A week without a signal, on a kit that was two days old at the start. */
const DAYS_KEPT = 9;
/** Each day takes a search of the timetable. */
const DAYS_CHECKED_FOR_HOME = 4;
const CLEARLY_LATER_SECONDS = 60 * secondsInMinute;

/** The coming days' departures at the stations around a route. */
export class StopTimes {
  private readonly ridesByDay: (station: Station) => Ride[][];

  constructor(
    private readonly timetable: Timetable,
    private readonly firstDay: Day,
  ) {
    // Without a signal nothing can be booked.
    const needsNoBooking = ({ run, from }: Ride): boolean => !run.has(from, CALL.bookPickUp);
    const days = range(firstDay, firstDay + DAYS_KEPT);
    this.ridesByDay = onceForEach((station) =>
      days.map((day) => ridesOn(timetable, station, day).filter(needsNoBooking)),
    );
  }

  /** Whether on some day it is still served when the others no longer are. */
  outlasts(station: Station, others: readonly Station[]): boolean {
    const lastAt = (at: Station, day: number): number => this.ridesByDay(at)[day]!.at(-1)?.depart ?? -Infinity;
    return range(DAYS_KEPT).some((day) =>
      others.every((other) => lastAt(station, day) > lastAt(other, day) + CLEARLY_LATER_SECONDS),
    );
  }

  pack(stations: readonly Station[], homeward?: Homeward): EscapeStop[] {
    const judged = stations.filter((station) => homeward?.canJudge(station));
    const ridesHome = range(judged.length > 0 ? DAYS_CHECKED_FOR_HOME : 0).flatMap((day) => {
      const rides = judged.map((station) => this.ridesByDay(station)[day]!);
      return homeward!.among(rides, this.firstDay + day);
    });
    const leadingHome = new Set(ridesHome);
    const homewardUntil = instantOf(travelDayStart(this.firstDay + DAYS_CHECKED_FOR_HOME));
    return stations.map((station) => ({
      ...this.packOne(station, leadingHome),
      ...(judged.includes(station) && { homewardUntil }),
    }));
  }

  private packOne(station: Station, leadingHome: ReadonlySet<Ride>): EscapeStop {
    const { timetable, firstDay } = this;
    const rides = this.ridesByDay(station).flat();
    const services = new Catalogue<string>();
    const departures = packColumns([
      rides.map(({ depart }) => Math.floor(depart / secondsInMinute)),
      rides.map(({ run, from }) => services.numberOf(JSON.stringify({ ...serviceOf(run, from), tripName: null }))),
      rides.map((ride) => Number(leadingHome.has(ride))),
    ]);
    return {
      ...factsOfStation(timetable, station),
      from: instantOf(travelDayStart(firstDay)),
      until: instantOf(travelDayStart(firstDay + DAYS_KEPT)),
      services: services.keys().map((service) => JSON.parse(service) as Service),
      departures,
    };
  }
}
