import type { Point } from "../geo/point";

export interface Terrain {
  /** Metres above sea level, bilinear from the finest file. NaN where no file covers the point. */
  heightAt(lat: number, lon: number): number;
}

/** In whole metres, for a place without a mapped height. Null outside the terrain. */
export function groundHeight(terrain: Terrain | undefined, { lat, lon }: Point): number | null {
  const heightM = terrain?.heightAt(lat, lon) ?? NaN;
  return Number.isNaN(heightM) ? null : Math.round(heightM);
}
