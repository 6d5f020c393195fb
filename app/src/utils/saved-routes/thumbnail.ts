import type { Point } from "@gratweg/core/geo/point";
import { mercatorX, mercatorY, RELIEF_ZOOMS, type Tile } from "@gratweg/core/map/tile";
import { boundsAround } from "../map/camera";
import { fitFrame, type Frame } from "../map/fit-frame";
import type { Pixel } from "../map/map-types";

const MARGIN = 6;

interface Thumbnail {
  pixels: Pixel[];
  /** Up to four relief tiles that cover it. */
  tiles: { tile: Tile; place: Frame }[];
}

export function thumbnailOf(line: readonly Point[], size: number): Thumbnail {
  const inner = size - 2 * MARGIN;
  const corner = fitFrame(boundsAround(line), { left: MARGIN, top: MARGIN, width: inner, height: inner });
  const pixelOf = (x: number, y: number): Pixel => [(x - corner.x) / corner.perPoint, (y - corner.y) / corner.perPoint];

  const span = size * corner.perPoint;
  const z = Math.min(RELIEF_ZOOMS.maxzoom, Math.floor(-Math.log2(span)));
  const tileSpan = 2 ** -z;
  const indexesFrom = (start: number): number[] => [
    ...new Set([start, start + span].map((edge) => Math.floor(edge / tileSpan))),
  ];
  const tiles = indexesFrom(corner.x).flatMap((x) =>
    indexesFrom(corner.y).map((y) => {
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
