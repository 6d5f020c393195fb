import { RADIANS_PER_DEGREE, type Point } from "../geo/point";

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export interface ZoomRange {
  minzoom: number;
  maxzoom: number;
}

/** From the whole Alps on a phone's screen to one junction. */
export const MIN_ZOOM = 4;
export const MAX_ZOOM = 18;

/** The zooms at which tiles exist. Beyond them, the map enlarges the last. */
export const FEATURE_ZOOMS: ZoomRange = { minzoom: MIN_ZOOM, maxzoom: 14 };
export const RELIEF_ZOOMS: ZoomRange = { minzoom: MIN_ZOOM, maxzoom: 13 };
export const CONTOUR_ZOOMS: ZoomRange = { minzoom: 10, maxzoom: 14 };
export const GOOGLE_ZOOMS: ZoomRange = { minzoom: 0, maxzoom: MAX_ZOOM + 1 };

export const VECTOR_TILE_PIXELS = 512;
export const VECTOR_TILE_EXTENT = 4096;
export const RASTER_TILE_PIXELS = 256;

/** Web Mercator, from 0 at the world's western edge to 1 at its eastern. */
export function mercatorX(lon: number): number {
  return lon / 360 + 0.5;
}

/** Web Mercator, from 0 at the world's northern edge to 1 at its southern. */
export function mercatorY(lat: number): number {
  return 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

export function lonOfMercator(x: number): number {
  return (x - 0.5) * 360;
}

export function latOfMercator(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

export function tileAt({ lat, lon }: Point, z: number): Tile {
  return { z, x: Math.floor(mercatorX(lon) * 2 ** z), y: Math.floor(mercatorY(lat) * 2 ** z) };
}

/** Numbers all tiles through, zoom after zoom. */
export function tileKey({ z, x, y }: Tile): number {
  const across = 1 << z;
  return (across + y) * across + x;
}
