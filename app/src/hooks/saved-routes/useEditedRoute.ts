import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { Route, RouteContent } from "@gratweg/core/contract/saved-routes";
import { hashKey } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { draftAtom } from "@/atoms/draft-atom";
import { useSavedRoute } from "./useSavedRoute";

function choicesOf({ profile, options, waypoints, distanceM, journeys = [] }: RouteContent): string {
  return hashKey([profile, options, waypoints, distanceM, journeys.map(({ id }) => id)]);
}

/** The saved route that the planner's draft came from, if any, and whether the plan still equals it. */
export function useEditedRoute(plan: RoutePlan): { edited: Route | undefined; isSaved: boolean } {
  const { source } = useAtomValue(draftAtom);
  const route = useSavedRoute(source?.routeId).data;
  return {
    // The version that the user began with, so that saving cannot overwrite what another device has saved since.
    edited: route && { ...route, contentVersion: source?.contentVersion ?? route.contentVersion },
    isSaved: route !== undefined && choicesOf(route) === choicesOf(plan),
  };
}
