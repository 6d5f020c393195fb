import type { RoutePlan } from "../../contract/planning";
import type { Point } from "../../geo/point";
import { paceOf } from "../../pace/pace";
import { stretchMinutes } from "../../pace/route-time";
import { gradeOfRank, gradeRank } from "../grade";
import type { Graph } from "../graph/graph";
import { extentOf, measureStep, type Path } from "../graph/position";
import type { Traveller } from "../profiles/exclusion";
import { costsFor } from "../profiles/traveller-costs";
import { INWARD, OUTWARD, type Sense } from "../search/frontier";
import { findPaths, type Budget } from "../search/path-tree";
import { describerFor } from "./describe";
import { noRoute } from "./no-route";
import { snapPoint, type Snap } from "./snap";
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

function findTrips(
  graph: Graph,
  root: Point,
  others: readonly Point[],
  query: TripQuery,
  sense: Sense,
): (Trip | null)[] {
  const traveller = travellerOf(query, query.now);
  const start = snapPoint(graph, root, traveller);
  if (typeof start === "string") {
    throw noRoute({ cause: start, waypointIdx: 0, legIdx: null, fix: null }, traveller.gradeLimit);
  }
  const pace = paceOf(query);
  const describe = describerFor(graph, traveller);
  const budget: Budget = {
    most: query.budgetMin,
    spentOn: (arc, measure) => stretchMinutes(extentOf(measure), describe(arc >> 1), query.profile, pace),
  };
  const snaps = others.map((point) => snapPoint(graph, point, traveller));
  const positions = snaps.map((snap) => (typeof snap === "string" ? null : snap.position));
  const paths = findPaths(graph, costsFor(graph, traveller), start.position, positions, { sense, budget });
  return paths.map((path, index) => {
    const trip = path && { ...sumUp(graph, path, traveller, budget), gapM: (snaps[index] as Snap).gapM };
    return trip && trip.durationMin <= budget.most ? trip : null;
  });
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
