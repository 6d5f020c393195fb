import { evenPoints } from "@gratweg/core/conditions/even-points";
import { GROUND_SPACING, judgeSnow } from "@gratweg/core/conditions/snow";
import type { SnowStatus } from "@gratweg/core/contract/conditions";
import type { TripSnow } from "@gratweg/core/contract/reachability";
import type { Point3 } from "@gratweg/core/geo/point";
import type { Packs } from "../../packs/packs";
import { snowPack } from "./snow-pack";

const TRIP_SNOW: Record<SnowStatus, TripSnow> = {
  snow: "snow",
  clear: "no snow",
  outdated: "snow data outdated",
  incomplete: "no snow data",
  noData: "no snow data",
};

/** The verdict that the planner gives for the same line. */
export function snowOnTrip(packs: Packs, trip: { line(): Point3[] }, now: Date): TripSnow {
  const cover = packs.find(snowPack);
  const cells = cover ? evenPoints(trip.line(), GROUND_SPACING).map((point) => cover.cellAt(point)) : [];
  return TRIP_SNOW[judgeSnow(cells, now).status];
}
