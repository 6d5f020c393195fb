import { calendarDayOf, secondsOf, travelDayOf } from "./transit-day";

export type DayLabel = "today" | "tomorrow" | "date";

/** A bus at 00:40 is still tonight's, and seen at 01:00 the one at 06:00 is today's. Beyond tomorrow, the date. */
export function dayLabelOf(time: Date | string, now: Date | string): DayLabel {
  const [then, present] = [secondsOf(time), secondsOf(now)];
  const daysOn = calendarDayOf(then) - calendarDayOf(present);
  if (daysOn === 0 || travelDayOf(then) === travelDayOf(present)) return "today";
  return daysOn === 1 ? "tomorrow" : "date";
}
