import { boundsOf, type Bounds } from "@gratweg/core/geo/bounds";
import { boundsOfRaster, type Raster } from "../../files/raster";
import { spacingOf, type TerrainData } from "../../terrain/terrain-data";
import { emptyLayer, LayerWriter } from "./layer-writer";
import { inDegrees } from "./reproject";
import { withoutUndeclaredVoids } from "./undeclared-voids";

const SMALLEST_PIXEL_M = 0.2;
const LARGEST_PIXEL_M = 2000;

/** Builds a terrain pack's tiles in its directory. */
export class TerrainWriter {
  /** The latest first, so that it wins among layers that are equally fine. */
  private layers: LayerWriter[] = [];
  private readonly areas: Bounds[] = [];

  constructor(private readonly directory: string) {}

  /** Starts from an earlier pack, and returns the number of its tiles that were damaged and left out. */
  async inherit({ layers, bounds }: TerrainData, oldDirectory: string): Promise<number> {
    this.layers = layers.map((layer) => new LayerWriter(layer, this.directory));
    this.areas.push(bounds);
    let damaged = 0;
    for (const layer of this.layers) damaged += await layer.inherit(oldDirectory);
    return damaged;
  }

  /** Returns the raster's resolution in metres. */
  async add(source: Raster): Promise<number> {
    const resolutionM = Number((source.projection ? source.stepY : spacingOf(source)).toPrecision(2));
    const sidesM = [resolutionM, (resolutionM * source.stepX) / source.stepY];
    if (sidesM.some((sideM) => sideM < SMALLEST_PIXEL_M || sideM > LARGEST_PIXEL_M)) {
      throw new Error(`has pixels of a size outside ${SMALLEST_PIXEL_M} to ${LARGEST_PIXEL_M} m.`);
    }
    const heights = withoutUndeclaredVoids(source);
    const raster = source.projection ? inDegrees(heights) : heights;
    const layer =
      this.layers.find((known) => known.resolutionM === resolutionM && known.fits(raster)) ??
      new LayerWriter(emptyLayer(`layer${this.layers.length}`, raster, resolutionM), this.directory);
    if (!(await layer.paint(raster))) throw new Error("holds no heights, only voids.");
    this.layers = [layer, ...this.layers.filter((other) => other !== layer)];
    this.areas.push(boundsOfRaster(source));
    return resolutionM;
  }

  async finish(): Promise<TerrainData> {
    const corners = this.areas.flatMap(([west, south, east, north]) => [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ]);
    const data: TerrainData = { layers: [], bounds: boundsOf(corners) };
    for (const layer of this.layers.toSorted((a, b) => a.resolutionM - b.resolutionM)) {
      data.layers.push(await layer.finish());
    }
    return data;
  }
}
