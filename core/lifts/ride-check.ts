import type { LiftDetail } from "../contract/lifts";
import type { Opening } from "../contract/places";
import { timeAtDistance, type Timeline } from "../pace/timeline";
import { judgeArrival, type Reach } from "../places/reach-in-time";
import { atAlpineHour } from "../time/alpine-day";
import { NIGHT_ENDS_AT_HOUR } from "../transit/transit-day";
import type { RideStretch } from "./rides";

/** Just past the station, so that a night spent there is over. */
const ON_BOARD_M = 2;
const NO_HOURS: Opening = { source: "none", sourceAt: null, intervals: [] };

export interface RideCheck {
  stretch: RideStretch;
  /** Undefined while the device has not heard of it. */
  lift: LiftDetail | undefined;
  /** Where along the route one gets on. */
  atM: number;
  reach: Reach;
  /** The deadline for being at `atM` that day. Null where it is unknown, or the lift does not run or never stops. */
  lastRideAt: Date | null;
}

/** Judges a ride at the time of reaching its lift. */
export function checkRide(stretch: RideStretch, lift: LiftDetail | undefined, timeline: Timeline): RideCheck {
  const hours = lift?.hours[stretch.ride.from] ?? NO_HOURS;
  const atM = timeline.distancesM[stretch.fromIdx]! + ON_BOARD_M;
  const reach = judgeArrival(hours, timeAtDistance(timeline, atM));
  return { stretch, lift, atM, reach, lastRideAt: lastRideOn(hours, reach.arrival) };
}

export function lastRideOn({ intervals }: Opening, day: Date): Date | null {
  const [dayStart, dayEnd] = [atAlpineHour(day, NIGHT_ENDS_AT_HOUR), atAlpineHour(day, NIGHT_ENDS_AT_HOUR, 1)];
  const last = intervals.filter(({ state, from }) => state === "open" && new Date(from) < dayEnd).at(-1);
  const end = last && new Date(last.to);
  return end && end > dayStart && end <= dayEnd ? end : null;
}
