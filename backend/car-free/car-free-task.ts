import { carFreeSummits, NO_TIMETABLE, type CarFreeTrips } from "@gratweg/core/car-free/car-free-summits";
import type { Point } from "@gratweg/core/geo/point";
import type { TripQuery } from "@gratweg/core/routing/plan/trips";
import { snowOnTrip } from "../conditions/snow/trip-snow";
import { surroundingsIn } from "../places/radar-tasks";
import { timetablePack } from "../transit/timetable-pack";
import type { Task } from "../workers/task";

export const carFreeTask: Task<TripQuery & { home: Point }, CarFreeTrips> = {
  name: "car-free",
  lane: "long",
  run({ home, ...query }, packs) {
    const timetable = packs.find(timetablePack);
    if (!timetable?.stopCount) return NO_TIMETABLE;
    const region = { ...surroundingsIn(packs), timetable };
    return carFreeSummits(region, home, query, (trip) => snowOnTrip(packs, trip, query.now));
  },
};
