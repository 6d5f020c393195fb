import { readFile } from "node:fs/promises";
import { promisify } from "node:util";
import { gunzip } from "node:zlib";
import { withGeoTiff } from "../../files/geotiff";
import type { Raster } from "../../files/raster";
import { withZip } from "../../files/zip";
import { reading, type InputFile } from "../importer";
import { hgtPointsPerSide, hgtRaster, MAX_HGT_BYTES } from "./hgt";

const HGT = /\.hgt$/i;
const PACKED_HGT = /\.hgt( ?\(\d+\))?\.(gz|zip)$/i;
const ZIP = /\.zip$/i;
const TIFF = /\.tiff?$/i;
/** Snow products keep their codes in 8 bits, and their times in unsigned 32. */
const HEIGHT_TYPES = ["int16", "uint16", "int32", "float32", "float64"];
/** Snow saved in a wider type, and the quality layers that come beside the Copernicus and ASTER terrain models. */
const OTHER_PRODUCTS = /snow_?cover|ndsi|cloud_persistence|m[oy]d10a|_gfsc_|_(hem|num)\.tiff?$/i;
const EPSG_FEET = [9002, 9003];

export async function isTerrainFile({ name, path }: InputFile): Promise<boolean> {
  if (HGT.test(name) || PACKED_HGT.test(name)) return true;
  if (ZIP.test(name)) return withZip(path, (members) => members.some((member) => HGT.test(member.name)));
  if (!TIFF.test(name) || OTHER_PRODUCTS.test(name)) return false;
  return withGeoTiff(path, ({ bands, sampleType }) => bands === 1 && HEIGHT_TYPES.includes(sampleType));
}

/** Hands over each raster of a terrain file. An archive may hold many. */
export function forEachRaster(file: InputFile, take: (raster: Raster) => Promise<void>): Promise<void> {
  return reading(file, async () => {
    if (TIFF.test(file.name)) {
      await withGeoTiff(file.path, async (tiff) => {
        if (EPSG_FEET.includes(tiff.verticalUnit ?? NaN)) throw new Error("has heights in feet, and not in metres.");
        await take(await tiff.raster());
      });
    } else if (ZIP.test(file.name)) {
      await forEachZipped(file, take);
    } else if (HGT.test(file.name)) {
      hgtPointsPerSide(file.bytes);
      await take(hgtRaster(file.name, await readFile(file.path)));
    } else {
      const unpacking = promisify(gunzip)(await readFile(file.path), { maxOutputLength: MAX_HGT_BYTES });
      await take(hgtRaster(file.name, await unpacking.catch(cannotUnpack)));
    }
  });
}

function forEachZipped(file: InputFile, take: (raster: Raster) => Promise<void>): Promise<void> {
  return withZip(file.path, async (members) => {
    const tiles = members.filter(({ name }) => HGT.test(name));
    if (tiles.length === 0) throw new Error("holds no .hgt file.");
    for (const tile of tiles) {
      await reading({ name: `${file.name}: ${tile.name}` }, async () => {
        hgtPointsPerSide(tile.bytes);
        await take(hgtRaster(tile.name, await tile.read().catch(cannotUnpack)));
      });
    }
  });
}

function cannotUnpack(cause: Error): never {
  throw new Error(`is cut off or damaged (${cause.message}). Download it again.`, { cause });
}
