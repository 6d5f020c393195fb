import type { ApiClient } from "@gratweg/core/contract/client";
import type { AnswerOf } from "@gratweg/core/contract/endpoint";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import { findSegmentsAlong } from "@gratweg/core/contract/segments";
import type { UseQueryOptions } from "@tanstack/react-query";
import { cacheKeys } from "@/constants/cache-keys";
import { apiQuery } from "./api-query";
import { lineKey } from "./line-key";

export function segmentsQuery(
  api: ApiClient,
  plan: RoutePlan,
): Pick<UseQueryOptions<AnswerOf<typeof findSegmentsAlong>>, "queryKey" | "queryFn" | "meta"> {
  return {
    ...apiQuery(api, findSegmentsAlong, { sport: plan.profile, line: plan.geometry }, { keep: true }),
    queryKey: [...cacheKeys.endpoint(findSegmentsAlong), plan.profile, lineKey(plan)],
  };
}
