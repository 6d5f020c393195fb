import type { LineTravel, PlaceDetail, PlacesAlong, RadarEntry, Travel } from "@gratweg/core/contract/places";
import { MAX_ROUTE_KM } from "@gratweg/core/contract/planning";
import { Refusal } from "@gratweg/core/contract/refusal";
import { distancesAlong } from "@gratweg/core/geo/line";
import type { Point } from "@gratweg/core/geo/point";
import type { PlaceIndex } from "@gratweg/core/places/place-index";
import { reachInTime } from "@gratweg/core/places/reach-in-time";
import type { ServerContext } from "../context";
import type { Db } from "../db/database";
import type { Caller } from "../workers/callers";
import { loadPlaceDetails } from "./load-places";
import { placesPack } from "./places-pack";
import { hutsNearTask, placesAlongTask } from "./radar-tasks";

/** The limit on routes is as the crow flies, and trails wind. */
const MAX_LINE_KM = 3 * MAX_ROUTE_KM;

export async function radarNear(
  { db, packs, workers, services }: ServerContext,
  request: Travel & { from: Point },
  caller: Caller,
): Promise<RadarEntry[]> {
  const now = services.clock.now();
  const start = new Date(request.startAt ?? now);
  const places = packs.require(placesPack);
  const reached = await workers.run(hutsNearTask, { ...request, now }, { caller });
  return (await withDetails(db, places, reached, start)).map(({ place, access }) => ({
    place,
    access,
    verdict: access && place.opening ? reachInTime(place.opening, start, access.durationMin).verdict : "unknown",
  }));
}

export async function placesAlong(
  { db, packs, workers, services }: ServerContext,
  request: LineTravel,
  caller: Caller,
): Promise<PlacesAlong> {
  if (distancesAlong(request.geometry).at(-1)! > MAX_LINE_KM * 1000) {
    throw new Refusal(422, "line_too_long", `The line is longer than ${MAX_LINE_KM} km.`);
  }
  const now = services.clock.now();
  const start = new Date(request.startAt ?? now);
  const places = packs.require(placesPack);
  const found = await workers.run(placesAlongTask, { ...request, now }, { caller });
  const [huts, water] = await Promise.all([
    withDetails(db, places, found.huts, start),
    withDetails(db, places, found.water, start),
  ]);
  return {
    huts: huts.map(({ place, passesM, offLineM, access }) => ({ place, passesM, offLineM, access })),
    water: water.map(({ place, passesM, offLineM }) => ({ place, passesM, offLineM })),
    longestDry: found.longestDry,
  };
}

async function withDetails<Found extends { index: number }>(
  db: Db,
  places: PlaceIndex,
  found: Found[],
  at: Date,
): Promise<(Found & { place: PlaceDetail })[]> {
  const byId = new Map(found.map((entry) => [places.idAt(entry.index), entry]));
  return (await loadPlaceDetails(db, [...byId.keys()], at)).map((place) => ({ ...byId.get(place.id)!, place }));
}
