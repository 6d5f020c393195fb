import { getDayOfYear } from "date-fns/getDayOfYear";

/** 0 on the given day of the year, and 1 half a year later. */
export function summerShare(now: Date, deepestWinterDay: number): number {
  return (1 - Math.cos((2 * Math.PI * (getDayOfYear(now) - deepestWinterDay)) / 365)) / 2;
}
