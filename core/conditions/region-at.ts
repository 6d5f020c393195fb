import { isPointInPolygon } from "geolib";
import type { OutlinedRegion } from "../contract/avalanche";
import type { Point } from "../geo/point";

export function regionAt(regions: readonly OutlinedRegion[], point: Point): OutlinedRegion | undefined {
  const isIn = (ring: number[][]): boolean => isPointInPolygon(point, ring as [number, number][]);
  return regions.find(({ outline }) =>
    outline.coordinates.some(([outer, ...holes]) => isIn(outer!) && !holes.some(isIn)),
  );
}
