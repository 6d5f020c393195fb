import { secondsInHour } from "date-fns/constants";
import type { Stop } from "../timetable-data";
import type { Seconds } from "../transit-day";
import type { Corridor } from "./corridor";
import type { TwinLeads } from "./twin-leads";

export const MAX_WAIT_SECONDS = 3 * secondsInHour;
export const MAX_RIDES = 10;

/** A stop, and the walk between it and the journey's start or end. */
export interface Access {
  stop: Stop;
  seconds: number;
}

/** One search, in either sense. Its times are plain instants. */
export interface Sweep {
  sources: readonly Access[];
  /** With none, every stop is reached that can be. */
  targets: readonly Access[];
  time: Seconds;
  /** Nothing beyond it is looked at. */
  limit: Seconds;
  maxRides?: number;
  /** Refuses long waits. That can miss a journey which sets out later, so it serves only as a second try. */
  isImpatient?: boolean;
  corridor?: Corridor;
  /** The times of the opposite search between the same ends. A stop is of use only where the two meet. */
  fence?: { ready: Float64Array; arrived: Float64Array };
  leads?: TwinLeads;
}
