import { SNOW_COLORS } from "@gratweg/core/conditions/snow-colors";
import { RASTER_TILE_PIXELS as SIZE, type Tile } from "@gratweg/core/map/tile";
import { encodeRasterTile } from "../../map/tiles/raster-tile";
import type { Task } from "../../workers/task";
import { CELLS_ACROSS, dayNumber, dayOf, hasSnow, NEVER_SEEN, STORED_ZOOMS } from "./snow-cells";
import { snowPack } from "./snow-pack";

/** The period divides a tile's width, so that the stripes run on across tiles. */
const HATCH = { period: 16, width: 3 };

function ink(color: string, opacity: number): number {
  return new Uint32Array(Uint8Array.of(...Buffer.from(color.slice(1), "hex"), opacity * 255).buffer)[0]!;
}

const INKS = {
  snow: ink(SNOW_COLORS.snow, 0.4),
  oldSnow: ink(SNOW_COLORS.snow, 0.16),
  oldSnowStripe: ink(SNOW_COLORS.snow, 0.65),
  unseenStripe: ink(SNOW_COLORS.unseen, 0.45),
};

/** Only ground that was lately seen free of snow is left clear. */
export const snowTileTask: Task<Tile & { freshFrom: string }, Uint8Array> = {
  name: "snow-tile",
  run({ z, x, y, freshFrom }, packs) {
    const storedZoom = STORED_ZOOMS.findLast((zoom) => zoom <= z)!;
    const scale = 2 ** (z - storedZoom);
    const stored = packs.find(snowPack)?.tile({ z: storedZoom, x: Math.floor(x / scale), y: Math.floor(y / scale) });
    const freshDay = dayNumber(freshFrom);
    const cellUnder = (index: number, pixel: number): number =>
      Math.floor((((index % scale) + pixel / SIZE) / scale) * CELLS_ACROSS);

    const pixels = new Uint32Array(SIZE * SIZE);
    for (let row = 0; row < SIZE; row++) {
      for (let column = 0; column < SIZE; column++) {
        const cell = stored?.[cellUnder(y, row) * CELLS_ACROSS + cellUnder(x, column)] ?? NEVER_SEEN;
        const isFresh = dayOf(cell) >= freshDay;
        pixels[row * SIZE + column] = inkOf(hasSnow(cell), isFresh, (row + column) % HATCH.period < HATCH.width);
      }
    }
    return encodeRasterTile(pixels.buffer);
  },
};

function inkOf(isSnow: boolean, isFresh: boolean, isStripe: boolean): number {
  if (isFresh) return isSnow ? INKS.snow : 0;
  if (isSnow) return isStripe ? INKS.oldSnowStripe : INKS.oldSnow;
  return isStripe ? INKS.unseenStripe : 0;
}
