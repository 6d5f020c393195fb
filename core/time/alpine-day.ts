import { tzOffset } from "@date-fns/tz";
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { ALPINE_TIME_ZONE } from "./clock";

function offsetMs(time: number): number {
  return tzOffset(ALPINE_TIME_ZONE, new Date(time)) * millisecondsInMinute;
}

/** The calendar day in the Alps, such as "2027-07-31". */
export function alpineDay(instant: Date): string {
  return new Date(instant.getTime() + offsetMs(instant.getTime())).toISOString().split("T")[0]!;
}

/** When clocks in the Alps show this hour, on the day of `instant` or so many days later. */
export function atAlpineHour(instant: Date, hour: number, daysLater: number = 0): Date {
  const onTheClock = Date.parse(alpineDay(instant)) + daysLater * millisecondsInDay + hour * millisecondsInHour;
  return new Date(onTheClock - offsetMs(onTheClock - offsetMs(onTheClock)));
}
