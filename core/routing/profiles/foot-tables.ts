import type { CostTable } from "./cost-table";

export const HIKE: CostTable = {
  mode: "foot",
  way: {
    ...{ path: 1, footway: 1, track: 1.05, steps: 1.1, cycleway: 1.2, ferrata: 1.4 },
    ...{ street: 1.2, lane: 1.3, road: 2, mainRoad: 3 },
  },
  roadWithOwnLane: 1.15,
  unmarked: 1.3,
  surface: { paved: 1.05, gravel: 1, ground: 1, rock: 1, ice: 1, unknown: 1 },
  grade: { T3: 1.1, T4: 1.25, T5: 1.4, T6: 1.5 },
  where: { steepUngraded: 5, poorVisibility: 2, glacier: 1.3 },
  climb: 4,
};

export const RUN: CostTable = {
  ...HIKE,
  way: { ...HIKE.way, steps: 1.5, ferrata: 2 },
  surface: { ...HIKE.surface, rock: 1.15 },
  grade: { T3: 1.2, T4: 1.45, T5: 1.8, T6: 2.2 },
};
