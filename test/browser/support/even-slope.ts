import { at, writeTinyRegion, type TinyRegion } from "../../support/tiny-region";
import { test as base } from "./fixtures";
import { mapLink } from "./map";

const T2_PATH = { highway: "path", sac_scale: "mountain_hiking", surface: "ground" };
const STREET = { highway: "residential", surface: "asphalt" };

/** It rises 10 % to the east, so every figure can be worked out by hand. */
const EVEN_SLOPE: TinyRegion = {
  height: (eastM) => 1000 + eastM / 10,
  arcSeconds: 3,
  nodes: {
    rampFoot: [0, 0],
    rampTop: [8000, 0],
    trailhead: [1000, 2000],
    bend: [1000, 5000],
    saddle: [5000, 5000],
    farCorner: [7000, 2000],
    crag: [7000, 5000],
    westEnd: [0, 1000],
    westEdge: [3000, 1000],
    eastEdge: [5000, 1000],
    square: [5300, 1000],
    eastEnd: [8000, 1000],
  },
  ways: [
    { nodes: ["rampFoot", "rampTop"], tags: T2_PATH },
    { nodes: ["trailhead", "bend", "saddle"], tags: T2_PATH, key: "marked" },
    { nodes: ["trailhead", "farCorner", "saddle"], tags: { highway: "path" } },
    { nodes: ["saddle", "crag"], tags: { highway: "path", sac_scale: "alpine_hiking" } },
    { nodes: ["westEnd", "westEdge"], tags: STREET },
    { nodes: ["westEdge", "eastEdge"], tags: { highway: "track", surface: "compacted", bicycle: "yes" } },
    { nodes: ["eastEdge", "square"], tags: { ...STREET, bicycle: "dismount" } },
    { nodes: ["square", "eastEnd"], tags: STREET },
  ],
  relations: [{ members: [{ way: "marked" }], tags: { type: "route", route: "hiking" } }],
};

export const SPOTS = Object.fromEntries(
  Object.entries(EVEN_SLOPE.nodes).map(([name, [eastM, northM]]) => [name, at(eastM, northM)]),
);

/** Shows every way between the map's controls and the planner's sheet. */
export const WHOLE_SLOPE = mapLink(at(4000, -1500), 10.9);

/** Runs against the real server with this region in place of the sample valley. */
export const test = base.extend({
  region: [async ({}, use) => use(await writeTinyRegion(EVEN_SLOPE)), { scope: "worker" }],
});
