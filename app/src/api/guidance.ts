import type { ApiClient } from "@gratweg/core/contract/client";
import { getRouteGuide, type RouteGuide } from "@gratweg/core/contract/guidance";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import { ridesIn } from "@gratweg/core/lifts/rides";

export function fetchGuide(api: ApiClient, { profile, geometry, stretches }: RoutePlan): Promise<RouteGuide> {
  return api.call(getRouteGuide, { profile, geometry, rides: ridesIn(stretches) });
}
