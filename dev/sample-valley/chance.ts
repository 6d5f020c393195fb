import { crc32 } from "node:zlib";
import { clamp } from "@gratweg/core/math/interpolate";
import { createNoise2D } from "simplex-noise";
import { seededRandom, type Random } from "../simulator/random";

const SEED = 1865;

/** Varies smoothly over the sheet, between about -1 and 1. */
export type Noise = (x: number, y: number) => number;

/** Each purpose has its own sequence, so that a change to the villages does not move the mountains. */
export function randomFor(purpose: string): Random {
  return seededRandom(crc32(purpose, SEED));
}

export function noiseFor(purpose: string, wavelengthM: number, octaves: number = 1): Noise {
  const simplex = createNoise2D(randomFor(purpose));
  return (x, y) => {
    let sum = 0;
    for (let scale = 1; scale < 1 << octaves; scale *= 2) {
      sum += simplex((x * scale) / wavelengthM + scale * 17, (y * scale) / wavelengthM) / scale;
    }
    return sum;
  };
}

/** Rises smoothly from 0 at `from` to 1 at `to`, which may be the smaller. */
export function ramp(value: number, from: number, to: number): number {
  const share = clamp((value - from) / (to - from), 0, 1);
  return share * share * (3 - 2 * share);
}
