import type { Clock } from "@gratweg/core/time/clock";

/** The real time, until it is set. It then stands still. */
export class SettableClock implements Clock {
  private fixed: Date | null = null;

  now(): Date {
    return this.fixed ?? new Date();
  }

  set(time: Date | string | null): void {
    this.fixed = time === null ? null : new Date(time);
  }
}
