import type { Timetable } from "../timetable";
import type { Stop } from "../timetable-data";
import type { Seconds } from "../transit-day";
import type { Raptor } from "./raptor";
import { BACKWARD, FORWARD, type Sense } from "./sense";
import { NO_BOUNDS, type Access, type Sweep } from "./sweep";
import { toolsOf } from "./tools";

// Neither search limits the waits on the way, so confirm what is offered to a user with `bestConnection`.

/** One search: the earliest arrival of a ride at every stop that can be reached by `until`. */
export function earliestArrivals(
  timetable: Timetable,
  starts: readonly Access[],
  departAt: Seconds,
  until: Seconds,
): Map<Stop, Seconds> {
  return timesOf(reachAll(timetable, FORWARD, starts, departAt, until));
}

/** One search: the latest departure, not before `since`, from every stop from which the end is reached in time. */
export function latestDepartures(
  timetable: Timetable,
  ends: readonly Access[],
  arriveBy: Seconds,
  since: Seconds,
  corridor?: Sweep["corridor"],
): Map<Stop, Seconds> {
  return timesOf(reachAll(timetable, BACKWARD, ends, arriveBy, since, corridor));
}

export function reachAll(
  timetable: Timetable,
  sense: Sense,
  sources: readonly Access[],
  time: Seconds,
  limit: Seconds,
  corridor?: Sweep["corridor"],
): Raptor {
  const raptor = toolsOf(timetable).raptorFor(sense).begin({ targets: [], limit, ahead: NO_BOUNDS, corridor });
  raptor.search(sources, time);
  return raptor;
}

function timesOf(raptor: Raptor): Map<Stop, Seconds> {
  const reached = raptor.labels.touched.filter((stop) => raptor.at(stop) !== Infinity);
  return new Map(reached.map((stop) => [stop, raptor.sense * raptor.at(stop)]));
}
