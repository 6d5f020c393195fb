import { secondsInHour } from "date-fns/constants";
import type { Stop } from "../timetable-data";
import type { Seconds } from "../transit-day";
import type { Corridor } from "./corridor";
import type { TwinTimes } from "./twin-times";

export const MAX_WAIT_SECONDS = 3 * secondsInHour;

export type Patience = "eachTime" | "inAll";

/** A stop, and the walk between it and the journey's start or end. */
export interface Access {
  stop: Stop;
  seconds: number;
}

/** A number for each stop, which the truth is never below. */
export interface LowerBounds {
  at(stop: Stop): number;
}

export const NO_BOUNDS: LowerBounds = { at: () => 0 };

/** One search, in either sense. Its times are plain instants. */
export interface Sweep {
  /** With none, every stop is reached that can be. */
  targets: readonly Access[];
  /** Nothing that cannot reach a target by then is looked at. */
  limit: Seconds;
  /** Seconds to the targets. */
  ahead: LowerBounds;
  maxRides?: number;
  /** Limits each wait, or all together. That can miss a journey which sets out later, so every departure must be tried. */
  patience?: Patience;
  /** It gives up once it has met more stops. */
  maxStops?: number;
  /** After each ride, it goes on from only so many of the most promising stops. */
  breadth?: number;
  corridor?: Pick<Corridor, "contains">;
  /** The signed times of a search from the far end. A stop is of use only where the two meet. */
  fence?: LowerBounds;
  twins?: TwinTimes;
}
