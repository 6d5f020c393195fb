import type { Endpoint, InputOf } from "@gratweg/core/contract/endpoint";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import { Refusal } from "@gratweg/core/contract/refusal";
import type { RouteSummary } from "@gratweg/core/contract/saved-routes";
import { focusManager, type QueryKey } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";
import { queryMeta } from "@/api/api-query";
import { ACCOUNT_PREFIX } from "@/services/storage/storage";
import { readValues, writeValue } from "@/services/storage/stored-values";
import { retryingWork, stopAll } from "../background-work";
import { isOnlineAtom } from "../offline/connection-atom";
import { loadContent } from "./load-content";
import { newestRoutesAtom, savedRoutesAtom } from "./saved-routes-atom";
import { queryClientAtom, servicesAtom } from "../services-atom";
import type { Store } from "../store";

const REFRESH_AFTER_MS = 15 * millisecondsInMinute;

/** A call about one route. */
interface RouteQuestion<E extends Endpoint> {
  folder: string;
  endpoint: E;
  inputOf(plan: RoutePlan, now: Date): InputOf<E>;
  /** Under which the screens ask it. */
  keysOf(plan: RoutePlan): QueryKey[];
}

interface Kept {
  contentVersion: RouteSummary["contentVersion"];
  cacheKeys: QueryKey[];
  answer: unknown;
  updatedAt: number;
}

/** Keeps the answers about the newest saved routes on the device, opened or not, where no planning evicts them. */
export function keepRouteAnswers<E extends Endpoint>(store: Store, question: RouteQuestion<E>): () => void {
  const prefix = `${ACCOUNT_PREFIX}${question.folder}/`;
  const { storage } = store.get(servicesAtom);
  let kept: Map<string, Kept> | undefined;

  const { wake, stop } = retryingWork(async () => {
    if (!kept) {
      kept = await readValues<Kept>(storage, prefix);
      kept.forEach((entry) => offerToScreens(store, question.endpoint, entry));
    }
    const newest = store.get(newestRoutesAtom);
    const wanted = new Map(newest.map((route) => [prefix + route.id, route]));
    for (const key of kept.keys()) if (!wanted.has(key) && kept.delete(key)) await storage.remove(key);

    for (const [key, route] of wanted) {
      if (!store.get(isOnlineAtom) || isFresh(kept.get(key), route)) continue;
      const entry = await download(store, question, route);
      // Meanwhile the route may have been deleted, or its owner signed out.
      if (!entry || !store.get(savedRoutesAtom).some(({ id }) => id === route.id)) continue;
      await writeValue(storage, key, entry);
      kept.set(key, entry);
      offerToScreens(store, question.endpoint, entry);
    }
  });

  wake();
  return stopAll([stop, store.sub(savedRoutesAtom, wake), store.sub(isOnlineAtom, wake), focusManager.subscribe(wake)]);
}

function isFresh(entry: Kept | undefined, { contentVersion }: RouteSummary): boolean {
  return entry?.contentVersion === contentVersion && Date.now() - entry.updatedAt < REFRESH_AFTER_MS;
}

/** Null when the server refuses this route, which must not hold up the others. */
async function download<E extends Endpoint>(
  store: Store,
  question: RouteQuestion<E>,
  route: RouteSummary,
): Promise<Kept | null> {
  const { api, clock } = store.get(servicesAtom);
  try {
    const plan = await loadContent(store, route);
    const answer = await api.call(question.endpoint, question.inputOf(plan, clock.now()));
    const cacheKeys = question.keysOf(plan);
    // React Query dates its answers by the device's own clock.
    return { contentVersion: plan.contentVersion, cacheKeys, answer, updatedAt: Date.now() };
  } catch (error) {
    if (error instanceof Refusal && error.status < 500) return null;
    throw error;
  }
}

function offerToScreens(store: Store, endpoint: Endpoint, { cacheKeys, answer, updatedAt }: Kept): void {
  const queryClient = store.get(queryClientAtom);
  for (const queryKey of cacheKeys) {
    // As a default, it is there again whenever the cache has let the query go.
    const meta = queryMeta(endpoint, false);
    queryClient.setQueryDefaults(queryKey, { initialData: answer, initialDataUpdatedAt: updatedAt, meta });
    const isNewer = updatedAt > (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0);
    if (isNewer) queryClient.setQueryData(queryKey, answer, { updatedAt });
  }
}
