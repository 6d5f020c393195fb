import { ramp } from "../chance";
import type { Spot } from "../sheet";
import type { Grid } from "./grid";

/** A shallower hollow is level ground. */
export const LAKE_DEPTH_M = 2;
const TARN_DEPTH_M = 45;

/** Each lies in a hollow of the terrain. A tarn's is dug for it. */
export const LAKES: (Spot & { name: string; digRadiusM?: number })[] = [
  { name: "Valdruner See", x: 8_000, y: 9_900 },
  { name: "Klammweiher", x: 8_480, y: 14_750 },
  { name: "Spiegellacke", x: 4_450, y: 9_600, digRadiusM: 260 },
  { name: "Sulzeinsee", x: 2_750, y: 4_500, digRadiusM: 260 },
  { name: "Malfinsee", x: 11_750, y: 4_250, digRadiusM: 300 },
  { name: "Zirmlacke", x: 13_350, y: 13_600, digRadiusM: 220 },
];

export function digTarns(heights: Grid): void {
  for (const { digRadiusM, ...lake } of LAKES) {
    if (!digRadiusM) continue;
    heights.forEachNear(lake, digRadiusM, (cell, distanceM) => {
      heights.values[cell]! -= TARN_DEPTH_M * ramp(distanceM, digRadiusM, 0);
    });
  }
}
