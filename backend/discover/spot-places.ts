import { photoSpotSchema, type PhotoSpot } from "@gratweg/core/contract/discover";
import type { Place } from "@gratweg/core/contract/places";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import { foldName } from "@gratweg/core/places/search/fold";
import { groundHeight } from "@gratweg/core/terrain/terrain";
import type { ServerContext } from "../context";
import { terrainPack } from "../map/terrain-pack";
import { describeFromFacts } from "../places/describe-place";
import { loadPlaces } from "../places/load-places";
import type { PlaceSource } from "../places/place-source";
import { localityAt } from "./locality";
import { selectSpots, visibleSpots } from "./photo-spot-repository";
import { sunSpotsTask } from "./sight-tasks";

const isNamed = (name: string, text = ""): boolean => foldName(name).includes(foldName(text));

/** Listed only when asked for by type: anyone can name a spot, and none should pass for a hut in the search. */
export const photoSpotPlaces: PlaceSource = {
  async find(context, { type, text, near, radiusM, limit }) {
    if (type !== "photospot") return [];
    const { items } = await visibleSpots(context, null, near && radiusM ? { ...near, radiusM } : undefined);
    const named = items.filter(({ name }) => isNamed(name, text)).slice(0, limit);
    return named.map((spot) => ({ id: spot.id, rank: near ? planeDistanceM(near, spot) : 0 }));
  },
  async load(context, ids) {
    const spotIds = ids.filter((id) => photoSpotSchema.shape.id.safeParse(id).success);
    if (spotIds.length === 0) return [];
    const spots = await selectSpots(context, null, (row) => row("id", "in", spotIds).and("state", "!=", "hidden"));
    return spots.map((spot) => placeOfSpot(context, spot));
  },
};

/** Today's, within an hour's walk of the point at the default pace. */
export const sunSpotPlaces: PlaceSource = {
  async find({ workers, services }, { type, text, near, radiusM = Infinity }) {
    if (type !== "sunspot" || !near) return [];
    return (await workers.run(sunSpotsTask, { from: near, now: services.clock.now() }))
      .filter(({ place }) => isNamed(place.name, text))
      .map(({ place }) => ({ id: place.id, rank: planeDistanceM(near, place) }))
      .filter(({ rank }) => rank <= radiusM);
  },
  load: async ({ db }, ids) => (await loadPlaces(db, ids)).map((place) => ({ ...place, type: "sunspot" })),
};

function placeOfSpot({ packs }: ServerContext, { id, name, description, lat, lon }: PhotoSpot): Place {
  const facts = {
    ...{ id, type: "photospot" as const, name, lat, lon, locality: localityAt(packs, { lat, lon }) },
    ele: groundHeight(packs.find(terrainPack), { lat, lon }),
    ...{ grade: null, gradeIsMinimum: false, untested: false, unstaffed: false, isSample: false },
    ...{ beds: null, phone: null, email: null, website: null, openingHours: null, statusOverride: null },
  };
  return {
    ...facts,
    description: description || describeFromFacts(facts),
    descriptionSource: description ? "map" : "facts",
  };
}
