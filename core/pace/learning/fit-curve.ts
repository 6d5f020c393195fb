import type { Lessons } from "../../contract/learned-pace";
import { defaultGradientCurve, minutesPerKmAt } from "../gradient-curve";
import { DEFAULT_PACE } from "../pace";
import { CURVE_SLOPES, totalOf, type PaceSample } from "./pace-sample";
import { standardSeconds } from "./strides";

/** A slope that was walked for less than this takes after the next gentler one more than after itself. */
const TRUSTED_FROM_S = 300;

/** The formula's curve, scaled at each slope by how the walker's times compare with the formula's there. */
export function fitCurve(samples: readonly PaceSample[]): NonNullable<Lessons["curves"]["hike"]> {
  const bands = samples.flatMap((sample) => sample.bands);
  const overall = totalOf(bands);

  function ratioAt(index: number): number {
    const slope = CURVE_SLOPES[index]!;
    const expected = slope === 0 ? overall.seconds / standardSeconds(overall) : ratioAt(index - Math.sign(slope));
    const walked = totalOf(bands.filter((band) => band.slope === slope));
    return (walked.seconds + expected * TRUSTED_FROM_S) / (standardSeconds(walked) + TRUSTED_FROM_S);
  }

  const formula = defaultGradientCurve(DEFAULT_PACE);
  const inner = CURVE_SLOPES.map((_, index) => ratioAt(index));
  const ratios = [inner[0]!, ...inner, inner.at(-1)!];
  const slopes = [formula.slopes[0]!, ...CURVE_SLOPES, formula.slopes.at(-1)!];
  const minutesPerKm = slopes.map(
    (slope, index) => Math.round(100 * minutesPerKmAt(formula, slope) * ratios[index]!) / 100,
  );
  return { slopes, minutesPerKm };
}
