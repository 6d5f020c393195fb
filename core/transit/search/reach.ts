import type { Timetable } from "../timetable";
import type { Stop } from "../timetable-data";
import type { Seconds } from "../transit-day";
import { raptorOf } from "./raptor";
import { BACKWARD, FORWARD, type Sense } from "./sense";
import type { Access } from "./sweep";

// Neither search limits the waits on the way, so confirm what is offered to a user with `bestConnection`.

/** One search: the earliest arrival of a ride at every stop that can be reached by `until`. */
export function earliestArrivals(
  timetable: Timetable,
  starts: readonly Access[],
  departAt: Seconds,
  until: Seconds,
): Map<Stop, Seconds> {
  return reachAll(timetable, FORWARD, starts, departAt, until);
}

/** One search: the latest departure, not before `since`, from every stop from which the end is reached in time. */
export function latestDepartures(
  timetable: Timetable,
  ends: readonly Access[],
  arriveBy: Seconds,
  since: Seconds,
): Map<Stop, Seconds> {
  return reachAll(timetable, BACKWARD, ends, arriveBy, since);
}

function reachAll(
  timetable: Timetable,
  sense: Sense,
  sources: readonly Access[],
  time: Seconds,
  limit: Seconds,
): Map<Stop, Seconds> {
  const raptor = raptorOf(timetable, sense);
  raptor.search({ sources, targets: [], time, limit });
  const reached = raptor.touched.filter((stop) => raptor.arrived[stop] !== Infinity);
  return new Map(reached.map((stop) => [stop, sense * raptor.arrived[stop]!]));
}
