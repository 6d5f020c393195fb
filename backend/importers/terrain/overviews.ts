import { growWindow, type Pixels, type PixelWindow } from "../../files/raster";
import { TILE_POINTS, tilesOver, windowOfTile } from "../../terrain/height-tile";
import type { GridWriter } from "./grid-writer";

/** Brings an overview up to date with the changed tiles of the level below it. */
export function updateOverview(finer: GridWriter, overview: GridWriter): void {
  const keys = new Set([...finer.changedKeys].flatMap((key) => tilesOver(scaleWindow(windowOfTile(key), 0.5))));
  for (const key of keys) {
    overview.writeTile(key, halve(finer.readWindow(growWindow(scaleWindow(windowOfTile(key), 2), 1))));
  }
}

function scaleWindow({ left, top, width, height }: PixelWindow, factor: number): PixelWindow {
  return { left: left * factor, top: top * factor, width: (width - 1) * factor + 1, height: (height - 1) * factor + 1 };
}

/** Every other point, smoothed with its neighbours. Beside a void it stays as it is: one side alone would tilt it. */
function halve({ values, width }: Pixels): Float32Array {
  const heights = new Float32Array(TILE_POINTS ** 2);
  for (let row = 0; row < TILE_POINTS; row++) {
    for (let column = 0; column < TILE_POINTS; column++) {
      const centre = (2 * row + 1) * width + 2 * column + 1;
      const sum = across(values, centre - width) + 2 * across(values, centre) + across(values, centre + width);
      heights[row * TILE_POINTS + column] = Number.isNaN(sum) ? values[centre]! : sum / 16;
    }
  }
  return heights;
}

function across(values: Float32Array, index: number): number {
  return values[index - 1]! + 2 * values[index]! + values[index + 1]!;
}
