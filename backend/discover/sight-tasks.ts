import { gzipSync } from "node:zlib";
import type { Circle, SunSpot } from "@gratweg/core/contract/discover";
import type { SunSpell } from "@gratweg/core/contract/panorama";
import { sunnyPlacesIn, sunSpotsNear, type Walker } from "@gratweg/core/discover/sun-spots";
import type { Point } from "@gratweg/core/geo/point";
import { eyeAt, type Landscape } from "@gratweg/core/terrain/eye";
import { panoramaFrom } from "@gratweg/core/terrain/panorama";
import { sunSpellsOn } from "@gratweg/core/terrain/sun-times";
import { terrainPack } from "../map/terrain-pack";
import type { Packs } from "../packs/packs";
import { placesPack } from "../places/places-pack";
import { graphPack } from "../routing/graph-pack";
import type { Task } from "../workers/task";

const QUICK_GZIP = { level: 4 };

/** Gives the answer's bytes, so that the request thread neither copies nor writes its many numbers. */
export const panoramaTask: Task<{ point: Point; gzip: boolean }, string | Uint8Array> = {
  name: "panorama",
  lane: "long",
  run({ point, gzip }, packs) {
    const json = JSON.stringify(panoramaFrom(landscapeIn(packs), point));
    return gzip ? gzipSync(json, QUICK_GZIP) : json;
  },
};

export const sunTimesTask: Task<{ point: Point; day: Date }, SunSpell[]> = {
  name: "sun-times",
  run: ({ point, day }, packs) => sunSpellsOn(packs.require(terrainPack), eyeAt(landscapeIn(packs), point), day),
};

export const sunSpotsTask: Task<Walker & { from: Point }, SunSpot[]> = {
  name: "sun-spots",
  lane: "long",
  run: ({ from, ...walker }, packs) => sunSpotsNear(landscapeIn(packs), packs.require(graphPack), from, walker),
};

export const sunnyPlacesTask: Task<{ view: Circle; day: Date }, ReturnType<typeof sunnyPlacesIn>> = {
  name: "sunny-places",
  lane: "long",
  run: ({ view, day }, packs) => sunnyPlacesIn(landscapeIn(packs), view, day),
};

export const sightTasks = [panoramaTask, sunTimesTask, sunSpotsTask, sunnyPlacesTask];

function landscapeIn(packs: Packs): Landscape {
  return { terrain: packs.require(terrainPack), places: packs.require(placesPack) };
}
