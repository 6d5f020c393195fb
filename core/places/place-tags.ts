import type { PlaceType } from "../contract/places";
import type { Tags } from "../map/tags";

const INN_AMENITIES = new Set(["restaurant", "cafe", "pub", "biergarten"]);
const WATER_AMENITIES = new Set(["fountain", "water_point", "watering_place"]);
const WATER_WORKS = new Set(["water_tap", "water_well"]);
const DRINKABLE = new Set(["yes", "treated"]);
const OFF_LIMITS = new Set(["no", "private"]);
const NAME_KEY = /^(name|(alt|short|official|loc|old|int)_name)(:[a-z]{2,3}(-\w+)?)?$/;

/** From 0 to 1: how likely someone who types a name means this kind of place. */
const SETTLEMENT_FAME = new Map(
  Object.entries({ city: 1, town: 0.9, village: 0.8, suburb: 0.5, hamlet: 0.6, isolated_dwelling: 0.2 }),
);
const TYPE_FAME: Partial<Record<PlaceType, number>> = { hut: 0.7, summit: 0.6, pass: 0.5, lift: 0.3, inn: 0.2 };

export function placeTypeOf(tags: Tags): PlaceType | null {
  if (tags.tourism === "alpine_hut" || isUnstaffedHut(tags)) return "hut";
  const namedType = namedTypeOf(tags);
  if (namedType && namesOf(tags).length > 0) return namedType;
  if (isDrinkingWater(tags) || tags.natural === "spring") {
    return tags.drinking_water === "no" || OFF_LIMITS.has(tags.access ?? "") ? null : "water";
  }
  return tags.tourism === "viewpoint" ? "viewpoint" : null;
}

/** The kinds that are a place only when they have a name. */
function namedTypeOf(tags: Tags): PlaceType | null {
  if (tags.natural === "peak" || tags.natural === "volcano") return "summit";
  if (tags.natural === "saddle" || tags.mountain_pass === "yes") return "pass";
  if (INN_AMENITIES.has(tags.amenity ?? "")) return "inn";
  if (SETTLEMENT_FAME.has(tags.place ?? "")) return "village";
  return tags.aerialway === "station" ? "lift" : null;
}

export function isUnstaffedHut(tags: Tags): boolean {
  return tags.tourism === "wilderness_hut" || (tags.tourism !== "alpine_hut" && tags.shelter_type === "basic_hut");
}

function isDrinkingWater(tags: Tags): boolean {
  if (tags.amenity === "drinking_water") return true;
  const isSource =
    tags.natural === "spring" || WATER_AMENITIES.has(tags.amenity ?? "") || WATER_WORKS.has(tags.man_made ?? "");
  return isSource && DRINKABLE.has(tags.drinking_water ?? "");
}

/** Also a tap whose water is mapped as untreated or to be boiled. */
export function isUntestedWater(tags: Tags): boolean {
  return !isDrinkingWater(tags) || !DRINKABLE.has(tags.drinking_water ?? "yes");
}

/** Every name in every language, the one to show first. */
export function namesOf(tags: Tags): string[] {
  const others = Object.keys(tags).filter((key) => key !== "name" && NAME_KEY.test(key));
  const names = [tags.name ?? "", ...others.flatMap((key) => tags[key]!.split(";"))];
  return [...new Set(names.map((name) => name.trim()).filter(Boolean))];
}

export function fameOf(type: PlaceType, tags: Tags): number {
  return (type === "village" ? SETTLEMENT_FAME.get(tags.place ?? "") : TYPE_FAME[type]) ?? 0;
}
