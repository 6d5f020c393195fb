import { distancesAlong } from "../geo/line";
import type { Point } from "../geo/point";
import { linesBetweenRides, type IndexSpan } from "../lifts/rides";

/** Points of the line itself, so that they lie on its ways: about one in each step, and the ends of each walked part. */
export function spacedPoints(line: Point[], rides: IndexSpan[], stepM: number): Point[] {
  return linesBetweenRides(line, rides).flatMap((part) => {
    const steps = distancesAlong(part).map((distanceM) => Math.floor(distanceM / stepM));
    return part.filter((_, at) => steps[at] !== steps[at - 1] || at === part.length - 1);
  });
}
