import type { BoundsQuery } from "@gratweg/core/contract/common";
import { MAX_MARKERS, type PlaceSummary, type PlaceType } from "@gratweg/core/contract/places";
import { centreOf, type Bounds } from "@gratweg/core/geo/bounds";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import type { PlaceIndex } from "@gratweg/core/places/place-index";
import { timetablePack } from "../transit/timetable-pack";
import type { Task } from "../workers/task";
import { placesPack } from "./places-pack";

/** Distances in the plane are rough across a continent. */
const CORNER_SLACK = 1.2;

export const placeMarkersTask: Task<BoundsQuery & { type: PlaceType }, ReturnType<typeof markersIn>> = {
  name: "place-markers",
  run({ type, west, south, east, north }, packs) {
    const places = type === "stop" ? packs.require(timetablePack).stations : packs.require(placesPack);
    return markersIn(places, [west, south, east, north], type);
  },
};

export function markersIn(
  places: PlaceIndex,
  bounds: Bounds,
  type: PlaceType,
): { items: PlaceSummary[]; total: number } {
  const [west, south, , north] = bounds;
  const centre = centreOf(bounds);
  const radiusM = CORNER_SLACK * Math.max(...[south, north].map((lat) => planeDistanceM(centre, { lat, lon: west })));
  const items = places.near(centre, radiusM, { types: [type], within: bounds, limit: MAX_MARKERS });
  return { items, total: items.length < MAX_MARKERS ? items.length : places.countWithin(bounds, type) };
}
