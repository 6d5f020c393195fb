import type { CostTable } from "./cost-table";

export const ROAD: CostTable = {
  mode: "bike",
  way: {
    ...{ cycleway: 1, lane: 1, road: 1.05, street: 1.15, mainRoad: 1.4 },
    ...{ track: 1.2, path: 1.25, footway: 1.8, steps: 5, ferrata: Infinity },
  },
  roadWithOwnLane: 1.05,
  unmarked: 1.1,
  surface: { paved: 1 },
  rideable: { any: 1 },
  where: { pushing: 5, longTunnel: 1.5 },
  climb: 8,
};

export const GRAVEL: CostTable = {
  mode: "bike",
  way: {
    ...{ track: 1, cycleway: 1, path: 1.1, footway: 1.6, steps: 4, ferrata: Infinity },
    ...{ lane: 1.05, street: 1.15, road: 1.4, mainRoad: 2.2 },
  },
  roadWithOwnLane: 1.3,
  unmarked: 1.15,
  surface: { gravel: 1, paved: 1.15, unknown: 1.15 },
  rideable: { any: 1 },
  where: { pushing: 4, longTunnel: 2 },
  climb: 7,
};

export const EBIKE: CostTable = {
  ...GRAVEL,
  unmarked: 1.25,
  surface: { paved: 1, gravel: 1.15, unknown: 1.15 },
  where: { pushing: 6, longTunnel: 2 },
  climb: 4,
};

export const MTB: CostTable = {
  mode: "bike",
  way: {
    ...{ path: 1, track: 1, cycleway: 1.05, footway: 1.5, steps: 3, ferrata: Infinity },
    ...{ lane: 1.1, street: 1.2, road: 1.6, mainRoad: 2.5 },
  },
  roadWithOwnLane: 1.4,
  unmarked: 1.25,
  surface: { gravel: 1, ground: 1, unknown: 1.1, paved: 1.2, rock: 1.3 },
  rideable: { any: 1, mtb: 1, mtbDownhill: 1.1 },
  where: { pushing: 3, poorVisibility: 2, steepUngraded: 3, longTunnel: 2 },
  climb: 6,
};
