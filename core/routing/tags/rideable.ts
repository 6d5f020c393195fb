import type { Surface } from "../../contract/planning";
import type { Tags } from "../../map/tags";
import type { EdgeFacts, Rideable } from "../edge-facts";
import { gradeRank } from "../grade";
import { hasBikePermission } from "./access";
import { byValue, valuesOf, worstOf } from "./values";

const MAX_MTB_SCALE = { downhill: 2, uphill: 1 };
const BEST_FIRST: Rideable[] = ["any", "mtb", "mtbDownhill", "none"];

const BY_SURFACE = byValue<Rideable>({ any: "paved gravel", mtb: "ground rock", none: "ice" });
const BY_TRACKTYPE = byValue<Rideable>({ any: "grade1 grade2 grade3", mtb: "grade4 grade5" });
const BY_SMOOTHNESS = byValue<Rideable>({
  any: "excellent good intermediate bad",
  mtb: "very_bad horrible",
  none: "very_horrible impassable",
});

type Known = Pick<EdgeFacts, "way" | "surface" | "grade" | "bikeRoute">;

export function readRideable(tags: Tags, { way, surface, grade, bikeRoute }: Known): Rideable {
  if (way === "ferrata") return "none";
  const scale = hardestScale(tags["mtb:scale"]);
  if (scale > MAX_MTB_SCALE.downhill || tags.smoothness === "impassable") return "none";

  const isRated = scale >= 0;
  const ground = byGround(tags, surface);
  const isInvited = bikeRoute || hasBikePermission(tags);
  const isTrail = way === "path" || way === "footway" || way === "steps";
  const isEasy = gradeRank(grade) <= gradeRank("T1");
  if (!isRated && (ground === "none" || (isTrail && !(isEasy && (isInvited || ground === "any"))))) return "none";
  if (Math.max(scale, isTrail ? hardestScale(tags["mtb:scale:uphill"]) : 0) > MAX_MTB_SCALE.uphill) {
    return "mtbDownhill";
  }

  if (ground && ground !== "any") return "mtb";
  if (way === "track") return ground ?? "mtb";
  if (way !== "path") return "any";
  const isMadeForBikes = ground ? surface === "paved" || isInvited : tags.bicycle === "designated" && !isRated;
  return isEasy && scale < 1 && (isMadeForBikes || tags.bicycle === "dismount") ? "any" : "mtb";
}

/** The worst of `surface`, `tracktype` and `smoothness`. */
function byGround(tags: Tags, surface: Surface): Rideable | undefined {
  return worstOf(BEST_FIRST, [
    // "unpaved" may be anything from fine gravel to scree.
    tags.surface === "unpaved" ? undefined : BY_SURFACE.get(surface),
    ...valuesOf(tags.tracktype).map((value) => BY_TRACKTYPE.get(value)),
    ...valuesOf(tags.smoothness).map((value) => BY_SMOOTHNESS.get(value)),
  ]);
}

/** -1 for none. */
function hardestScale(tag: string | undefined): number {
  return Math.max(-1, ...(tag?.match(/\d/g) ?? []).map(Number));
}
