import { type Endpoint, fillPath } from "../contract/endpoint";
import {
  getContourTile,
  getFeatureTile,
  getGlyphs,
  getOutside,
  getReliefTile,
  getSpriteIndex,
  getSpriteSheet,
  mapThemeSchema,
} from "../contract/map";
import { type Bounds, boundsOf, growBounds } from "../geo/bounds";
import { distancesAlong } from "../geo/line";
import type { Point } from "../geo/point";
import { MAP_FONTS } from "./fonts";
import { CONTOUR_ZOOMS, FEATURE_ZOOMS, RELIEF_ZOOMS, type Tile, tileAt, type ZoomRange } from "./tile";

/** Enough to see the way down into the next valley. */
export const OFFLINE_MARGIN_M = 2000;
const PIECE_LENGTH_M = 10_000;

/** Latin with its extensions, and punctuation: all that Alpine names use. */
const GLYPH_RANGES = ["0-255", "256-511", "8192-8447"];

const TILE_KINDS = [
  [getFeatureTile, FEATURE_ZOOMS],
  [getReliefTile, RELIEF_ZOOMS],
  [getContourTile, CONTOUR_ZOOMS],
] as const;

/** Boxes that cover a line and its margin. Their area grows with the line's length, where one box's would with its square. */
export function boxesAlong(line: readonly Point[]): Bounds[] {
  const distances = distancesAlong(line);
  const boxes: Bounds[] = [];
  let start = 0;
  for (let next = 1; next <= line.length; next++) {
    if (next < line.length && distances[next]! - distances[start]! <= PIECE_LENGTH_M) continue;
    boxes.push(growBounds(boundsOf(line.slice(start, next)), OFFLINE_MARGIN_M));
    // A leap in a track, such as a train ride, needs no map.
    start = distances[next]! - distances[next - 1]! > PIECE_LENGTH_M ? next : next - 1;
  }
  return boxes;
}

function* tilesWithin([west, south, east, north]: Bounds, { minzoom, maxzoom }: ZoomRange): Generator<Tile> {
  for (let z = minzoom; z <= maxzoom; z++) {
    const first = tileAt({ lat: north, lon: west }, z);
    const last = tileAt({ lat: south, lon: east }, z);
    for (let x = first.x; x <= last.x; x++) for (let y = first.y; y <= last.y; y++) yield { z, x, y };
  }
}

/** Every file that our map needs within the boxes, at any zoom and in both themes. */
export function offlineAddresses(baseUrl: string, boxes: readonly Bounds[]): Set<string> {
  const addresses = new Set<string>();
  const add = (endpoint: Endpoint, input: object): unknown => addresses.add(baseUrl + fillPath(endpoint, input).path);

  add(getOutside, {});
  for (const fontstack of Object.values(MAP_FONTS))
    for (const range of GLYPH_RANGES) add(getGlyphs, { fontstack, range });
  for (const endpoint of [getSpriteIndex, getSpriteSheet]) {
    for (const theme of mapThemeSchema.options)
      for (const sheet of endpoint.input.shape.sheet.options) add(endpoint, { theme, sheet });
  }
  for (const [endpoint, zooms] of TILE_KINDS) {
    for (const box of boxes) for (const tile of tilesWithin(box, zooms)) add(endpoint, tile);
  }
  return addresses;
}
