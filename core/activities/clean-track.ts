import { MAX_LINE_POINTS } from "../contract/places";
import { planeDistanceM } from "../geo/plane";
import { isOnEarth } from "../geo/point";
import { bridgeGaps, recordedHeights } from "../gpx/file-heights";
import type { GpxPoint } from "../gpx/read-gpx";
import { HEIGHT_SLACK_M, pullTaut } from "../routing/build/taut-string";
import type { Terrain } from "../terrain/terrain";
import { refusalFor } from "./refusals";
import { distancesTravelled, partsBetweenPauses, type Outing, type Track } from "./track";

// Planners that must write a time count from 1970.
const RECORDED_TIMES = { min: Date.UTC(1990, 0, 2), max: Date.UTC(2100, 0) };
// Many files do not mark their pauses. A silence is one when it is both this long and this unusual for the file.
export const SILENCE = { minMs: 180_000, intervals: 10 };
// Nobody moves like this: the receiver was wrong before the jump or after it.
const JUMP = { minM: 200, minKmh: 300 };
// A receiver often starts with the last position it knew, and leaps from there to the true one.
const STALE_START = { minKmh: 50, timesNextSpeed: 8 };
// A barometer's heights are smooth, and their small ups and downs are real. GPS heights zigzag from fix to fix.
const HEIGHT_SLACK = { leastM: 0.4, perZigzag: 6 };
const HEART_RATES = { min: 25, max: 250 };

interface TimedPoint extends GpxPoint {
  time: number;
  part: number;
  resumes?: boolean;
}

/** Orders the points, finds the pauses, and fills and filters the heights. */
export function cleanTrack(parts: Outing["parts"], terrain?: Terrain): Track {
  const points = usablePoints(withoutStaleStart(inOrderOfTime(parts)));
  const distances = distancesTravelled(points);
  const heights = Float64Array.from(fillHeights(points, Array.from(distances), terrain));
  // Heights from the terrain swell smoothly as the position drifts across a slope, which no zigzag gives away.
  const zigzagM = points.every(({ ele }) => ele === null) ? Infinity : meanZigzagM(heights);
  const slackM = Math.min(HEIGHT_SLACK_M, HEIGHT_SLACK.leastM + HEIGHT_SLACK.perZigzag * zigzagM);
  let from = 0;
  for (const { length } of partsBetweenPauses(points)) {
    pullTaut(distances.subarray(from, from + length), heights.subarray(from, from + length), slackM);
    from += length;
  }
  return points.map(({ lat, lon, time, hr, resumes }, index) => ({
    lat: Math.round(lat * 1e7) / 1e7,
    lon: Math.round(lon * 1e7) / 1e7,
    ele: Math.round(heights[index]! * 10) / 10,
    time,
    hr: hr !== null && hr >= HEART_RATES.min && hr <= HEART_RATES.max ? Math.round(hr) : null,
    resumes,
  }));
}

/** How far a height lies above or below both its neighbours, on average. */
function meanZigzagM(heights: Float64Array): number {
  let sumM = 0;
  for (let index = 1; index < heights.length - 1; index++) {
    const riseM = heights[index]! - heights[index - 1]!;
    const fallM = heights[index]! - heights[index + 1]!;
    if (riseM * fallM > 0) sumM += Math.min(Math.abs(riseM), Math.abs(fallM));
  }
  return sumM / heights.length;
}

function inOrderOfTime(parts: Outing["parts"]): TimedPoint[] {
  const timed: TimedPoint[] = [];
  let placed = 0;
  parts.forEach((points, part) => {
    for (const { lat, lon, ele, time, hr } of points.filter(isOnEarth)) {
      placed++;
      if (time && time > RECORDED_TIMES.min && time < RECORDED_TIMES.max) {
        timed.push({ lat, lon, ele, time: Math.round(time), hr, part, resumes: undefined });
      }
    }
  });
  if (placed < 2) throw refusalFor(placed === 0 ? "no_positions" : "too_short");
  const ordered = timed
    .sort((a, b) => a.time - b.time)
    .filter(({ time }, at) => at === 0 || time > timed[at - 1]!.time);
  if (ordered.length < 2) throw refusalFor("no_times");
  return ordered;
}

function withoutStaleStart(points: TimedPoint[]): TimedPoint[] {
  if (points.length < 3) return points;
  const kmhTo = (at: number): number =>
    (3600 * planeDistanceM(points[at - 1]!, points[at]!)) / (points[at]!.time - points[at - 1]!.time);
  return kmhTo(1) > Math.max(STALE_START.minKmh, STALE_START.timesNextSpeed * kmhTo(2)) ? points.slice(1) : points;
}

/** Marks each pause, and drops a lone point between two of them. */
function usablePoints(all: TimedPoint[]): TimedPoint[] {
  const stride = Math.ceil(all.length / (MAX_LINE_POINTS - 1));
  const points = all.filter((_, index) => index % stride === 0 || index === all.length - 1);
  const intervals = new Float64Array(points.length - 1).map((_, at) => points[at + 1]!.time - points[at]!.time);
  const silenceMs = Math.max(SILENCE.minMs, SILENCE.intervals * intervals.sort()[intervals.length >> 1]!);
  for (let index = 1; index < points.length; index++) {
    const before = points[index - 1]!;
    const point = points[index]!;
    const gapMs = point.time - before.time;
    const isJump = planeDistanceM(before, point) > Math.max(JUMP.minM, (JUMP.minKmh * gapMs) / 3600);
    if (isJump || gapMs > silenceMs || point.part !== before.part) point.resumes = true;
  }
  const usable = points.filter(
    (point, at) => (at > 0 && !point.resumes) || (points[at + 1] && !points[at + 1]!.resumes),
  );
  if (!usable[0]) throw refusalFor("too_short");
  usable[0].resumes = undefined;
  return usable;
}

function fillHeights(points: GpxPoint[], distances: number[], terrain?: Terrain): number[] {
  const recorded = recordedHeights(points);
  const fromFile = bridgeGaps(recorded, distances);
  if (fromFile) return fromFile;
  const ground = points.map(({ lat, lon }, at) => {
    const height = terrain?.heightAt(lat, lon) ?? NaN;
    return Number.isNaN(height) ? recorded[at]! : height;
  });
  const filled = bridgeGaps(ground, distances, Infinity);
  if (!filled) throw refusalFor("no_heights");
  return filled;
}
