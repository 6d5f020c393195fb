import { VECTOR_TILE_PIXELS } from "@gratweg/core/map/tile";

/** An import fills and indexes one table while the other serves tiles, so neither waits for the other's locks. */
export type FeatureTable = "map_features_a" | "map_features_b";

export function spareTable(inForce: FeatureTable | undefined): FeatureTable {
  return inForce === "map_features_a" ? "map_features_b" : "map_features_a";
}

/** A table holds the map once in full, for this zoom and above, and once generalised for each zoom below. */
export const FULL_DETAIL_LEVEL = 13;

/** In the tables' unit, the metre of Web Mercator. */
export const WORLD_SIZE = 40_075_016.685578488;

export function tileSizeAt(zoom: number): number {
  return WORLD_SIZE / 2 ** zoom;
}

export function pixelSizeAt(zoom: number): number {
  return tileSizeAt(zoom) / VECTOR_TILE_PIXELS;
}
