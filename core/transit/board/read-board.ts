import type { Board, Coverage, Departure } from "../../contract/transit";
import { coverageOn } from "../coverage";
import { secondsOf, travelDayOf, travelDayStart, type Seconds } from "../transit-day";

/** Of a device behind the server. */
const MAX_CLOCK_LAG_SECONDS = 15 * 60;

/** What a board says at a moment, however long ago it was fetched. */
export interface BoardReading {
  /** Every departure still to come that the board is sure of, with no gap. It runs on into the next day. */
  upcoming: Departure[];
  /** Tonight's last of each line and direction that have not left. */
  last: Departure[];
  /** The first of each line and direction on the next day that has any. */
  firstNextDay: Departure[];
  /** The board is too old, or for a later day, and cannot tell what leaves next, which is not the same as nothing leaving. */
  isUsedUp: boolean;
  coverage: Coverage;
}

export function readBoard(board: Board, now: Date): BoardReading {
  const today = travelDayOf(secondsOf(now));
  const before = (end: Seconds) => (departure: Departure) => secondsOf(departure.time) < end;
  const toCome = board.departures.filter(({ time }) => minutesUntil(time, now) >= 0);
  const tonight = toCome.filter(before(travelDayStart(today + 1)));
  const later = toCome.slice(tonight.length);
  const nextDay = later[0] ? travelDayOf(secondsOf(later[0].time)) : today;
  return {
    upcoming: isCurrent(board, now) ? toCome.filter(before(secondsOf(board.completeUntil))) : [],
    last: tonight.filter(({ isLast }) => isLast),
    firstNextDay: later.filter(before(travelDayStart(nextDay + 1))).filter(({ isFirst }) => isFirst),
    isUsedUp: !isCurrent(board, now),
    coverage: coverageOn(board.timetables, today),
  };
}

export function isCurrent({ from, completeUntil }: Board, now: Date): boolean {
  return secondsOf(from) - MAX_CLOCK_LAG_SECONDS <= secondsOf(now) && secondsOf(now) < secondsOf(completeUntil);
}

/** Between the minutes that two clocks would show: 0 in the minute of departure. */
export function minutesUntil(time: Date | string, now: Date | string): number {
  return Math.floor(secondsOf(time) / 60) - Math.floor(secondsOf(now) / 60);
}
