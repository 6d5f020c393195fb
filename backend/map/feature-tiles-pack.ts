import { open } from "node:fs/promises";
import { join } from "node:path";
import { crc32 } from "node:zlib";
import { tileKey, type Tile } from "@gratweg/core/map/tile";
import { bisectLeft } from "d3-array";
import type { PackKind } from "../packs/packs";

/** Every tile that shows anything, gzipped, one after another. */
export const TILES_FILE = "features.tiles";

/** Where each tile lies in the file, in the order of their keys. */
export interface TileDirectory {
  keys: Float64Array;
  starts: Float64Array;
  lengths: Uint32Array;
  checksums: Uint32Array;
}

/** Gives a tile gzipped, or nothing for an empty one. */
type ReadTile = (tile: Tile) => Promise<Uint8Array | undefined>;

export const featureTilesPack: PackKind<TileDirectory, ReadTile> = {
  name: "feature-tiles",
  title: "map",
  format: 1,
  open: (data, directory) => (tile) => readTile(join(directory, TILES_FILE), data, tileKey(tile)),
};

async function readTile(
  path: string,
  { keys, starts, lengths, checksums }: TileDirectory,
  key: number,
): Promise<Uint8Array | undefined> {
  const index = bisectLeft(keys, key);
  if (keys[index] !== key) return undefined;
  const bytes = new Uint8Array(lengths[index]!);
  const file = await open(path);
  await file.read(bytes, 0, bytes.length, starts[index]).finally(() => file.close());
  if (crc32(bytes) !== checksums[index]) throw new Error(`${path} is damaged. Restore it, or import the map again.`);
  return bytes;
}
