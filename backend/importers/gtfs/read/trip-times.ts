import { distancesAlong } from "@gratweg/core/geo/line";
import { lerp } from "@gratweg/core/math/interpolate";
import { CALL, type FeedData } from "@gratweg/core/transit/timetable-data";
import { secondsInDay } from "date-fns/constants";

export const NO_TIME = -1;
/** Positions are held in 16 bits. */
const MAX_CALLS = 0xffff;

export interface StopTime {
  sequence: number;
  stop: number;
  arrival: number;
  departure: number;
  flags: number;
  headsign: number;
}

/** One trip's calls in order and each with its times, or else why the trip is of no use. */
export function timeCalls(rows: StopTime[], stops: FeedData["stops"]): StopTime[] | string {
  rows.sort((a, b) => a.sequence - b.sequence);
  const isTimed = ({ arrival }: StopTime): boolean => arrival !== NO_TIME;
  const calls = rows.slice(rows.findIndex(isTimed), rows.findLastIndex(isTimed) + 1);
  if (calls.length < 2) return "fewer than two timed stops";
  if (calls.length > MAX_CALLS) return "too many stops";

  let timed = 0;
  for (let position = 0; position < calls.length; position++) {
    const call = calls[position]!;
    if (!isTimed(call)) continue;
    const left = position === 0 ? 0 : calls[timed]!.departure;
    call.arrival = pastMidnight(call.arrival, left);
    call.departure = pastMidnight(call.departure, call.arrival);
    if (call.arrival < left || call.departure < call.arrival) return "times that run backwards";
    if (position - timed > 1) fillBlanks(calls.slice(timed, position + 1), stops);
    timed = position;
  }
  calls[0]!.flags |= CALL.noDropOff;
  calls.at(-1)!.flags |= CALL.noPickUp;
  return calls;
}

/** Some feeds write 00:10 where 24:10 is meant. */
function pastMidnight(time: number, before: number): number {
  return before - time > secondsInDay / 2 ? time + secondsInDay : time;
}

/** By distance between the first call and the last, rounded down so that nobody comes too late. */
function fillBlanks(calls: StopTime[], { lats, lons }: FeedData["stops"]): void {
  const distances = distancesAlong(calls.map(({ stop }) => ({ lat: lats[stop]!, lon: lons[stop]! })));
  const [start, end] = [calls[0]!.departure, calls.at(-1)!.arrival];
  calls.slice(1, -1).forEach((call, index) => {
    const time = Math.round(lerp(start, end, distances[index + 1]! / distances.at(-1)! || 0));
    call.arrival = call.departure = Math.max(start, time - (time % 60));
    call.flags |= CALL.approximate;
  });
}
