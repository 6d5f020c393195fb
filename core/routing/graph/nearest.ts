import { nearestFraction } from "../../geo/line";
import type { Point } from "../../geo/point";
import { lerp } from "../../math/interpolate";
import { fromStored, type Graph } from "./graph";
import { UNITS_PER_DEGREE, type Edge } from "./graph-data";
import type { Position } from "./position";

/** A little over the step of stored coordinates: a point that was snapped before stays exactly where it is. */
const ON_THE_LINE_M = 0.02;

export interface Nearest {
  edge: Edge;
  /** It lies between this point of the graph and the next. */
  index: number;
  fraction: number;
  distanceM: number;
}

/** `scale` is `metresPerDegree` at the point. */
export function nearestOnEdge(graph: Graph, edge: Edge, point: Point, scale: Point): Nearest {
  const { lats, lons } = graph.data.points;
  const { points } = graph.data.edges;
  const lat = point.lat * UNITS_PER_DEGREE;
  const lon = point.lon * UNITS_PER_DEGREE;
  const northM = scale.lat / UNITS_PER_DEGREE;
  const eastM = scale.lon / UNITS_PER_DEGREE;
  let nearestIndex = 0;
  let nearestShare = 0;
  let leastSquared = Infinity;
  for (let index = points[2 * edge]!, last = points[2 * edge + 1]!; index < last; index++) {
    const ax = (lons[index]! - lon) * eastM;
    const ay = (lats[index]! - lat) * northM;
    const bx = (lons[index + 1]! - lon) * eastM;
    const by = (lats[index + 1]! - lat) * northM;
    const fraction = nearestFraction(ax, ay, bx, by);
    const x = lerp(ax, bx, fraction);
    const y = lerp(ay, by, fraction);
    if (x * x + y * y >= leastSquared) continue;
    leastSquared = x * x + y * y;
    nearestIndex = index;
    nearestShare = fraction;
  }
  return { edge, index: nearestIndex, fraction: nearestShare, distanceM: Math.sqrt(leastSquared) };
}

export function positionOf(graph: Graph, nearest: Nearest, point: Point, scale: Point): Position {
  const { lats, lons, heights, stepsCm } = graph.data.points;
  const { edge, index } = nearest;
  const stored = (values: Int32Array, degrees: number): number =>
    Math.round(
      nearest.distanceM < ON_THE_LINE_M
        ? degrees * UNITS_PER_DEGREE
        : lerp(values[index]!, values[index + 1]!, nearest.fraction),
    );
  const lat = stored(lats, point.lat);
  const lon = stored(lons, point.lon);
  // Measured anew from the rounded point, so that asking for that point gives the same figures.
  const fraction = nearestFraction(
    (lons[index]! - lon) * scale.lon,
    (lats[index]! - lat) * scale.lat,
    (lons[index + 1]! - lon) * scale.lon,
    (lats[index + 1]! - lat) * scale.lat,
  );
  const stepCm = stepsCm[index + 1]!;
  const partCm = Math.round(stepCm * fraction);
  const height = Math.round(lerp(heights[index]!, heights[index + 1]!, partCm && partCm / stepCm));

  let lengthCm = 0;
  let ascentDm = 0;
  let descentDm = 0;
  for (let at = graph.data.edges.points[2 * edge]!; at <= index; at++) {
    const riseDm = (at < index ? heights[at + 1]! : height) - heights[at]!;
    lengthCm += at < index ? stepsCm[at + 1]! : partCm;
    if (riseDm > 0) ascentDm += riseDm;
    else descentDm -= riseDm;
  }
  const isBetween = partCm > 0 && partCm < stepCm;
  const order = index + (isBetween ? 0.5 : Math.sign(partCm));
  const snapped = isBetween ? fromStored(lat, lon, height) : graph.pointAt(order);
  return { edge, order, point: snapped, lengthCm, ascentDm, descentDm };
}
