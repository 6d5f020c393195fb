import { pointAlong } from "../geo/line";
import { planeDistanceM } from "../geo/plane";
import type { Track } from "./track";

const SAMPLES = 40;
// Allows for two clocks that differ by half a minute on a bike.
const TOGETHER_WITHIN_M = 250;
const MIN_SHARE_TOGETHER = 0.5;

/** Whether most of the shorter recording was in the same place at the same time as the longer. */
export function isSameOuting(a: Track, b: Track): boolean {
  const [shorter, longer] = durationMs(a) <= durationMs(b) ? [a, b] : [b, a];
  const times = longer.map(({ time }) => time);
  let together = 0;
  for (let sample = 0; sample < SAMPLES; sample++) {
    const fix = shorter[Math.floor(((sample + 0.5) * shorter.length) / SAMPLES)]!;
    const isDuring = fix.time >= times[0]! && fix.time <= times.at(-1)!;
    if (isDuring && planeDistanceM(fix, pointAlong(longer, times, fix.time)) <= TOGETHER_WITHIN_M) together++;
  }
  return together >= SAMPLES * MIN_SHARE_TOGETHER;
}

function durationMs(track: Track): number {
  return track.at(-1)!.time - track[0]!.time;
}
