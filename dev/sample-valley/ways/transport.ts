import { LIFT_STATIONS, RAILWAY_STATIONS } from "../landmarks/stops";
import { densify, roundCorners } from "../lines";
import type { Spot } from "../sheet";
import type { Way } from "./way";

const { obersarn, sarnbruck, untersarn } = RAILWAY_STATIONS;
const { cableCarBottom, cableCarTop, chairBottom, chairTop } = LIFT_STATIONS;
const STRAIGHT_AT_STATION_M = 700;

/** It leaves and reaches each station due east, so that its sections join without a kink. */
function railSection(from: Spot, to: Spot): Way {
  const leaving = { x: from.x + STRAIGHT_AT_STATION_M, y: from.y };
  const arriving = { x: to.x - STRAIGHT_AT_STATION_M, y: to.y };
  return {
    line: densify(roundCorners([from, leaving, arriving, to], 4), 25),
    tags: { railway: "rail", name: "Sarnachbahn", usage: "main", gauge: "1435", electrified: "contact_line" },
  };
}

export const RAILWAY: Way[] = [
  railSection({ x: 0, y: 17_950 }, obersarn),
  railSection(obersarn, sarnbruck),
  railSection(sarnbruck, untersarn),
  railSection(untersarn, { x: 15_000, y: 18_100 }),
];

export const LIFTS: Way[] = [
  {
    line: [cableCarBottom, cableCarTop],
    tags: { aerialway: "cable_car", name: "Sonnwartbahn", "aerialway:duration": "7", opening_hours: "08:30-16:30" },
  },
  {
    line: densify([chairBottom, chairTop], 120),
    tags: { aerialway: "chair_lift", name: "Gipfellift", "aerialway:duration": "6", opening_hours: "09:00-16:00" },
  },
];
