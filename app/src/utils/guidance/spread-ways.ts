import type { Choice } from "@gratweg/core/contract/guidance";
import { clamp } from "@gratweg/core/math/interpolate";

type Ways = Pick<Choice, "angleDeg" | "branchesDeg">;

const LEAST_APART_DEG = 50;

/** Opens up ways that would cover each other, or the way one comes from, in a sketch. Their order stays. */
export function spreadWays({ angleDeg, branchesDeg }: Ways): Ways {
  const ways = [angleDeg, ...branchesDeg].sort((a, b) => a - b);
  const apartDeg = Math.min(LEAST_APART_DEG, 360 / (ways.length + 1));
  const spread = ways.map((_, index) => {
    const pushed = ways.map((otherDeg, other) => otherDeg + (index - other) * apartDeg);
    const evenDeg = (Math.max(...pushed.slice(0, index + 1)) + Math.min(...pushed.slice(index))) / 2;
    return clamp(evenDeg, (index + 1) * apartDeg - 180, 180 - (ways.length - index) * apartDeg);
  });
  return { angleDeg: spread.splice(ways.indexOf(angleDeg), 1)[0]!, branchesDeg: spread };
}
