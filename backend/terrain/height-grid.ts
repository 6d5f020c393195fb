import { lerp } from "@gratweg/core/math/interpolate";
import { TILE_CELLS, TILE_POINTS, tileKey, VOID_CODE, type HeightTile } from "./height-tile";
import { tileFileName, type GridData } from "./terrain-data";

/** The weight that a pixel's centre has at that pixel's outer corner. */
const MIN_EDGE_WEIGHT = 0.25;

/** Reads one level of one layer. */
export class HeightGrid {
  private readonly fileNames: Map<number, string>;
  // Most points fall in the same tile as the one before.
  private lastKey = NaN;
  private lastTile: HeightTile | undefined;

  constructor(
    private readonly grid: GridData,
    private readonly load: (fileName: string) => HeightTile,
  ) {
    this.fileNames = new Map(grid.tileKeys.map((key) => [key, tileFileName(grid.name, key)]));
  }

  /** `toTheEdge` also reads cells that lack corners, which closes the gap between files of different lattices. */
  heightAt(lat: number, lon: number, toTheEdge: boolean): number {
    const x = (lon - this.grid.west) / this.grid.stepX;
    const y = (this.grid.north - lat) / this.grid.stepY;
    const column = Math.floor(x);
    const row = Math.floor(y);
    const tile = this.tileAt(column, row);
    if (!tile) return NaN;
    const index = (row & (TILE_CELLS - 1)) * TILE_POINTS + (column & (TILE_CELLS - 1));
    const northWest = tile.codes[index]!;
    const northEast = tile.codes[index + 1]!;
    const southWest = tile.codes[index + TILE_POINTS]!;
    const southEast = tile.codes[index + TILE_POINTS + 1]!;
    if (Math.max(northWest, northEast, southWest, southEast) === VOID_CODE) {
      if (!toTheEdge) return NaN;
      return tile.baseM + codeAtEdge([northWest, northEast, southWest, southEast], x - column, y - row) * tile.unitM;
    }
    const code = lerp(lerp(northWest, northEast, x - column), lerp(southWest, southEast, x - column), y - row);
    return tile.baseM + code * tile.unitM;
  }

  private tileAt(column: number, row: number): HeightTile | undefined {
    const key = tileKey(Math.floor(column / TILE_CELLS), Math.floor(row / TILE_CELLS));
    if (key !== this.lastKey) {
      const fileName = this.fileNames.get(key);
      this.lastTile = fileName === undefined ? undefined : this.load(fileName);
      this.lastKey = key;
    }
    return this.lastTile;
  }
}

function codeAtEdge(corners: number[], east: number, south: number): number {
  let sum = 0;
  let weights = 0;
  for (let corner = 0; corner < corners.length; corner++) {
    if (corners[corner] === VOID_CODE) continue;
    const weight = (corner % 2 === 0 ? 1 - east : east) * (corner < 2 ? 1 - south : south);
    sum += weight * corners[corner]!;
    weights += weight;
  }
  return weights >= MIN_EDGE_WEIGHT ? sum / weights : NaN;
}
