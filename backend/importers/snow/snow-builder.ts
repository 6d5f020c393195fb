import { cumsum, max } from "d3-array";
import {
  CELL_COUNT,
  cellOf,
  dayOf,
  deflateCells,
  inflateCells,
  NEVER_SEEN,
  STORED_ZOOMS,
  tileKey,
} from "../../conditions/snow/snow-cells";
import type { PackedTile, SnowCover, SnowData } from "../../conditions/snow/snow-pack";
import type { Raster } from "../../files/raster";
import { blocksOf } from "../terrain/raster-blocks";
import { sampleTile, tilesOver } from "./sample-tile";

/** A cell that was last seen longer before the newest sighting is forgotten. */
const KEPT_DAYS = 365;

/** Lays new sightings over the cells so far. Their order does not matter. */
export class SnowBuilder {
  private readonly tiles: Map<number, PackedTile>;
  private readonly sightings = new Uint16Array(CELL_COUNT);

  constructor(before?: SnowCover) {
    this.tiles = new Map(before?.packed);
  }

  /** Returns whether the raster shows any ground. */
  async add(raster: Raster): Promise<boolean> {
    let showsGround = false;
    for (const block of blocksOf(raster)) {
      const pixels = await raster.read(block);
      if (pixels.values.every((cell) => cell === NEVER_SEEN)) continue;
      showsGround = true;
      for (const tile of STORED_ZOOMS.flatMap((zoom) => [...tilesOver(raster, pixels, zoom)])) {
        sampleTile(raster, pixels, tile, this.sightings);
        this.mergeInto(tileKey(tile));
      }
    }
    return showsGround;
  }

  finish(): Omit<SnowData, "publishers" | "isSample"> {
    const newestDay = max(this.tiles.values(), (tile) => tile.newestDay) ?? 0;
    const kept = [...this.tiles].filter(([, tile]) => newestDay - tile.newestDay <= KEPT_DAYS);
    return {
      newestDay,
      keys: Uint32Array.from(kept, ([key]) => key),
      newestDays: Uint32Array.from(kept, ([, tile]) => tile.newestDay),
      ends: Uint32Array.from(cumsum(kept, ([, tile]) => tile.deflated.length)),
      bytes: new Uint8Array(Buffer.concat(kept.map(([, tile]) => tile.deflated))),
    };
  }

  private mergeInto(key: number): void {
    const { sightings } = this;
    let latest = NEVER_SEEN;
    for (let index = 0; index < CELL_COUNT; index++) if (sightings[index]! > latest) latest = sightings[index]!;
    if (latest === NEVER_SEEN) return;

    const before = this.tiles.get(key);
    const newestDay = Math.max(dayOf(latest), before?.newestDay ?? 0);
    const oldestKept = cellOf(newestDay - KEPT_DAYS, false);
    const cells = before ? inflateCells(before.deflated) : new Uint16Array(CELL_COUNT);
    for (let index = 0; index < CELL_COUNT; index++) {
      const cell = Math.max(cells[index]!, sightings[index]!);
      cells[index] = cell >= oldestKept ? cell : NEVER_SEEN;
    }
    this.tiles.set(key, { newestDay, deflated: deflateCells(cells) });
  }
}
