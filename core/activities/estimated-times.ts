import { pairs, quantile } from "d3-array";
import { planeDistanceM } from "../geo/plane";
import type { GpxPoint } from "../gpx/read-gpx";

const MIN_STEPS = 50;
/** A receiver ticks in whole seconds. Of calculated times, four in five miss that beat by this much. */
const OFF_BEAT = { ms: 100, share: 0.6 };
/** A recording's points are evenly spaced, and a map's are not: the upper quartile of the steps over the lower. */
const UNEVEN_SPACING = 2.5;
const REST = { ms: 30_000, metresPerSecond: 0.1 };

/** Komoot writes a plan just like a recording, with estimates for times. Any one sign of a recording outweighs the rest. */
export function hasEstimatedTimes(creator: string | null, segments: GpxPoint[][]): boolean {
  if (!creator?.includes("komoot")) return false;
  const steps = segments.flatMap((points) =>
    pairs(points, (from, to) => ({ metres: planeDistanceM(from, to), ms: (to.time ?? NaN) - (from.time ?? NaN) })),
  );
  if (steps.length < MIN_STEPS) return false;

  const offBeat = steps.filter(({ ms }) => Math.abs(ms - Math.round(ms / 1000) * 1000) > OFF_BEAT.ms);
  const quartile = (share: number): number => quantile(steps, share, ({ metres }) => metres)!;
  return (
    offBeat.length > OFF_BEAT.share * steps.length &&
    quartile(0.75) > UNEVEN_SPACING * quartile(0.25) &&
    !steps.some(({ metres, ms }) => ms > REST.ms && metres < (REST.metresPerSecond * ms) / 1000)
  );
}
