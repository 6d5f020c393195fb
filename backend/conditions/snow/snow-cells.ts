import { constants, deflateRawSync, inflateRawSync } from "node:zlib";
import type { Tile } from "@gratweg/core/map/tile";
import { millisecondsInDay } from "date-fns/constants";

/** Cells are the pixels of map tiles. At this zoom they are about 52 m wide in the Alps. */
export const CELL_ZOOM = 11;
export const CELLS_ACROSS = 256;
export const CELL_COUNT = CELLS_ACROSS ** 2;
/** The wider ones serve maps that are zoomed out. */
export const STORED_ZOOMS = [4, 5, 6, 7, 8, 9, CELL_ZOOM];

export const NEVER_SEEN = 0;
/** Before the first MODIS image. */
const DAY_ZERO = dayNumber("2000-01-01");

/** Counted from 1970. */
export function dayNumber(date: string): number {
  return Date.parse(date) / millisecondsInDay;
}

export function dateOfDay(day: number): string {
  return new Date(day * millisecondsInDay).toISOString().slice(0, 10);
}

/** 16 bits, so ordered that of two cells the greater is the one to keep: the later, and on the same day the snowy. */
export function cellOf(seenDay: number, hasSnow: boolean): number {
  return seenDay > DAY_ZERO ? ((seenDay - DAY_ZERO) << 1) | Number(hasSnow) : NEVER_SEEN;
}

export function dayOf(cell: number): number {
  return DAY_ZERO + (cell >> 1);
}

export function hasSnow(cell: number): boolean {
  return (cell & 1) === 1;
}

export function tileKey({ z, x, y }: Tile): number {
  return (z * 2 ** CELL_ZOOM + x) * 2 ** CELL_ZOOM + y;
}

// Both copy, since zlib's results are views into larger buffers.
export function deflateCells(cells: Uint16Array): Uint8Array {
  return new Uint8Array(deflateRawSync(cells, { level: constants.Z_BEST_SPEED }));
}

export function inflateCells(deflated: Uint8Array): Uint16Array {
  return new Uint16Array(new Uint8Array(inflateRawSync(deflated)).buffer);
}
