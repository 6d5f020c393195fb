import { tzOffset } from "@date-fns/tz";
import { addMinutes } from "date-fns/addMinutes";
import { ALPINE_TIME_ZONE } from "./clock";

/** The calendar day, as 2027-07-31. */
export function dayInZone(instant: Date, timeZone: string = ALPINE_TIME_ZONE): string {
  return addMinutes(instant, tzOffset(timeZone, instant)).toISOString().slice(0, 10);
}

export function alpineDayOf(instant: Date): string {
  return dayInZone(instant);
}

/** An instant well inside that calendar day, in summer and winter time alike. */
export function middayOf(day: string): Date {
  return new Date(`${day}T11:00:00Z`);
}
