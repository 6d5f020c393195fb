import type { Point } from "@gratweg/core/geo/point";
import { roundTo } from "@gratweg/core/math/round";
import { terrainPack } from "../map/terrain-pack";
import type { Task } from "../workers/task";

/** A task, because scattered points can each load a terrain tile. */
export const heightsTask: Task<Point[], (number | null)[]> = {
  name: "heights",
  run(points, packs) {
    const terrain = packs.require(terrainPack);
    return points.map(({ lat, lon }) => {
      const height = terrain.heightAt(lat, lon);
      return Number.isNaN(height) ? null : roundTo(height, 1);
    });
  },
};
