import type { Opening } from "../contract/places";
import { statusAt, type CurrentStatus } from "../places/opening-status";
import { atAlpineHour } from "../time/alpine-day";

const NOON = 12;

/** Set where a hut stays shut from noon to midnight of that day. One whose kitchen has closed still has its beds. */
export function closureOn(opening: Opening | null, day: Date): CurrentStatus | null {
  const status = opening && statusAt(opening, atAlpineHour(day, NOON));
  if (status?.state !== "closed") return null;
  return status.next && new Date(status.next.from) < atAlpineHour(day, 0, 1) ? null : status;
}

export function dayOfTour(startAt: Date, dayIndex: number): Date {
  return atAlpineHour(startAt, NOON, dayIndex);
}
