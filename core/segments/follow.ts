import type { Fix } from "../activities/track";
import { nearestOnLine } from "../geo/line";
import { metresPerDegree } from "../geo/plane";
import type { Point } from "../geo/point";
import { fixAt } from "./track-position";

/** Room for the errors of device and map, yet too little for a way 50 m off even when the error leans towards it. */
const FOLLOWS_WITHIN_M = 33;

export interface Fit {
  /** How far the track is from the path, on average. */
  offM: number;
  /** When it comes by each of the path's points. Never falls. */
  times: number[];
}

/**
 * Null unless two walkers, one on each line and neither ever stepping back, can go from start to end within the
 * allowed distance of each other. That is the discrete Fréchet distance (Eiter and Mannila, 1994), of whose table only
 * the cells within reach are visited. Both lines must be evenly sampled.
 */
export function fitToPath(samples: Fix[], path: readonly Point[]): Fit | null {
  const scale = metresPerDegree(path[0]!.lat);
  // By sample, shifted by one for a cell before the start: the last point of the path at which it was in reach.
  const reachedAt = new Int32Array(samples.length + 1).fill(-2).fill(-1, 0, 1);
  const times: number[] = [];
  let [first, last, totalOffM] = [0, -1, 0];

  for (const [row, point] of path.entries()) {
    let [firstNow, lastNow, hasDiagonal] = [-1, -2, reachedAt[first] === row - 1];
    for (let index = first; index < samples.length && index <= Math.max(last, lastNow) + 1; index++) {
      const hasAbove = reachedAt[index + 1] === row - 1;
      const eastM = (samples[index]!.lon - point.lon) * scale.lon;
      const northM = (samples[index]!.lat - point.lat) * scale.lat;
      if ((hasAbove || hasDiagonal || lastNow === index - 1) && eastM ** 2 + northM ** 2 <= FOLLOWS_WITHIN_M ** 2) {
        reachedAt[index + 1] = row;
        lastNow = index;
        if (firstNow < 0) firstNow = index;
      }
      hasDiagonal = hasAbove;
    }
    if (firstNow < 0) return null;
    [first, last] = [firstNow, lastNow];

    const { index, fraction, offLineM } = nearestOnLine(samples, point, first, last);
    totalOffM += offLineM;
    times.push(Math.max(times[row - 1] ?? -Infinity, fixAt(samples, index + fraction).time));
  }
  return last === samples.length - 1 ? { offM: totalOffM / path.length, times } : null;
}
