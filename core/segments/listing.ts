import type { PublicEffort, Segment, Standing } from "../contract/efforts";

/** On anything shorter, the error of two fixes is as large as the difference between a good day and a bad one. */
const SHORT_BELOW_M = 200;
const MIN_CLIMB_M = 20;

export function isLong({ lengthM }: Segment): boolean {
  return lengthM >= SHORT_BELOW_M;
}

/** Lists fold the others. */
export function isListed({ segment, isBeside }: Pick<PublicEffort, "segment" | "isBeside">): boolean {
  return isLong(segment) && !isBeside;
}

/** Elsewhere climbing efficiency says nothing. */
export function isClimb({ gainM, lossM }: Segment): boolean {
  return gainM - lossM >= MIN_CLIMB_M;
}

/** An only effort is the best, but no record. */
export function holdsRecord({ isBest, effortCount }: Standing): boolean {
  return isBest && effortCount > 1;
}
