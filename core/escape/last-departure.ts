import { least } from "d3-array";
import { millisecondsInMinute } from "date-fns/constants";
import type { EscapeStop } from "../contract/escape";
import { planeDistanceM } from "../geo/plane";
import { lengthOf, type DayWalk } from "../tour-check/day-walk";
import { doubtAbout, type Deadline } from "../tour-check/deadline";
import { SAME_PLACE_M } from "../tour-check/turning-point";
import { RETURN_MARGIN_MIN } from "../transit/way-home";
import { serviceOnArrival } from "./stop-service";

/** From the stop at which an escape ends. It still counts once it can no longer be reached. */
export function lastDeparture(stops: readonly EscapeStop[], walk: DayWalk): Deadline | undefined {
  const apartM = (stop: EscapeStop): number => planeDistanceM(stop, walk.plan.geometry.at(-1)!);
  const stop = least(stops, apartM);
  if (!stop || apartM(stop) > SAME_PLACE_M) return undefined;
  const { startAt, endAt } = walk.timeline;
  const service = [endAt, startAt].map((at) => serviceOnArrival(stop, at)).find((each) => each.state === "served");
  if (!service) return undefined;
  const time = Date.parse(service.lastAt);
  const by = time - RETURN_MARGIN_MIN * millisecondsInMinute;
  return {
    kind: "connection",
    vehicle: service.next.mode,
    atM: lengthOf(walk),
    by,
    time,
    doubt: doubtAbout(stop.timetables),
  };
}
