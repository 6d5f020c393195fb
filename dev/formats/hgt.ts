import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { HGT_VOID, hgtTileName } from "@gratweg/backend/importers/terrain/hgt";
import type { Terrain } from "@gratweg/core/terrain/terrain";

export const ARC_SECONDS_PER_DEGREE = 3600;

export interface HgtTile {
  south: number;
  west: number;
  arcSeconds: 1 | 3;
}

/** Writes one tile in whole metres, with NaN as a void, and returns its path. */
export async function writeHgt(folder: string, tile: HgtTile, heightAt: Terrain["heightAt"]): Promise<string> {
  const { south, west, arcSeconds } = tile;
  const cells = ARC_SECONDS_PER_DEGREE / arcSeconds;
  const view = new DataView(new ArrayBuffer(2 * (cells + 1) ** 2));
  for (let row = 0, offset = 0; row <= cells; row++) {
    for (let column = 0; column <= cells; column++, offset += 2) {
      const height = heightAt(south + 1 - row / cells, west + column / cells);
      view.setInt16(offset, Number.isNaN(height) ? HGT_VOID : Math.round(height));
    }
  }
  const path = join(folder, `${hgtTileName({ lat: south, lon: west })}.hgt`);
  await writeFile(path, view);
  return path;
}
