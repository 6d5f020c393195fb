import { findPlacesAlong, getPlace, listPlaceMarkers, listPlaces, scanRadar } from "@gratweg/core/contract/places";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { withSettingsOf } from "../routing/routing-service";
import { timetablePack } from "../transit/timetable-pack";
import { findPlace, findPlaces } from "./find-places";
import { markersIn } from "./place-markers";
import { placesPack } from "./places-pack";
import { placesAlong, radarNear } from "./radar-service";

export function placesRouter(context: ServerContext): Handler[] {
  const { packs, services } = context;
  return [
    handle(listPlaces, ({ input }) => findPlaces(context, input)),
    handle(getPlace, ({ input: { id, at } }) => findPlace(context, id, new Date(at ?? services.clock.now()))),
    handle(listPlaceMarkers, ({ input: { type, west, south, east, north } }) =>
      markersIn(
        type === "stop" ? packs.require(timetablePack).stations : packs.require(placesPack),
        [west, south, east, north],
        type,
      ),
    ),
    handle(scanRadar, async ({ input, user, response }) => ({
      items: await radarNear(context, withSettingsOf(user, input), response),
    })),
    handle(findPlacesAlong, ({ input, user, response }) => placesAlong(context, withSettingsOf(user, input), response)),
  ];
}
