import type { Point } from "@gratweg/core/geo/point";
import { mercatorX, mercatorY, RELIEF_ZOOMS, type Tile } from "@gratweg/core/map/tile";
import { boundsAround } from "../map/camera";
import { fitFrame, type Frame } from "../map/fit-frame";
import type { Pixel } from "../map/map-types";

const MARGIN_SHARE = 0.07;

interface Thumbnail {
  pixels: Pixel[];
  /** The relief tiles that cover it. */
  tiles: { tile: Tile; place: Frame }[];
}

export function thumbnailOf(line: readonly Point[], size: number, width: number = size): Thumbnail {
  const margin = Math.round(size * MARGIN_SHARE);
  const frame = { left: margin, top: margin, width: width - 2 * margin, height: size - 2 * margin };
  const corner = fitFrame(boundsAround(line), frame);
  const pixelOf = (x: number, y: number): Pixel => [(x - corner.x) / corner.perPoint, (y - corner.y) / corner.perPoint];

  const [spanX, spanY] = [width * corner.perPoint, size * corner.perPoint];
  const z = Math.min(RELIEF_ZOOMS.maxzoom, Math.floor(-Math.log2(Math.sqrt(spanX * spanY))));
  const tileSpan = 2 ** -z;
  const indexesOver = (start: number, span: number): number[] => {
    const first = Math.floor(start / tileSpan);
    return Array.from({ length: Math.floor((start + span) / tileSpan) - first + 1 }, (_, step) => first + step);
  };
  const tiles = indexesOver(corner.x, spanX).flatMap((x) =>
    indexesOver(corner.y, spanY).map((y) => {
      // On whole points, or seams would show.
      const [left, top] = pixelOf(x * tileSpan, y * tileSpan).map(Math.round) as Pixel;
      const [right, bottom] = pixelOf((x + 1) * tileSpan, (y + 1) * tileSpan).map(Math.round) as Pixel;
      return { tile: { z, x, y }, place: { left, top, width: right - left, height: bottom - top } };
    }),
  );

  return {
    pixels: line.map(({ lat, lon }) => pixelOf(mercatorX(lon), mercatorY(lat))),
    tiles: z < RELIEF_ZOOMS.minzoom ? [] : tiles,
  };
}
