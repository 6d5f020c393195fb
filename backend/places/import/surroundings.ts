import { approachFinder } from "@gratweg/core/places/approach";
import { buildPlaceIndex, PlaceIndex } from "@gratweg/core/places/place-index";
import { isDestination, isHutOrInn } from "@gratweg/core/places/place-kinds";
import { fameOf } from "@gratweg/core/places/place-tags";
import type { Graph } from "@gratweg/core/routing/graph/graph";
import type { Terrain } from "@gratweg/core/terrain/terrain";
import { iso1A2Code } from "@rapideditor/country-coder";
import type { MappedPlace } from "./read-place";

const LOCALITY_WITHIN_M = 12_000;
const LOCALITY_FAME = fameOf("village", { place: "village" });

/** Fills in each place's approach, its nearest village, its height where none is mapped, and its country. */
export function addSurroundings(places: MappedPlace[], terrain: Terrain, graph: Graph): void {
  const approachOf = approachFinder(graph);
  const isLocality = ({ row, fame }: MappedPlace): boolean => row.type === "village" && fame >= LOCALITY_FAME;
  const localities = new PlaceIndex(buildPlaceIndex(places.filter(isLocality).map(({ row }) => row)));
  for (const place of places) {
    const { row } = place;
    if (isDestination(row.type)) Object.assign(row, approachOf(row));
    if (!isLocality(place)) row.locality = localities.near(row, LOCALITY_WITHIN_M, { limit: 1 })[0]?.name ?? null;
    if (isHutOrInn(row.type) || row.openingHours) row.country = iso1A2Code([row.lon, row.lat]);
    const ele = row.ele ?? Math.round(terrain.heightAt(row.lat, row.lon));
    row.ele = Number.isNaN(ele) ? null : ele;
  }
}
