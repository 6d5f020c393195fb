import type { RouteSummary } from "@gratweg/core/contract/saved-routes";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAtomValue, useStore } from "jotai";
import { refreshRoutesQuery } from "@/atoms/saved-routes/refresh-routes";
import { pendingChangesAtom, savedRoutesAtom } from "@/atoms/saved-routes/saved-routes-atom";
import { syncedRoutesAtom } from "@/atoms/saved-routes/synced-routes";

/** Last changed first, with the edits that wait to sync. */
export function useSavedRoutes(): RouteSummary[] {
  return useAtomValue(savedRoutesAtom);
}

export function useIsUnsynced(routeId: string): boolean {
  return useAtomValue(pendingChangesAtom).some(({ id }) => id === routeId);
}

/** What the server holds, which is what decides whether a link works. */
export function useIsPublicOnServer(routeId: string): boolean {
  return useAtomValue(syncedRoutesAtom)[routeId]?.visibility === "public";
}

/** Asks the server what has changed. */
export function useRouteRefresh(): UseQueryResult<number> {
  return useQuery(refreshRoutesQuery(useStore()));
}
