import type { Surface } from "../../contract/planning";
import type { Tags } from "../../map/tags";
import { isRoad, type WayClass } from "../edge-facts";
import { byValue, valuesOf, worstOf } from "./values";

const BEST_FIRST: Surface[] = ["paved", "unknown", "gravel", "ground", "rock", "ice"];

const SURFACES = byValue<Surface>({
  paved: `paved asphalt chipseal concrete concrete:plates concrete:lanes cement paving_stones paving_stones:lanes
    sett cobblestone cobblestone:flattened unhewn_cobblestone bricks metal metal_grid wood tartan rubber tiles`,
  gravel: "compacted fine_gravel gravel pebblestone unpaved grass_paver",
  ground: "ground dirt earth soil grass mud sand clay woodchips roots",
  rock: "rock rocks rocky bare_rock stone stones scree stepping_stones",
  ice: "ice snow glacier",
});

const TRACK_SURFACES = byValue<Surface>({ gravel: "grade2 grade3", ground: "grade4 grade5" });

/** `surface` beats the class of the way. Only a road counts as paved without saying so. */
export function readSurface(tags: Tags, way: WayClass): Surface {
  const mapped = valuesOf(tags.surface).map((value) => SURFACES.get(value) ?? "unknown");
  return worstOf(BEST_FIRST, mapped) ?? TRACK_SURFACES.get(tags.tracktype) ?? (isRoad(way) ? "paved" : "unknown");
}
