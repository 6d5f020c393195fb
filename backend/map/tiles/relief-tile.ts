import { RADIANS_PER_DEGREE } from "@gratweg/core/geo/point";
import { RASTER_TILE_PIXELS as SIZE, type Tile } from "@gratweg/core/map/tile";
import { clamp, lerp } from "@gratweg/core/math/interpolate";
import type { Task } from "../../workers/task";
import { sampleHeights, type HeightGrid } from "./height-grid";
import { encodeRasterTile } from "./raster-tile";

// After the Swiss manner: warm light from the north-west, cool shade, and more contrast towards the summits.
const SUN_ALTITUDE = 42 * RADIANS_PER_DEGREE;
const LIGHT = { color: [255, 249, 205], strength: 2.2, maxOpacity: 0.4 };
const SHADE = { color: [30, 48, 84], strength: 0.33, maxOpacity: 0.52 };
/** Level ground lies in a little shade, which leaves room for sunlit slopes to be brighter. */
const LEVEL_SHADE = 0.22;
/** Darkens all steep ground, or slopes that the light only grazes would look level. */
const STEEPNESS_SHADE = 0.3;
const VALLEY_CONTRAST = 0.7;
const FULL_CONTRAST_M = 2400;
const EXAGGERATION = 1.25;
/** Coarser samples flatten slopes, so beyond this spacing heights are exaggerated further. */
const TRUE_SLOPE_SPACING_M = 30;
const EXAGGERATION_POWER = 0.3;
/** Fewer steps than 255 look the same, and make a tile a third smaller. */
const OPACITY_STEPS = 85;

export const reliefTileTask: Task<Tile, Uint8Array> = {
  name: "relief-tile",
  run(tile, packs) {
    const grid = sampleHeights(packs, tile, SIZE, 0.5);
    const pixels = new Uint8ClampedArray(SIZE * SIZE * 4);
    if (grid) shade(grid, pixels);
    return encodeRasterTile(pixels.buffer);
  },
};

function shade({ at, cellM }: HeightGrid, pixels: Uint8ClampedArray): void {
  const slopeScale = (EXAGGERATION * Math.max(1, cellM / TRUE_SLOPE_SPACING_M) ** EXAGGERATION_POWER) / (2 * cellM);
  const sunLean = Math.SQRT1_2 / Math.tan(SUN_ALTITUDE);
  for (let row = 0; row < SIZE; row++) {
    for (let column = 0; column < SIZE; column++) {
      const riseEast = (at(column + 1, row) - at(column - 1, row)) * slopeScale;
      const riseSouth = (at(column, row + 1) - at(column, row - 1)) * slopeScale;
      const levelness = 1 / Math.sqrt(1 + riseEast * riseEast + riseSouth * riseSouth);
      if (Number.isNaN(levelness)) continue;
      const sunlight = (1 + (riseEast + riseSouth) * sunLean) * levelness;
      const tone = sunlight - 1 - LEVEL_SHADE - STEEPNESS_SHADE * (1 - levelness);
      const contrast = lerp(VALLEY_CONTRAST, 1, clamp(at(column, row) / FULL_CONTRAST_M, 0, 1));
      const { color, strength, maxOpacity } = tone > 0 ? LIGHT : SHADE;
      const opacity = Math.min(maxOpacity, Math.abs(tone) * strength * contrast);
      const start = (row * SIZE + column) * 4;
      for (let channel = 0; channel < 3; channel++) pixels[start + channel] = color[channel]!;
      pixels[start + 3] = (255 * Math.round(opacity * OPACITY_STEPS)) / OPACITY_STEPS;
    }
  }
}
