import { TRAILHEAD } from "../support/made-activities";
import { writeTinyRegion } from "../support/tiny-region";

const PATH = { highway: "path", sac_scale: "mountain_hiking" };

/** A trail along `madeTrack` to a summit, with a hut, a lift and a wood. An update adds a second, and raises the land. */
export function writeSmallValley({ isUpdate = false } = {}) {
  return writeTinyRegion({
    origin: TRAILHEAD,
    arcSeconds: 3,
    height: (east, north) => (isUpdate ? 1650 : 1600) + (east + north) / 7,
    nodes: {
      start: [0, 0],
      bend: [600, 0, { tourism: "alpine_hut", name: "Eckhütte", opening_hours: "Mo-Su 08:00-17:00" }],
      top: [600, 800, { natural: "peak", name: "Stillspitze", ele: "1800" }],
      corner: [100, 200],
      east: [400, 200],
      north: [400, 500],
      station: [-300, 700],
      knoll: [-500, -300, isUpdate ? { natural: "peak", name: "Aalkopf" } : undefined],
    },
    ways: [
      { nodes: ["start", "bend", "top"], tags: PATH, key: "trail" },
      { nodes: ["start", "station"], tags: { aerialway: "cable_car", name: "Stillbahn" } },
      { nodes: ["corner", "east", "north", "corner"], key: "edge" },
      ...(isUpdate ? [{ nodes: ["knoll", [-900, -300]], tags: PATH }] : []),
    ],
    relations: [
      { members: [{ way: "edge", role: "outer" }], tags: { type: "multipolygon", landuse: "forest" } },
      { members: [{ way: "trail" }], tags: { type: "route", route: "hiking", ref: "7" } },
    ],
  });
}
