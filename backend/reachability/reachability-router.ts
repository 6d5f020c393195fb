import { findReachable } from "@gratweg/core/contract/reachability";
import { returnTimer } from "@gratweg/core/places/return-time";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { loadPlaces } from "../places/load-places";
import { withSettingsOf } from "../routing/routing-service";
import { reachabilityTask } from "./reachability-task";

export function reachabilityRouter({ db, workers, services }: ServerContext): Handler[] {
  return [
    handle(findReachable, async ({ input, user, response }) => {
      const { lat, lon, hours, ...travel } = withSettingsOf(user, input);
      const [from, now] = [{ lat, lon }, services.clock.now()];
      const trips = await workers.run(
        reachabilityTask,
        { ...travel, from, now, budgetMin: hours * 60 },
        { caller: response },
      );
      const tripByPlace = new Map(trips.map(({ placeId, ...trip }) => [placeId, trip]));
      const returnAfter = returnTimer(from, new Date(travel.startAt ?? now));
      const items = (await loadPlaces(db, [...tripByPlace.keys()])).map((place) => {
        const trip = tripByPlace.get(place.id)!;
        const { returnAt, afterDusk } = returnAfter(trip.durationMin);
        return { place, ...trip, returnAt: returnAt.toISOString(), afterDusk };
      });
      return { items };
    }),
  ];
}
