import type { Tags } from "@gratweg/core/map/tags";
import type { TileLayers } from "@gratweg/core/map/tile-layers";
import { isSet } from "@gratweg/core/routing/tags/values";
import { byTag, mapFeature, zoomToSpan, type MapFeature } from "./map-feature";

type Cover = TileLayers["land"] | "water";

/** An area shows, or is named, once a square of its size would be this wide. */
const VISIBLE_PIXELS = 2.6;
const NAMED_PIXELS = 16;

/** An overview shows only forest, rock, ice and water. */
const FIRST_ZOOM: Partial<Record<Cover, number>> = { builtUp: 9, scree: 10, scrub: 10, orchard: 11, wetland: 11 };

const naturalCover = byTag<Cover>({
  water: "water",
  wood: "forest",
  scrub: "scrub",
  bare_rock: "rock",
  scree: "scree",
  shingle: "scree",
  blockfield: "scree",
  glacier: "glacier",
  wetland: "wetland",
});

const landUse = byTag<Cover>({
  reservoir: "water",
  forest: "forest",
  orchard: "orchard",
  vineyard: "orchard",
  quarry: "scree",
  residential: "builtUp",
  commercial: "builtUp",
  industrial: "builtUp",
  retail: "builtUp",
});

const FLOWING_WATER = new Set(["river", "stream", "canal"]);

export function isBuilding(tags: Tags): boolean {
  return isSet(tags.building) && tags.location !== "underground";
}

export function coverOf(tags: Tags): Cover | undefined {
  return naturalCover(tags.natural) ?? landUse(tags.landuse);
}

export function areaFeature(cover: Cover, areaM2: number, lat: number): MapFeature {
  const minZoom = Math.max(FIRST_ZOOM[cover] ?? 0, zoomToSpan(Math.sqrt(areaM2), VISIBLE_PIXELS, lat));
  return cover === "water" ? mapFeature("water", cover, minZoom) : mapFeature("land", cover, minZoom);
}

/** A river's name runs along its line, so its banks get none. */
export function areaName(
  cover: Cover,
  { name, water = "" }: Tags,
  areaM2: number,
  lat: number,
): MapFeature | undefined {
  if (!name || (cover !== "water" && cover !== "glacier") || FLOWING_WATER.has(water)) return undefined;
  const minZoom = zoomToSpan(Math.sqrt(areaM2), NAMED_PIXELS, lat);
  return mapFeature("label", cover === "water" ? "lake" : cover, minZoom, { name, rank: minZoom });
}
