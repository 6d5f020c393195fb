import type { Point3 } from "../geo/point";

export interface Climb {
  ascentM: number;
  descentM: number;
}

/** What every time is worked out from. The distance is horizontal. */
export interface Extent extends Climb {
  distanceM: number;
}

/** For a planned line, whose heights are already filtered. Summed in decimetres, so that parts add up exactly. */
export function climbAlong(line: readonly Point3[], fromIdx: number = 0, toIdx: number = line.length - 1): Climb {
  let ascentDm = 0;
  let descentDm = 0;
  for (let index = fromIdx; index < toIdx; index++) {
    const riseDm = Math.round((line[index + 1]!.ele - line[index]!.ele) * 10);
    if (riseDm > 0) ascentDm += riseDm;
    else descentDm -= riseDm;
  }
  return { ascentM: ascentDm / 10, descentM: descentDm / 10 };
}
