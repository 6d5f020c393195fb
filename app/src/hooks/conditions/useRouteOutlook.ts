import { routeOutlook, type RouteOutlook } from "@gratweg/core/conditions/route-outlook";
import { routeSpots, type RouteSpot } from "@gratweg/core/conditions/route-weather";
import type { RouteConditions } from "@gratweg/core/contract/conditions";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { Timeline } from "@gratweg/core/pace/timeline";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";
import { CONDITIONS_REFRESH, conditionsQuery } from "@/api/conditions";
import { useNow } from "@/hooks/useNow";
import { useServices } from "@/hooks/useServices";
import { sharedResult } from "@/utils/shared-result";

export interface Outlook extends RouteOutlook {
  /** With these two, `routeOutlook` judges any other start. */
  conditions: RouteConditions;
  spots: RouteSpot[];
}

const spotsOf = sharedResult((line: RoutePlan["geometry"], conditions: RouteConditions) =>
  routeSpots(conditions.forecasts, line),
);

const outlookOf = sharedResult(
  (timeline: Timeline, conditions: RouteConditions, spots: RouteSpot[], time: number): Outlook => ({
    ...routeOutlook(conditions, spots, timeline, new Date(time)),
    conditions,
    spots,
  }),
);

/** Weather, snow and avalanche danger on this timeline. Only a new line asks the server. */
export function useRouteOutlook(plan: RoutePlan, timeline: Timeline): UseQueryResult<Outlook> {
  const now = useNow();
  const { geometry } = plan;
  const select = useCallback(
    (conditions: RouteConditions) => outlookOf(timeline, conditions, spotsOf(geometry, conditions), now.getTime()),
    [geometry, timeline, now],
  );
  // Comparing two outlooks would walk every forecast once for each spot.
  return useQuery({
    ...conditionsQuery(useServices().api, plan),
    ...CONDITIONS_REFRESH,
    select,
    structuralSharing: false,
  });
}
