import type { Journey, Leg, RideLeg } from "../../contract/journeys";
import type { RoutePlan } from "../../contract/planning";
import { planeDistanceM } from "../../geo/plane";
import type { Point } from "../../geo/point";
import type { Timeline } from "../../pace/timeline";
import { returnTimeOf } from "../way-home";

/** A journey that ends at the route's own station ends at a platform, which can be this far off. */
const SAME_END_M = 300;

export function ridesOf({ legs }: Journey): [RideLeg, ...RideLeg[]] {
  return legs.filter((leg) => leg.type === "ride") as [RideLeg, ...RideLeg[]];
}

export function pointsOf(leg: Leg): Point[] {
  return leg.type === "walk" ? leg.geometry : leg.calls;
}

/** Whether a journey that was chosen for a route still meets it, in place and in time. */
export function meetsRoute(journey: Journey, { geometry }: RoutePlan, { startAt, endAt }: Timeline): boolean {
  const points = journey.legs.flatMap(pointsOf);
  return journey.direction === "out"
    ? planeDistanceM(points.at(-1)!, geometry[0]!) <= SAME_END_M && new Date(journey.arrive) <= startAt
    : planeDistanceM(points[0]!, geometry.at(-1)!) <= SAME_END_M && new Date(journey.depart) >= returnTimeOf(endAt);
}

/** Choosing a journey replaces the other of its direction, and choosing it again drops it. */
export function toggleJourney(chosen: readonly Journey[] = [], journey: Journey): Journey[] {
  const others = chosen.filter(({ direction }) => direction !== journey.direction);
  return chosen.some(({ id }) => id === journey.id) ? others : [...others, journey];
}
