import { tzOffset } from "@date-fns/tz";
import { addMinutes } from "date-fns/addMinutes";
import { ALPINE_TIME_ZONE } from "./clock";

/** The calendar day in the Alps, as 2027-07-31. */
export function alpineDayOf(instant: Date): string {
  return addMinutes(instant, tzOffset(ALPINE_TIME_ZONE, instant)).toISOString().slice(0, 10);
}

/** An instant well inside that calendar day, in summer and winter time alike. */
export function middayOf(day: string): Date {
  return new Date(`${day}T11:00:00Z`);
}
