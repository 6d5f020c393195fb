import type { NoRoute, NoRouteCause, Profile } from "../../contract/planning";
import { isOnFoot, type BikeProfile } from "../../pace/pace";
import { directionOf } from "../graph/graph";
import type { Arc } from "../graph/graph-data";
import { travelledArcs } from "../graph/position";
import { exclusionOf, NO_LIMITS, type Traveller } from "../profiles/exclusion";
import { findBarredArcs } from "./barred-path";
import { findLegs, type Failure, type Leg, type Query } from "./find-legs";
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
  const { traveller } = query;
  const { legIdx } = failure;
  const legsWith = (change: Partial<Traveller>, waypoints = query.waypoints): Leg[] | undefined => {
    const found = findLegs({ ...query, waypoints, traveller: { ...traveller, ...change } });
    return "legs" in found ? found.legs : undefined;
  };
  // A limit is blamed only where raising it helps.
  const unlimited = { ...query, traveller: { ...traveller, ...NO_LIMITS } };
  const blaming = (arcs: Arc[]): Failure => ({ ...failure, cause: obstacleOn(unlimited, arcs) ?? failure.cause });
  const arcsOf = (leg: Leg): Arc[] => travelledArcs(query.graph, leg.path);

  if (!isOnFoot(traveller.profile)) {
    for (const profile of NEXT_BEST[traveller.profile]) {
      const legs = legsWith({ profile });
      if (legs) return { ...blaming(legIdx === null ? [] : arcsOf(legs[legIdx]!)), fix: { profile } };
    }
  } else if (legsWith(NO_LIMITS)) {
    return { ...failure, cause: "limit", fix: leastFix(traveller, (limits) => legsWith(limits) !== undefined) };
  }
  if (legIdx === null) return { ...failure, fix: null };
  const waypoints = query.waypoints.slice(legIdx, legIdx + 2);
  const [onAnotherDay] = legsWith({ day: null }, waypoints) ?? [];
  return { ...blaming(onAnotherDay ? arcsOf(onAnotherDay) : findBarredArcs({ ...unlimited, waypoints })), fix: null };
}

/** What stops the traveller on the path of someone who gets through: of several things, the longest. */
function obstacleOn({ graph, traveller }: Query, arcs: Arc[]): NoRouteCause | undefined {
  const lengthsCm = new Map<NoRouteCause, number>();
  for (const arc of arcs) {
    const cause = exclusionOf(graph.factsOf(arc >> 1), directionOf(arc), traveller);
    if (cause) lengthsCm.set(cause, (lengthsCm.get(cause) ?? 0) + graph.data.edges.lengthsCm[arc >> 1]!);
  }
  return [...lengthsCm].sort(([, a], [, b]) => b - a)[0]?.[0];
}
