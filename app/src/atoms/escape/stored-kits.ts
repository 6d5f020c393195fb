import { getEscapeKit, type EscapeKit } from "@gratweg/core/contract/escape";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { RouteSummary } from "@gratweg/core/contract/saved-routes";
import type { Point } from "@gratweg/core/geo/point";
import { ridesIn } from "@gratweg/core/lifts/rides";
import { z } from "zod";
import { cacheKeys } from "@/constants/cache-keys";
import { KIT_PREFIX, kitKeyOf, plannedRouteOf, storedKit } from "@/services/guidance/tour-kit";
import { ACCOUNT_PREFIX } from "@/services/storage/storage";
import { writeValue } from "@/services/storage/stored-values";
import { tourSessionAtom } from "../guidance/tour-atom";
import { persistedAtom } from "../persisted-atom";
import { preferencesAtom } from "../preferences-atom";
import { loadContent } from "../saved-routes/load-content";
import { savedRoutesAtom } from "../saved-routes/saved-routes-atom";
import { queryClientAtom, servicesAtom } from "../services-atom";
import type { Store } from "../store";

/** When each stored kit was fetched. The kits themselves are large, and are read only for an escape. */
export const storedKitsAtom = persistedAtom(`${ACCOUNT_PREFIX}escape-kits`, z.record(z.string(), z.number()), {});

/** A line for which a kit may be kept. */
export interface KitSubject {
  key: string;
  loadPlan: () => Promise<RoutePlan>;
}

export function savedSubject(store: Store, route: RouteSummary): KitSubject {
  return { key: route.contentVersion, loadPlan: () => loadContent(store, route) };
}

/** The route of the tour under way. On an escape it is still the route that was left. */
export function tourSubject(store: Store): KitSubject | null {
  const head = store.get(tourSessionAtom).view.tour?.head;
  if (!head?.route) return null;
  const { saved, plan } = plannedRouteOf(head.route);
  const whole = store.get(savedRoutesAtom).find(({ contentVersion }) => contentVersion === saved?.contentVersion);
  if (whole) return savedSubject(store, whole);
  return { key: kitKeyOf(head.id, head.route), loadPlan: () => Promise.resolve(plan) };
}

export function readKit({ get }: Store, { key }: KitSubject): Promise<EscapeKit | null> {
  return storedKit(get(servicesAtom).storage, key);
}

export function homeOf({ get }: Store): Point | undefined {
  const { home } = get(preferencesAtom);
  return home ? { lat: home.lat, lon: home.lon } : undefined;
}

/** They stay in use until they are renewed. */
export function outdateKits({ set }: Store): void {
  set(storedKitsAtom, (stored) => Object.fromEntries(Object.keys(stored).map((key) => [key, 0])));
}

export async function renewKit(store: Store, { key, loadPlan }: KitSubject, maxAgeMs: number): Promise<void> {
  const { api, clock, storage } = store.get(servicesAtom);
  const now = clock.now().getTime();
  if (Math.abs(now - (store.get(storedKitsAtom)[key] ?? Infinity)) < maxAgeMs) return;
  const { profile, options, geometry, stretches } = await loadPlan();
  const line = { profile, gradeLimit: options.gradeLimit, geometry, rides: ridesIn(stretches) };
  // As a query, so that a screen and the background share one download.
  const kit = await store.get(queryClientAtom).fetchQuery({
    queryKey: [...cacheKeys.endpoint(getEscapeKit), "download", key],
    queryFn: () => api.call(getEscapeKit, { ...line, home: homeOf(store) }),
    gcTime: 0,
  });
  // Meanwhile the route may have been deleted, or its owner signed out.
  if (!wantedKeys(store).has(key)) return;
  await writeValue(storage, KIT_PREFIX + key, kit);
  store.set(storedKitsAtom, (stored) => ({ ...stored, [key]: now }));
}

export async function dropUnwantedKits(store: Store): Promise<void> {
  const wanted = wantedKeys(store);
  for (const key of Object.keys(store.get(storedKitsAtom)).filter((stored) => !wanted.has(stored))) {
    await store.get(servicesAtom).storage.remove(KIT_PREFIX + key);
    store.set(storedKitsAtom, ({ [key]: dropped, ...others }) => others);
  }
}

function wantedKeys(store: Store): Set<string | undefined> {
  return new Set([tourSubject(store)?.key, ...store.get(savedRoutesAtom).map(({ contentVersion }) => contentVersion)]);
}
