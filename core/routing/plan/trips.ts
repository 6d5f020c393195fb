import type { RoutePlan } from "../../contract/planning";
import type { Point, Point3 } from "../../geo/point";
import { paceOf } from "../../pace/pace";
import { stretchMinutes } from "../../pace/route-time";
import { gradeOfRank, gradeRank } from "../grade";
import type { Graph } from "../graph/graph";
import { extentOf, measureStep, type Path, type Position } from "../graph/position";
import type { Traveller } from "../profiles/exclusion";
import { costsFor } from "../profiles/traveller-costs";
import { farPathFinder } from "../search/find-path";
import { INWARD, OUTWARD, type Sense } from "../search/frontier";
import { findPaths, type Budget } from "../search/path-tree";
import { describerFor } from "./describe";
import { findLegs } from "./find-legs";
import { noRoute } from "./no-route";
import { snapPoint, type Snap } from "./snap";
import { tracePaths } from "./trace";
import { travellerOf, type Wishes } from "./wishes";

export type TripQuery = Wishes & { now: Date; budgetMin: number };

/** The figures of the route that `planOnGraph` gives between the same two points. */
export interface Trip extends Pick<
  RoutePlan,
  "durationMin" | "distanceM" | "ascentM" | "descentM" | "maxGrade" | "ungradedM"
> {
  /** Between the far point and its way. Over `STATED_GAP_M`, a place does not count as reached. */
  gapM: number;
  /** Such a trip is not for the app to suggest by itself. */
  steepUngraded: boolean;
}

/** One search for all targets. Null where there is no route within the budget; refuses an origin with no way. */
export function tripsFrom(graph: Graph, origin: Point, targets: readonly Point[], query: TripQuery): (Trip | null)[] {
  return findTrips(graph, origin, targets, query, OUTWARD);
}

/** The same for the trips from each source to the destination. */
export function tripsTo(
  graph: Graph,
  destination: Point,
  sources: readonly Point[],
  query: TripQuery,
): (Trip | null)[] {
  return findTrips(graph, destination, sources, query, INWARD);
}

/** One trip of any length, by the planner's own search. Null where there is no route. */
export function tripBetween(graph: Graph, from: Point, to: Point, query: Omit<TripQuery, "budgetMin">): Trip | null {
  const traveller = travellerOf(query, query.now);
  const found = findLegs({ graph, waypoints: [from, to], traveller });
  if ("cause" in found) return null;
  const budget = timeBudget(graph, traveller, { ...query, budgetMin: Infinity });
  return { ...sumUp(graph, found.legs[0]!.path, traveller, budget), gapM: found.snaps[1]!.gapM };
}

export interface RoundTrip {
  out: Trip;
  back: Trip;
  /** Its points, there and back. They are traced only when asked for. */
  line(): Point3[];
}

/** To each target and back within the budget. */
export function roundTripsFrom(
  graph: Graph,
  origin: Point,
  targets: readonly Point[],
  query: TripQuery,
): (RoundTrip | null)[] {
  const traveller = travellerOf(query, query.now);
  const start = rootAt(graph, origin, traveller);
  const budget = timeBudget(graph, traveller, query);
  const legFinder = (sense: Sense): ((snap: Snap, mostMin: number) => { trip: Trip; path: Path } | null) => {
    const pathFor = farPathFinder(graph, costsFor(graph, traveller), start, sense);
    return ({ position, gapM }, mostMin) => {
      const path = pathFor(position);
      const trip = path && { ...sumUp(graph, path, traveller, budget), gapM };
      return trip && trip.durationMin <= mostMin ? { trip, path } : null;
    };
  };

  const snaps = targets.map((target) => snapPoint(graph, target, traveller));
  const wayOut = legFinder(OUTWARD);
  const outs = snaps.map((snap) => (typeof snap === "string" ? null : wayOut(snap, budget.most)));
  const wayBack = legFinder(INWARD);
  return outs.map((out, index) => {
    const back = out && wayBack(snaps[index] as Snap, budget.most - out.trip.durationMin);
    if (!back) return null;
    const line = (): Point3[] => tracePaths({ graph, traveller }, [out.path, back.path]).geometry;
    return { out: out.trip, back: back.trip, line };
  });
}

function findTrips(
  graph: Graph,
  root: Point,
  others: readonly Point[],
  query: TripQuery,
  sense: Sense,
): (Trip | null)[] {
  const traveller = travellerOf(query, query.now);
  const start = rootAt(graph, root, traveller);
  const snaps = others.map((point) => snapPoint(graph, point, traveller));
  const positions = snaps.map((snap) => (typeof snap === "string" ? null : snap.position));
  const budget = timeBudget(graph, traveller, query);
  return findPaths(graph, costsFor(graph, traveller), start, positions, { sense, budget }).map(
    (path, index) => path && { ...sumUp(graph, path, traveller, budget), gapM: (snaps[index] as Snap).gapM },
  );
}

function rootAt(graph: Graph, point: Point, traveller: Traveller): Position {
  const snap = snapPoint(graph, point, traveller);
  if (typeof snap === "object") return snap.position;
  throw noRoute({ cause: snap, waypointIdx: 0, legIdx: null, fix: null }, traveller.gradeLimit);
}

export function timeBudget(graph: Graph, traveller: Traveller, query: TripQuery): Budget {
  const pace = paceOf(query);
  const describe = describerFor(graph, traveller);
  return {
    most: query.budgetMin,
    spentOn: (arc, measure) => stretchMinutes(extentOf(measure), describe(arc >> 1), query.profile, pace),
  };
}

function sumUp(graph: Graph, path: Path, traveller: Traveller, budget: Budget): Omit<Trip, "gapM"> {
  const describe = describerFor(graph, traveller);
  const total = { lengthCm: 0, ascentDm: 0, descentDm: 0 };
  let [durationMin, ungradedCm, rank, steepUngraded] = [0, 0, 0, false];
  path.arcs.forEach((arc, step) => {
    const measure = measureStep(graph, path, step);
    if (measure.lengthCm === 0) return;
    const { grade, warnings } = describe(arc >> 1);
    total.lengthCm += measure.lengthCm;
    total.ascentDm += measure.ascentDm;
    total.descentDm += measure.descentDm;
    durationMin += budget.spentOn(arc, measure);
    if (grade === null) ungradedCm += measure.lengthCm;
    rank = Math.max(rank, gradeRank(grade));
    steepUngraded ||= warnings.includes("steepUngraded");
  });
  return { ...extentOf(total), durationMin, maxGrade: gradeOfRank(rank), ungradedM: ungradedCm / 100, steepUngraded };
}
