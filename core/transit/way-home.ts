import { millisecondsInMinute } from "date-fns/constants";
import type { Home, Journey, JourneyOptions, JourneyRequest, Walker } from "../contract/journeys";
import type { Point } from "../geo/point";
import { instantOf, secondsOf, travelDayOf, travelDayStart, type Day } from "./transit-day";

/** Between the end of a walk and setting out for home. */
export const RETURN_MARGIN_MIN = 10;

/** When the way back is judged: rounded up to the minute, as timetables count. */
export function returnTimeOf(walkEndsAt: Date): Date {
  return new Date((Math.ceil(secondsOf(walkEndsAt) / 60) + RETURN_MARGIN_MIN) * millisecondsInMinute);
}

/** Someone who is late can no longer take what the plan would have caught, so their return is judged from now. */
export function walkEndSeenAt(plannedEnd: Date, now: Date): Date {
  return new Date(Math.max(plannedEnd.getTime(), now.getTime() - RETURN_MARGIN_MIN * millisecondsInMinute));
}

export function returnDayOf(walkEndsAt: Date): Day {
  return travelDayOf(secondsOf(returnTimeOf(walkEndsAt)));
}

/** Asks for a day's last journey home and the next first. It holds no clock time, so the answer serves all day offline. */
export function wayHomeRequest({ lat, lon }: Point, home: Home, day: Day, walker: Walker): JourneyRequest {
  const [from, to] = [
    { lat, lon },
    { lat: home.lat, lon: home.lon },
  ];
  return { ...walker, from, to, departAt: instantOf(travelDayStart(day)), limit: 0, direction: "back" };
}

export type ReturnVerdict =
  /** `endBy` is the deadline for the walk's end, and `marginMin` what is left of it. */
  | { state: "inTime" | "missed"; last: Journey; endBy: Date; marginMin: number }
  | { state: "none" | "unknown" | "withinWalk" };

/** Takes the answer to `wayHomeRequest`. */
export function judgeReturn(
  { last, coverage, problem }: Pick<JourneyOptions, "last" | "coverage" | "problem">,
  walkEndsAt: Date,
): ReturnVerdict {
  if (problem === "withinWalk") return { state: problem };
  if (!last) return { state: coverage === "covered" ? "none" : "unknown" };
  const endBy = new Date(Date.parse(last.depart) - RETURN_MARGIN_MIN * millisecondsInMinute);
  const marginMin = (secondsOf(endBy) - secondsOf(walkEndsAt)) / 60;
  return { state: marginMin >= 0 ? "inTime" : "missed", last, endBy, marginMin };
}
