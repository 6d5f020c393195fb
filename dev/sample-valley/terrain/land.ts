import { catchments, floodHollows, mergeNearStreams, type Flow } from "./drainage";
import { layGlaciers } from "./glaciers";
import { Grid } from "./grid";
import { digTarns } from "./lakes";
import { CELL_M, shapeRelief } from "./relief";

/** The bare landscape. All of its grids have the same cells. */
export interface Land {
  heights: Grid;
  slopes: Grid;
  flow: Flow;
  catchmentKm2: Grid;
  waterDepthM: Grid;
  /** Above 0 on glaciers. */
  ice: Grid;
}

export function shapeLand(): Land {
  const heights = shapeRelief();
  const ice = layGlaciers(heights);
  digTarns(heights);
  const beds = heights.values.slice();
  const flow = floodHollows(heights);
  mergeNearStreams(heights, flow);
  const cells = catchments(flow);
  return {
    heights,
    flow,
    ice,
    slopes: heights.slopes(),
    catchmentKm2: new Grid(CELL_M).fill((_x, _y, cell) => (cells[cell]! * CELL_M * CELL_M) / 1e6),
    waterDepthM: new Grid(CELL_M).fill((_x, _y, cell) => heights.values[cell]! - beds[cell]!),
  };
}
