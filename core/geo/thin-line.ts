import { distancesAlong, pointAlong } from "./line";
import type { Point3 } from "./point";

/** Evenly spaced and rounded points, for a thumbnail. */
export function thinLine(line: Point3[], count: number): Point3[] {
  if (line.length <= count) return line.map(({ lat, lon, ele }) => ({ lat, lon, ele }));
  const distances = distancesAlong(line);
  const stepM = distances[line.length - 1]! / (count - 1);
  return Array.from({ length: count }, (_, step) => {
    const { lat, lon, ele } = pointAlong(line, distances, step * stepM);
    return { lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)), ele: Math.round(ele) };
  });
}
