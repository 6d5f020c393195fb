import type { RoutePlan } from "../contract/planning";
import { ridesIn } from "../lifts/rides";
import { climbAlong } from "./climb";
import { defaultGradientCurve, minutesPerKmAt, type GradientCurve } from "./gradient-curve";
import { isOnFoot } from "./pace";
import { stretchMinutes } from "./route-time";

type Course = Pick<RoutePlan, "profile" | "pace" | "geometry" | "stretches">;

/** How hard the step to each point is, in any unit: it only shares out a time that is known. A lift takes none. */
export function stepEfforts(route: Course, distancesM: Float64Array, curve?: GradientCurve): Float64Array {
  const efforts = isOnFoot(route.profile)
    ? effortsOnFoot(route, distancesM, curve ?? defaultGradientCurve(route.pace))
    : effortsByBike(route, distancesM);
  for (const { fromIdx, toIdx } of ridesIn(route.stretches)) efforts.fill(0, fromIdx + 1, toIdx + 1);
  return efforts;
}

function effortsOnFoot({ geometry }: Course, distancesM: Float64Array, curve: GradientCurve): Float64Array {
  const efforts = new Float64Array(geometry.length);
  for (let index = 1; index < geometry.length; index++) {
    const stepM = distancesM[index]! - distancesM[index - 1]!;
    const slope = stepM > 0 ? (geometry[index]!.ele - geometry[index - 1]!.ele) / stepM : 0;
    efforts[index] = stepM * minutesPerKmAt(curve, slope);
  }
  return efforts;
}

function effortsByBike({ geometry, stretches, profile, pace }: Course, distancesM: Float64Array): Float64Array {
  const efforts = new Float64Array(geometry.length);
  for (const stretch of stretches) {
    for (let index = stretch.fromIdx + 1; index <= stretch.toIdx; index++) {
      const step = {
        distanceM: distancesM[index]! - distancesM[index - 1]!,
        ...climbAlong(geometry, index - 1, index),
      };
      efforts[index] = stretchMinutes(step, stretch, profile, pace);
    }
  }
  return efforts;
}
