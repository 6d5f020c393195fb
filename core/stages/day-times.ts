import type { RoutePlan } from "../contract/planning";
import { HOURS_PER_DAY, type TourHuts } from "../contract/stages";
import type { Point } from "../geo/point";
import type { Graph } from "../routing/graph/graph";
import { sliceLegs } from "../routing/plan/splice";
import { summarise } from "../routing/plan/summarise";
import { tripBetween } from "../routing/plan/trips";
import type { HutStop, Travel } from "./hut-stops";

const MAX_DAY_MIN = HOURS_PER_DAY.max * 60;
/** With more than this added for one hut, it is another tour. */
const MAX_ADDED_MIN = 240;

/** What each possible day takes once the tour is rerouted through its huts: the planner will find the same. */
export function dayTimes(graph: Graph, plan: RoutePlan, huts: readonly HutStop[], travel: Travel): TourHuts["dayMin"] {
  const { waypoints } = plan;
  const legs = waypoints.slice(1).map((_, leg) => summarise(plan, sliceLegs(plan, leg, leg + 1)));
  const legsMin = (from: number, to: number): number =>
    legs.slice(from, to).reduce((sum, { durationMin }) => sum + durationMin, 0);

  function minutesWithin(leg: number, from: Point, to: Point): number {
    const trip = tripBetween(graph, from, to, travel);
    // The user may choose a steep and ungraded path, but a suggested hut must not lead them onto one.
    const addsRisk = trip?.steepUngraded && !legs[leg]!.warnings.some(({ kind }) => kind === "steepUngraded");
    return trip && !addsRisk ? trip.durationMin : Infinity;
  }

  function stopAt(hut: HutStop): Stop {
    const { afterWaypoint: after, beforeWaypoint: before, point } = hut;
    if (after === before) return stopAtWaypoint(after);
    const outOfReach = { after, before, inMin: Infinity, outMin: Infinity };
    if (hut.detourMin === null) return outOfReach;
    const inMin = minutesWithin(after, waypoints[after]!, point);
    const outMin = minutesWithin(after, point, waypoints[before]!);
    return inMin + outMin - legsMin(after, before) > MAX_ADDED_MIN ? outOfReach : { hut, after, before, inMin, outMin };
  }

  function dayMin(from: Stop, to: Stop): number {
    if (from.before <= to.after) return from.outMin + legsMin(from.before, to.after) + to.inMin;
    if (!from.hut || !to.hut || to.hut.atMin - from.hut.atMin > MAX_DAY_MIN) return Infinity;
    return minutesWithin(from.after, from.hut.point, to.hut.point);
  }

  const stops = [stopAtWaypoint(0), ...huts.map(stopAt), stopAtWaypoint(legs.length)];
  return stops.map((from, row) =>
    stops.map((to, column) => {
      const minutes = column > row ? dayMin(from, to) : Infinity;
      return minutes <= MAX_DAY_MIN ? minutes : null;
    }),
  );
}

interface Stop {
  hut?: HutStop;
  /** The waypoints around it, the time from the first, and the time to the second. */
  after: number;
  before: number;
  inMin: number;
  outMin: number;
}

function stopAtWaypoint(index: number): Stop {
  return { after: index, before: index, inMin: 0, outMin: 0 };
}
