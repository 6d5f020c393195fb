import { randomFor } from "../chance";
import { distance, SHEET_HEIGHT_M, SHEET_WIDTH_M, type Spot } from "../sheet";
import type { Land } from "../terrain/land";
import type { Network } from "./network";
import { isBuildable } from "./streets";
import { STREET } from "./way";

const FARM_TRIES = 2_200;
const HIGHEST_FARM_M = 1_600;
const SHORTEST_LANE_M = 110;

/** Scatters farms over gentle ground, each at the end of a lane, and gives their yards. */
export function growFarmLanes(network: Network, land: Land): Spot[] {
  const random = randomFor("farms");
  const yards: Spot[] = [];
  for (let attempt = 0; attempt < FARM_TRIES; attempt++) {
    const yard = { x: random(100, SHEET_WIDTH_M - 100), y: random(100, SHEET_HEIGHT_M - 100) };
    if (land.heights.at(yard.x, yard.y) > HIGHEST_FARM_M || !isBuildable(land, [yard])) continue;
    const start = network.findJoin(yard, STREET);
    if (!start || distance(start, yard) < SHORTEST_LANE_M || !isBuildable(land, [start, yard])) continue;
    network.add({ build: STREET, course: [start, yard], tags: { highway: "track", tracktype: "grade2" } });
    yards.push(yard);
  }
  return yards;
}
