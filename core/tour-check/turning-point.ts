import { maxIndex, range } from "d3-array";
import { distancesAlong, pointAlong } from "../geo/line";
import { planeDistanceM } from "../geo/plane";
import type { Point, Point3 } from "../geo/point";

export const SAME_PLACE_M = 100;
/** The highest point of a line on a terrain model can lie this far from the mapped summit. */
export const ON_SUMMIT_M = 120;
/** A highest point is worth naming when it stands this far above both ends. */
const TOP_ABOVE_ENDS_M = 50;
const MIRROR_LOOKS = 20;

export interface TurningPoint {
  kind: "farEnd" | "top";
  atM: number;
  point: Point;
}

export function isRoundTrip(line: readonly Point[]): boolean {
  return planeDistanceM(line[0]!, line.at(-1)!) <= SAME_PLACE_M;
}

/** Where the way home begins: the far end of an out-and-back, or else the highest point. Null where there is neither. */
export function turningPointOf(
  line: readonly Point3[],
  distancesM: ArrayLike<number> = distancesAlong(line),
): TurningPoint | null {
  const lengthM = distancesM[line.length - 1]!;
  const pointAt = (atM: number): Point => pointAlong(line, distancesM, atM);
  const isMirrored = range(MIRROR_LOOKS)
    .map((look) => (look / MIRROR_LOOKS) * (lengthM / 2))
    .every((atM) => planeDistanceM(pointAt(atM), pointAt(lengthM - atM)) <= SAME_PLACE_M);
  if (isMirrored) return { kind: "farEnd", atM: lengthM / 2, point: pointAt(lengthM / 2) };

  const top = maxIndex(line, ({ ele }) => ele);
  const standsOut = line[top]!.ele - Math.max(line[0]!.ele, line.at(-1)!.ele) >= TOP_ABOVE_ENDS_M;
  return standsOut ? { kind: "top", atM: distancesM[top]!, point: line[top]! } : null;
}

/** The end of a line that climbs to it. */
export function highEndOf(line: readonly Point3[]): Point | undefined {
  return line.at(-1)!.ele - line[0]!.ele >= TOP_ABOVE_ENDS_M ? line.at(-1) : undefined;
}
