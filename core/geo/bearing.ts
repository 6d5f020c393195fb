import { metresPerDegree } from "./plane";
import { RADIANS_PER_DEGREE, type Point } from "./point";

/** Degrees clockwise from north, between near points. */
export function bearingDeg(from: Point, to: Point): number {
  const scale = metresPerDegree(from.lat);
  const radians = Math.atan2((to.lon - from.lon) * scale.lon, (to.lat - from.lat) * scale.lat);
  return (radians / RADIANS_PER_DEGREE + 360) % 360;
}
