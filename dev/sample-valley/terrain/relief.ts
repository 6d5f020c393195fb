import { lerp } from "@gratweg/core/math/interpolate";
import { noiseFor, ramp } from "../chance";
import { erode } from "./erosion";
import { Grid } from "./grid";
import { crestHeight, layValleyFloors, type Floor } from "./valley-floors";

export const CELL_M = 25;
const VALLEY_REACH_M = 2_400;
/** Within this of the crest, slopes ease off, so that summits stay near it. */
const SUMMIT_ZONE_M = 600;
/** A floor falls this much towards its river. */
const FLOOR_CROSSFALL = 0.025;

/** Cuts the valleys out of a block, which leaves ridges and horns between them, then roughens and erodes it. */
export function shapeRelief(): Grid {
  const carved = carveValleys(layValleyFloors());
  const steepness = carved.slopes().blurred(4);
  const [warpX, warpY] = [noiseFor("warp east", 1_300, 3), noiseFor("warp north", 1_300, 3)];
  const [spurs, ribs] = [noiseFor("spurs", 1_500), noiseFor("ribs", 620)];
  const [knolls, crags] = [noiseFor("knolls", 380), noiseFor("crags", 240, 2)];

  const coarse = new Grid(carved.cellM).fill((x, y, cell) => {
    const rough = ramp(steepness.values[cell]!, 0.1, 0.7);
    const ele = carved.at(x + 90 * rough * warpX(x, y), y + 90 * rough * warpY(x, y));
    const ridgesM = 160 * (0.4 - Math.abs(spurs(x, y))) + 45 * (0.4 - Math.abs(ribs(x, y)));
    return easeTowardsCrest(ele, y) + rough * ridgesM;
  });
  erode(coarse, { rounds: 12, strength: 0.028 });

  const fine = new Grid(CELL_M).fill((x, y) => {
    const [knoll, crag] = [knolls(x, y), crags(x, y)];
    const ele = coarse.at(x + 16 * knoll, y + 8 * crag);
    const cragsM = ramp(steepness.at(x, y), 0.2, 0.9) * lerp(1, 10, ramp(ele, 1_900, 2_800));
    return ele + 0.8 * knoll + cragsM * crag;
  });
  erode(fine, { rounds: 3, strength: 0.035 });
  return fine;
}

function easeTowardsCrest(ele: number, y: number): number {
  const intoZoneM = Math.max(0, ele - crestHeight(y) + SUMMIT_ZONE_M);
  return ele - intoZoneM + 2 * SUMMIT_ZONE_M * Math.log1p(intoZoneM / (2 * SUMMIT_ZONE_M));
}

function carveValleys(floors: Floor[]): Grid {
  const block = new Grid(2 * CELL_M).fill((_x, y) => crestHeight(y) + 2 * SUMMIT_ZONE_M);
  const { values } = block;
  for (const floor of floors) {
    const { ele, floorM, hollow } = floor;
    // The cross-section is a hyperbola: rounded over `bendM`, then a wall of even slope.
    const bendM = lerp(40 + floorM / 2, 620, hollow);
    const wallSlope = lerp(0.68, 1.25, hollow);
    block.forEachNear(floor, VALLEY_REACH_M + floorM, (cell, distanceM) => {
      const outM = Math.max(0, distanceM - floorM);
      const wall = ele + FLOOR_CROSSFALL * distanceM + wallSlope * (Math.sqrt(outM * outM + bendM * bendM) - bendM);
      if (wall < values[cell]!) values[cell] = wall;
    });
  }
  return block;
}
