import { QueryObserver } from "@tanstack/react-query";
import { tokenAtom } from "../account/session-atom";
import { stopAll, workOnChange } from "../background-work";
import { isOnlineAtom } from "../offline/connection-atom";
import { dropMapAtom, keepMapAtom, offlineMapsAtom } from "../offline/offline-maps-atom";
import { queryClientAtom, servicesAtom } from "../services-atom";
import type { Store } from "../store";
import { downloadContent } from "./load-content";
import { refreshRoutesQuery } from "./refresh-routes";
import { ROUTES_KEPT_READY, savedRoutesAtom } from "./saved-routes-atom";
import { CONTENT_PREFIX, contentKey, syncedRoutesAtom } from "./synced-routes";

/** Keeps every saved route on the device, whichever device it was saved on. */
export function keepRoutes(store: Store): () => void {
  const refresh = new QueryObserver(store.get(queryClientAtom), refreshRoutesQuery(store));
  return stopAll([
    // While it is observed, it runs again at sign-in, on reconnecting and whenever the app comes to the front.
    refresh.subscribe(() => {}),
    workOnChange(store, [savedRoutesAtom, tokenAtom, isOnlineAtom], async () => {
      await dropDeleted(store);
      if (store.get(tokenAtom) && store.get(isOnlineAtom)) await downloadMissing(store);
    }),
  ]);
}

async function dropDeleted({ get, set }: Store): Promise<void> {
  const { storage } = get(servicesAtom);
  const keys = await storage.keys(CONTENT_PREFIX);
  const wanted = new Set(get(savedRoutesAtom).map(({ id }) => contentKey(id)));
  for (const { routeId } of get(offlineMapsAtom)) if (!wanted.has(contentKey(routeId))) set(dropMapAtom, routeId);
  const unwanted = keys.filter((key) => !wanted.has(key.slice(0, key.lastIndexOf("/") + 1)));
  await Promise.all(unwanted.map((key) => storage.remove(key)));
}

async function downloadMissing(store: Store): Promise<void> {
  const [routes, synced] = [store.get(savedRoutesAtom), store.get(syncedRoutesAtom)];
  const stored = new Set(await store.get(servicesAtom).storage.keys(CONTENT_PREFIX));
  for (const [rank, { id, contentVersion }] of routes.entries()) {
    const isInOutbox = synced[id]?.contentVersion !== contentVersion;
    if (isInOutbox || stored.has(contentKey(id, contentVersion))) continue;
    const { geometry } = await downloadContent(store, id);
    const hasMap = store.get(offlineMapsAtom).some(({ routeId }) => routeId === id);
    if (hasMap || rank < ROUTES_KEPT_READY) store.set(keepMapAtom, id, geometry);
  }
}
