import { least } from "d3-array";
import { millisecondsInMinute } from "date-fns/constants";
import type { EscapeStop } from "../contract/escape";
import type { PlaceDetail } from "../contract/places";
import { planeDistanceM } from "../geo/plane";
import type { Point } from "../geo/point";
import { statusAt } from "../places/opening-status";
import { lengthOf, type DayWalk } from "../tour-check/day-walk";
import { closingAt, doubtAbout, type Deadline } from "../tour-check/deadline";
import { SAME_PLACE_M } from "../tour-check/turning-point";
import { RETURN_MARGIN_MIN } from "../transit/way-home";
import { serviceOnArrival } from "./stop-service";

// Both deadlines still count once they can no longer be met.

/** From the stop at which an escape ends. */
export function lastDeparture(stops: readonly EscapeStop[], walk: DayWalk): Deadline | undefined {
  const stop = goalOf(stops, walk);
  if (!stop) return undefined;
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

/** Of the inn at which an escape ends. A hut's closing is a deadline on any route. */
export function innClosing(huts: readonly PlaceDetail[], walk: DayWalk): Deadline | undefined {
  const goal = goalOf(huts, walk);
  const opening = goal?.type === "inn" && goal.opening;
  if (!opening) return undefined;
  const { startAt, endAt } = walk.timeline;
  const closing = [endAt, startAt].map((at) => statusAt(opening, at)).find(({ state }) => state === "open")?.next;
  return closing ? { kind: "inn", atM: lengthOf(walk), ...closingAt(new Date(closing.from)) } : undefined;
}

function goalOf<Goal extends Point>(goals: readonly Goal[], { plan }: DayWalk): Goal | undefined {
  const apartM = (goal: Goal): number => planeDistanceM(goal, plan.geometry.at(-1)!);
  const nearest = least(goals, apartM);
  return nearest && apartM(nearest) <= SAME_PLACE_M ? nearest : undefined;
}
