export interface Point {
  lat: number;
  lon: number;
}

/** A point with its height above sea level in metres. */
export interface Point3 extends Point {
  ele: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
/** Beyond these, a value such as -32768 stands for "unknown". */
export const HEIGHTS_ON_EARTH_M = { min: -500, max: 9_000 };

export function isOnEarth({ lat, lon }: Point): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}
