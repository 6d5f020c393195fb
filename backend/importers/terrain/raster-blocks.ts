import type { PixelWindow, Raster } from "../../files/raster";

/** Holds a whole tile of one arc-second in 67 MB. */
const BLOCK_PIXELS = 4096;

/** Splits a raster of any size into windows that fit in memory. */
export function* blocksOf({ width, height }: Raster): Generator<PixelWindow> {
  for (let top = 0; top < height; top += BLOCK_PIXELS) {
    for (let left = 0; left < width; left += BLOCK_PIXELS) {
      yield { left, top, width: Math.min(BLOCK_PIXELS, width - left), height: Math.min(BLOCK_PIXELS, height - top) };
    }
  }
}
