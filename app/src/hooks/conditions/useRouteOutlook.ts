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

export interface Outlook extends RouteOutlook {
  /** With these two, `routeOutlook` judges any other start. */
  conditions: RouteConditions;
  spots: RouteSpot[];
}

/** An answer belongs to one line, and many parts of the planner ask about it at once. */
const spotsByAnswer = new WeakMap<RouteConditions, RouteSpot[]>();

/** Weather, snow and avalanche danger on this timeline. Only a new line asks the server. */
export function useRouteOutlook(plan: RoutePlan, timeline: Timeline): UseQueryResult<Outlook> {
  const now = useNow();
  const { geometry } = plan;
  const select = useCallback(
    (conditions: RouteConditions): Outlook => {
      const spots = spotsByAnswer.get(conditions) ?? routeSpots(conditions.forecasts, geometry);
      spotsByAnswer.set(conditions, spots);
      return { ...routeOutlook(conditions, spots, timeline, now), conditions, spots };
    },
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
