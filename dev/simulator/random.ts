import { lerp } from "@gratweg/core/math/interpolate";
import { uniformFloat32 } from "pure-rand/distribution/uniformFloat32";
import { mersenne } from "pure-rand/generator/mersenne";

/** A number from `min` up to `max`; by default from 0 up to 1. */
export type Random = (min?: number, max?: number) => number;

/** Gives the next value, `stepS` seconds after the last. */
export type Drift = (stepS: number) => number;

export function seededRandom(seed: number): Random {
  const generator = mersenne(seed);
  return (min = 0, max = 1) => lerp(min, max, uniformFloat32(generator));
}

/** Standard normal, by Box and Muller. */
export function normal(random: Random): number {
  return Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(random(0, 2 * Math.PI));
}

/** A first-order Gauss–Markov process: its spread is `sigma` whatever the steps, and it forgets over `memoryS`. */
export function drifting(random: Random, sigma: number, memoryS: number): Drift {
  let value = sigma * normal(random);
  return (stepS) => {
    const kept = Math.exp(-stepS / memoryS);
    return (value = value * kept + sigma * Math.sqrt(1 - kept * kept) * normal(random));
  };
}
