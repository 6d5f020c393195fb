import { writeFile } from "node:fs/promises";
import type { Bounds } from "@gratweg/core/geo/bounds";
import type { Terrain } from "@gratweg/core/terrain/terrain";
import { writeArrayBuffer } from "geotiff";
import { ARC_SECONDS_PER_DEGREE } from "./hgt";

const WGS84 = 4326;

export interface GeoTiffContents {
  /** Row by row from the north-west. */
  values: Uint8Array | Int16Array | Uint16Array | Uint32Array | Float32Array | Float64Array;
  width: number;
  height: number;
  /** The first pixel's outer corner, or its centre if `pixelIsPoint`; in degrees, or in the metres of `epsg`. */
  west: number;
  north: number;
  stepX: number;
  stepY: number;
  epsg?: number;
  pixelIsPoint?: boolean;
  noData?: number;
}

export async function writeGeoTiff(path: string, contents: GeoTiffContents): Promise<void> {
  const { values, width, height, west, north, stepX, stepY, epsg = WGS84, pixelIsPoint, noData } = contents;
  // The library writes no signed arrays, but the same bits can be declared as signed.
  const isSigned = values instanceof Int16Array;
  // It also takes a microsecond for each value, so it writes the tags and one pixel, and we write the strip.
  const file = writeArrayBuffer(isSigned ? new Uint16Array(1) : values.slice(0, 1), {
    width,
    height,
    SamplesPerPixel: 1,
    BitsPerSample: [8 * values.BYTES_PER_ELEMENT],
    StripByteCounts: [values.byteLength],
    ModelPixelScale: [stepX, stepY, 0],
    ModelTiepoint: [0, 0, 0, west, north, 0],
    GTRasterTypeGeoKey: pixelIsPoint ? 2 : 1,
    ...(epsg === WGS84
      ? { GTModelTypeGeoKey: 2, GeographicTypeGeoKey: epsg }
      : { GTModelTypeGeoKey: 1, ProjectedCSTypeGeoKey: epsg }),
    ...(isSigned && { SampleFormat: [2] }),
    ...(noData !== undefined && { GDAL_NODATA: `${noData}\0` }),
  });
  await writeFile(path, [new Uint8Array(file).subarray(0, -values.BYTES_PER_ELEMENT), bigEndian(values)]);
}

function bigEndian(values: GeoTiffContents["values"]): Buffer {
  const bytes = Buffer.copyBytesFrom(values);
  const swap = ({ 2: "swap16", 4: "swap32", 8: "swap64" } as const)[values.BYTES_PER_ELEMENT];
  return swap ? bytes[swap]() : bytes;
}

/** Covers the bounds with heights at whole multiples of the spacing, with NaN as a void. */
export async function writeTerrainGeoTiff(
  path: string,
  { bounds, arcSeconds }: { bounds: Bounds; arcSeconds: number },
  heightAt: Terrain["heightAt"],
): Promise<void> {
  const step = arcSeconds / ARC_SECONDS_PER_DEGREE;
  const west = Math.floor(bounds[0] / step) * step;
  const north = Math.ceil(bounds[3] / step) * step;
  const width = Math.ceil((bounds[2] - west) / step) + 1;
  const height = Math.ceil((north - bounds[1]) / step) + 1;
  const values = new Float32Array(width * height).map((_, index) =>
    heightAt(north - Math.floor(index / width) * step, west + (index % width) * step),
  );
  await writeGeoTiff(path, { values, width, height, west, north, stepX: step, stepY: step, pixelIsPoint: true });
}
