import type { NoRoute, NoRouteCause, Profile, RouteFix } from "../../contract/planning";
import { isOnFoot, type BikeProfile } from "../../pace/pace";
import { directionOf } from "../graph/graph";
import { travelledArcs } from "../graph/position";
import { exclusionOf, NO_LIMITS, type Traveller } from "../profiles/exclusion";
import { findLegs, type Failure, type Query } from "./find-legs";
import { leastFix } from "./least-limits";

/** What to offer a rider who cannot get through, the most alike first. */
const NEXT_BEST: Record<BikeProfile, Profile[]> = {
  road: ["gravel", "mtb", "hike"],
  gravel: ["mtb", "hike"],
  ebike: ["mtb", "hike"],
  mtb: ["hike"],
};

const BEYOND_FIXING: NoRouteCause[] = ["outsideRegion", "noTerrain", "tooLong"];

/** Finds what stands in the way, and the smallest change with which the whole request routes. */
export function diagnose(query: Query, failure: Failure): Omit<NoRoute, "reason"> {
  if (BEYOND_FIXING.includes(failure.cause)) return { ...failure, fix: null };
  const fix = findFix(query);
  if (fix && !fix.profile) return { ...failure, cause: "limit", fix };
  return { ...failure, cause: failure.legIdx === null ? failure.cause : whatBlocks(query, failure.legIdx), fix };
}

function findFix(query: Query): RouteFix | null {
  const routesWith = (change: Partial<Traveller>): boolean => "legs" in findLegs(changed(query, change));
  const { profile } = query.traveller;
  if (isOnFoot(profile)) return routesWith(NO_LIMITS) ? leastFix(query.traveller, routesWith) : null;
  const other = NEXT_BEST[profile].find((next) => routesWith({ profile: next }));
  return other ? { profile: other } : null;
}

/** The first thing that stops the traveller on the path of someone who does get through. */
function whatBlocks(query: Query, legIdx: number): NoRouteCause {
  const { graph, traveller } = query;
  const leg = { ...query, waypoints: query.waypoints.slice(legIdx, legIdx + 2) };
  const others = isOnFoot(traveller.profile) ? [] : NEXT_BEST[traveller.profile];
  for (const profile of [traveller.profile, ...others]) {
    const found = findLegs(changed(leg, { ...NO_LIMITS, profile, day: null }));
    if (!("legs" in found)) continue;
    for (const arc of travelledArcs(graph, found.legs[0]!.path)) {
      const cause = exclusionOf(graph.factsOf(arc >> 1), directionOf(arc), traveller);
      if (cause) return cause;
    }
  }
  return "disconnected";
}

function changed(query: Query, change: Partial<Traveller>): Query {
  return { ...query, traveller: { ...query.traveller, ...change } };
}
