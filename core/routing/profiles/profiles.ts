import type { Profile } from "../../contract/planning";
import { EBIKE, GRAVEL, MTB, ROAD } from "./bike-tables";
import type { CostTable } from "./cost-table";
import { HIKE, RUN } from "./foot-tables";

export const COST_TABLES: Record<Profile, CostTable> = {
  hike: HIKE,
  run: RUN,
  road: ROAD,
  gravel: GRAVEL,
  ebike: EBIKE,
  mtb: MTB,
};
