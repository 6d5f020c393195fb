import { HEIGHTS_ON_EARTH_M } from "@gratweg/core/geo/point";
import type { Raster } from "../../files/raster";
import { blocksOf } from "./raster-blocks";

/** Land beside a real sea comes down at least this low somewhere. */
const SHORE_M = 50;

/** Many files mark voids with a value such as -9999, or pad their edges with 0, and do not say so. */
export function withoutUndeclaredVoids(raster: Raster): Raster {
  let zeroIsVoid: boolean | undefined;
  return {
    ...raster,
    read: async (window) => {
      const pixels = await raster.read(window);
      if (pixels.values.includes(0)) zeroIsVoid ??= await liesHighAboveTheSea(raster);
      markVoids(pixels.values, zeroIsVoid === true);
      return pixels;
    },
  };
}

function markVoids(values: Float32Array, zeroIsVoid: boolean): void {
  for (let index = 0; index < values.length; index++) {
    if (values[index] === 0 ? zeroIsVoid : !isLand(values[index]!)) values[index] = NaN;
  }
}

async function liesHighAboveTheSea(raster: Raster): Promise<boolean> {
  let hasLand = false;
  for (const block of blocksOf(raster)) {
    const { values } = await raster.read(block);
    if (values.some((value) => isLand(value) && value < SHORE_M)) return false;
    hasLand ||= values.some(isLand);
  }
  return hasLand;
}

function isLand(value: number): boolean {
  return value !== 0 && value >= HEIGHTS_ON_EARTH_M.min && value <= HEIGHTS_ON_EARTH_M.max;
}
