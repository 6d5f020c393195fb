import type { Pace } from "../contract/planning";
import type { Extent } from "./climb";

const DESCENT_RATE_MH = 500;
const SIGNPOST = { flatSpeedKmh: 4, climbRateMh: 300, descentRateMh: 500 };

export type WalkingPace = Pick<Pace, "flatSpeedKmh" | "climbRateMh">;

/** Without breaks. Every walking total and verdict comes from here. */
export function walkingMinutes({ distanceM, ascentM, descentM }: Extent, pace: WalkingPace): number {
  return 60 * (distanceM / 1000 / pace.flatSpeedKmh + ascentM / pace.climbRateMh + descentM / DESCENT_RATE_MH);
}

/** DIN 33466: the longer of the level and the vertical time, plus half of the shorter. */
export function signpostMinutes({ distanceM, ascentM, descentM }: Extent): number {
  const levelH = distanceM / 1000 / SIGNPOST.flatSpeedKmh;
  const verticalH = ascentM / SIGNPOST.climbRateMh + descentM / SIGNPOST.descentRateMh;
  return 60 * (Math.max(levelH, verticalH) + Math.min(levelH, verticalH) / 2);
}
