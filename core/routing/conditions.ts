import { tzOffset } from "@date-fns/tz";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { ALPINE_TIME_ZONE } from "../time/clock";
import type { Access } from "./edge-facts";

/** Both ends included. Each is MMDD for every year, or YYYYMMDD. */
export type DateRange = [from: number, to: number];
export const YEAR = 10_000;

/** A time in which a way is closed, or open in spite of a ban. */
export interface Condition {
  opens: boolean;
  /** Empty means every date. */
  dates: DateRange[];
  /** Sunday is 0. Empty means every day. */
  weekdays: number[];
  /** It also hangs on something that the date does not tell, such as the hour or snow. */
  unsure: boolean;
}

export interface TourDay {
  /** YYYYMMDD. */
  date: number;
  weekday: number;
}

/** Looking a zone up costs a tenth of a route, and nearly all requests are for the present hour. */
let latest: { hour: number; day: TourDay } | undefined;

export function tourDayOf(time: Date): TourDay {
  const hour = Math.floor(time.getTime() / millisecondsInHour);
  if (latest?.hour !== hour) latest = { hour, day: dayInTheAlps(time) };
  return latest.day;
}

function dayInTheAlps(time: Date): TourDay {
  const local = new Date(time.getTime() + tzOffset(ALPINE_TIME_ZONE, time) * millisecondsInMinute);
  const date = local.getUTCFullYear() * YEAR + (local.getUTCMonth() + 1) * 100 + local.getUTCDate();
  return { date, weekday: local.getUTCDay() };
}

export type Passage = "open" | "restricted" | "closed";

/** With no day given, a way counts as open if it ever is. */
export function passageOn({ ban, conditions = [] }: Access, day: TourDay | null): Passage {
  if (!day) return !ban || conditions.some(({ opens, unsure }) => opens && !unsure) ? "open" : "closed";
  let passage: Passage = ban ? "closed" : "open";
  for (const condition of conditions) {
    if (!appliesOn(condition, day)) continue;
    if (!condition.unsure) passage = condition.opens ? "open" : "closed";
    else if (!condition.opens && passage === "open") passage = "restricted";
  }
  return passage;
}

function appliesOn({ dates, weekdays }: Condition, day: TourDay): boolean {
  const isWithin = ([from, to]: DateRange): boolean => {
    const date = from > YEAR ? day.date : day.date % YEAR;
    return from <= to ? date >= from && date <= to : date >= from || date <= to;
  };
  return (dates.length === 0 || dates.some(isWithin)) && (weekdays.length === 0 || weekdays.includes(day.weekday));
}
