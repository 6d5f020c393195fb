/** The layers of a feature tile, each with the values of its features' `kind`. The importer and the style share it. */
export interface TileLayers {
  land: "forest" | "scrub" | "rock" | "scree" | "glacier" | "wetland" | "orchard" | "builtUp";
  water: "water";
  waterway: "river" | "stream" | "seasonal";
  building: "building";
  edge: "cliff" | "border";
  road: "motorway" | "main" | "secondary" | "street" | "service" | "track" | "footway";
  transport: "rail" | "cabin" | "chair" | "drag";
  /** `road` is a marked route where it follows a road or track. */
  trail: "path" | "road" | "ferrata" | "closed";
  place: "summit" | "pass" | "hut" | "inn";
  landmark: "station" | "castle" | "church" | "viewpoint" | "shelter" | "campsite" | "parking";
  label: "city" | "town" | "village" | "hamlet" | "locality" | "lake" | "glacier";
}

export type TileLayer = keyof TileLayers;

export interface TileProperties {
  name?: string;
  /** The grade's rank: 1 to 6, and 0 for ungraded. */
  grade?: number;
  marked?: true;
  tunnel?: true;
  placeId?: string;
  ele?: number;
  /** Where labels compete for room, the lower rank wins. */
  rank?: number;
}

/** The one layer of a contour tile. Its lines have `ele`, and `isIndex` on the bolder ones that carry labels. */
export const CONTOUR_LAYER = "contour";

/** The height between contours, and between the bolder ones. */
export function contourIntervalAt(zoom: number): { stepM: number; indexM: number } {
  if (zoom >= 13) return { stepM: 20, indexM: 100 };
  if (zoom >= 12) return { stepM: 50, indexM: 200 };
  return zoom >= 11 ? { stepM: 100, indexM: 500 } : { stepM: 200, indexM: 1000 };
}
