import { SILENCE } from "../../activities/clean-track";
import { MIN_STEP_M } from "../../activities/figures";
import { planeDistanceM } from "../../geo/plane";
import type { Point } from "../../geo/point";
import { isUsable, secondsBetween, type Reading, type UsableReading } from "../reading";
import { beginStay, extendStay, towards, type KeptPoint, type Stay } from "./stay";

/** Faster than any descent on a bike or on skis. */
const TOP_SPEED_MS = 40;
/** Fixes are averaged over this long for each metre of inaccuracy, so good ones are hardly touched. */
const SMOOTHING_S_PER_M = 1.4;

/** Plain data of a bounded size. The points that it has settled are kept by its caller. */
export interface Recorder {
  last: UsableReading | null;
  smoothed: UsableReading | null;
  stay: Stay | null;
  /** Up to `countedTo`, or else to the first point of the stay. */
  settledM: number;
  countedTo?: Point;
}

export interface Recorded {
  recorder: Recorder;
  settled: KeptPoint[];
}

export const EMPTY_RECORDER: Recorder = { last: null, smoothed: null, stay: null, settledM: 0 };

/** Leaves out poor fixes, leaps and the drift of a phone that stands still. */
export function record(recorder: Recorder, reading: Reading): Recorded {
  const { last, smoothed: before, stay } = recorder;
  if (!isUsable(reading) || (last && !canFollow(last, reading))) return { recorder, settled: [] };
  if (!stay || !before) {
    const { lat, lon, time, hr } = reading;
    const first = { lat, lon, time, hr, ...(last && { resumes: true }) };
    return { recorder: { ...recorder, last: reading, smoothed: reading, stay: beginStay(first) }, settled: [] };
  }
  // The saved activity counts nothing across a long loss of signal either.
  if (reading.time - before.time > SILENCE.minMs) {
    const broken = breakOff(recorder);
    return { recorder: record(broken.recorder, reading).recorder, settled: broken.settled };
  }

  const smoothed = smooth(before, reading);
  const next = extendStay(stay, smoothed);
  return {
    recorder: { last: reading, smoothed, stay: next.stay, ...countOn(recorder, next.settled) },
    settled: next.settled,
  };
}

/** Settles all that is held back. Nothing is drawn or counted between here and the next fix. */
export function breakOff(recorder: Recorder): Recorded {
  const { stay, last } = recorder;
  if (!stay || !last) return { recorder, settled: [] };
  const { lat, lon, time, hr } = last;
  const settled = time > stay.points.at(-1)!.time ? [...stay.points, { lat, lon, time, hr }] : stay.points;
  return { recorder: { last, smoothed: null, stay: null, settledM: lengthUpTo(recorder, settled) }, settled };
}

export function recordedM(recorder: Recorder): number {
  return recorder.stay ? lengthUpTo(recorder, recorder.stay.points) : recorder.settledM;
}

function canFollow(last: UsableReading, reading: UsableReading): boolean {
  const seconds = secondsBetween(last, reading);
  return seconds > 0 && planeDistanceM(last, reading) <= TOP_SPEED_MS * seconds + reading.accuracyM;
}

/** Never trails the fix by more than its accuracy, or it would cut a cyclist's corners. */
function smooth(before: UsableReading, reading: UsableReading): UsableReading {
  const byTime = 1 - Math.exp(-secondsBetween(before, reading) / (reading.accuracyM * SMOOTHING_S_PER_M));
  const byDistance = 1 - reading.accuracyM / (planeDistanceM(before, reading) || 1);
  return { ...reading, ...towards(before, reading, Math.max(byTime, byDistance)) };
}

/** In the steps that the saved activity is measured in. */
function countOn(
  { settledM, countedTo }: Recorder,
  points: readonly Point[],
): Pick<Recorder, "settledM" | "countedTo"> {
  for (const point of points) {
    const stepM = planeDistanceM((countedTo ??= point), point);
    if (stepM >= MIN_STEP_M) [settledM, countedTo] = [settledM + stepM, point];
  }
  return { settledM, countedTo };
}

function lengthUpTo(recorder: Recorder, points: readonly Point[]): number {
  const { settledM, countedTo } = countOn(recorder, points);
  return settledM + planeDistanceM(countedTo!, points.at(-1)!);
}
