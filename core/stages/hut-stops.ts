import type { RoutePlan } from "../contract/planning";
import type { TourHut } from "../contract/stages";
import { nearestOnLine, pointAlong } from "../geo/line";
import { planeDistanceM } from "../geo/plane";
import type { Point } from "../geo/point";
import { isRideBetween, ridesIn } from "../lifts/rides";
import { interpolate } from "../math/interpolate";
import { isOnFoot } from "../pace/pace";
import { buildTimeline, type Timeline } from "../pace/timeline";
import { placesAlongLine } from "../places/along-line";
import type { PlaceIndex } from "../places/place-index";
import type { Surroundings } from "../places/radar";
import { tripBetween, type TripQuery } from "../routing/plan/trips";

/** A hut is mapped at the middle of its buildings, and its way ends at the terrace. */
const AT_THE_HUT_M = 100;
const ON_THE_WAY_M = 300;
const BESIDE_THE_WAY_M = 2_500;
/** Each pair of huts takes a search, and a rider's searches are far longer. */
const MOST_HUTS = { onFoot: 40, byBike: 20 };
/** Where no hut is beside the way, the nearest to these shares of it can still be named. */
const FAR_HUTS = { atShares: [0.25, 0.5, 0.75], withinM: 25_000 };

export type Travel = Omit<TripQuery, "budgetMin">;
export type HutStop = Omit<TourHut, "place"> & { placeId: string; point: Point };

/** In the tour's order. */
export function hutStops({ places, graph }: Surroundings, plan: RoutePlan, travel: Travel): HutStop[] {
  const timeline = buildTimeline(plan, { startAt: travel.now });
  const { distancesM, elapsedMin } = timeline;
  return hutPasses(places, plan, timeline)
    .map(({ index, atM }) => {
      const [point, turnOff] = [places.pointAt(index), pointAlong(plan.geometry, distancesM, atM)];
      return { index, atM, point, turnOff, offLineM: planeDistanceM(point, turnOff) };
    })
    .sort((a, b) => a.offLineM - b.offLineM)
    .slice(0, isOnFoot(plan.profile) ? MOST_HUTS.onFoot : MOST_HUTS.byBike)
    .flatMap(({ index, atM, point, turnOff, offLineM }) => {
      const between = waypointsAround(plan, timeline, atM, point);
      if (!between) return [];
      const way = tripBetween(graph, turnOff, point, travel);
      const isUsable = way && way.gapM <= AT_THE_HUT_M && !way.steepUngraded;
      const detourMin = isUsable ? way.durationMin : null;
      const atMin = interpolate(distancesM, elapsedMin, atM);
      return { placeId: places.idAt(index), point, ...between, atMin, offLineM, detourMin };
    })
    .sort((a, b) => a.afterWaypoint - b.afterWaypoint || a.beforeWaypoint - b.beforeWaypoint || a.atMin - b.atMin);
}

function hutPasses(places: PlaceIndex, plan: RoutePlan, { distancesM }: Timeline): { index: number; atM: number }[] {
  const passesByHut = new Map<number, number[]>();
  for (const share of FAR_HUTS.atShares) {
    const atM = share * distancesM[distancesM.length - 1]!;
    const point = pointAlong(plan.geometry, distancesM, atM);
    const [nearest] = places.indexesNear(point, FAR_HUTS.withinM, { types: ["hut"], limit: 1 });
    if (nearest === undefined) continue;
    passesByHut.set(nearest, [distancesM[nearestOnLine(plan.geometry, places.pointAt(nearest)).index]!]);
  }
  // The narrow corridor has the last word: only it tells the way up from the way down on a short there-and-back.
  for (const withinM of [BESIDE_THE_WAY_M, ON_THE_WAY_M]) {
    const passings = placesAlongLine(places, plan.geometry, distancesM, "hut", withinM, ridesIn(plan.stretches));
    for (const { index, passesM } of passings) passesByHut.set(index, passesM);
  }
  return [...passesByHut].flatMap(([index, passesM]) => passesM.map((atM) => ({ index, atM })));
}

function waypointsAround(
  { waypoints, waypointIdx }: RoutePlan,
  { distancesM }: Timeline,
  atM: number,
  hut: Point,
): Pick<HutStop, "afterWaypoint" | "beforeWaypoint"> | null {
  const waypointM = waypointIdx.map((index) => distancesM[index]!);
  const leg = waypoints
    .slice(1)
    .findIndex((to, at) => waypointM[at]! <= atM && atM <= waypointM[at + 1]! && !isRideBetween(waypoints[at]!, to));
  if (leg < 0) return null;
  const own = [leg, leg + 1].find((at) => planeDistanceM(waypoints[at]!, hut) <= AT_THE_HUT_M);
  return { afterWaypoint: own ?? leg, beforeWaypoint: own ?? leg + 1 };
}
