import { PAGE_SIZE } from "@gratweg/core/contract/paging";
import { signInNeeded } from "@gratweg/core/contract/refusal";
import { getRouteRevisions, listRouteSummaries, type RouteSummary } from "@gratweg/core/contract/saved-routes";
import { clamp } from "@gratweg/core/math/interpolate";
import type { UseQueryOptions } from "@tanstack/react-query";
import { queryMeta } from "@/api/api-query";
import { cacheKeys } from "@/constants/cache-keys";
import { tokenAtom } from "../account/session-atom";
import { servicesAtom } from "../services-atom";
import type { Store } from "../store";
import { syncedRoutesAtom } from "./synced-routes";

/** Brings in what changed on other devices. Its data is only the number of routes: they go to `syncedRoutesAtom`. */
export function refreshRoutesQuery(store: Store): UseQueryOptions<number> {
  return {
    queryKey: cacheKeys.call(getRouteRevisions, {}),
    queryFn: ({ signal }) => refreshRoutes(store, signal),
    meta: queryMeta(getRouteRevisions, true),
    enabled: () => store.get(tokenAtom) !== null,
    staleTime: 0,
  };
}

async function refreshRoutes({ get, set }: Store, signal: AbortSignal): Promise<number> {
  const { api } = get(servicesAtom);
  const [token, before] = [get(tokenAtom), get(syncedRoutesAtom)];
  const revisions = await api.call(getRouteRevisions, {}, { signal });
  const gone = Object.keys(before).filter((id) => !(id in revisions));
  const outdated = new Set(Object.keys(revisions).filter((id) => before[id]?.revision !== revisions[id]));

  // The list has the last changed first, so its first page is nearly always enough.
  const fetched: RouteSummary[] = [];
  for (let cursor: string | undefined; outdated.size > 0;) {
    const limit = clamp(outdated.size, PAGE_SIZE.default, PAGE_SIZE.max);
    const page = await api.call(listRouteSummaries, { cursor, limit }, { signal });
    fetched.push(...page.items.filter(({ id }) => outdated.delete(id)));
    if (!(cursor = page.nextCursor)) break;
  }

  if (get(tokenAtom) !== token) throw signInNeeded();
  if (gone.length + fetched.length > 0) {
    const routes = { ...get(syncedRoutesAtom) };
    // What the outbox has heard from the server meanwhile is newer.
    const isUntouched = (id: string): boolean => routes[id] === before[id];
    for (const id of gone.filter(isUntouched)) delete routes[id];
    for (const summary of fetched.filter(({ id }) => isUntouched(id))) routes[summary.id] = summary;
    set(syncedRoutesAtom, routes);
  }
  return Object.keys(revisions).length;
}
