import { millisecondsInMinute } from "date-fns/constants";
import type { Opening, Verdict } from "../contract/places";
import { statusAt, type CurrentStatus } from "./opening-status";

export const COMFORTABLE_MARGIN_MIN = 30;

export interface Reach {
  verdict: Verdict;
  arrival: Date;
  /** At arrival. */
  status: CurrentStatus;
  /** From arrival to closing, where the place is open and its closing is known. */
  marginMin: number | null;
}

/** To the minute that is shown, so that "16:30" at a hut that closes at 17:00 is always green. */
export function arrivalAfter(start: Date, durationMin: number): Date {
  return new Date(Math.round(start.getTime() / millisecondsInMinute + durationMin) * millisecondsInMinute);
}

export function judgeArrival(opening: Opening, exactArrival: Date): Reach {
  const arrival = arrivalAfter(exactArrival, 0);
  const status = statusAt(opening, arrival);
  if (status.state !== "open") {
    return { verdict: status.state === "closed" ? "red" : "unknown", arrival, status, marginMin: null };
  }
  const openUntil = status.next?.from ?? opening.intervals.at(-1)!.to;
  const marginMin = (Date.parse(openUntil) - arrival.getTime()) / millisecondsInMinute;
  const verdict = marginMin >= COMFORTABLE_MARGIN_MIN ? "green" : "amber";
  return { verdict, arrival, status, marginMin: status.next ? marginMin : null };
}

export function reachInTime(opening: Opening, start: Date, durationMin: number): Reach {
  return judgeArrival(opening, arrivalAfter(start, durationMin));
}
