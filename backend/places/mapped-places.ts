import { planeDistanceM } from "@gratweg/core/geo/plane";
import { searchNames } from "@gratweg/core/places/search/search-names";
import { loadPlaces } from "./load-places";
import { placeNamesPack } from "./place-names-pack";
import type { PlaceHit, PlaceSource } from "./place-source";
import { placesPack } from "./places-pack";

export const mappedPlaces: PlaceSource = {
  find({ packs }, { text, type, near, radiusM, limit }) {
    const places = packs.find(placesPack);
    if (!places) return [];
    const distanceM = (index: number): number => (near ? planeDistanceM(near, places.pointAt(index)) : 0);
    const accept = (index: number): boolean =>
      (!type || places.typeAt(index) === type) && (!radiusM || distanceM(index) <= radiusM);
    const hit = (index: number, rank: number): PlaceHit => ({ id: places.idAt(index), rank });

    if (text) {
      const found = searchNames(packs.require(placeNamesPack), { text, near, limit, accept });
      return found.map(({ entry, score }) => hit(entry, score));
    }
    if (near && radiusM) {
      const found = places.indexesNear(near, radiusM, { types: type && [type], limit });
      return found.map((index) => hit(index, distanceM(index)));
    }
    const hits: PlaceHit[] = [];
    for (let index = 0; index < places.count && hits.length < limit; index++) {
      if (accept(index)) hits.push(hit(index, 0));
    }
    return hits;
  },
  load: ({ db }, ids) => loadPlaces(db, ids),
};
