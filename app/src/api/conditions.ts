import type { ApiClient } from "@gratweg/core/contract/client";
import { findConditionsAlong } from "@gratweg/core/contract/conditions";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { QueryKey } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";
import { cacheKeys } from "@/constants/cache-keys";
import { apiQuery } from "./api-query";
import { lineKey } from "./line-key";

/** For a screen that stays open while new data is imported. */
export const CONDITIONS_REFRESH = { refetchInterval: 15 * millisecondsInMinute };

export function conditionsKey(plan: RoutePlan): QueryKey {
  return [...cacheKeys.endpoint(findConditionsAlong), lineKey(plan)];
}

export function conditionsQuery(
  api: ApiClient,
  plan: RoutePlan,
): ReturnType<typeof apiQuery<typeof findConditionsAlong>> {
  const query = apiQuery(api, findConditionsAlong, { geometry: plan.geometry }, { keep: true });
  return { ...query, queryKey: conditionsKey(plan) };
}
