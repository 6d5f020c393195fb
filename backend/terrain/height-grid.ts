import { lerp } from "@gratweg/core/math/interpolate";
import type { Terrain } from "@gratweg/core/terrain/terrain";
import { TILE_CELLS, TILE_POINTS, tileKey, VOID_CODE, type HeightTile } from "./height-tile";
import { tileFileName, type GridData } from "./terrain-data";

/** Reads one level of one layer. */
export class HeightGrid implements Terrain {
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

  heightAt(lat: number, lon: number): number {
    const x = (lon - this.grid.west) / this.grid.stepX;
    const y = (this.grid.north - lat) / this.grid.stepY;
    const column = Math.floor(x);
    const row = Math.floor(y);
    const tile = this.tileAt(column, row);
    if (!tile) return NaN;
    const index = indexInTile(column, row);
    const northWest = tile.codes[index]!;
    const northEast = tile.codes[index + 1]!;
    const southWest = tile.codes[index + TILE_POINTS]!;
    const southEast = tile.codes[index + TILE_POINTS + 1]!;
    if (Math.max(northWest, northEast, southWest, southEast) === VOID_CODE) return NaN;
    const code = lerp(lerp(northWest, northEast, x - column), lerp(southWest, southEast, x - column), y - row);
    return tile.baseM + code * tile.unitM;
  }

  /** Reaches half a pixel beyond the outermost points, which closes the gap between files of different lattices. */
  nearestHeightAt(lat: number, lon: number): number {
    const column = Math.round((lon - this.grid.west) / this.grid.stepX);
    const row = Math.round((this.grid.north - lat) / this.grid.stepY);
    const tile = this.tileAt(column, row);
    if (!tile) return NaN;
    const code = tile.codes[indexInTile(column, row)]!;
    return code === VOID_CODE ? NaN : tile.baseM + code * tile.unitM;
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

function indexInTile(column: number, row: number): number {
  return (row & (TILE_CELLS - 1)) * TILE_POINTS + (column & (TILE_CELLS - 1));
}
