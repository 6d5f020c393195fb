import { HEIGHTS_ON_EARTH_M } from "../geo/point";
import { interpolate } from "../math/interpolate";
import type { GpxPoint } from "./read-gpx";

// Over a longer way without heights, a whole climb could go uncounted.
const MAX_BRIDGED_M = 200;

/** Planners without a terrain model write 0, so that is no height either. */
export function recordedHeights(points: readonly GpxPoint[]): (number | null)[] {
  return points.map(({ ele }) => (ele && ele > HEIGHTS_ON_EARTH_M.min && ele < HEIGHTS_ON_EARTH_M.max ? ele : null));
}

/** Null when a gap is too long to bridge. */
export function bridgeGaps(
  heights: (number | null)[],
  distances: number[],
  maxGapM: number = MAX_BRIDGED_M,
): number[] | null {
  const known = heights.filter((height) => height !== null);
  if (known.length === heights.length) return known;
  const knownAtM = distances.filter((_, at) => heights[at] !== null);
  const hasLongGap = [...knownAtM, distances.at(-1)!].some((atM, at) => atM - (knownAtM[at - 1] ?? 0) > maxGapM);
  return known.length === 0 || hasLongGap ? null : distances.map((atM) => interpolate(knownAtM, known, atM));
}
