import { boundsOf, type Bounds } from "@gratweg/core/geo/bounds";
import type { Point } from "@gratweg/core/geo/point";

/** Evenly spaced points: the first, and the steps to the east and to the south. */
export interface Lattice {
  west: number;
  north: number;
  stepX: number;
  stepY: number;
}

/** A rectangle of a lattice's points. */
export interface PixelWindow {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Row by row from the north-west, with NaN for no data. */
export interface Pixels extends PixelWindow {
  values: Float32Array;
}

export interface Projection {
  toMetres(point: Point): [x: number, y: number];
  toDegrees(x: number, y: number): Point;
}

/** One band of values on the earth. Its lattice is that of the pixels' centres. */
export interface Raster extends Lattice {
  width: number;
  height: number;
  /** Absent where the lattice is in degrees. */
  projection?: Projection;
  /** The window must lie within the raster. */
  read(window: PixelWindow): Promise<Pixels>;
}

const OUTLINE_STEPS = 32;

/** Whole numbers are the centres of pixels. */
export function pixelAt(raster: Raster, point: Point): [column: number, row: number] {
  const [x, y] = raster.projection?.toMetres(point) ?? [point.lon, point.lat];
  return [(x - raster.west) / raster.stepX, (raster.north - y) / raster.stepY];
}

export function pointOfPixel(raster: Raster, column: number, row: number): Point {
  const x = raster.west + column * raster.stepX;
  const y = raster.north - row * raster.stepY;
  return raster.projection?.toDegrees(x, y) ?? { lat: y, lon: x };
}

/** Follows the whole outline, since a projected raster's edges are curved in degrees. */
export function boundsOfRaster(raster: Raster): Bounds {
  const at = (across: number, down: number): Point =>
    pointOfPixel(raster, across * raster.width - 0.5, down * raster.height - 0.5);
  const shares = Array.from({ length: OUTLINE_STEPS + 1 }, (_, step) => step / OUTLINE_STEPS);
  return boundsOf(shares.flatMap((share) => [at(share, 0), at(share, 1), at(0, share), at(1, share)]));
}

export function wholeOf({ width, height }: Raster): PixelWindow {
  return { left: 0, top: 0, width, height };
}

export function overlapOf(a: PixelWindow, b: PixelWindow): PixelWindow | undefined {
  const left = Math.max(a.left, b.left);
  const top = Math.max(a.top, b.top);
  const width = Math.min(a.left + a.width, b.left + b.width) - left;
  const height = Math.min(a.top + a.height, b.top + b.height) - top;
  return width > 0 && height > 0 ? { left, top, width, height } : undefined;
}

export function growWindow({ left, top, width, height }: PixelWindow, margin: number): PixelWindow {
  return { left: left - margin, top: top - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function emptyPixels(window: PixelWindow): Pixels {
  return { ...window, values: new Float32Array(window.width * window.height).fill(NaN) };
}

/** Copies where the two overlap and the source has data, and returns how many values that was. */
export function paintPixels(source: Pixels, target: Pixels): number {
  const overlap = overlapOf(source, target);
  if (!overlap) return 0;
  const { left, top, width, height } = overlap;
  const [sourceValues, targetValues] = [source.values, target.values];
  let painted = 0;
  for (let row = top; row < top + height; row++) {
    const from = (row - source.top) * source.width + left - source.left;
    const to = (row - target.top) * target.width + left - target.left;
    for (let column = 0; column < width; column++) {
      const value = sourceValues[from + column]!;
      if (Number.isNaN(value)) continue;
      targetValues[to + column] = value;
      painted++;
    }
  }
  return painted;
}
