import type { Fix, Track } from "../activities/track";
import { distancesAlong } from "../geo/line";
import { planeDistanceM } from "../geo/plane";
import { interpolate, lastIndexAtMost } from "../math/interpolate";
import { fixAt, type TrackPosition, type TrackSpan } from "./track-position";

export const SAMPLE_EVERY_M = 10;

/** A track with a sample about every 10 m, so that comparing it with a path costs the same at any rate of fixes. */
export interface Trail {
  track: Track;
  samples: Fix[];
  positions: TrackPosition[];
  distancesM: Float64Array;
}

export function trailOf(track: Track): Trail {
  const positions = [0];
  for (let index = 1, last = track[0]!; index < track.length; index++) {
    const fix = track[index]!;
    if (planeDistanceM(last, fix) < SAMPLE_EVERY_M && index < track.length - 1) continue;
    const pieces = Math.ceil(planeDistanceM(track[index - 1]!, fix) / SAMPLE_EVERY_M) || 1;
    for (let piece = 1; piece <= pieces; piece++) positions.push(index - 1 + piece / pieces);
    last = fix;
  }
  const samples = positions.map((position) => fixAt(track, position));
  return { track, samples, positions, distancesM: distancesAlong(samples) };
}

export function lengthWithin({ positions, distancesM }: Trail, { from, to }: TrackSpan): number {
  return interpolate(positions, distancesM, to) - interpolate(positions, distancesM, from);
}

export function samplesWithin({ track, samples, positions }: Trail, { from, to }: TrackSpan): Fix[] {
  const between = samples.slice(lastIndexAtMost(positions, from) + 1, lastIndexAtMost(positions, to) + 1);
  return [fixAt(track, from), ...between, fixAt(track, to)];
}
