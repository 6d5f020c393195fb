import type { NoRouteCause, Profile, RouteOptions } from "../../contract/planning";
import { passageOn, type TourDay } from "../conditions";
import { isRoad, type Direction, type EdgeFacts } from "../edge-facts";
import { gradeRank } from "../grade";
import { costFactor, type CostTable } from "./cost-table";
import { COST_TABLES } from "./profiles";

export type Limits = Pick<RouteOptions, "gradeLimit" | "allowFerrata" | "allowGlacier">;
export const NO_LIMITS: Limits = { gradeLimit: "T6", allowFerrata: true, allowGlacier: true };

/** Limits and day only ever exclude edges, so bounds worked out without them hold for every traveller. */
export interface Traveller extends Limits {
  profile: Profile;
  /** Null stands for whichever day suits each way. */
  day: TourDay | null;
}

/** Why the traveller may not use an edge in this direction, or null if they may. */
export function exclusionOf(facts: EdgeFacts, direction: Direction, traveller: Traveller): NoRouteCause | null {
  if (facts.offTerrain) return "noTerrain";
  const table = COST_TABLES[traveller.profile];
  const access = facts[table.mode];
  if (passageOn(access, null) === "closed") return access.ban === "private" ? "private" : `${table.mode}Ban`;
  const unfit = table.mode === "foot" ? unfitOnFoot(facts, traveller) : unfitByBike(facts, direction, table);
  if (unfit) return unfit;
  if (passageOn(access, traveller.day) === "closed") return "closed";
  return access.oneway && access.oneway !== direction ? "oneway" : null;
}

/** What a length of the edge costs the traveller, or Infinity where there is no passing. */
export function factorFor(facts: EdgeFacts, direction: Direction, traveller: Traveller): number {
  return exclusionOf(facts, direction, traveller) ? Infinity : costFactor(COST_TABLES[traveller.profile], facts);
}

function unfitOnFoot(facts: EdgeFacts, limits: Limits): NoRouteCause | null {
  if (facts.longTunnel && isRoad(facts.way) && !facts.pavement) return "footBan";
  const isBeyondLimits =
    gradeRank(facts.grade) > gradeRank(limits.gradeLimit) ||
    (facts.way === "ferrata" && !limits.allowFerrata) ||
    (facts.glacier && !limits.allowGlacier);
  return isBeyondLimits ? "limit" : null;
}

function unfitByBike(facts: EdgeFacts, direction: Direction, table: CostTable): NoRouteCause | null {
  const takesSurface = facts.surface in table.surface;
  if (!takesSurface && !("gravel" in table.surface)) return "unpaved";
  const climbs = direction === "forward" ? facts.climbsForward : facts.climbsBackward;
  const isTooHard = !table.rideable?.[facts.rideable] || (facts.rideable === "mtbDownhill" && climbs);
  return !takesSurface || isTooHard || facts.glacier ? "unrideable" : null;
}
