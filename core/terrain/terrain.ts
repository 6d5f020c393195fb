export interface Terrain {
  /** Metres above sea level, bilinear from the finest file. NaN where no file covers the point. */
  heightAt(lat: number, lon: number): number;
}
