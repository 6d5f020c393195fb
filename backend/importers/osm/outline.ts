import { metresPerDegree } from "@gratweg/core/geo/plane";
import type { Point } from "@gratweg/core/geo/point";
import type { Coordinates } from "./osm-consumer";

export function isClosed(line: Coordinates): boolean {
  return line.length >= 8 && line[0] === line.at(-2) && line[1] === line.at(-1);
}

/** The area and centre of gravity of a ring. A line that encloses nothing has its middle point as its centre. */
export function measureOutline(ring: Coordinates): { areaM2: number; centre: Point } {
  const lon = ring[0]!;
  const lat = ring[1]!;
  let [doubleArea, lonSum, latSum] = [0, 0, 0];
  for (let index = 2; index + 3 < ring.length; index += 2) {
    const ax = ring[index]! - lon;
    const ay = ring[index + 1]! - lat;
    const bx = ring[index + 2]! - lon;
    const by = ring[index + 3]! - lat;
    const cross = ax * by - bx * ay;
    doubleArea += cross;
    lonSum += (ax + bx) * cross;
    latSum += (ay + by) * cross;
  }
  const scale = metresPerDegree(lat);
  const areaM2 = (Math.abs(doubleArea) * scale.lon * scale.lat) / 2;
  if (areaM2 < 1 || !isClosed(ring)) {
    const middle = 2 * Math.floor(ring.length / 4);
    return { areaM2: 0, centre: { lon: ring[middle]!, lat: ring[middle + 1]! } };
  }
  return { areaM2, centre: { lon: lon + lonSum / (3 * doubleArea), lat: lat + latSum / (3 * doubleArea) } };
}
