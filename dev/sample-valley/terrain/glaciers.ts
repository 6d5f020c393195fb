import { lerp } from "@gratweg/core/math/interpolate";
import { ramp } from "../chance";
import { distance } from "../sheet";
import { Grid } from "./grid";

const ICE_LINE_M = 2_880;
const LOWEST_ICE_M = 2_000;
/** Around these the ice line drops, since the main glacier's tongue flows down into the head of the valley. */
const TONGUE = [
  { x: 7_400, y: 2_500, radiusM: 1_400, dropM: 420 },
  { x: 7_300, y: 3_700, radiusM: 620, dropM: 640 },
];

export const GLACIERS = [
  { name: "Valdruner Ferner", x: 7_300, y: 3_700 },
  { name: "Lavunferner", x: 5_000, y: 2_200 },
  { name: "Sulzeinferner", x: 2_600, y: 3_400 },
  { name: "Malfinferner", x: 12_300, y: 2_900 },
];

/** Smooths the ground where ice lies: high up, in the shade, and not on walls. Gives a grid that is above 0 there. */
export function layGlaciers(heights: Grid): Grid {
  const surface = new Grid(4 * heights.cellM).fill((x, y) => heights.at(x, y)).blurred(2);
  const slopes = surface.slopes();
  const surroundings = surface.blurred(20);
  const ice = new Grid(heights.cellM).fill((x, y, cell) => {
    const ele = heights.values[cell]!;
    if (ele < LOWEST_ICE_M) return ele - ICE_LINE_M;
    const shadeM = 2.2 * (surface.at(x, y - 100) - surface.at(x, y + 100));
    const wallsM = 900 * ramp(slopes.at(x, y), 0.5, 0.95) + 9 * Math.max(0, ele - surface.at(x, y));
    const basinM = 1.8 * (surroundings.at(x, y) - ele);
    const tongueM = TONGUE.reduce((sum, part) => sum + part.dropM * ramp(distance({ x, y }, part), part.radiusM, 0), 0);
    return ele - ICE_LINE_M + shadeM + basinM - wallsM + tongueM - 600 * ramp(y, 5_000, 9_000);
  });
  const smoothIce = ice.blurred(2);
  const firn = heights.blurred(8).values;
  heights.fill((_x, _y, cell) => lerp(heights.values[cell]!, firn[cell]! + 8, ramp(smoothIce.values[cell]!, -20, 50)));
  return smoothIce;
}
