import type { Bounds } from "@gratweg/core/geo/bounds";
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from "@gratweg/core/geo/point";
import type { Lattice } from "../files/raster";

/** Heights on a lattice in degrees that spans the earth, with a file for each tile that holds any. */
export interface GridData extends Lattice {
  name: string;
  tileKeys: number[];
}

/** All imported files whose points lie on one lattice, joined without seams. */
export interface LayerData {
  /** The files' own spacing from north to south. */
  resolutionM: number;
  /** The files' heights, and then overviews, each at twice the spacing of the one before. */
  levels: GridData[];
  /** Tiles with voids, filled. Kept apart so that a coarser file's real heights come first, whenever it is imported. */
  patches: GridData;
}

export interface TerrainData {
  /** Finest first. */
  layers: LayerData[];
  bounds: Bounds;
}

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function spacingOf({ stepY }: Lattice): number {
  return stepY * METRES_PER_DEGREE;
}

export function tileFileName(gridName: string, key: number): string {
  return `${gridName}-${key}.heights`;
}
