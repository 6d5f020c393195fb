import type { Fix, Track } from "../activities/track";
import { lerp } from "../math/interpolate";

/** An index into a track, with a fraction for a position between two fixes. */
export type TrackPosition = number;

export interface TrackSpan {
  from: TrackPosition;
  to: TrackPosition;
}

export function fixAt(track: Track, position: TrackPosition): Fix {
  const before = track[Math.floor(position)]!;
  const after = track[Math.ceil(position)]!;
  const fraction = position % 1;
  return {
    lat: lerp(before.lat, after.lat, fraction),
    lon: lerp(before.lon, after.lon, fraction),
    ele: lerp(before.ele, after.ele, fraction),
    time: lerp(before.time, after.time, fraction),
    hr: after.hr,
  };
}

export function overlapOf(a: TrackSpan, b: TrackSpan): number {
  return Math.max(0, Math.min(a.to, b.to) - Math.max(a.from, b.from));
}

export function secondsWithin(track: Track, { from, to }: TrackSpan): number {
  return (fixAt(track, to).time - fixAt(track, from).time) / 1000;
}
