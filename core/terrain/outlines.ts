import type { Outline } from "../contract/panorama";
import { stepAt } from "./horizon";
import { degreesOfSlope, roundDegrees } from "./sight";

// Crests on neighbouring lines of sight are one ridge when they are this near in distance and altitude.
const SAME_RIDGE = { distanceShare: 0.06, steps: 2, altitudeDeg: 0.6 };
const MIN_RIDGE_LINES = 6;

/** The last ground that a line of sight meets before a hidden stretch. */
export interface Crest {
  distanceM: number;
  slope: number;
}

export function altitudeOf(slope: number): number {
  return roundDegrees(degreesOfSlope(slope));
}

/** The stretches where `slopes` shows above `nearer`, each reaching one line behind it so that no gap opens. */
export function risingStretches(slopes: Float64Array, nearer: Float64Array, distanceM: number): Outline[] {
  const stretches: Outline[] = [];
  const slopeAt = (line: number): number => slopes[line % slopes.length]!;
  // North is both the first line and the last.
  const shows = (line: number): boolean => line <= slopes.length && slopeAt(line) > nearer[line % slopes.length]!;
  for (let line = 0; line <= slopes.length; line++) {
    if (!shows(line)) continue;
    const firstIndex = Math.max(0, line - 1);
    while (shows(line)) line++;
    const length = Math.min(line, slopes.length) - firstIndex + 1;
    const altitudesDeg = Array.from({ length }, (_, offset) => altitudeOf(slopeAt(firstIndex + offset)));
    stretches.push({ distanceM: Math.round(distanceM), firstIndex, altitudesDeg });
  }
  return stretches;
}

interface Chain {
  firstIndex: number;
  crests: Crest[];
}

export function joinCrests(crestsByLine: readonly Crest[][]): Outline[] {
  const chains: Chain[] = [];
  let open: Chain[] = [];
  crestsByLine.forEach((crests, line) => {
    const unclaimed = new Set(open);
    open = crests.map((crest) => {
      const chain = closestChain(unclaimed, crest) ?? { firstIndex: line, crests: [] };
      if (!unclaimed.delete(chain)) chains.push(chain);
      chain.crests.push(crest);
      return chain;
    });
  });
  return chains
    .filter(({ crests }) => crests.length >= MIN_RIDGE_LINES)
    .map(({ firstIndex, crests }) => ({
      distanceM: Math.round(crests[crests.length >> 1]!.distanceM),
      firstIndex,
      altitudesDeg: crests.map(({ slope }) => altitudeOf(slope)),
    }));
}

function closestChain(chains: Iterable<Chain>, { distanceM, slope }: Crest): Chain | undefined {
  let closest: Chain | undefined;
  let leastGapM = distanceM * SAME_RIDGE.distanceShare + SAME_RIDGE.steps * stepAt(distanceM);
  for (const chain of chains) {
    const end = chain.crests[chain.crests.length - 1]!;
    const gapM = Math.abs(end.distanceM - distanceM);
    if (gapM > leastGapM || Math.abs(degreesOfSlope(end.slope) - degreesOfSlope(slope)) > SAME_RIDGE.altitudeDeg)
      continue;
    closest = chain;
    leastGapM = gapM;
  }
  return closest;
}
