import type { GpxPoint } from "../gpx/read-gpx";
import { lastIndexAtMost } from "../math/interpolate";

const SAMPLE_HOLDS_MS = 30_000;

/** One sensor's readings, in the order of their times. */
export interface Samples {
  times: ArrayLike<number>;
  values: ArrayLike<number>;
}

export interface TimerEvent {
  time: number;
  isRunning: boolean;
}

/** The reading nearest in time, if there is one close enough. */
export function sampleAt({ times, values }: Samples, time: number): number | null {
  const before = lastIndexAtMost(times, time);
  const sinceMs = time - (times[before] ?? -Infinity);
  const untilMs = (times[before + 1] ?? Infinity) - time;
  if (Math.min(sinceMs, untilMs) > SAMPLE_HOLDS_MS) return null;
  return values[sinceMs <= untilMs ? before : before + 1] ?? null;
}

/** Cuts the points wherever the timer was stopped, and leaves out those recorded while it stood. */
export function splitByTimer(points: GpxPoint[], events: readonly TimerEvent[]): GpxPoint[][] {
  const coming = [...events].sort((a, b) => a.time - b.time).reverse();
  const parts: GpxPoint[][] = [[]];
  let isRunning = true;
  for (const point of points) {
    const time = point.time ?? 0;
    // A point at the very moment of a stop or a start belongs to the running side.
    for (let next = coming.at(-1); next && next.time <= time - (next.isRunning ? 0 : 1); next = coming.at(-1)) {
      isRunning = coming.pop()!.isRunning;
      if (!isRunning) parts.push([]);
    }
    if (isRunning) parts.at(-1)!.push(point);
  }
  return parts;
}
