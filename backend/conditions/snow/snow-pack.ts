import type { SnowCell } from "@gratweg/core/contract/conditions";
import type { Point } from "@gratweg/core/geo/point";
import { tileAt, type Tile } from "@gratweg/core/map/tile";
import { LRUCache } from "lru-cache";
import type { PackKind } from "../../packs/packs";
import { CELL_ZOOM, CELLS_ACROSS, dateOfDay, dayOf, hasSnow, inflateCells, NEVER_SEEN, tileKey } from "./snow-cells";

const UNPACKED_TILES = 128;

/** Days are counted from 1970. */
export interface SnowData {
  publishers: string[];
  isSample: boolean;
  newestDay: number;
  keys: Uint32Array;
  newestDays: Uint32Array;
  /** Where each tile's deflated cells end in `bytes`. */
  ends: Uint32Array;
  bytes: Uint8Array;
}

export interface PackedTile {
  newestDay: number;
  deflated: Uint8Array;
}

export class SnowCover {
  readonly packed: ReadonlyMap<number, PackedTile>;
  private readonly unpacked = new LRUCache<number, Uint16Array>({ max: UNPACKED_TILES });
  private readonly dates = new Map<number, string>();

  constructor(readonly data: SnowData) {
    const { keys, newestDays, ends, bytes } = data;
    this.packed = new Map(
      Array.from(keys, (key, index) => {
        return [key, { newestDay: newestDays[index]!, deflated: bytes.subarray(ends[index - 1] ?? 0, ends[index]) }];
      }),
    );
  }

  tile(tile: Tile): Uint16Array | undefined {
    const key = tileKey(tile);
    const packed = this.packed.get(key);
    if (packed && !this.unpacked.has(key)) this.unpacked.set(key, inflateCells(packed.deflated));
    return this.unpacked.get(key);
  }

  cellAt(point: Point): SnowCell | null {
    const { x, y } = tileAt(point, CELL_ZOOM + Math.log2(CELLS_ACROSS));
    const tile = this.tile({ z: CELL_ZOOM, x: Math.floor(x / CELLS_ACROSS), y: Math.floor(y / CELLS_ACROSS) });
    const cell = tile?.[(y % CELLS_ACROSS) * CELLS_ACROSS + (x % CELLS_ACROSS)] ?? NEVER_SEEN;
    if (cell === NEVER_SEEN) return null;
    const day = dayOf(cell);
    if (!this.dates.has(day)) this.dates.set(day, dateOfDay(day));
    return { snowCover: hasSnow(cell), date: this.dates.get(day)!, isSample: this.data.isSample };
  }
}

/** A pack and not a table, since searches on worker threads check hundreds of routes against it. */
export const snowPack: PackKind<SnowData, SnowCover> = {
  name: "snow",
  title: "snow cover",
  format: 1,
  open: (data) => new SnowCover(data),
};
