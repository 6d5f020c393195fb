import { mean, range, sum } from "d3-array";
import { addHours } from "date-fns/addHours";
import { subDays } from "date-fns/subDays";
import { dangerAt } from "../conditions/avalanche";
import { hasHazard } from "../conditions/condition";
import { oldestFreshDay } from "../conditions/snow";
import { weatherAt, weatherSpot } from "../conditions/weather-at";
import type { AvalancheRegion, DangerLevel } from "../contract/avalanche";
import { onceForEach } from "../functions/once-for-each";
import type { Point3 } from "../geo/point";
import { isRoad } from "../routing/edge-facts";
import type { Graph } from "../routing/graph/graph";
import type { Arc, Edge } from "../routing/graph/graph-data";
import { measureStep, type Measure, type Path } from "../routing/graph/position";
import { ArcCosts, type CostRules } from "../routing/search/arc-costs";
import { alpineDayOf } from "../time/day";
import { pointsOfEdge, type Ground, type GroundPoint } from "./kit/ground";
import { shareOfEdge } from "./path-conditions";

// Each adds so many times a way's own cost.
const SNOW = { onT1: 1, elsewhere: 3, believedForDays: 30 };
const AVALANCHE: Record<DangerLevel, number> = { 1: 0, 2: 0.5, 3: 2, 4: 5, 5: 5 };
const STORM = { aboveM: 1_600, oncePerM: 300, withinHours: 3 };

/** What today's weather, snow and avalanche danger make of the ways around someone. */
export interface Exposure {
  /** Thunder or strong wind is forecast there for the coming hours. */
  isStormy: boolean;
  /** At least 1. */
  factorOf: (edge: Edge) => number;
  /** Unlike the search, this tells the two halves of the way that one stands on apart. */
  costOf: (path: Path, costs: ArcCosts) => number;
}

export function exposureAt(graph: Graph, ground: Ground, here: Point3, now: Date): Exposure {
  const spot = weatherSpot(ground.forecasts, here);
  const isStormy = range(STORM.withinHours + 1).some((hours) => {
    const weather = weatherAt(spot, addHours(now, hours));
    return weather && (hasHazard(weather, "thunder") || hasHazard(weather, "gusts"));
  });
  const freshFrom = oldestFreshDay(now);
  const believedFrom = alpineDayOf(subDays(now, SNOW.believedForDays));
  const isSnowy = ({ cell }: GroundPoint): boolean => Boolean(cell?.snowCover && cell.date >= believedFrom);
  const dangerOf = onceForEach(({ bulletins }: AvalancheRegion) => dangerAt(bulletins, now));

  function avalancheAt(point: GroundPoint): number {
    const { cell, region } = point;
    const danger = region && dangerOf(region);
    const level = danger?.bulletin?.level;
    if (!level) return 0;
    // Without a signal a bulletin runs out within a day. Where snow was seen, its level is still the best guess.
    const counts = isSnowy(point) || (danger.status === "rated" && (!cell || cell.date < freshFrom));
    return counts ? AVALANCHE[level] : 0;
  }

  /** At even points of the edge. */
  function factorsOn(edge: Edge): number[] {
    const { way, grade } = graph.factsOf(edge);
    const snow = SNOW[grade === "T1" ? "onT1" : "elsewhere"];
    const points = ground.along(edge);
    const inStorm = isStormy ? pointsOfEdge(graph, edge) : [];
    return points.map((point, at) => {
      const underfoot = isRoad(way) ? 0 : (isSnowy(point) ? snow : 0) + avalancheAt(point);
      const overhead = Math.max(0, (inStorm[at]?.ele ?? 0) - STORM.aboveM) / STORM.oncePerM;
      return 1 + underfoot + overhead;
    });
  }

  function factorOfStep(path: Path, step: number): number {
    const factors = factorsOn(path.arcs[step]! >> 1);
    const ends = [0, measureStep(graph, path, step).lengthCm].map((afterCm) =>
      Math.round(shareOfEdge(graph, path, step, afterCm) * (factors.length - 1)),
    );
    return mean(factors.slice(Math.min(...ends), Math.max(...ends) + 1))!;
  }

  const factorOf = onceForEach((edge: Edge) => mean(factorsOn(edge))!);
  return {
    isStormy,
    factorOf,
    costOf: (path, costs) =>
      sum(path.arcs, (arc, step) => {
        const isWhole = step > 0 && step < path.arcs.length - 1;
        return (
          costs.ofPart(arc, measureStep(graph, path, step)) * (isWhole ? factorOf(arc >> 1) : factorOfStep(path, step))
        );
      }),
  };
}

export class ExposedCosts extends ArcCosts {
  constructor(
    graph: Graph,
    rules: CostRules,
    private readonly exposure: Exposure,
  ) {
    super(graph, rules);
  }

  override of(arc: Arc): number {
    return super.of(arc) * this.exposure.factorOf(arc >> 1);
  }

  override ofPart(arc: Arc, measure: Measure): number {
    return super.ofPart(arc, measure) * this.exposure.factorOf(arc >> 1);
  }
}
