import { readFileSync } from "node:fs";
import { crc32 } from "node:zlib";
import type { PixelWindow } from "../files/raster";

export const TILE_CELLS = 256;
/** Neighbours share their edge, so that the four corners of any cell are in one tile. */
export const TILE_POINTS = TILE_CELLS + 1;
export const VOID_CODE = 0xffff;

/** A height is `baseM + code * unitM`. */
export interface HeightTile {
  baseM: number;
  unitM: number;
  codes: Uint16Array;
}

const KEYS_PER_ROW = 2 ** 24;
const FINEST_UNIT_M = 2 ** -10;
// A file is the checksum of its rest, the base, the unit and the codes.
const [BASE_AT, UNIT_AT, CODES_AT] = [4, 8, 12];
const FILE_BYTES = CODES_AT + 2 * TILE_POINTS ** 2;

export function tileKey(tileX: number, tileY: number): number {
  return tileY * KEYS_PER_ROW + tileX;
}

export function windowOfTile(key: number): PixelWindow {
  const [tileX, tileY] = [key % KEYS_PER_ROW, Math.floor(key / KEYS_PER_ROW)];
  return { left: tileX * TILE_CELLS, top: tileY * TILE_CELLS, width: TILE_POINTS, height: TILE_POINTS };
}

/** The keys of all tiles that hold a point of the window. */
export function tilesOver({ left, top, width, height }: PixelWindow): number[] {
  const firstTile = (start: number): number => Math.max(0, Math.floor((start - 1) / TILE_CELLS));
  const keys: number[] = [];
  for (let tileY = firstTile(top); tileY * TILE_CELLS < top + height; tileY++) {
    for (let tileX = firstTile(left); tileX * TILE_CELLS < left + width; tileX++) keys.push(tileKey(tileX, tileY));
  }
  return keys;
}

/** The unit is a power of two, which keeps whole metres exact. A tile without any height has no file. */
export function encodeTile(heights: Float32Array): Buffer | undefined {
  let lowest = Infinity;
  let highest = -Infinity;
  for (let index = 0; index < heights.length; index++) {
    const height = heights[index]!;
    if (height < lowest) lowest = height;
    if (height > highest) highest = height;
  }
  if (lowest > highest) return undefined;
  const baseM = Math.floor(lowest);
  const unitM = Math.max(FINEST_UNIT_M, 2 ** Math.ceil(Math.log2((highest - baseM) / (VOID_CODE - 1))));
  const file = Buffer.alloc(FILE_BYTES);
  const codes = codesOf(file);
  for (let index = 0; index < heights.length; index++) {
    const height = heights[index]!;
    codes[index] = Number.isNaN(height) ? VOID_CODE : (height - baseM) / unitM + 0.5;
  }
  file.writeFloatLE(baseM, BASE_AT);
  file.writeFloatLE(unitM, UNIT_AT);
  file.writeUInt32LE(crc32(file.subarray(BASE_AT)));
  return file;
}

/** Synchronous, because heights are asked for in the middle of hot loops. */
export function readTile(path: string): HeightTile {
  const file = readFileSync(path);
  if (file.length !== FILE_BYTES || file.readUInt32LE() !== crc32(file.subarray(BASE_AT))) {
    throw new Error(`${path} is damaged. Restore it, or import the terrain again.`);
  }
  return { baseM: file.readFloatLE(BASE_AT), unitM: file.readFloatLE(UNIT_AT), codes: codesOf(file) };
}

/** The window is counted from the tile's own corner. */
export function heightsOf(
  { baseM, unitM, codes }: HeightTile,
  { left, top, width, height }: PixelWindow,
): Float32Array {
  const heights = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const code = codes[(top + row) * TILE_POINTS + left + column]!;
      heights[row * width + column] = code === VOID_CODE ? NaN : baseM + code * unitM;
    }
  }
  return heights;
}

function codesOf(file: Buffer): Uint16Array {
  return new Uint16Array(file.buffer, file.byteOffset + CODES_AT, TILE_POINTS ** 2);
}
