import type { TripSnow } from "@gratweg/core/contract/reachability";
import type { Point } from "@gratweg/core/geo/point";
import { reachableSummits, type SummitTrip } from "@gratweg/core/places/reachability";
import type { TripQuery } from "@gratweg/core/routing/plan/trips";
import { surroundingsIn } from "../places/radar-tasks";
import type { Task } from "../workers/task";

export const reachabilityTask: Task<TripQuery & { from: Point }, SummitTrip[]> = {
  name: "reachability",
  run({ from, ...query }, packs) {
    const snowOn = (): TripSnow => "no snow data";
    return reachableSummits(surroundingsIn(packs), from, query, snowOn);
  },
};
