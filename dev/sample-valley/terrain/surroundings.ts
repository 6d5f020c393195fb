import { noiseFor, ramp } from "../chance";
import { SHEET_HEIGHT_M, SHEET_WIDTH_M, TERRAIN_MARGIN_M, type Spot } from "../sheet";
import type { Grid } from "./grid";

/** Enough to fill a screen that shows the whole sheet, and a skyline seen from it. */
export const SURROUNDINGS_M = 12_000;
const BEND_M = 1_100;

const [bendEast, bendNorth] = [noiseFor("bend east", 9_000), noiseFor("bend north", 9_000)];

/** Beyond the grid the land goes on as its mirror image, bent so that it does not look like one. */
export function heightAround(heights: Grid, { x, y }: Spot): number {
  const beyondM = Math.max(-x, -y, x - SHEET_WIDTH_M, y - SHEET_HEIGHT_M) - TERRAIN_MARGIN_M;
  if (beyondM <= 0) return heights.at(x, y);
  const bendM = BEND_M * ramp(beyondM, 0, 3 * BEND_M);
  return heights.at(
    mirror(x + bendM * bendEast(x, y), SHEET_WIDTH_M),
    mirror(y + bendM * bendNorth(x, y), SHEET_HEIGHT_M),
  );
}

function mirror(metres: number, sheetM: number): number {
  const [low, high] = [-TERRAIN_MARGIN_M, sheetM + TERRAIN_MARGIN_M];
  return Math.min(Math.max(metres, 2 * low - metres), 2 * high - metres);
}
