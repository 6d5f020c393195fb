import type { RoutePlan } from "@gratweg/core/contract/planning";
import { checkRide, type RideCheck } from "@gratweg/core/lifts/ride-check";
import { ridesIn } from "@gratweg/core/lifts/rides";
import type { Timeline } from "@gratweg/core/pace/timeline";
import { useQueries } from "@tanstack/react-query";
import { liftQuery } from "@/api/lifts";
import { useServices } from "@/hooks/useServices";

export interface LiftCheck extends RideCheck {
  /** For the offline label. */
  query: { dataUpdatedAt: number; error: unknown };
}

/** Each ride of a route against its lift's hours, which are kept on the device. */
export function useLiftChecks(plan: RoutePlan, timeline: Timeline): LiftCheck[] {
  const { api } = useServices();
  const rides = ridesIn(plan.stretches);
  const ids = [...new Set(rides.map(({ ride }) => ride.liftId))];
  const queries = useQueries({
    queries: ids.map((id) => liftQuery(api, id, plan)),
  });
  return rides.map((stretch) => {
    const query = queries[ids.indexOf(stretch.ride.liftId)]!;
    return { ...checkRide(stretch, query.data, timeline), query };
  });
}
