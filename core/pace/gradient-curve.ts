import { interpolate } from "../math/interpolate";
import { walkingMinutes, type WalkingPace } from "./walking-time";

/** Pace on foot by slope. Only its shape matters: it spreads a route's time, and never changes the total. */
export interface GradientCurve {
  /** Rise over horizontal distance, ascending. */
  slopes: readonly number[];
  minutesPerKm: readonly number[];
}

const FORMULA_SLOPES = [-10, 0, 10];

/** The walking formula as a curve, so the time at a point is that of a route which ends there. */
export function defaultGradientCurve(pace: WalkingPace): GradientCurve {
  const minutesPerKm = FORMULA_SLOPES.map((slope) => {
    const riseM = slope * 1000;
    return walkingMinutes({ distanceM: 1000, ascentM: Math.max(0, riseM), descentM: Math.max(0, -riseM) }, pace);
  });
  return { slopes: FORMULA_SLOPES, minutesPerKm };
}

export function minutesPerKmAt(curve: GradientCurve, slope: number): number {
  return interpolate(curve.slopes, curve.minutesPerKm, slope);
}
