import { tzOffset } from "@date-fns/tz";
import { secondsInDay, secondsInHour } from "date-fns/constants";
import { ALPINE_TIME_ZONE } from "../time/clock";

/** Since 1970, as are days. */
export type Seconds = number;
export type Day = number;

/** A bus at 00:40 is still tonight's. */
export const NIGHT_ENDS_AT_HOUR = 4;
export const SHORTEST_DAY_SECONDS = secondsInDay - secondsInHour;
/** How far the next day with a service is looked for: a line may run once a week. */
export const LOOK_AHEAD_DAYS = 7;

export function secondsOf(time: Date | string): Seconds {
  return new Date(time).getTime() / 1000;
}

export function instantOf(time: Seconds): string {
  return new Date(time * 1000).toISOString();
}

/** Such as "2027-07-31". */
export function dateOf(day: Day): string {
  return instantOf(day * secondsInDay).slice(0, 10);
}

export function calendarDayOf(time: Seconds, zone: string = ALPINE_TIME_ZONE): Day {
  return Math.floor((time + offsetAt(time, zone)) / secondsInDay);
}

/** The day to which a time belongs for a traveller: it lasts until its night ends. */
export function travelDayOf(time: Seconds, zone: string = ALPINE_TIME_ZONE): Day {
  return Math.floor((time + offsetAt(time, zone) - NIGHT_ENDS_AT_HOUR * secondsInHour) / secondsInDay);
}

export function travelDayStart(day: Day, zone: string = ALPINE_TIME_ZONE): Seconds {
  return hourOn(day, NIGHT_ENDS_AT_HOUR, zone);
}

/** GTFS counts a day's times from noon less 12 hours, which is not midnight when the clocks change. */
export function serviceDayStart(day: Day, zone: string): Seconds {
  return hourOn(day, 12, zone) - 12 * secondsInHour;
}

function hourOn(day: Day, hour: number, zone: string): Seconds {
  const onTheClock = day * secondsInDay + hour * secondsInHour;
  return onTheClock - offsetAt(onTheClock - offsetAt(onTheClock, zone), zone);
}

function offsetAt(time: Seconds, zone: string): number {
  return tzOffset(zone, new Date(time * 1000)) * 60;
}
