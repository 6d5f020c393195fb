import { metresPerDegree } from "./plane";
import type { Point } from "./point";

export type Bounds = [west: number, south: number, east: number, north: number];

export function boundsOf(points: Iterable<Point>): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of points) {
    if (lon < bounds[0]) bounds[0] = lon;
    if (lat < bounds[1]) bounds[1] = lat;
    if (lon > bounds[2]) bounds[2] = lon;
    if (lat > bounds[3]) bounds[3] = lat;
  }
  return bounds;
}

export function growBounds([west, south, east, north]: Bounds, marginM: number): Bounds {
  const scale = metresPerDegree(Math.max(Math.abs(south), Math.abs(north)));
  const dLon = marginM / scale.lon;
  const dLat = marginM / scale.lat;
  return [west - dLon, south - dLat, east + dLon, north + dLat];
}

export function boundsContain([west, south, east, north]: Bounds, { lat, lon }: Point): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

export function boundsOverlap(a: Bounds, b: Bounds): boolean {
  return a[0] <= b[2] && a[1] <= b[3] && a[2] >= b[0] && a[3] >= b[1];
}

export function centreOf([west, south, east, north]: Bounds): Point {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}
