import type { Tags } from "../../map/tags";
import type { Direction } from "../edge-facts";

export const CYCLEWAY_KEYS = ["cycleway", "cycleway:left", "cycleway:right", "cycleway:both"];

/** Plain `oneway` does not bind walkers. */
export function readFootOneway(tags: Tags): Direction | undefined {
  return directionOf(tags["oneway:foot"]) ?? leftOpenBy(tags["foot:forward"], tags["foot:backward"]);
}

export function readBikeOneway(tags: Tags): Direction | undefined {
  if (tags["oneway:bicycle"] !== undefined) return directionOf(tags["oneway:bicycle"]);
  const forBikes = leftOpenBy(tags["bicycle:forward"], tags["bicycle:backward"]);
  if (forBikes) return forBikes;
  const isRoundabout = tags.junction === "roundabout" || tags.junction === "circular";
  const forAll =
    directionOf(tags.oneway ?? (isRoundabout ? "yes" : undefined)) ??
    leftOpenBy(tags["vehicle:forward"], tags["vehicle:backward"]);
  return forAll && !hasContraflow(tags, forAll) ? forAll : undefined;
}

function hasContraflow(tags: Tags, flow: Direction): boolean {
  const against = tags[flow === "forward" ? "bicycle:backward" : "bicycle:forward"];
  if (against === "yes" || against === "designated") return true;
  return CYCLEWAY_KEYS.some((key) => {
    const laneOneway = tags[`${key}:oneway`];
    const isOnRoad = tags[key] !== "no" && tags[key] !== "separate";
    return tags[key]?.startsWith("opposite") || (isOnRoad && laneOneway && directionOf(laneOneway) !== flow);
  });
}

function directionOf(oneway: string | undefined): Direction | undefined {
  if (oneway === "yes" || oneway === "true" || oneway === "1") return "forward";
  return oneway === "-1" || oneway === "reverse" ? "backward" : undefined;
}

function leftOpenBy(forward: string | undefined, backward: string | undefined): Direction | undefined {
  if (backward === "no") return "forward";
  return forward === "no" ? "backward" : undefined;
}
