import type { Outing } from "@gratweg/core/activities/track";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import { distancesAlong } from "@gratweg/core/geo/line";
import { lerp } from "@gratweg/core/math/interpolate";
import { stepEfforts } from "@gratweg/core/pace/effort";
import { defaultGradientCurve, minutesPerKmAt, type GradientCurve } from "@gratweg/core/pace/gradient-curve";
import { isOnFoot, type FootProfile } from "@gratweg/core/pace/pace";
import { AVERAGE_HEART } from "../simulator/heart";
import { normal, type Random } from "../simulator/random";
import { simulateWalk } from "../simulator/walk";

const SLOPES = [-1, -0.4, -0.25, -0.12, -0.05, 0, 0.05, 0.2, 0.4, 1];
/** The time at each slope as a share of the walking formula's. Like most people, this one likes a gentle descent. */
const HABITS: Record<FootProfile, number[]> = {
  hike: [1.1, 1, 0.92, 0.74, 0.72, 0.97, 0.92, 0.98, 1.06, 1.15],
  run: [0.7, 0.52, 0.42, 0.34, 0.34, 0.46, 0.48, 0.6, 0.72, 0.8],
};
const DAY_TO_DAY = 0.04;

/** `form` runs from 0, untrained, to 1. */
export function recordOuting(tour: RoutePlan, startAt: Date, form: number, random: Random): Outing {
  const { profile, geometry, waypointIdx } = tour;
  const distancesM = distancesAlong(geometry);
  const curve = isOnFoot(profile) ? curveOf(profile, form) : undefined;
  const usualMin = curve
    ? stepEfforts(tour, distancesM, curve).reduce((sum, step) => sum + step / 1000, 0)
    : tour.durationMin * lerp(1.1, 0.9, form);

  const fixes = simulateWalk(
    { ...tour, durationMin: usualMin * (1 + DAY_TO_DAY * normal(random)) },
    {
      seed: Math.floor(random(0, 2 ** 31)),
      startAt,
      curve,
      everyS: profile === "hike" ? [8, 14] : [4, 8],
      errorM: 1.5,
      heightErrorM: 1,
      heart: { ...AVERAGE_HEART, fitnessMh: lerp(440, 660, form) },
      rests: [{ atM: distancesM[waypointIdx[1]!]!, minutes: profile === "run" ? random(1, 5) : random(15, 45) }],
    },
  );
  return { name: null, sport: profile, device: null, parts: [fixes] };
}

function curveOf(profile: FootProfile, form: number): GradientCurve {
  const formula = defaultGradientCurve({ flatSpeedKmh: lerp(4.4, 4.8, form), climbRateMh: lerp(400, 580, form) });
  return {
    slopes: SLOPES,
    minutesPerKm: SLOPES.map((slope, at) => minutesPerKmAt(formula, slope) * HABITS[profile][at]!),
  };
}
