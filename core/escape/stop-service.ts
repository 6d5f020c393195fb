import { bisectLeft } from "d3-array";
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
  | { state: "served"; next: NextDeparture; lastAt: string }
  /** Nothing leaves within the longest wait. */
  | { state: "unserved"; next: NextDeparture | null }
  | { state: "unknown" };

export function serviceOnArrival(stop: EscapeStop, arrival: Date): StopService {
  const ready = secondsOf(returnTimeOf(arrival));
  if (ready < secondsOf(stop.from) || ready + MAX_WAIT_SECONDS >= secondsOf(stop.until)) return { state: "unknown" };
  const [minutes, services] = unpackColumns(stop.departures) as [number[], number[]];
  const times = minutes.map((minute) => minute * secondsInMinute);
  const index = bisectLeft(times, ready);
  const next = index < times.length ? { ...stop.services[services[index]!]!, time: instantOf(times[index]!) } : null;
  if (next && times[index]! - ready <= MAX_WAIT_SECONDS) {
    const last = times[bisectLeft(times, travelDayStart(travelDayOf(times[index]!) + 1)) - 1]!;
    return { state: "served", next, lastAt: instantOf(last) };
  }
  const isCovered = coverageOn(stop.timetables, travelDayOf(ready)) === "covered";
  return isCovered ? { state: "unserved", next } : { state: "unknown" };
}
