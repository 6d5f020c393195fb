import type { Point } from "../geo/point";

/** A fix as a device reports it. */
export interface Reading extends Point {
  /** Epoch milliseconds. */
  time: number;
  ele: number | null;
  /** The radius that holds two fixes in three. */
  accuracyM: number | null;
  hr?: number | null;
}

/** Anything coarser comes from masts and not from satellites. */
const USABLE_ACCURACY_M = 50;

export type UsableReading = Reading & { accuracyM: number };

/** An iPhone marks an invalid position by a negative accuracy. */
export function isUsable(reading: Reading): reading is UsableReading {
  const { lat, lon, accuracyM } = reading;
  return Number.isFinite(lat + lon) && accuracyM !== null && accuracyM >= 0 && accuracyM <= USABLE_ACCURACY_M;
}

export function secondsBetween(from: { time: number }, to: { time: number }): number {
  return (to.time - from.time) / 1000;
}
