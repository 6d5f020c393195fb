import { RADIANS_PER_DEGREE } from "@gratweg/core/geo/point";
import { latOfMercator, lonOfMercator, type Tile } from "@gratweg/core/map/tile";
import { blur2 } from "d3-array";
import type { Packs } from "../../packs/packs";
import { tileSizeAt } from "../tile-sizes";
import { terrainPack } from "../terrain-pack";

/** As a share of the terrain model's spacing: enough to round off its facets, and too little to move a ridge. */
const SMOOTHING = 0.5;
const MAX_BLUR_RADIUS = 8;
/** d3 blurs in three passes, each reaching one radius. */
const BLUR_PASSES = 3;

/** Smoothed heights over a tile and a margin around it, so that neighbouring tiles meet without a seam. */
export interface HeightGrid {
  cellM: number;
  /** By column and row from the tile's north-west, from -1 to one past its end. NaN near and beyond the terrain's edge. */
  at(column: number, row: number): number;
}

/** `offset` is 0 for samples on the cells' corners, and 0.5 for their centres. Undefined where there is no terrain. */
export function sampleHeights(packs: Packs, { z, x, y }: Tile, cells: number, offset: number): HeightGrid | undefined {
  const terrain = packs.find(terrainPack);
  if (!terrain) return undefined;
  const cellM = (tileSizeAt(z) / cells) * Math.cos(latOfMercator((y + 0.5) / 2 ** z) * RADIANS_PER_DEGREE);
  const deviation = (SMOOTHING * terrain.finestSpacingM) / cellM;
  const radius = Math.min(MAX_BLUR_RADIUS, Math.hypot(deviation, 0.5) - 0.5);
  const margin = BLUR_PASSES * Math.ceil(radius) + 2;
  const width = cells + 2 * margin;
  const axis = (tile: number, degrees: (mercator: number) => number): number[] =>
    Array.from({ length: width }, (_, index) => degrees((tile + (index - margin + offset) / cells) / 2 ** z));

  const heights = terrain.sampleGrid(axis(y, latOfMercator), axis(x, lonOfMercator));
  if (heights.every(Number.isNaN)) return undefined;
  blurWithinTerrain(heights, width, radius);
  return { cellM, at: (column, row) => heights[(row + margin) * width + column + margin]! };
}

/** A height that the blur has mixed with the void would make a cliff along the terrain's edge, so it becomes void too. */
function blurWithinTerrain(heights: Float32Array, width: number, radius: number): void {
  if (!heights.includes(NaN)) {
    blur2({ data: heights, width }, radius);
    return;
  }
  const voids = heights.map((height) => (Number.isNaN(height) ? 1 : 0));
  heights.set(heights.map((height) => height || 0));
  blur2({ data: heights, width }, radius);
  blur2({ data: voids, width }, radius);
  heights.set(heights.map((height, index) => (voids[index]! > 0.01 ? NaN : height / (1 - voids[index]!))));
}
