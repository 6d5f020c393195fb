import type { Surface } from "../../contract/planning";
import type { EdgeFacts, Rideable, WayClass } from "../edge-facts";
import type { Grade } from "../grade";
import type { Mode } from "../tags/access";

/** What a metre of each kind of way is worth avoiding: a factor of 2 accepts a detour twice as long. They multiply. */
export interface CostTable {
  mode: Mode;
  way: Record<Exclude<WayClass, "motorway">, number>;
  /** The most that a road costs where it has a pavement (on foot) or a cycle lane (by bike). */
  roadWithOwnLane: number;
  /** Off the signed routes of this mode. */
  unmarked: number;
  /** A surface that is left out is never used. */
  surface: Partial<Record<Surface, number>>;
  /** For bikes. Ground that is left out is never used. */
  rideable?: Partial<Record<Rideable, number>>;
  grade?: Partial<Record<Grade, number>>;
  where: Partial<Record<"steepUngraded" | "poorVisibility" | "glacier" | "pushing" | "longTunnel", number>>;
  /**
   * Metres of detour worth taking to save a metre up or a metre down. Between two given points each extra metre up is
   * also one down, so a single figure finds the same routes as two would, and costs the same in both directions.
   */
  climb: number;
}

export function isMarked(facts: EdgeFacts, mode: Mode): boolean {
  return Boolean(mode === "foot" ? facts.hikingRoute : facts.bikeRoute);
}

/** For an edge that the profile may use. */
export function costFactor(table: CostTable, facts: EdgeFacts): number {
  const hasOwnLane = table.mode === "foot" ? facts.pavement : facts.cycleLane;
  const way = facts.way === "motorway" ? Infinity : table.way[facts.way];
  let factor = hasOwnLane ? Math.min(way, table.roadWithOwnLane) : way;
  if (!isMarked(facts, table.mode)) factor *= table.unmarked;
  factor *= table.surface[facts.surface]! * (table.rideable?.[facts.rideable] ?? 1);
  if (facts.grade) factor *= table.grade?.[facts.grade] ?? 1;
  for (const [fact, penalty] of Object.entries(table.where)) {
    if (facts[fact as keyof CostTable["where"]]) factor *= penalty;
  }
  return factor;
}
