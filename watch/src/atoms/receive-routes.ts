import { getRoute } from "@gratweg/core/contract/saved-routes";
import { listWatchRoutes } from "@gratweg/core/contract/watch";
import { QueryObserver, type UseQueryOptions } from "@tanstack/react-query";
import { queryMeta } from "@/api/api-query";
import { tokenAtom } from "@/atoms/account/session-atom";
import { adoptRoute, contentKey, syncedRoutesAtom } from "@/atoms/saved-routes/synced-routes";
import { queryClientAtom, servicesAtom } from "@/atoms/services-atom";
import type { Store } from "@/atoms/store";
import { cacheKeys } from "@/constants/cache-keys";
import { removeAll } from "@/services/storage/storage";

/** Runs on linking, on reconnecting and whenever the app comes to the front. */
export function receiveRoutes(store: Store): () => void {
  return new QueryObserver(store.get(queryClientAtom), receiveRoutesQuery(store)).subscribe(() => {});
}

/** Its data is only the number of routes: they go to the saved routes. */
export function receiveRoutesQuery(store: Store): UseQueryOptions<number> {
  return {
    queryKey: cacheKeys.call(listWatchRoutes, {}),
    queryFn: () => receive(store),
    meta: queryMeta(listWatchRoutes, false),
    enabled: () => store.get(tokenAtom) !== null,
  };
}

async function receive(store: Store): Promise<number> {
  const { get, set } = store;
  const [{ api, storage }, token] = [get(servicesAtom), get(tokenAtom)];
  const { items } = await api.call(listWatchRoutes, {});

  for (const id of Object.keys(get(syncedRoutesAtom))) {
    if (items.some((sent) => sent.id === id)) continue;
    await removeAll(storage, contentKey(id));
    set(syncedRoutesAtom, ({ [id]: gone, ...others }) => others);
  }
  for (const { id, revision } of items) {
    const held = get(syncedRoutesAtom)[id];
    if (held?.revision === revision && (await storage.keys(contentKey(id, held.contentVersion))).length > 0) continue;
    const route = await api.call(getRoute, { id });
    // Meanwhile the watch may have been unlinked.
    if ("ownerId" in route && get(tokenAtom) === token) await adoptRoute(store, route);
  }
  return items.length;
}
