import type { Clock } from "@gratweg/core/time/clock";

/** The server's outside world. */
export interface ServerServices {
  clock: Clock;
}

export function createRealServices(): ServerServices {
  return { clock: { now: () => new Date() } };
}
