import { getPlace, listPlaceMarkers, listPlaces } from "@gratweg/core/contract/places";
import { notFound } from "@gratweg/core/contract/refusal";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { findPlaces } from "./find-places";
import { loadPlaceDetails } from "./load-places";
import { markersIn } from "./place-markers";
import { resolvePlaceIds } from "./place-repository";
import { placesPack } from "./places-pack";

export function placesRouter(context: ServerContext): Handler[] {
  const { db, packs, services } = context;
  return [
    handle(listPlaces, ({ input }) => findPlaces(context, input)),
    handle(listPlaceMarkers, ({ input: { type, west, south, east, north } }) =>
      markersIn(packs.require(placesPack), [west, south, east, north], type),
    ),
    handle(getPlace, async ({ input: { id, at } }) => {
      const placeIds = await resolvePlaceIds(db, [id]);
      const [place] = await loadPlaceDetails(db, [...placeIds.values()], at ? new Date(at) : services.clock.now());
      if (!place) throw notFound("place");
      return place;
    }),
  ];
}
