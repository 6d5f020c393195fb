import { range } from "d3-array";
import { secondsInMinute } from "date-fns/constants";
import type { EscapeStop } from "../contract/escape";
import type { Service } from "../contract/transit";
import { coverageOn } from "../transit/coverage";
import { MAX_WAIT_SECONDS } from "../transit/search/sweep";
import { instantOf, secondsOf, travelDayOf, travelDayStart } from "../transit/transit-day";
import { returnTimeOf } from "../transit/way-home";
import { unpackColumns } from "./kit/pack-columns";

export type NextDeparture = Service & { time: string };

export type StopService =
  /** With `leadsHome`, the next and the last are of those that do. It is null where that was not checked. */
  | { state: "served"; next: NextDeparture; lastAt: string; leadsHome: boolean | null }
  /** Nothing leaves within the longest wait. */
  | { state: "unserved"; next: NextDeparture | null }
  | { state: "unknown" };

export function serviceOnArrival(stop: EscapeStop, arrival: Date): StopService {
  const ready = secondsOf(returnTimeOf(arrival));
  if (ready < secondsOf(stop.from) || ready + MAX_WAIT_SECONDS >= secondsOf(stop.until)) return { state: "unknown" };
  const [minutes, services, homeward] = unpackColumns(stop.departures) as [number[], number[], number[]];
  const timeOf = (index: number): number => minutes[index]! * secondsInMinute;
  const departure = (index: number): NextDeparture => ({
    ...stop.services[services[index]!]!,
    time: instantOf(timeOf(index)),
  });
  const isSoon = (index: number | undefined): index is number =>
    index !== undefined && timeOf(index) - ready <= MAX_WAIT_SECONDS;

  const coming = range(minutes.length).filter((index) => timeOf(index) >= ready);
  const [next] = coming;
  if (!isSoon(next)) {
    if (coverageOn(stop.timetables, travelDayOf(ready)) !== "covered") return { state: "unknown" };
    return { state: "unserved", next: coming.length > 0 ? departure(coming[0]!) : null };
  }
  const nightEnd = travelDayStart(travelDayOf(timeOf(next)) + 1);
  const ofDay = coming.filter((index) => timeOf(index) < nightEnd);
  const isChecked = stop.homewardUntil !== undefined && nightEnd <= secondsOf(stop.homewardUntil);
  const toHome = isChecked ? ofDay.filter((index) => homeward[index]) : [];
  const leadsHome = isChecked ? isSoon(toHome[0]) : null;
  const told = leadsHome ? toHome : ofDay;
  return { state: "served", next: departure(told[0]!), lastAt: instantOf(timeOf(told.at(-1)!)), leadsHome };
}
