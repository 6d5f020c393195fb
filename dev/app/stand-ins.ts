import type { Point } from "@gratweg/core/geo/point";
import type { Clock } from "@gratweg/core/time/clock";

export interface StandIns {
  /** An ISO instant at which the clock stands still. */
  now?: string | null;
  /** Null refuses the location permission. Left out, the position is in the loaded region. */
  position?: Point | null;
  headingDeg?: number;
}

declare global {
  /** Set by the browser tests, or by hand in the debugger's console. */
  var standIns: StandIns;
}

globalThis.standIns ??= {};

export const standInClock: Clock = { now: () => new Date(standIns.now ?? Date.now()) };
