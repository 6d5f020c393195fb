import type { Point } from "@gratweg/core/geo/point";
import type { Pixels, PixelWindow, Raster } from "../../files/raster";

export const HGT_VOID = -32768;
const POINTS_PER_SIDE = [3601, 1201];
export const MAX_HGT_BYTES = 2 * Math.max(...POINTS_PER_SIDE) ** 2;

/** The name of the tile that holds a point, such as N47E009. */
export function hgtTileName({ lat, lon }: Point): string {
  const digits = (degrees: number, length: number): string =>
    String(Math.abs(Math.floor(degrees))).padStart(length, "0");
  return `${lat < 0 ? "S" : "N"}${digits(lat, 2)}${lon < 0 ? "W" : "E"}${digits(lon, 3)}`;
}

export function hgtPointsPerSide(bytes: number): number {
  const side = POINTS_PER_SIDE.find((points) => 2 * points ** 2 === bytes);
  if (!side) throw new Error(`is cut off, or no HGT tile of 1 or 3 arc-seconds (it has ${bytes} bytes).`);
  return side;
}

/** An HGT file has no header: its name gives the south-west corner, and its length the spacing. */
export function hgtRaster(name: string, file: Buffer): Raster {
  const [, northOrSouth, lat, eastOrWest, lon] = /([NS])(\d\d)_?([EW])(\d{3})/.exec(name.toUpperCase()) ?? [];
  const south = Number(lat) * (northOrSouth === "S" ? -1 : 1);
  const west = Number(lon) * (eastOrWest === "W" ? -1 : 1);
  if (!(south >= -90 && south < 90 && west >= -180 && west < 180)) {
    throw new Error("must be named after its south-west corner, such as N47E009.hgt.");
  }
  const side = hgtPointsPerSide(file.length);
  const step = 1 / (side - 1);
  const view = new DataView(file.buffer, file.byteOffset, file.length);
  const read: Raster["read"] = (window) => Promise.resolve(readPixels(view, side, window));
  return { west, north: south + 1, stepX: step, stepY: step, width: side, height: side, read };
}

function readPixels(view: DataView, side: number, window: PixelWindow): Pixels {
  const { left, top, width, height } = window;
  const values = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const value = view.getInt16(2 * ((top + row) * side + left + column));
      values[row * width + column] = value === HGT_VOID ? NaN : value;
    }
  }
  return { ...window, values };
}
