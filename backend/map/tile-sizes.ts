import { VECTOR_TILE_PIXELS } from "@gratweg/core/map/tile";

/** In metres of Web Mercator, like all sizes here. */
const WORLD_SIZE = 40_075_016.685578488;

export function tileSizeAt(zoom: number): number {
  return WORLD_SIZE / 2 ** zoom;
}

export function pixelSizeAt(zoom: number): number {
  return tileSizeAt(zoom) / VECTOR_TILE_PIXELS;
}
