import type { Bounds } from "@gratweg/core/geo/bounds";
import { metresPerDegree } from "@gratweg/core/geo/plane";
import type { Point } from "@gratweg/core/geo/point";

/** A position on the valley's map sheet, in metres east and north of its south-west corner. */
export interface Spot {
  x: number;
  y: number;
}

// Upright, like a phone's screen.
export const SHEET_WIDTH_M = 15_000;
export const SHEET_HEIGHT_M = 20_000;
/** The terrain reaches this far beyond the sheet, so that relief and skylines do not end at its edge. */
export const TERRAIN_MARGIN_M = 1_500;

// In Austria, so that a real country's holidays and bike rules apply.
const SOUTH_WEST: Point = { lat: 47.1, lon: 12.4 };
const SCALE = metresPerDegree(47.19);

export function pointOf({ x, y }: Spot): Point {
  return { lat: SOUTH_WEST.lat + y / SCALE.lat, lon: SOUTH_WEST.lon + x / SCALE.lon };
}

export function spotOf({ lat, lon }: Point): Spot {
  return { x: (lon - SOUTH_WEST.lon) * SCALE.lon, y: (lat - SOUTH_WEST.lat) * SCALE.lat };
}

export function sheetBounds(marginM: number = 0): Bounds {
  const southWest = pointOf({ x: -marginM, y: -marginM });
  const northEast = pointOf({ x: SHEET_WIDTH_M + marginM, y: SHEET_HEIGHT_M + marginM });
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}

export function isOnSheet({ x, y }: Spot): boolean {
  return x >= 0 && x <= SHEET_WIDTH_M && y >= 0 && y <= SHEET_HEIGHT_M;
}

export function distance(from: Spot, to: Spot): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

/** The item with the lowest score, of a list that is not empty. */
export function leastBy<Item>(items: readonly Item[], score: (item: Item) => number): Item {
  let least = { item: items[0] as Item, value: Infinity };
  for (const item of items) {
    const value = score(item);
    if (value < least.value) least = { item, value };
  }
  return least.item;
}

export function nearest<Item extends Spot>(items: readonly Item[], to: Spot): Item {
  return leastBy(items, (item) => distance(item, to));
}
