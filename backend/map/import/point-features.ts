import { readMappedHeight } from "@gratweg/core/map/mapped-height";
import type { Tags } from "@gratweg/core/map/tags";
import type { TileLayers } from "@gratweg/core/map/tile-layers";
import { isUnstaffedHut, namesOf, placeTypeOf } from "@gratweg/core/places/place-tags";
import { byTag, mapFeature, type MapFeature } from "./map-feature";

/** Summits move up from here by how far they stand out. */
const placeZoom = byTag({ hut: 10, pass: 12, summit: 14, inn: 14 } satisfies Record<TileLayers["place"], number>);

const nameClass = byTag<[kind: TileLayers["label"], minZoom: number]>({
  city: ["city", 4],
  town: ["town", 7],
  village: ["village", 9],
  suburb: ["hamlet", 12],
  hamlet: ["hamlet", 11],
  neighbourhood: ["locality", 14],
  isolated_dwelling: ["locality", 13],
  farm: ["locality", 13],
  locality: ["locality", 13],
});

/** The earlier ones win where room is short. */
const LANDMARKS: [kind: TileLayers["landmark"], minZoom: number, matches: (tags: Tags) => boolean][] = [
  ["station", 12, (tags) => (tags.railway === "station" || tags.railway === "halt") && tags.station !== "subway"],
  ["castle", 12, (tags) => tags.historic === "castle"],
  ["viewpoint", 14, (tags) => tags.tourism === "viewpoint"],
  ["church", 14, (tags) => tags.amenity === "place_of_worship" && tags.religion === "christian"],
  ["shelter", 14, (tags) => tags.amenity === "shelter" && tags.shelter_type !== "public_transport"],
  ["campsite", 13, (tags) => tags.tourism === "camp_site"],
  ["parking", 14, isTrailheadParking],
];

/** Most car parks belong to a shop or a house, and those are seldom named. */
function isTrailheadParking({ amenity, access = "yes", hiking, name }: Tags): boolean {
  return amenity === "parking" && access === "yes" && (hiking === "yes" || name !== undefined);
}

/** What an element shows as an icon or a name, whether it is mapped as a point or as an outline. */
export function pointFeature(type: "n" | "w" | "r", id: number, tags: Tags): MapFeature | undefined {
  const placeType = placeTypeOf(tags) ?? undefined;
  const zoom = placeZoom(placeType);
  if (zoom) {
    const minZoom = isUnstaffedHut(tags) ? zoom + 1 : zoom;
    return mapFeature("place", placeType as TileLayers["place"], minZoom, {
      placeId: `${type}${id}`,
      name: namesOf(tags)[0],
      ele: readMappedHeight(tags) ?? undefined,
      rank: minZoom,
    });
  }
  const named = tags.name && nameClass(tags.place);
  if (named) {
    const size = Math.log2(Math.max(1, parseInt(tags.population ?? "") || 1));
    return mapFeature("label", ...named, { name: tags.name, rank: Math.round(named[1] * 100 - size * 4) });
  }
  const rank = LANDMARKS.findIndex(([, , matches]) => matches(tags));
  const landmark = LANDMARKS[rank];
  return landmark && mapFeature("landmark", landmark[0], landmark[1], { rank });
}
