import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { crc32, gzipSync } from "node:zlib";
import { tileKey } from "@gratweg/core/map/tile";
import type { ImportRun } from "../../importers/importer";
import { featureTilesPack, TILES_FILE } from "../feature-tiles-pack";
import { cutTiles } from "./cut-tiles";
import type { Sheets } from "./sheets";

export async function writeTiles({ writePack, progress }: ImportRun, sheets: Sheets): Promise<void> {
  const entries: { key: number; start: number; length: number; checksum: number }[] = [];

  async function* gzippedSheets(): AsyncGenerator<Buffer> {
    let start = 0;
    for await (const { sheet, contents, shareDone } of sheets.drain()) {
      progress("Cutting the map into tiles", shareDone);
      const gzipped = Array.from(cutTiles(sheet, contents), ({ tile, content }) => {
        const bytes = gzipSync(content);
        entries.push({ key: tileKey(tile), start, length: bytes.length, checksum: crc32(bytes) });
        start += bytes.length;
        return bytes;
      });
      yield Buffer.concat(gzipped);
    }
  }

  await writePack(featureTilesPack, async (directory) => {
    await writeFile(join(directory, TILES_FILE), gzippedSheets(), { flush: true });
    entries.sort((a, b) => a.key - b.key);
    return {
      keys: Float64Array.from(entries, ({ key }) => key),
      starts: Float64Array.from(entries, ({ start }) => start),
      lengths: Uint32Array.from(entries, ({ length }) => length),
      checksums: Uint32Array.from(entries, ({ checksum }) => checksum),
    };
  });
}
