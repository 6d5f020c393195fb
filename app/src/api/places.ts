import type { ApiClient } from "@gratweg/core/contract/client";
import { findPlacesAlong } from "@gratweg/core/contract/places";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import { queryKeys } from "@/constants/query-keys";
import { apiQuery } from "./api-query";

export function placesAlongQuery(api: ApiClient, plan: RoutePlan): ReturnType<typeof apiQuery<typeof findPlacesAlong>> {
  const { profile, pace, geometry, waypoints, distanceM } = plan;
  const { gradeLimit, allowFerrata, allowGlacier, startAt } = plan.options;
  const tour = { profile, gradeLimit, allowFerrata, allowGlacier, startAt };
  return {
    ...apiQuery(api, findPlacesAlong, { ...tour, ...pace, geometry }, { keep: true }),
    // The key is hashed at each render, so a few figures stand for the line. Pace only times the short detours, and
    // stays out so that a changed pace still finds the stored answer offline.
    queryKey: [...queryKeys.endpoint(findPlacesAlong), tour, waypoints, Math.round(distanceM)],
  };
}
