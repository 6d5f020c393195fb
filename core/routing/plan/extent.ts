import type { RoutePlan } from "../../contract/planning";
import { climbWithoutRides, ridesIn } from "../../lifts/rides";
import type { Extent } from "../../pace/climb";

/** Summed in centimetres, so that parts add up exactly. */
export function lengthOf(spans: readonly { lengthM: number }[]): number {
  return spans.reduce((lengthCm, { lengthM }) => lengthCm + Math.round(lengthM * 100), 0) / 100;
}

/** Lift rides are left out. */
export function extentOfLegs({ geometry, stretches }: Pick<RoutePlan, "geometry" | "stretches">): Extent {
  return { distanceM: lengthOf(stretches), ...climbWithoutRides(geometry, ridesIn(stretches)) };
}
