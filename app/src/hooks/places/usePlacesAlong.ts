import type { PlacesAlong } from "@gratweg/core/contract/places";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { placesAlongQuery } from "@/api/places";
import { useServices } from "@/hooks/useServices";

export function usePlacesAlong(plan: RoutePlan): UseQueryResult<PlacesAlong> {
  return useQuery(placesAlongQuery(useServices().api, plan));
}
