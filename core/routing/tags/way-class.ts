import type { Tags } from "../../map/tags";
import { isRoad, type WayClass } from "../edge-facts";
import { isFerrata } from "./grade";
import { byValue } from "./values";

const CLASSES = byValue<WayClass>({
  motorway: "motorway motorway_link",
  mainRoad: "trunk trunk_link primary primary_link",
  road: "secondary secondary_link tertiary tertiary_link",
  lane: "unclassified road",
  street: "residential living_street service",
  cycleway: "cycleway",
  track: "track",
  footway: "footway pedestrian platform",
  path: "path bridleway scramble ladder",
  steps: "steps",
  ferrata: "via_ferrata",
});

/** Undefined for whatever is no way to walk or ride on. */
export function readWayClass(tags: Tags): WayClass | undefined {
  const way = CLASSES.get(tags.highway);
  if (!way) return undefined;
  if (isFerrata(tags)) return "ferrata";
  return isRoad(way) && tags.motorroad === "yes" ? "motorway" : way;
}
