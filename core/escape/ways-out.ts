import { sum } from "d3-array";
import { routeOutlook, type RouteOutlook } from "../conditions/route-outlook";
import { routeSpots } from "../conditions/route-weather";
import type { EscapeKit } from "../contract/escape";
import type { RouteGuide } from "../contract/guidance";
import type { RoutePlan } from "../contract/planning";
import type { Point } from "../geo/point";
import { guideAlong } from "../guidance/guide/route-guide";
import { buildTimeline } from "../pace/timeline";
import { buildPlaceIndex, PlaceIndex } from "../places/place-index";
import type { Surroundings } from "../places/radar";
import { measureStep, type Path } from "../routing/graph/position";
import type { Snap } from "../routing/plan/snap";
import { summarise, type PlanSettings } from "../routing/plan/summarise";
import { tracePaths } from "../routing/plan/trace";
import { travellerOf } from "../routing/plan/wishes";
import { ArcCosts } from "../routing/search/arc-costs";
import { OUTWARD } from "../routing/search/frontier";
import { findPaths, type Budget } from "../routing/search/path-tree";
import { doorOf, easiestRules, isHardGround, waryOf, wayUnderfoot } from "./easiest-way";
import { ExposedCosts, exposureAt } from "./exposure";
import { openGround, type Ground } from "./kit/ground";
import { unpackGraph } from "./kit/pack-network";
import { conditionsOn } from "./path-conditions";

/** So dear that hard ground is crossed only where no way leads round it. */
const HARD_FACTOR = 1_000;
/** In choosing between goals, a metre up counts as this many on the level. */
const ASCENT_EFFORT = { usual: 8, inStorm: 16 };
const ANY_LENGTH: Budget = { most: 0, spentOn: () => 0 };

/** A kit made ready for searching. */
export type EscapeArea = EscapeKit & Surroundings & { ground: Ground };

export function openKit(kit: EscapeKit): EscapeArea {
  const places = new PlaceIndex(buildPlaceIndex(kit.huts));
  return { ...kit, graph: unpackGraph(kit.network), places, ground: openGround(kit.conditions) };
}

export interface Predicament extends PlanSettings {
  from: Point;
  now: Date;
  /** Today's time as a multiple of the planned one. */
  paceFactor: number;
}

export interface WayOut {
  plan: RoutePlan;
  /** At today's pace. */
  minutes: number;
  arrival: Date;
  effort: number;
  /** The length and the cost of the hard ground that it cannot avoid. */
  hard: { lengthM: number; cost: number };
  guide: () => RouteGuide;
  outlook: () => RouteOutlook;
}

export interface WaysOut {
  start: Snap;
  /** The easiest path to each goal, by one search. */
  pathsTo: (goals: readonly Point[]) => (Path | null)[];
  /** The same, with hard ground counted only by its grade. */
  directPathsTo: WaysOut["pathsTo"];
  describe: (path: Path) => WayOut;
}

/** Null where the area has no way near the position. */
export function waysOut(area: EscapeArea, { from, now, paceFactor, ...settings }: Predicament): WaysOut | null {
  const { graph, ground } = area;
  const options = { ...settings.options, startAt: undefined, breaksMin: 0 };
  const traveller = waryOf(travellerOf({ ...options, profile: settings.profile }, now));
  const costs = new ArcCosts(graph, easiestRules(graph, traveller, HARD_FACTOR));
  const start = wayUnderfoot(graph, from, traveller);
  if (!start) return null;
  const exposure = exposureAt(graph, ground, start.position.point, now);

  function describe(path: Path): WayOut {
    const legs = { ...tracePaths({ graph, traveller }, [path]), gaps: [], shortcuts: [] };
    const plan = summarise({ ...settings, options }, { ...legs, waypoints: [path.from.point, path.to.point] });
    const minutes = plan.durationMin * paceFactor;
    const timeline = buildTimeline({ ...plan, durationMin: minutes }, { startAt: now });
    const hardSteps = path.arcs.flatMap((arc, step) =>
      isHardGround(graph.factsOf(arc >> 1), traveller) ? { arc, measure: measureStep(graph, path, step) } : [],
    );
    return {
      plan,
      minutes,
      arrival: timeline.endAt,
      effort: exposure.costOf(path, costs) / 10 + ASCENT_EFFORT[exposure.isStormy ? "inStorm" : "usual"] * plan.ascentM,
      hard: {
        lengthM: sum(hardSteps, ({ measure }) => measure.lengthCm) / 100,
        cost: sum(hardSteps, ({ arc, measure }) => costs.ofPart(arc, measure)),
      },
      guide: () => ({
        ...guideAlong(area, plan),
        knowsAllJunctions: path.arcs.slice(1).every((arc) => graph.startOf(arc) < area.network.wholeJunctions),
      }),
      outlook: () =>
        routeOutlook(conditionsOn(graph, ground, path), routeSpots(ground.forecasts, plan.geometry), timeline, now),
    };
  }

  const search = (hardFactor: number, goals: readonly Point[]): (Path | null)[] => {
    const by = new ExposedCosts(graph, easiestRules(graph, traveller, hardFactor), exposure);
    const doors = goals.map((goal) => doorOf(graph, goal, traveller));
    return findPaths(graph, by, start.position, doors, { sense: OUTWARD, budget: ANY_LENGTH });
  };
  return {
    start,
    describe,
    pathsTo: (goals) => search(HARD_FACTOR, goals),
    directPathsTo: (goals) => search(1, goals),
  };
}
