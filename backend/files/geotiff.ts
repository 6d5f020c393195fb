import { open, type FileHandle } from "node:fs/promises";
import type { GeoTIFF, GeoTIFFImage } from "geotiff";
import { placementOf } from "./geotiff-placement";
import { boundsOfRaster, type Pixels, type PixelWindow, type Raster } from "./raster";

export interface GeoTiffFile {
  bands: number;
  /** Such as "uint8", "int16" or "float32". */
  sampleType: string;
  /** The EPSG code of the values' unit, where the file gives one. */
  verticalUnit?: number;
  /** The first band. Fails if the file is cut off, or is neither in degrees nor in UTM. */
  raster(): Promise<Raster>;
}

type Source = Parameters<typeof GeoTIFF.fromSource>[0];

const SAMPLE_FORMATS = ["", "uint", "int", "float"];
/** The library reads a directory in slices of a guessed length, which may pass the file's end. */
const MAX_READ_PAST_END = 8192;

/** Opens a GeoTIFF for as long as `use` runs. Errors read as the rest of a sentence about the file. */
export async function withGeoTiff<Result>(
  path: string,
  use: (file: GeoTiffFile) => Result | Promise<Result>,
): Promise<Result> {
  const { GeoTIFF } = await import("geotiff");
  const handle = await open(path);
  try {
    const { size } = await handle.stat();
    const file = await decoding(async (): Promise<GeoTiffFile> => {
      const tiff = await GeoTIFF.fromSource(sourceOf(handle, size));
      // The library takes every list that it loads lazily for little-endian.
      tiff.parser.eager = !tiff.littleEndian;
      const image = await tiff.getImage();
      return {
        bands: image.getSamplesPerPixel(),
        sampleType: `${SAMPLE_FORMATS[image.getSampleFormat()]}${image.getBitsPerSample()}`,
        verticalUnit: image.getGeoKeys()?.VerticalUnitsGeoKey,
        raster: () => rasterOf(image, size),
      };
    });
    return await use(file);
  } finally {
    await handle.close();
  }
}

/** The library's own file source stays open after a bad header, and allocates whatever length a file claims. */
function sourceOf(handle: FileHandle, fileSize: number): Source {
  const fetchSlice: Source["fetchSlice"] = async ({ offset, length }) => {
    if (offset >= fileSize || offset + length > fileSize + MAX_READ_PAST_END) throw new Error("it ends too early");
    const { buffer } = await handle.read(new Uint8Array(length), 0, length, offset);
    return { offset, length, data: buffer.buffer };
  };
  return {
    fileSize,
    fetchSlice,
    fetch: (slices) => Promise.all(slices.map(async (slice) => (await fetchSlice(slice)).data)),
    close: () => Promise.resolve(),
  };
}

async function rasterOf(image: GeoTIFFImage, fileSize: number): Promise<Raster> {
  await decoding(() => assertWhole(image, fileSize));
  const raster: Raster = {
    ...(await placementOf(image)),
    width: image.getWidth(),
    height: image.getHeight(),
    read: (window) => decoding(() => readPixels(image, window)),
  };
  const [west, south, east, north] = boundsOfRaster(raster);
  if (!(west >= -181 && east <= 181 && south >= -91 && north <= 91 && west < east && south < north)) {
    throw new Error("has coordinates that are not on the earth.");
  }
  return raster;
}

/** What is missing from a file would otherwise be read as zeros. */
async function assertWhole(image: GeoTIFFImage, fileSize: number): Promise<void> {
  const kind = image.isTiled ? "Tile" : "Strip";
  const valueOf = async (tag: string, block: number): Promise<number> =>
    Number(await image.fileDirectory.loadValueIndexed(tag, block));
  const across = Math.ceil(image.getWidth() / image.getTileWidth());
  const blocks = across * Math.ceil(image.getHeight() / image.getTileHeight());
  if (!(blocks > 0)) throw new Error("it has no pixels");
  for (let block = 0; block < blocks; block++) {
    const end = (await valueOf(`${kind}Offsets`, block)) + (await valueOf(`${kind}ByteCounts`, block));
    if (!(end <= fileSize)) throw new Error("it ends too early");
  }
}

async function readPixels(image: GeoTIFFImage, window: PixelWindow): Promise<Pixels> {
  const { left, top, width, height } = window;
  const [band] = await image.readRasters({ window: [left, top, left + width, top + height], samples: [0] });
  const metadata = await image.getGDALMetadata(0);
  const [scale, offset] = [Number(metadata?.SCALE ?? 1), Number(metadata?.OFFSET ?? 0)];
  const noData = Math.fround(image.getGDALNoData() ?? NaN);
  const values = new Float32Array(band!);
  for (let index = 0; index < values.length; index++) {
    values[index] = values[index] === noData ? NaN : values[index]! * scale + offset;
  }
  return { ...window, values };
}

async function decoding<Result>(decode: () => Promise<Result>): Promise<Result> {
  try {
    return await decode();
  } catch (cause) {
    const detail = cause instanceof Error ? cause.message : String(cause);
    throw new Error(`is cut off, damaged or not a GeoTIFF that can be read (${detail}).`, { cause });
  }
}
