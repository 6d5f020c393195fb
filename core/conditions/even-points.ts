import type { PointRun } from "../contract/conditions";
import { distancesAlong, pointAlong } from "../geo/line";
import type { Point3 } from "../geo/point";
import { clamp } from "../math/interpolate";

export interface Spacing {
  everyM: number;
  /** A longer route spreads this many points further apart. */
  atMost: number;
}

export interface RoutePoint extends Point3 {
  atM: number;
}

/** From the line's start to its end, whatever the spacing of its own points. */
export function evenPoints(
  line: readonly Point3[],
  { everyM, atMost }: Spacing,
  distancesM: ArrayLike<number> = distancesAlong(line),
): RoutePoint[] {
  const lengthM = distancesM[line.length - 1]!;
  const steps = clamp(Math.ceil(lengthM / everyM), 1, atMost - 1);
  return Array.from({ length: steps + 1 }, (_, step) => {
    const atM = (lengthM * step) / steps;
    const { lat, lon, ele } = pointAlong(line, distancesM, atM);
    return { lat, lon, ele, atM };
  });
}

/** Even points, and the line's highest in its place among them. */
export function evenPointsWithTop(line: readonly Point3[], spacing: Spacing): RoutePoint[] {
  const distancesM = distancesAlong(line);
  const top = line.reduce((highest, { ele }, index) => (ele > line[highest]!.ele ? index : highest), 0);
  const points = [{ ...line[top]!, atM: distancesM[top]! }, ...evenPoints(line, spacing, distancesM)];
  return points.sort((a, b) => a.atM - b.atM);
}

/** Groups neighbouring items with the same key, and leaves out those whose key is null. */
export function runsOf<Item>(items: readonly Item[], keyOf: (item: Item, index: number) => unknown): PointRun[] {
  const runs: PointRun[] = [];
  let before: unknown = null;
  items.forEach((item, index) => {
    const key = keyOf(item, index);
    if (key !== null && key === before) runs[runs.length - 1]!.last = index;
    else if (key !== null) runs.push({ first: index, last: index });
    before = key;
  });
  return runs;
}
