import type { LineTravel, Travel } from "@gratweg/core/contract/places";
import type { Point } from "@gratweg/core/geo/point";
import {
  hutsAndWaterAlong,
  hutsNear,
  type FoundAlong,
  type Reached,
  type Surroundings,
} from "@gratweg/core/places/radar";
import type { Packs } from "../packs/packs";
import { graphPack } from "../routing/graph-pack";
import type { Task } from "../workers/task";
import { placesPack } from "./places-pack";

export const hutsNearTask: Task<Travel & { from: Point; now: Date }, Reached[]> = {
  name: "huts-near",
  run: ({ from, ...travel }, packs) => hutsNear(surroundingsIn(packs), from, travel),
};

export const placesAlongTask: Task<LineTravel & { now: Date }, FoundAlong> = {
  name: "places-along",
  run: ({ geometry, rides, ...travel }, packs) => hutsAndWaterAlong(surroundingsIn(packs), geometry, travel, rides),
};

export function surroundingsIn(packs: Packs): Surroundings {
  return { places: packs.require(placesPack), graph: packs.require(graphPack) };
}
