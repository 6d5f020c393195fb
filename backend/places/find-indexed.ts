import { planeDistanceM } from "@gratweg/core/geo/plane";
import type { PlaceIndex } from "@gratweg/core/places/place-index";
import type { NameIndex } from "@gratweg/core/places/search/name-index";
import { searchNames } from "@gratweg/core/places/search/search-names";
import type { PlaceHit, PlaceQuery } from "./place-source";

/** The names' entries are in the order of the places. */
export function findIndexed(
  places: PlaceIndex,
  names: NameIndex,
  { text, type, near, radiusM, limit }: PlaceQuery,
): PlaceHit[] {
  const distanceM = (index: number): number => (near ? planeDistanceM(near, places.pointAt(index)) : 0);
  const accept = (index: number): boolean =>
    (!type || places.typeAt(index) === type) && (!radiusM || distanceM(index) <= radiusM);
  const hit = (index: number, rank: number): PlaceHit => ({ id: places.idAt(index), rank });

  if (text) {
    const found = searchNames(names, { text, near, limit, accept });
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
}
