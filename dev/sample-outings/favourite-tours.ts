import type { PlaceType } from "@gratweg/core/contract/places";
import { NO_ROUTE_CODE, type Profile, type RoutePlan } from "@gratweg/core/contract/planning";
import { Refusal } from "@gratweg/core/contract/refusal";
import type { Point } from "@gratweg/core/geo/point";
import type { PlaceIndex } from "@gratweg/core/places/place-index";
import type { Graph } from "@gratweg/core/routing/graph/graph";
import { planOnGraph } from "@gratweg/core/routing/plan/plan-route";

const WITHIN_M = 30_000;
const GOALS_TRIED = 30;
const MIN_DISTANCE_M = 4000;

export interface Liking {
  profile: Profile;
  goals: PlaceType[];
  ascentM: [min: number, max: number];
  count: number;
}

/** From the nearest village to a goal and back, for the goals nearest to home that make a good outing. */
export function favouriteTours(graph: Graph, places: PlaceIndex, home: Point, liking: Liking, now: Date): RoutePlan[] {
  const { profile, goals, ascentM, count } = liking;
  const tours: RoutePlan[] = [];
  for (const goal of places.near(home, WITHIN_M, { types: goals, limit: GOALS_TRIED })) {
    const start = places.near(goal, WITHIN_M, { types: ["village"], limit: 2 }).find(({ id }) => id !== goal.id);
    if (!start || !goal.name || tours.length === count) continue;
    const plan = planIfPossible(graph, profile, [start, goal, start], now);
    if (!plan || plan.gaps.some(({ waypointIdx }) => waypointIdx === 1)) continue;
    if (plan.distanceM >= MIN_DISTANCE_M && plan.ascentM >= ascentM[0] && plan.ascentM <= ascentM[1]) tours.push(plan);
  }
  return tours;
}

export function planIfPossible(graph: Graph, profile: Profile, waypoints: Point[], now: Date): RoutePlan | null {
  try {
    return planOnGraph(graph, { profile, waypoints }, { now });
  } catch (error) {
    if (error instanceof Refusal && error.code === NO_ROUTE_CODE) return null;
    throw error;
  }
}
