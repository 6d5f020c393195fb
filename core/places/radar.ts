import type { Access, DryStretch, PlaceType } from "../contract/places";
import { Refusal } from "../contract/refusal";
import { distancesAlong } from "../geo/line";
import type { Point } from "../geo/point";
import { distanceSpans, type IndexSpan } from "../lifts/rides";
import { isOnFoot } from "../pace/pace";
import type { Graph } from "../routing/graph/graph";
import { STATED_GAP_M } from "../routing/plan/snap";
import { tripsFrom, type TripQuery } from "../routing/plan/trips";
import { byFirstPass, longestDryStretch, placesAlongLine, WATER_WITHIN_M, type Passing } from "./along-line";
import type { PlaceIndex } from "./place-index";

// Huts and inns are counted apart, or a village's restaurants would crowd out the huts above it.
const RADAR = { radiusM: 15_000, huts: 15, inns: 20, onFootMin: 600, byBikeMin: 180 };
export const HUTS_ALONG = { withinM: 750, most: 100, detourMin: 90 };
const INNS_ALONG = { withinM: 150, most: 40, detourMin: 20 };
const WATER_ALONG = { withinM: WATER_WITHIN_M, most: 500 };

type Travel = Omit<TripQuery, "budgetMin">;

export interface Surroundings {
  places: PlaceIndex;
  graph: Graph;
}

export interface Reached {
  /** In the place index. */
  index: number;
  access: Access | null;
}

/** Quickest first, and then those that no route reaches. */
export function hutsNear({ places, graph }: Surroundings, from: Point, travel: Travel): Reached[] {
  const indexes = [
    ...places.indexesNear(from, RADAR.radiusM, { types: ["hut"], limit: RADAR.huts }),
    ...places.indexesNear(from, RADAR.radiusM, { types: ["inn"], limit: RADAR.inns }),
  ];
  const budgetMin = isOnFoot(travel.profile) ? RADAR.onFootMin : RADAR.byBikeMin;
  const points = indexes.map((index) => places.pointAt(index));
  const minutesOf = ({ access }: Reached): number => access?.durationMin ?? budgetMin + 1;
  return accessesFrom(graph, from, points, { ...travel, budgetMin })
    .map((access, position) => ({ index: indexes[position]!, access }))
    .sort((a, b) => minutesOf(a) - minutesOf(b));
}

export interface FoundAlong {
  huts: (Passing & Reached)[];
  water: Passing[];
  longestDry: DryStretch;
}

export function hutsAndWaterAlong(
  { places, graph }: Surroundings,
  line: Point[],
  travel: Travel,
  rides: IndexSpan[] = [],
): FoundAlong {
  const distances = distancesAlong(line);
  const along = (type: PlaceType, withinM: number): Passing[] =>
    placesAlongLine(places, line, distances, type, withinM, rides);
  const detourTo = ({ index, nearest, offLineM }: Passing): Access | null => {
    if (offLineM <= STATED_GAP_M) return { durationMin: 0, distanceM: 0 };
    const budgetMin = (places.typeAt(index) === "hut" ? HUTS_ALONG : INNS_ALONG).detourMin;
    return accessesFrom(graph, nearest, [places.pointAt(index)], { ...travel, budgetMin })[0]!;
  };

  const huts = [
    ...nearestToLine(along("hut", HUTS_ALONG.withinM), HUTS_ALONG.most),
    ...nearestToLine(along("inn", INNS_ALONG.withinM), INNS_ALONG.most),
  ];
  const water = along("water", WATER_ALONG.withinM);
  const drinkableAtM = water.flatMap(({ index, passesM }) => (places.at(index).untested ? [] : passesM));
  return {
    huts: huts.map((passing) => ({ ...passing, access: detourTo(passing) })).sort(byFirstPass),
    water: nearestToLine(water, WATER_ALONG.most).sort(byFirstPass),
    longestDry: longestDryStretch(drinkableAtM, distances[line.length - 1]!, distanceSpans(rides, distances)),
  };
}

function nearestToLine(passings: Passing[], most: number): Passing[] {
  return [...passings].sort((a, b) => a.offLineM - b.offLineM).slice(0, most);
}

function accessesFrom(graph: Graph, from: Point, targets: Point[], query: TripQuery): (Access | null)[] {
  if (targets.length === 0) return [];
  try {
    return tripsFrom(graph, from, targets, query).map((trip) =>
      trip && trip.gapM <= STATED_GAP_M && !trip.steepUngraded
        ? { durationMin: trip.durationMin, distanceM: trip.distanceM }
        : null,
    );
  } catch (error) {
    // Someone far from any way needs the list most of all.
    if (error instanceof Refusal) return targets.map(() => null);
    throw error;
  }
}
