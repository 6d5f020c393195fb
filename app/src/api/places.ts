import type { ApiClient } from "@gratweg/core/contract/client";
import type { InputOf } from "@gratweg/core/contract/endpoint";
import { findPlacesAlong } from "@gratweg/core/contract/places";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { QueryKey } from "@tanstack/react-query";
import { startOfDay } from "date-fns/startOfDay";
import { ridesIn } from "@gratweg/core/lifts/rides";
import { cacheKeys } from "@/constants/cache-keys";
import { IN_THE_ALPS } from "@/utils/format/times";
import { apiQuery } from "./api-query";
import { lineKey } from "./line-key";

export function placesAlongQuery(api: ApiClient, plan: RoutePlan): ReturnType<typeof apiQuery<typeof findPlacesAlong>> {
  return { ...apiQuery(api, findPlacesAlong, placesAlongInput(plan), { keep: true }), queryKey: placesAlongKey(plan) };
}

export function placesAlongInput({
  profile,
  pace,
  options,
  geometry,
  stretches,
}: RoutePlan): InputOf<typeof findPlacesAlong> {
  return { ...options, ...pace, profile, geometry, rides: ridesIn(stretches) };
}

/**
 * Pace and the hour of the start stay out of the key:
 * they change little in the answer, and it must still be found when they are changed offline.
 */
export function placesAlongKey({ profile, options, waypoints, distanceM }: RoutePlan): QueryKey {
  const { gradeLimit, allowFerrata, allowGlacier, startAt } = options;
  const day = startAt ? startOfDay(startAt, IN_THE_ALPS).getTime() : null;
  const line = lineKey({ waypoints, distanceM });
  return [...cacheKeys.endpoint(findPlacesAlong), line, day, { profile, gradeLimit, allowFerrata, allowGlacier }];
}

export function startingNow(plan: RoutePlan): RoutePlan {
  return { ...plan, options: { ...plan.options, startAt: undefined } };
}
