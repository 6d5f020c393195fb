import { tzOffset } from "@date-fns/tz";
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { ALPINE_TIME_ZONE } from "./clock";
import { alpineDayOf } from "./day";

function offsetMs(time: number): number {
  return tzOffset(ALPINE_TIME_ZONE, new Date(time)) * millisecondsInMinute;
}

/** When clocks in the Alps show this hour, on the day of `instant` or so many days later. */
export function atAlpineHour(instant: Date, hour: number, daysLater: number = 0): Date {
  const onTheClock = Date.parse(alpineDayOf(instant)) + daysLater * millisecondsInDay + hour * millisecondsInHour;
  return new Date(onTheClock - offsetMs(onTheClock - offsetMs(onTheClock)));
}
