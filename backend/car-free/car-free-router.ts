import { findCarFree } from "@gratweg/core/contract/car-free";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { loadPlaces } from "../places/load-places";
import { withSettingsOf } from "../routing/routing-service";
import { carFreeTask } from "./car-free-task";

export function carFreeRouter({ db, workers, services }: ServerContext): Handler[] {
  return [
    handle(findCarFree, async ({ input, user, response }) => {
      const { lat, lon, hours, ...travel } = withSettingsOf(user, input);
      const query = { ...travel, home: { lat, lon }, now: services.clock.now(), budgetMin: hours * 60 };
      const { items, ...day } = await workers.run(carFreeTask, query, { caller: response });
      const outings = new Map(items.map(({ placeId, ...outing }) => [placeId, outing]));
      const places = await loadPlaces(db, [...outings.keys()]);
      return { ...day, items: places.map((place) => ({ place, ...outings.get(place.id)! })) };
    }),
  ];
}
