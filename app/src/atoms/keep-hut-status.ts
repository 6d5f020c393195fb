import { findPlacesAlong, type PlacesAlong } from "@gratweg/core/contract/places";
import { Refusal } from "@gratweg/core/contract/refusal";
import type { RouteSummary } from "@gratweg/core/contract/saved-routes";
import { focusManager, type QueryKey } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";
import { queryMeta } from "@/api/api-query";
import { placesAlongInput, placesAlongKey, startingNow } from "@/api/places";
import { ACCOUNT_PREFIX } from "@/services/storage/storage";
import { readValues, writeValue } from "@/services/storage/stored-values";
import { retryingWork, stopAll } from "./background-work";
import { isOnlineAtom } from "./offline/connection-atom";
import { MAPS_FETCHED_UNASKED } from "./saved-routes/keep-routes";
import { loadContent } from "./saved-routes/load-content";
import { savedRoutesAtom } from "./saved-routes/saved-routes-atom";
import { queryClientAtom, servicesAtom } from "./services-atom";
import type { Store } from "./store";

const PREFIX = `${ACCOUNT_PREFIX}huts/`;
const REFRESH_AFTER_MS = 15 * millisecondsInMinute;

interface Kept {
  contentVersion: RouteSummary["contentVersion"];
  /** For the route's own day, and for the days after it, on which it starts now. */
  queryKeys: QueryKey[];
  along: PlacesAlong;
  updatedAt: number;
}

/** Keeps the huts and water of the newest saved routes on the device, opened or not, where no planning evicts them. */
export function keepHutStatus(store: Store): () => void {
  const { storage } = store.get(servicesAtom);
  let kept: Map<string, Kept> | undefined;

  const { wake, stop } = retryingWork(async () => {
    if (!kept) {
      kept = await readValues<Kept>(storage, PREFIX);
      kept.forEach((entry) => offerToScreens(store, entry));
    }
    const newest = store.get(savedRoutesAtom).slice(0, MAPS_FETCHED_UNASKED);
    const wanted = new Map(newest.map((route) => [PREFIX + route.id, route]));
    for (const key of kept.keys()) if (!wanted.has(key) && kept.delete(key)) await storage.remove(key);

    for (const [key, route] of wanted) {
      if (!store.get(isOnlineAtom) || isFresh(kept.get(key), route)) continue;
      const entry = await download(store, route);
      // Meanwhile the route may have been deleted, or its owner signed out.
      if (!entry || !store.get(savedRoutesAtom).some(({ id }) => id === route.id)) continue;
      await writeValue(storage, key, entry);
      kept.set(key, entry);
      offerToScreens(store, entry);
    }
  });

  wake();
  return stopAll([stop, store.sub(savedRoutesAtom, wake), store.sub(isOnlineAtom, wake), focusManager.subscribe(wake)]);
}

function isFresh(entry: Kept | undefined, { contentVersion }: RouteSummary): boolean {
  return entry?.contentVersion === contentVersion && Date.now() - entry.updatedAt < REFRESH_AFTER_MS;
}

/** Null when the server refuses this route, which must not hold up the others. */
async function download(store: Store, route: RouteSummary): Promise<Kept | null> {
  const { api, clock } = store.get(servicesAtom);
  try {
    const plan = await loadContent(store, route);
    const { startAt } = plan.options;
    const isAhead = startAt !== undefined && new Date(startAt) > clock.now();
    const along = await api.call(findPlacesAlong, placesAlongInput(isAhead ? plan : startingNow(plan)));
    const queryKeys = [placesAlongKey(plan), placesAlongKey(startingNow(plan))];
    // React Query dates its answers by the device's own clock.
    return { contentVersion: plan.contentVersion, queryKeys, along, updatedAt: Date.now() };
  } catch (error) {
    if (error instanceof Refusal && error.status < 500) return null;
    throw error;
  }
}

function offerToScreens(store: Store, { queryKeys, along, updatedAt }: Kept): void {
  const queryClient = store.get(queryClientAtom);
  for (const queryKey of queryKeys) {
    // As a default, it is there again whenever the cache has let the query go.
    const meta = queryMeta(findPlacesAlong, false);
    queryClient.setQueryDefaults(queryKey, { initialData: along, initialDataUpdatedAt: updatedAt, meta });
    const isNewer = updatedAt > (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0);
    if (isNewer) queryClient.setQueryData(queryKey, along, { updatedAt });
  }
}
