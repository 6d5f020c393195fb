import type { Point } from "@gratweg/core/geo/point";
import { reachableSummits, type SummitTrip } from "@gratweg/core/places/reachability";
import type { TripQuery } from "@gratweg/core/routing/plan/trips";
import { snowOnTrip } from "../conditions/snow/trip-snow";
import { surroundingsIn } from "../places/radar-tasks";
import type { Task } from "../workers/task";

export const reachabilityTask: Task<TripQuery & { from: Point }, SummitTrip[]> = {
  name: "reachability",
  lane: "long",
  run({ from, ...query }, packs) {
    return reachableSummits(surroundingsIn(packs), from, query, (trip) => snowOnTrip(packs, trip, query.now));
  },
};
