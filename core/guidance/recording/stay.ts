import { MIN_STEP_M } from "../../activities/figures";
import { planeDistanceM } from "../../geo/plane";
import type { Point } from "../../geo/point";
import { lerp } from "../../math/interpolate";
import { secondsBetween, type UsableReading } from "../reading";

/** The saved activity would cut across shorter steps, also those that rounding makes shorter. */
const LEAST_STEP_M = MIN_STEP_M + 0.2;
/** A phone that lies still stays within this many times its accuracy of where it is. */
const DRIFT_ACCURACIES = 2.5;
/** Slower than this across the circle of drift is standing. A steep climb in tight bends still makes twice as much. */
const STANDING_MS = 0.08;

export interface KeptPoint extends Point {
  time: number;
  hr?: number | null;
  /** The first point after a pause or a lift ride. */
  resumes?: boolean;
}

/** The latest points, which are held back until it is clear whether they are a walk or the drift of a rest. */
export interface Stay {
  points: KeptPoint[];
  /** The mean of all its fixes. */
  centre: Point;
  fixCount: number;
}

export function beginStay(point: KeptPoint): Stay {
  return { points: [point], centre: point, fixCount: 1 };
}

export function towards(from: Point, to: Point, share: number): Point {
  return { lat: lerp(from.lat, to.lat, share), lon: lerp(from.lon, to.lon, share) };
}

/** Gives the points that are final, once the walker has left the circle in which they could have been drift. */
export function extendStay(stay: Stay, reading: UsableReading): { stay: Stay; settled: KeptPoint[] } {
  const { lat, lon, time, hr } = reading;
  const point = { lat, lon, time, hr };
  const stepM = Math.max(LEAST_STEP_M, reading.accuracyM);
  const radiusM = stepM * DRIFT_ACCURACIES;
  if (planeDistanceM(stay.centre, point) > radiusM) return { stay: beginStay(point), settled: stay.points };

  const fixCount = stay.fixCount + 1;
  const centre = towards(stay.centre, point, 1 / fixCount);
  const isAtCentre = (other: Point): boolean => planeDistanceM(other, centre) <= stepM;
  const isResting = secondsBetween(stay.points[0]!, point) > (2 * radiusM) / STANDING_MS;
  const arrival = isResting && isAtCentre(point) ? stay.points.findIndex(isAtCentre) : -1;

  let { points } = stay;
  // A rest leaves two points at one place: when it began, and when it ended.
  if (arrival >= 0) points = [...points.slice(0, arrival), { ...points[arrival]!, ...centre }, { ...point, ...centre }];
  else if (planeDistanceM(points.at(-1)!, point) >= stepM) points = [...points, point];
  return { stay: { points, centre, fixCount }, settled: [] };
}
