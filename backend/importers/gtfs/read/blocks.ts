import { NO_COURSE, type Courses } from "./courses";
import type { Trips } from "./trips";

/** After a longer halt there is time to change anyway, and passengers are seldom left on board. */
const MAX_HALT_SECONDS = 5 * 60;

export function firstStopOf(courses: Courses, trip: number): number {
  return stopAt(courses, trip, 0);
}

export function lastStopOf(courses: Courses, trip: number): number {
  return stopAt(courses, trip, -1);
}

/** Pairs of trips of which one vehicle runs the second straight after the first, from the same stop. */
export function* throughTrips({ blocks }: Trips, courses: Courses): Generator<[from: number, to: number]> {
  const { starts, timings, ofTrip } = courses;
  const offsets = courses.offsets.values();
  const order = blocks
    .map((_, trip) => trip)
    .filter((trip) => blocks[trip] !== 0 && ofTrip[trip] !== NO_COURSE)
    .sort((a, b) => blocks[a]! - blocks[b]! || starts[a]! - starts[b]!);
  for (const [index, from] of order.entries()) {
    const end = starts[from]! + offsets[timings[from]! + 2 * courses.callCount(ofTrip[from]!) - 2]!;
    for (const to of order.subarray(index + 1)) {
      if (blocks[to] !== blocks[from] || starts[to]! > end + MAX_HALT_SECONDS) break;
      if (starts[to]! >= end && firstStopOf(courses, to) === lastStopOf(courses, from)) yield [from, to];
    }
  }
}

/** A negative position counts from the end. */
function stopAt({ stops, firstCalls, ofTrip }: Courses, trip: number, position: number): number {
  return stops.values()[firstCalls[ofTrip[trip]! + (position < 0 ? 1 : 0)]! + position]!;
}
