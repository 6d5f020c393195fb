import type { Point } from "../geo/point";
import type { EdgeFacts } from "../routing/edge-facts";
import { DEFAULT_GRADE_LIMIT, gradeRank, type Grade } from "../routing/grade";
import type { Graph } from "../routing/graph/graph";
import type { Position } from "../routing/graph/position";
import { ON_WAY_M, positionAtPlace, snapPoint, type Snap } from "../routing/plan/snap";
import { costFactor } from "../routing/profiles/cost-table";
import { exclusionOf, NO_LIMITS, type Traveller } from "../routing/profiles/exclusion";
import { COST_TABLES } from "../routing/profiles/profiles";
import type { CostRules } from "../routing/search/arc-costs";

/** On top of the profile's own costs: someone who is tired walks three times as far on T1 to avoid T3. */
const STRAIN: Record<Grade, number> = { T1: 1, T2: 1.3, T3: 3, T4: 9, T5: 27, T6: 81 };
const UNGRADED_STRAIN = { marked: 1.5, unmarked: 3 };
const FERRATA_OR_GLACIER_STRAIN = STRAIN.T5;
const FURTHER_THAN_A_STOP = { times: 3, plusM: 3_000 };

/** An escape keeps within T3 and off ferratas and glaciers, whatever the tour itself was allowed. */
export function waryOf(traveller: Traveller): Traveller {
  const isBolder = gradeRank(traveller.gradeLimit) > gradeRank(DEFAULT_GRADE_LIMIT);
  const gradeLimit = isBolder ? DEFAULT_GRADE_LIMIT : traveller.gradeLimit;
  return { ...traveller, gradeLimit, allowFerrata: false, allowGlacier: false };
}

export function isHardGround(facts: EdgeFacts, wary: Traveller): boolean {
  return facts.steepUngraded === true || exclusionOf(facts, "forward", wary) === "limit";
}

/** The router's costs, weighted against difficulty. Hard ground costs `hardFactor` times more, which may be Infinity. */
export function easiestRules(graph: Graph, wary: Traveller, hardFactor: number): CostRules {
  const table = COST_TABLES[wary.profile];
  return {
    climb: table.climb,
    factorOf(kind, direction) {
      const facts = graph.factsOfKind(kind);
      if (exclusionOf(facts, direction, { ...wary, ...NO_LIMITS })) return Infinity;
      return costFactor(table, facts) * strainOf(facts) * (isHardGround(facts, wary) ? hardFactor : 1);
    },
  };
}

/** The way that someone is on or nearest to, however hard it is: they must be led off it, not placed beside it. */
export function wayUnderfoot(graph: Graph, point: Point, wary: Traveller): Snap | null {
  const [easy, any] = [wary, { ...wary, ...NO_LIMITS }].map((traveller) => snapPoint(graph, point, traveller));
  if (typeof easy === "object" && easy.gapM <= ON_WAY_M) return easy;
  return typeof any === "object" ? any : null;
}

export function doorOf(graph: Graph, shelter: Point, wary: Traveller): Position | null {
  return positionAtPlace(graph, shelter, wary) ?? positionAtPlace(graph, shelter, { ...wary, ...NO_LIMITS });
}

/** In metres of easy, level way. Nobody who is near a road is sent hours up a mountain because a hut there is open. */
export function mostSensibleEffort(toStopM: number): number {
  return FURTHER_THAN_A_STOP.times * toStopM + FURTHER_THAN_A_STOP.plusM;
}

function strainOf({ grade, hikingRoute, way, glacier }: EdgeFacts): number {
  const strain = grade ? STRAIN[grade] : UNGRADED_STRAIN[hikingRoute ? "marked" : "unmarked"];
  return way === "ferrata" || glacier ? Math.max(strain, FERRATA_OR_GLACIER_STRAIN) : strain;
}
