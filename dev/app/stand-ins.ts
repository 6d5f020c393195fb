import type { Point } from "@gratweg/core/geo/point";
import type { Clock } from "@gratweg/core/time/clock";
import type { WalkerSettings } from "./walker/walker-settings";

export interface StandIns {
  /** An ISO instant at which the clock stands still. */
  now?: string | null;
  /** Null refuses the location permission. Left out, the position is in the loaded region. */
  position?: Point | null;
  headingDeg?: number;
  walker?: Partial<WalkerSettings>;
  /** Set by the walker: how far along the route it truly is, and false once it waits. */
  walkedM?: number;
  isWalking?: boolean;
}

declare global {
  /** Set by the browser tests, or by hand in the debugger's console. */
  var standIns: StandIns;
}

globalThis.standIns ??= {};

let aheadMs = 0;

export const standInClock: Clock = { now: () => new Date(new Date(standIns.now ?? Date.now()).getTime() + aheadMs) };

export function advanceClockTo(time: number): void {
  aheadMs += Math.max(0, time - standInClock.now().getTime());
}
