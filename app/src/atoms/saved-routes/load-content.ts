import { notFound } from "@gratweg/core/contract/refusal";
import { getRoute, type RouteSummary } from "@gratweg/core/contract/saved-routes";
import { readValue, readValues } from "@/services/storage/stored-values";
import { isOnlineAtom } from "../offline/connection-atom";
import { servicesAtom } from "../services-atom";
import type { Store } from "../store";
import { pendingChangesAtom } from "./saved-routes-atom";
import { adoptRoute, contentKey, syncedRoutesAtom, versionedContentOf, type VersionedContent } from "./synced-routes";

/** From the outbox, the device or the server. Where the server cannot give the newest version, an older one serves. */
export async function loadContent(store: Store, { id, contentVersion }: RouteSummary): Promise<VersionedContent> {
  const { storage } = store.get(servicesAtom);
  for (const change of store.get(pendingChangesAtom)) {
    if (change.type === "save" && change.route.contentVersion === contentVersion)
      return versionedContentOf(change.route);
  }
  const stored = await readValue<VersionedContent>(storage, contentKey(id, contentVersion));
  if (stored) return stored;

  const [older] = (await readValues<VersionedContent>(storage, contentKey(id))).values();
  if (!older) return downloadContent(store, id);
  return store.get(isOnlineAtom) ? downloadContent(store, id).catch(() => older) : older;
}

export async function downloadContent(store: Store, id: string): Promise<VersionedContent> {
  const route = await store.get(servicesAtom).api.call(getRoute, { id });
  // Meanwhile the route may have been deleted, or its owner signed out.
  if (!("ownerId" in route && id in store.get(syncedRoutesAtom))) throw notFound("route");
  await adoptRoute(store, route);
  return versionedContentOf(route);
}
