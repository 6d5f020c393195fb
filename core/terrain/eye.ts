import { Refusal } from "../contract/refusal";
import { offsetPoint } from "../geo/plane";
import type { Point, Point3 } from "../geo/point";
import type { PlaceIndex } from "../places/place-index";
import type { WideTerrain } from "./sight";
import type { Terrain } from "./terrain";

const EYE_HEIGHT_M = 2;
export const ON_SUMMIT_M = 40;
/** A terrain model's top can lie this far from the mapped summit, and would block half of its view. */
const TOP_WITHIN_M = 120;
const TOP_SEARCH_STEP_M = 20;

export interface Landscape {
  terrain: WideTerrain;
  places: Pick<PlaceIndex, "near">;
}

/** The eye of someone who stands at the point. */
export function eyeAt({ terrain, places }: Landscape, { lat, lon }: Point): Point3 {
  const groundM = terrain.heightAt(lat, lon);
  if (Number.isNaN(groundM)) throw new Refusal(422, "no_terrain", "No terrain is loaded for this point.");
  const isOnSummit = places.near({ lat, lon }, ON_SUMMIT_M, { types: ["summit"] }).length > 0;
  return { lat, lon, ele: (isOnSummit ? highestAround(terrain, { lat, lon }) : groundM) + EYE_HEIGHT_M };
}

function highestAround(terrain: Terrain, centre: Point): number {
  let highestM = -Infinity;
  for (let eastM = -TOP_WITHIN_M; eastM <= TOP_WITHIN_M; eastM += TOP_SEARCH_STEP_M) {
    for (let northM = -TOP_WITHIN_M; northM <= TOP_WITHIN_M; northM += TOP_SEARCH_STEP_M) {
      const { lat, lon } = offsetPoint(centre, eastM, northM);
      const heightM = terrain.heightAt(lat, lon);
      if (heightM > highestM && Math.hypot(eastM, northM) <= TOP_WITHIN_M) highestM = heightM;
    }
  }
  return highestM;
}
