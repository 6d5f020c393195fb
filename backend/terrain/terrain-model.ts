import { join } from "node:path";
import type { Bounds } from "@gratweg/core/geo/bounds";
import { metresPerDegree } from "@gratweg/core/geo/plane";
import type { Terrain } from "@gratweg/core/terrain/terrain";
import { LRUCache } from "lru-cache";
import { HeightGrid } from "./height-grid";
import { readTile, type HeightTile } from "./height-tile";
import { spacingOf, type GridData, type TerrainData } from "./terrain-data";

/** 66 MB for each thread. */
const DEFAULT_CACHED_TILES = 500;

/** The imported terrain. Tiles are read when first needed, and the least used are dropped. */
export class TerrainModel implements Terrain {
  readonly bounds: Bounds;
  readonly finestSpacingM: number;
  private readonly fullDetail: HeightGrid[];
  private readonly levelsByLayer: { spacingM: number; grid: HeightGrid }[][];

  constructor({ layers, bounds }: TerrainData, directory: string, cachedTiles = DEFAULT_CACHED_TILES) {
    const tiles = new LRUCache<string, HeightTile>({
      max: cachedTiles,
      memoMethod: (fileName) => readTile(join(directory, fileName)),
    });
    const open = (grid: GridData): HeightGrid => new HeightGrid(grid, (fileName) => tiles.memo(fileName));
    this.bounds = bounds;
    this.finestSpacingM = Math.min(...layers.map(({ resolutionM }) => resolutionM));
    this.levelsByLayer = layers.map(({ levels }) =>
      levels.map((level) => ({ spacingM: spacingOf(level), grid: open(level) })),
    );
    this.fullDetail = [
      ...this.levelsByLayer.map(([base]) => base!.grid),
      ...layers.map(({ patches }) => open(patches)),
    ];
  }

  heightAt(lat: number, lon: number): number {
    const height = firstHeight(this.fullDetail, lat, lon);
    return Number.isNaN(height) ? firstHeight(this.fullDetail, lat, lon, true) : height;
  }

  /** Smoothed to suit samples this far apart, which reads far fewer tiles. It covers what `heightAt` covers. */
  atResolution(spacingM: number): Terrain {
    const grids = this.levelsByLayer.map(
      (levels) => (levels.findLast((level) => level.spacingM <= spacingM) ?? levels[0]!).grid,
    );
    return {
      heightAt: (lat, lon) => {
        const height = firstHeight(grids, lat, lon);
        return Number.isNaN(height) ? this.heightAt(lat, lon) : height;
      },
    };
  }

  /** A row for each latitude, at the resolution that suits the spacing of the longitudes. */
  sampleGrid(lats: ArrayLike<number>, lons: ArrayLike<number>): Float32Array {
    const stepDegrees = Math.abs(lons[lons.length - 1]! - lons[0]!) / (lons.length - 1);
    const terrain = this.atResolution(stepDegrees * metresPerDegree(lats[lats.length >> 1]!).lon);
    const heights = new Float32Array(lats.length * lons.length);
    for (let row = 0, index = 0; row < lats.length; row++) {
      for (let column = 0; column < lons.length; column++) {
        heights[index++] = terrain.heightAt(lats[row]!, lons[column]!);
      }
    }
    return heights;
  }
}

function firstHeight(grids: HeightGrid[], lat: number, lon: number, toTheEdge = false): number {
  for (let index = 0; index < grids.length; index++) {
    const height = grids[index]!.heightAt(lat, lon, toTheEdge);
    if (!Number.isNaN(height)) return height;
  }
  return NaN;
}
