import { planeDistanceM } from "@gratweg/core/geo/plane";
import { isHutOrInn } from "@gratweg/core/places/place-kinds";
import { buildPlaceIndex, PlaceIndex } from "@gratweg/core/places/place-index";
import { foldName } from "@gratweg/core/places/search/fold";
import type { PlaceRow, PlaceTables } from "../place-repository";
import type { MappedPlace } from "./read-place";

const TWIN_WITHIN_M = 60;
const VILLAGE_TWIN_WITHIN_M = 1_000;

export interface MergedPlaces {
  places: MappedPlace[];
  twins: PlaceTables["placeTwins"][];
}

/** One place is often mapped twice: as point and outline, or as hut and restaurant. Each may hold facts of its own. */
export function mergeTwins(mapped: MappedPlace[]): MergedPlaces {
  // Of twins the first is kept: the hut, and then the point.
  const ordered = mapped.toSorted((a, b) => Number(b.row.type === "hut") - Number(a.row.type === "hut"));
  const index = new PlaceIndex(buildPlaceIndex(ordered.map(({ row }) => row)));
  const placeIdOfTwin = new Map<string, string>();
  ordered.forEach(({ row }, position) => {
    if (!row.name || placeIdOfTwin.has(row.id)) return;
    for (const near of index.indexesNear(row, row.type === "village" ? VILLAGE_TWIN_WITHIN_M : TWIN_WITHIN_M)) {
      const other = ordered[near]!.row;
      if (near <= position || placeIdOfTwin.has(other.id) || !areTwins(row, other)) continue;
      placeIdOfTwin.set(other.id, row.id);
      const missing = Object.entries(other).filter(([field]) => row[field as keyof PlaceRow] === null);
      Object.assign(row, Object.fromEntries(missing));
    }
  });
  return {
    places: ordered.filter(({ row }) => !placeIdOfTwin.has(row.id)),
    twins: [...placeIdOfTwin].map(([id, placeId]) => ({ id, placeId })),
  };
}

function areTwins(one: PlaceRow, other: PlaceRow): boolean {
  const isSameKind = one.type === other.type || (isHutOrInn(one.type) && isHutOrInn(other.type));
  // A winter room often bears its hut's name, and two hamlets may share one.
  const isOutlineOrBeside = !other.id.startsWith("n") || planeDistanceM(one, other) <= TWIN_WITHIN_M;
  return (
    isSameKind && one.unstaffed === other.unstaffed && isOutlineOrBeside && foldName(one.name) === foldName(other.name)
  );
}
