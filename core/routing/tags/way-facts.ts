import type { Tags } from "../../map/tags";
import { isRoad, type EdgeFacts, type WayClass } from "../edge-facts";
import { readAccess } from "./access";
import { readGrade } from "./grade";
import { CYCLEWAY_KEYS, readBikeOneway, readFootOneway } from "./oneway";
import { readRideable } from "./rideable";
import { signedRoutes } from "./signed-routes";
import { readSurface } from "./surface";
import { isSet, valuesOf } from "./values";
import { readWayClass } from "./way-class";

const SIDEWALK_KEYS = ["sidewalk", "sidewalk:both", "sidewalk:left", "sidewalk:right"];
const SIDEWALKS = new Set<string | undefined>(["yes", "both", "left", "right"]);
const CYCLE_LANES = new Set<string | undefined>(["lane", "track"]);
const POOR_VISIBILITY = new Set(["bad", "horrible", "no", "poor"]);

/** Undefined for whatever is no way to walk or ride on. `isInAustria` is asked only where the answer matters. */
export function readWayFacts(tags: Tags, routes: readonly Tags[], isInAustria: () => boolean): EdgeFacts | undefined {
  const way = readWayClass(tags);
  if (!way) return undefined;
  const surface = readSurface(tags, way);
  const grade = readGrade(tags) ?? (needsGrade(tags, way, surface) ? null : "T1");
  const bikeRoute = signedRoutes(routes, "bike").length > 0;
  const isForWalkers = way === "footway" || way === "steps" || tags.highway === "bridleway";
  // Austrian law closes forest roads and paths to bikes unless the owner has opened them.
  const needsPermission = isForWalkers || ((way === "track" || way === "path") && !bikeRoute && isInAustria());
  return {
    way,
    surface,
    grade,
    rideable: readRideable(tags, { way, surface, grade, bikeRoute }),
    foot: way === "motorway" ? { ban: "banned" } : { ...readAccess(tags, "foot"), oneway: readFootOneway(tags) },
    bike:
      way === "motorway"
        ? { ban: "banned" }
        : { ...readAccess(tags, "bike", needsPermission ? "banned" : undefined), oneway: readBikeOneway(tags) },
    pushing: way === "steps" || valuesOf(tags.bicycle).includes("dismount"),
    pavement: isRoad(way) && SIDEWALK_KEYS.some((key) => SIDEWALKS.has(tags[key])),
    cycleLane: isRoad(way) && CYCLEWAY_KEYS.some((key) => CYCLE_LANES.has(tags[key])),
    hikingRoute: signedRoutes(routes, "foot").length > 0,
    bikeRoute,
    poorVisibility: valuesOf(tags.trail_visibility).some((value) => POOR_VISIBILITY.has(value)),
    bridge: isSet(tags.bridge),
    tunnel: isSet(tags.tunnel),
  };
}

/** Built ways count as T1. A path may be anything, and so may a footway: in the mountains the two are tagged alike. */
function needsGrade(tags: Tags, way: WayClass, surface: EdgeFacts["surface"]): boolean {
  if (way === "path" || way === "ferrata") return true;
  const isBuilt = surface === "paved" || tags.footway !== undefined || tags.lit === "yes";
  return (tags.highway === "footway" || way === "steps") && !isBuilt;
}
