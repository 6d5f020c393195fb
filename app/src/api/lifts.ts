import type { ApiClient } from "@gratweg/core/contract/client";
import { getLift } from "@gratweg/core/contract/lifts";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import { apiQuery } from "./api-query";

/** A lift's hours from the route's first day. */
export function liftQuery(api: ApiClient, id: string, plan: RoutePlan): ReturnType<typeof apiQuery<typeof getLift>> {
  return apiQuery(api, getLift, { id, at: plan.options.startAt }, { keep: true });
}
