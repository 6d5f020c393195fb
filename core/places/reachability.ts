import { MAX_REACHABLE_SUMMITS, type ReachableSummit, type TripSnow } from "../contract/reachability";
import type { Point } from "../geo/point";
import { paceOf } from "../pace/pace";
import { stretchMinutes } from "../pace/route-time";
import { gradeOfRank, gradeRank } from "../routing/grade";
import { MAX_SNAP_M, positionAtPlace, STATED_GAP_M } from "../routing/plan/snap";
import { roundTripsFrom, type RoundTrip, type TripQuery } from "../routing/plan/trips";
import { travellerOf } from "../routing/plan/wishes";
import type { Surroundings } from "./radar";

/** A rider's day spans a third of the Alps, and the list has room for few of those summits. */
const MAX_SUMMITS_TRIED = 5_000;

export interface SummitTrip extends Omit<ReachableSummit, "place" | "returnAt" | "afterDusk"> {
  placeId: string;
}

/** There and back within the budget, quickest first. */
export function reachableSummits(
  { places, graph }: Surroundings,
  from: Point,
  query: TripQuery,
  snowOn: (trip: RoundTrip) => TripSnow,
): SummitTrip[] {
  const traveller = travellerOf(query, query.now);
  const summits = places
    .indexesNear(from, farthestM(query), { types: ["summit"], limit: MAX_SUMMITS_TRIED })
    .filter((index) => positionAtPlace(graph, places.pointAt(index), traveller));
  const points = summits.map((index) => places.pointAt(index));

  return roundTripsFrom(graph, from, points, query)
    .flatMap((trip, at) => (trip && isFitToSuggest(trip) ? { trip, placeId: places.idAt(summits[at]!) } : []))
    .map((found) => ({ ...found, ...figuresOf(found.trip) }))
    .sort((a, b) => a.durationMin - b.durationMin)
    .slice(0, MAX_REACHABLE_SUMMITS)
    .map(({ trip, ...summit }) => ({ ...summit, snow: snowOn(trip) }));
}

/** Nobody is faster than on level asphalt. */
export function farthestM(query: TripQuery): number {
  const metre = { distanceM: 1, ascentM: 0, descentM: 0 };
  const minutesPerM = stretchMinutes(metre, { surface: "paved", warnings: [] }, query.profile, paceOf(query));
  return query.budgetMin / 2 / minutesPerM + MAX_SNAP_M + STATED_GAP_M;
}

export type UpAndDown = Pick<RoundTrip, "out" | "back">;

export function isFitToSuggest({ out, back }: UpAndDown): boolean {
  return out.gapM <= STATED_GAP_M && !out.steepUngraded && !back.steepUngraded;
}

export function figuresOf({ out, back }: UpAndDown): Omit<SummitTrip, "placeId" | "snow"> {
  return {
    durationMin: out.durationMin + back.durationMin,
    distanceM: out.distanceM + back.distanceM,
    ascentM: out.ascentM + back.ascentM,
    maxGrade: gradeOfRank(Math.max(gradeRank(out.maxGrade), gradeRank(back.maxGrade))),
    ungradedM: out.ungradedM + back.ungradedM,
  };
}
