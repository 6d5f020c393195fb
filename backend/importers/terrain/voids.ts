import { lerp } from "@gratweg/core/math/interpolate";
import { growWindow, paintPixels, type Pixels } from "../../files/raster";
import { TILE_CELLS, tilesOver, windowOfTile } from "../../terrain/height-tile";
import { spacingOf } from "../../terrain/terrain-data";
import type { GridWriter } from "./grid-writer";

/** A wider gap could hide a whole mountain, and stays unknown. */
const MAX_VOID_WIDTH_M = 4000;
const DIRECTIONS = [
  [1, 0],
  [0, 1],
  [1, 1],
  [-1, 1],
] as const;

/** Writes a filled copy of each tile that has voids and is, or lies beside, a changed one. */
export function updatePatches(measured: GridWriter, patches: GridWriter): void {
  const maxSteps = Math.min(TILE_CELLS, Math.ceil(MAX_VOID_WIDTH_M / spacingOf(measured.grid)));
  for (const key of new Set([...measured.changedKeys].flatMap((changed) => tilesOver(windowOfTile(changed))))) {
    patches.removeTile(key);
    const tile = measured.readTile(key);
    if (!tile?.values.includes(NaN)) continue;
    const around = measured.readWindow(growWindow(tile, maxSteps));
    if (isOneRectangle(around)) continue;
    if (paintPixels(interpolateVoids(around, maxSteps), tile) > 0) patches.writeTile(key, tile.values);
  }
}

/** Most tiles that lack heights merely lie on a file's edge. */
function isOneRectangle({ values, width }: Pixels): boolean {
  let [count, first, last] = [0, -1, -1];
  for (let index = 0; index < values.length; index++) {
    if (Number.isNaN(values[index])) continue;
    if (count++ === 0) first = index;
    last = index;
  }
  const columns = (last % width) - (first % width) + 1;
  for (let start = first; start <= last; start += width, count -= columns) {
    if (values.subarray(start, start + columns).includes(NaN)) return false;
  }
  return count === 0;
}

/**
 * Heights for the voids alone: the mean of straight lines across each, in which those with near ends count most.
 * A line needs real heights at both ends, so nothing is made up beyond the edge of the data.
 */
function interpolateVoids(pixels: Pixels, maxSteps: number): Pixels {
  const { values, width, height } = pixels;
  const sums = new Float32Array(values.length);
  const weights = new Float32Array(values.length);
  for (const [right, down] of DIRECTIONS) {
    const stride = down * width + right;
    for (let start = 0; start < values.length - stride; start++) {
      if (Number.isNaN(values[start]) || !Number.isNaN(values[start + stride])) continue;
      const column = start % width;
      const stepsAcross = right === 0 ? maxSteps : right > 0 ? width - 1 - column : column;
      const stepsDown = down === 0 ? maxSteps : height - 1 - Math.floor(start / width);
      const reach = Math.min(maxSteps, stepsAcross, stepsDown);
      let steps = 2;
      while (steps <= reach && Number.isNaN(values[start + steps * stride])) steps++;
      if (steps > reach) continue;
      for (let step = 1; step < steps; step++) {
        const weight = 1 / (step * (steps - step) * (right ** 2 + down ** 2));
        sums[start + step * stride]! += weight * lerp(values[start]!, values[start + steps * stride]!, step / steps);
        weights[start + step * stride]! += weight;
      }
    }
  }
  for (let index = 0; index < sums.length; index++) sums[index]! /= weights[index]!;
  return { ...pixels, values: sums };
}
