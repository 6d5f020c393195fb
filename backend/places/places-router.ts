import { findPlacesAlong, getPlace, listPlaceMarkers, listPlaces, scanRadar } from "@gratweg/core/contract/places";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { withSettingsOf } from "../routing/routing-service";
import { findPlace, findPlaces } from "./find-places";
import { placeMarkersTask } from "./place-markers";
import { placesAlong, radarNear } from "./radar-service";

export function placesRouter(context: ServerContext): Handler[] {
  const { workers, services } = context;
  return [
    handle(listPlaces, ({ input }) => findPlaces(context, input)),
    handle(getPlace, ({ input: { id, at } }) => findPlace(context, id, new Date(at ?? services.clock.now()))),
    handle(listPlaceMarkers, ({ input, response }) => workers.run(placeMarkersTask, input, { caller: response })),
    handle(scanRadar, async ({ input, user, response }) => ({
      items: await radarNear(context, withSettingsOf(user, input), response),
    })),
    handle(findPlacesAlong, ({ input, user, response }) => placesAlong(context, withSettingsOf(user, input), response)),
  ];
}
