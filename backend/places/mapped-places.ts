import { findIndexed } from "./find-indexed";
import { loadPlaces } from "./load-places";
import { placeNamesPack } from "./place-names-pack";
import type { PlaceSource } from "./place-source";
import { placesPack } from "./places-pack";

export const mappedPlaces: PlaceSource = {
  find({ packs }, query) {
    const places = packs.find(placesPack);
    return places ? findIndexed(places, packs.require(placeNamesPack), query) : [];
  },
  load: ({ db }, ids) => loadPlaces(db, ids),
};
