import { clamp, lerp } from "@gratweg/core/math/interpolate";
import {
  boundsOfRaster,
  emptyPixels,
  overlapOf,
  pixelAt,
  pointOfPixel,
  wholeOf,
  type Pixels,
  type PixelWindow,
  type Raster,
} from "../../files/raster";
import { METRES_PER_DEGREE } from "../../terrain/terrain-data";

/** Coarser pixels are sampled twice over, since resampling at their own spacing would round off ridges. */
const OVERSAMPLE_ABOVE_M = 10;
/** Only every so many points of a row are projected. Between them the projection is straight to within centimetres. */
const ANCHOR_STEP = 32;

type Position = [column: number, row: number];

/** A projected raster, resampled to a lattice in degrees that all files of its pixel size share. */
export function inDegrees(source: Raster): Raster {
  const pixelM = Math.max(source.stepX, source.stepY);
  const step = pixelM / (pixelM > OVERSAMPLE_ABOVE_M ? 2 : 1) / METRES_PER_DEGREE;
  const [west, south, east, north] = boundsOfRaster(source);
  const [firstColumn, firstRow] = [Math.floor(west / step), Math.ceil(north / step)];
  const target: Raster = {
    west: firstColumn * step,
    north: firstRow * step,
    stepX: step,
    stepY: step,
    width: Math.ceil(east / step) - firstColumn + 1,
    height: firstRow - Math.floor(south / step) + 1,
    read: async (window) => {
      const anchors = Array.from({ length: window.height }, (_, row) =>
        Array.from({ length: Math.ceil(window.width / ANCHOR_STEP) + 1 }, (_, anchor) =>
          pixelAt(source, pointOfPixel(target, window.left + anchor * ANCHOR_STEP, window.top + row)),
        ),
      );
      const needed = overlapOf(windowAround(anchors.flat()), wholeOf(source));
      return needed ? resample(await source.read(needed), anchors, window) : emptyPixels(window);
    },
  };
  return target;
}

function windowAround(positions: Position[]): PixelWindow {
  const extreme = (pick: typeof Math.min, axis: 0 | 1): number =>
    Math.floor(positions.reduce((found, position) => pick(found, position[axis]), positions[0]![axis]));
  const [left, top] = [extreme(Math.min, 0), extreme(Math.min, 1)];
  return { left, top, width: extreme(Math.max, 0) + 2 - left, height: extreme(Math.max, 1) + 2 - top };
}

function resample(source: Pixels, anchors: Position[][], window: PixelWindow): Pixels {
  const target = emptyPixels(window);
  anchors.forEach((rowAnchors, row) => {
    for (let column = 0; column < window.width; column++) {
      const anchor = Math.floor(column / ANCHOR_STEP);
      const share = column / ANCHOR_STEP - anchor;
      const before = rowAnchors[anchor]!;
      const after = rowAnchors[anchor + 1]!;
      const x = lerp(before[0], after[0], share) - source.left;
      const y = lerp(before[1], after[1], share) - source.top;
      target.values[row * window.width + column] = bilinear(source, x, y);
    }
  });
  return target;
}

/** The outer pixels count to their edges, so that neighbouring files meet. */
function bilinear({ values, width, height }: Pixels, x: number, y: number): number {
  if (x < -0.5 || y < -0.5 || x > width - 0.5 || y > height - 0.5) return NaN;
  const column = Math.floor(x);
  const row = Math.floor(y);
  const west = clamp(column, 0, width - 1);
  const east = clamp(column + 1, 0, width - 1);
  const north = clamp(row, 0, height - 1) * width;
  const south = clamp(row + 1, 0, height - 1) * width;
  const above = lerp(values[north + west]!, values[north + east]!, x - column);
  return lerp(above, lerp(values[south + west]!, values[south + east]!, x - column), y - row);
}
