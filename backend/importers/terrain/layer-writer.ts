import type { Lattice, Raster } from "../../files/raster";
import { spacingOf, type GridData, type LayerData } from "../../terrain/terrain-data";
import { GridWriter } from "./grid-writer";
import { updateOverview } from "./overviews";
import { blocksOf } from "./raster-blocks";
import { updatePatches } from "./voids";

/** Overviews go on until one is this coarse, which is about a pixel at zoom 6. */
const COARSEST_SPACING_M = 800;
/** In pixels. Files round their corners and steps. */
const LATTICE_TOLERANCE = 0.02;

export function emptyLayer(name: string, lattice: Lattice, resolutionM: number): LayerData {
  const { stepX, stepY } = lattice;
  // Counted from beyond the earth's north-west corner, so that no later file has a negative column or row.
  const west = lattice.west - Math.ceil((lattice.west + 181) / stepX) * stepX;
  const north = lattice.north + Math.ceil((91 - lattice.north) / stepY) * stepY;
  const grid = (suffix: string | number, scale: number): GridData => {
    return { name: `${name}-${suffix}`, west, north, stepX: stepX * scale, stepY: stepY * scale, tileKeys: [] };
  };
  const overviews = Math.max(0, Math.ceil(Math.log2(COARSEST_SPACING_M / spacingOf(lattice))));
  const levels = Array.from({ length: 1 + overviews }, (_, level) => grid(level, 2 ** level));
  return { resolutionM, levels, patches: grid("filled", 1) };
}

export class LayerWriter {
  readonly resolutionM: number;
  private readonly measured: GridWriter;
  private readonly levels: GridWriter[];
  private readonly patches: GridWriter;

  constructor({ resolutionM, levels, patches }: LayerData, directory: string) {
    this.resolutionM = resolutionM;
    this.levels = levels.map((level) => new GridWriter(level, directory));
    this.measured = this.levels[0]!;
    this.patches = new GridWriter(patches, directory);
  }

  /** Returns the number of damaged tiles that were left out. */
  async inherit(oldDirectory: string): Promise<number> {
    let damaged = 0;
    for (const grid of [...this.levels, this.patches]) damaged += await grid.inherit(oldDirectory);
    return damaged;
  }

  /** Whether all points of a raster in degrees are points of this layer. */
  fits(raster: Raster): boolean {
    const { stepX, stepY } = this.measured.grid;
    const [left, top] = this.positionOf(raster);
    const errorX = Math.abs(left - Math.round(left)) + Math.abs(raster.stepX / stepX - 1) * raster.width;
    const errorY = Math.abs(top - Math.round(top)) + Math.abs(raster.stepY / stepY - 1) * raster.height;
    return Math.max(errorX, errorY) < LATTICE_TOLERANCE;
  }

  /** Returns whether the raster held any height. */
  async paint(raster: Raster): Promise<boolean> {
    const [left, top] = this.positionOf(raster);
    let anyPainted = false;
    for (const block of blocksOf(raster)) {
      const pixels = await raster.read(block);
      const placed = { ...pixels, left: block.left + Math.round(left), top: block.top + Math.round(top) };
      if (this.measured.paint(placed)) anyPainted = true;
    }
    return anyPainted;
  }

  async finish(): Promise<LayerData> {
    updatePatches(this.measured, this.patches);
    this.levels.slice(1).forEach((overview, finer) => updateOverview(this.levels[finer]!, overview));
    return {
      resolutionM: this.resolutionM,
      levels: await Promise.all(this.levels.map((level) => level.finish())),
      patches: await this.patches.finish(),
    };
  }

  private positionOf(raster: Raster): [column: number, row: number] {
    const { west, north, stepX, stepY } = this.measured.grid;
    return [(raster.west - west) / stepX, (north - raster.north) / stepY];
  }
}
