import { MAX_MARKERS, type PlaceSummary, type PlaceType } from "@gratweg/core/contract/places";
import { centreOf, type Bounds } from "@gratweg/core/geo/bounds";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import type { PlaceIndex } from "@gratweg/core/places/place-index";

export function markersIn(
  places: PlaceIndex,
  bounds: Bounds,
  type: PlaceType,
): { items: PlaceSummary[]; total: number } {
  const indexes = places.indexesWithin(bounds, [type]);
  const centre = centreOf(bounds);
  const distancesM = new Float64Array(indexes.map((index) => planeDistanceM(centre, places.pointAt(index))));
  const beyondM = distancesM.toSorted()[MAX_MARKERS] ?? Infinity;
  const nearest = indexes.filter((_, position) => distancesM[position]! < beyondM);
  return { items: nearest.map((index) => places.at(index)), total: indexes.length };
}
