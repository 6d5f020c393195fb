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

/** Profiles with like costs share their landmarks, of which each takes four bytes per junction. */
export const LANDMARK_SETS: { profiles: Profile[]; count: number }[] = [
  { profiles: ["hike", "run"], count: 12 },
  { profiles: ["road"], count: 8 },
  { profiles: ["gravel", "ebike"], count: 6 },
  { profiles: ["mtb"], count: 6 },
];
