import { secondsInDay } from "date-fns/constants";
import type { Calendar } from "./timetable-data";
import type { Seconds } from "./transit-day";

// Most patterns are variants that run a few times a day. With a bit for each part of the day, one look rules them out.
const PARTS = 32;
const PART_SECONDS = secondsInDay / PARTS;
const ALL_DAY = -1;
/** A trip's times may run so many days past the start of its own. */
const DAYS_AROUND = 2;

/** The part of the day of a time in a trip. */
export function hourBit(timeOfDay: number): number {
  return timeOfDay >= 0 && timeOfDay < DAYS_AROUND * secondsInDay
    ? 1 << (Math.floor(timeOfDay / PART_SECONDS) % PARTS)
    : ALL_DAY;
}

/** The parts of the day that lie between two instants. All of them near a clock change, or an end of the calendar. */
export function hourBits({ dayStarts }: Calendar, earliest: Seconds, latest: Seconds): number {
  const day = ((earliest - dayStarts[0]!) / secondsInDay) | 0;
  if (day <= DAYS_AROUND || day + DAYS_AROUND >= dayStarts.length) return ALL_DAY;
  const start = dayStarts[day - DAYS_AROUND - 1]!;
  if (dayStarts[day + DAYS_AROUND]! - start !== (2 * DAYS_AROUND + 1) * secondsInDay) return ALL_DAY;
  const first = ((earliest - start) / PART_SECONDS) | 0;
  const count = (((latest - start) / PART_SECONDS) | 0) - first + 1;
  if (count >= PARTS) return ALL_DAY;
  const bits = ALL_DAY >>> (PARTS - count);
  // Shifts count modulo 32, so this rotates.
  return (bits << first) | (bits >>> (PARTS - first));
}
