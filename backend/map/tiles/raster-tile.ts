import { RASTER_TILE_PIXELS as SIZE } from "@gratweg/core/map/tile";

/** Without loss, `quality` is a second measure of effort. This one takes half the default's time, for 3 % more bytes. */
const QUICK_WEBP = { lossless: true, effort: 0, quality: 20 };

export async function encodeRasterTile(rgba: ArrayBuffer): Promise<Uint8Array> {
  const { default: sharp } = await import("sharp");
  return sharp(new Uint8Array(rgba), { raw: { width: SIZE, height: SIZE, channels: 4 } })
    .webp(QUICK_WEBP)
    .toBuffer();
}
