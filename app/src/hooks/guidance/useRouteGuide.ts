import { getRouteGuide, type RouteGuide } from "@gratweg/core/contract/guidance";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "jotai";
import { queryMeta } from "@/api/api-query";
import { loadGuide, type MaybeSaved } from "@/atoms/guidance/route-guides";
import { cacheKeys } from "@/constants/cache-keys";

/** Asking for it also keeps it on the device. */
export function useRouteGuide(route: Required<MaybeSaved>): UseQueryResult<RouteGuide> {
  const store = useStore();
  return useQuery({
    queryKey: [...cacheKeys.endpoint(getRouteGuide), route.contentVersion],
    queryFn: () => loadGuide(store, route),
    meta: queryMeta(getRouteGuide, false),
  });
}
