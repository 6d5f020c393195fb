import { getRoute, type Route, type RouteSummary } from "@gratweg/core/contract/saved-routes";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useStore } from "jotai";
import { useMemo } from "react";
import { queryMeta } from "@/api/api-query";
import { loadContent } from "@/atoms/saved-routes/load-content";
import { cacheKeys } from "@/constants/cache-keys";
import { useSavedRoutes } from "./useSavedRoutes";

export interface SavedRouteQuery {
  /** Undefined when the user has no such route. */
  summary: RouteSummary | undefined;
  /** Its `contentVersion` is older than the summary's while the newest cannot be fetched. */
  data: Route | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
}

/** A whole saved route, with or without a connection. */
export function useSavedRoute(id: string | undefined): SavedRouteQuery {
  const store = useStore();
  const summary = useSavedRoutes().find((route) => route.id === id);
  const version = summary?.contentVersion;
  const {
    data: content,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: [...cacheKeys.endpoint(getRoute), id, version],
    queryFn: summary ? () => loadContent(store, summary) : skipToken,
    meta: queryMeta(getRoute, false),
    staleTime: ({ state }) => (state.data?.contentVersion === version ? Infinity : 0),
    placeholderData: (earlier, query) => (query?.queryKey.includes(id) ? earlier : undefined),
    structuralSharing: false,
  });
  const data = useMemo(() => summary && content && { ...summary, ...content }, [summary, content]);
  return { summary, data, error, isFetching, refetch };
}
