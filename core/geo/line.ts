import { clamp, lastIndexAtMost, lerp } from "../math/interpolate";
import { metresPerDegree, planeDistanceM } from "./plane";
import type { Point, Point3 } from "./point";

/** Horizontal distance from the line's start to each of its points. */
export function distancesAlong(line: readonly Point[]): Float64Array {
  const distances = new Float64Array(line.length);
  for (let index = 1; index < line.length; index++) {
    distances[index] = distances[index - 1]! + planeDistanceM(line[index - 1]!, line[index]!);
  }
  return distances;
}

export function pointAlong(line: readonly Point3[], distances: ArrayLike<number>, distanceM: number): Point3 {
  const index = Math.max(0, lastIndexAtMost(distances, distanceM));
  const from = line[index]!;
  const to = line[index + 1];
  if (!to || distanceM <= distances[index]!) return from;
  const fraction = (distanceM - distances[index]!) / (distances[index + 1]! - distances[index]!);
  return {
    lat: lerp(from.lat, to.lat, fraction),
    lon: lerp(from.lon, to.lon, fraction),
    ele: lerp(from.ele, to.ele, fraction),
  };
}

/** Where the segment a→b comes nearest to the origin of the plane: 0 at a, 1 at b. */
export function nearestFraction(ax: number, ay: number, bx: number, by: number): number {
  const dx = bx - ax;
  const dy = by - ay;
  const lengthSquared = dx * dx + dy * dy;
  return lengthSquared === 0 ? 0 : clamp(-(ax * dx + ay * dy) / lengthSquared, 0, 1);
}

export interface LinePosition {
  /** The position lies between this point of the line and the next. */
  index: number;
  fraction: number;
  offLineM: number;
}

/** The position nearest to `point` between two of the line's points; of equally near ones, the first. */
export function nearestOnLine(
  line: readonly Point[],
  point: Point,
  fromIndex: number = 0,
  toIndex: number = line.length - 1,
): LinePosition {
  const scale = metresPerDegree(point.lat);
  let ax = (line[fromIndex]!.lon - point.lon) * scale.lon;
  let ay = (line[fromIndex]!.lat - point.lat) * scale.lat;
  let nearest = { index: fromIndex, fraction: 0, squared: ax * ax + ay * ay };
  for (let index = fromIndex; index < toIndex; index++) {
    const bx = (line[index + 1]!.lon - point.lon) * scale.lon;
    const by = (line[index + 1]!.lat - point.lat) * scale.lat;
    const fraction = nearestFraction(ax, ay, bx, by);
    const squared = lerp(ax, bx, fraction) ** 2 + lerp(ay, by, fraction) ** 2;
    if (squared < nearest.squared) nearest = { index, fraction, squared };
    ax = bx;
    ay = by;
  }
  return { index: nearest.index, fraction: nearest.fraction, offLineM: Math.sqrt(nearest.squared) };
}
