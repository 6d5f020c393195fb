import type { Route, RouteContent, RouteSummary } from "@gratweg/core/contract/saved-routes";
import { contentOf, summaryOf } from "@gratweg/core/saved-routes/views";
import { z } from "zod";
import { ACCOUNT_PREFIX } from "@/services/storage/storage";
import { writeValue } from "@/services/storage/stored-values";
import { persistedAtom } from "../persisted-atom";
import { servicesAtom } from "../services-atom";
import type { Store } from "../store";

/** What the server last said of each route, by id. Checking each thumbnail again would slow every start. */
export const syncedRoutesAtom = persistedAtom(
  `${ACCOUNT_PREFIX}routes`,
  z.record(z.string(), z.custom<RouteSummary>()),
  {},
);

export type VersionedContent = RouteContent & Pick<Route, "contentVersion">;

export function versionedContentOf(route: Route): VersionedContent {
  return { ...contentOf(route), contentVersion: route.contentVersion };
}

export const CONTENT_PREFIX = `${ACCOUNT_PREFIX}route/`;

/** The keys alone tell which versions are on the device. Without a version, the prefix of all of a route's keys. */
export function contentKey(id: string, contentVersion: string = ""): string {
  return `${CONTENT_PREFIX}${id}/${contentVersion}`;
}

export function adoptSummary({ set }: Store, summary: RouteSummary): void {
  set(syncedRoutesAtom, (routes) =>
    summary.revision > (routes[summary.id]?.revision ?? 0) ? { ...routes, [summary.id]: summary } : routes,
  );
}

/** Puts a route from the server on the device, in the place of its older version. */
export async function adoptRoute(store: Store, route: Route): Promise<void> {
  const { storage } = store.get(servicesAtom);
  const key = contentKey(route.id, route.contentVersion);
  const writing = writeValue(storage, key, versionedContentOf(route));
  adoptSummary(store, summaryOf(route));
  await writing;
  for (const other of await storage.keys(contentKey(route.id))) if (other !== key) await storage.remove(other);
}
