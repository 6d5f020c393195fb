import { latOfMercator, lonOfMercator, tileAt, type Tile } from "@gratweg/core/map/tile";
import { lerp } from "@gratweg/core/math/interpolate";
import { CELLS_ACROSS, NEVER_SEEN } from "../../conditions/snow/snow-cells";
import { boundsOfRaster, pixelAt, type Pixels, type Raster } from "../../files/raster";

/** The projection is worked out at the corners of patches this many cells wide, and taken as linear within them. */
const PATCH = 32;
const PATCHES_ACROSS = CELLS_ACROSS / PATCH;

export function* tilesOver(raster: Raster, { left, top, width, height }: Pixels, z: number): Generator<Tile> {
  const part = {
    ...raster,
    width,
    height,
    west: raster.west + left * raster.stepX,
    north: raster.north - top * raster.stepY,
  };
  const [west, south, east, north] = boundsOfRaster(part);
  const [first, last] = [tileAt({ lat: north, lon: west }, z), tileAt({ lat: south, lon: east }, z)];
  for (let y = Math.max(0, first.y); y <= Math.min(last.y, 2 ** z - 1); y++) {
    for (let x = Math.max(0, first.x); x <= Math.min(last.x, 2 ** z - 1); x++) yield { z, x, y };
  }
}

/** Fills `cells` with the pixel under the centre of each of the tile's cells. */
export function sampleTile(raster: Raster, pixels: Pixels, { z, x, y }: Tile, cells: Uint16Array): void {
  const { left, top, width, height, values } = pixels;
  const corners = Array.from({ length: PATCHES_ACROSS + 1 }, (_, down) => {
    const lat = latOfMercator((y + down / PATCHES_ACROSS) / 2 ** z);
    return Array.from({ length: PATCHES_ACROSS + 1 }, (_, across) => {
      const [column, row] = pixelAt(raster, { lat, lon: lonOfMercator((x + across / PATCHES_ACROSS) / 2 ** z) });
      return { column: column + 0.5 - left, row: row + 0.5 - top };
    });
  });

  for (let cellRow = 0, cell = 0; cellRow < CELLS_ACROSS; cellRow++) {
    const [upper, lower] = [corners[Math.floor(cellRow / PATCH)]!, corners[Math.floor(cellRow / PATCH) + 1]!];
    const down = ((cellRow % PATCH) + 0.5) / PATCH;
    for (let patch = 0; patch < PATCHES_ACROSS; patch++) {
      const firstColumn = lerp(upper[patch]!.column, lower[patch]!.column, down);
      const firstRow = lerp(upper[patch]!.row, lower[patch]!.row, down);
      const columnStep = (lerp(upper[patch + 1]!.column, lower[patch + 1]!.column, down) - firstColumn) / PATCH;
      const rowStep = (lerp(upper[patch + 1]!.row, lower[patch + 1]!.row, down) - firstRow) / PATCH;
      for (let step = 0.5; step < PATCH; step++) {
        const column = Math.floor(firstColumn + step * columnStep);
        const row = Math.floor(firstRow + step * rowStep);
        cells[cell++] =
          column >= 0 && column < width && row >= 0 && row < height ? values[row * width + column]! : NEVER_SEEN;
      }
    }
  }
}
