import type { RouteGuide } from "@gratweg/core/contract/guidance";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import { Refusal } from "@gratweg/core/contract/refusal";
import { fetchGuide } from "@/api/guidance";
import { ACCOUNT_PREFIX } from "@/services/storage/storage";
import { readValue, writeValue } from "@/services/storage/stored-values";
import { workOnChange } from "../background-work";
import { isOnlineAtom } from "../offline/connection-atom";
import { loadContent } from "../saved-routes/load-content";
import { newestRoutesAtom, savedRoutesAtom } from "../saved-routes/saved-routes-atom";
import { servicesAtom } from "../services-atom";
import type { Store } from "../store";

/** Kept by the version of the route's content, since a guide fits only the very line that it was made for. */
const PREFIX = `${ACCOUNT_PREFIX}guides/`;

export type MaybeSaved = RoutePlan & { contentVersion?: string };

export async function storedGuide({ get }: Store, { contentVersion }: MaybeSaved): Promise<RouteGuide | undefined> {
  return contentVersion ? readValue(get(servicesAtom).storage, PREFIX + contentVersion) : undefined;
}

/** From the device, or else from the server. That of a saved route then stays on the device. */
export async function loadGuide(store: Store, plan: MaybeSaved): Promise<RouteGuide> {
  const { api, storage } = store.get(servicesAtom);
  const key = PREFIX + plan.contentVersion;
  const stored = await storedGuide(store, plan);
  if (stored) return stored;
  const guide = await fetchGuide(api, plan);
  if (wantedKeys(store).has(key)) await writeValue(storage, key, guide);
  return guide;
}

/** Fetches the junctions of the newest saved routes while there is a signal. An older route gets them when it is opened. */
export function keepGuides(store: Store): () => void {
  return workOnChange(store, [savedRoutesAtom, isOnlineAtom], async () => {
    const { storage } = store.get(servicesAtom);
    const [stored, wanted] = [await storage.keys(PREFIX), wantedKeys(store)];
    for (const key of stored) if (!wanted.has(key)) await storage.remove(key);

    for (const route of store.get(newestRoutesAtom)) {
      if (!store.get(isOnlineAtom) || stored.includes(PREFIX + route.contentVersion)) continue;
      try {
        await loadGuide(store, await loadContent(store, route));
      } catch (error) {
        // One route that the server refuses must not hold up the others.
        if (!(error instanceof Refusal) || error.status >= 429) throw error;
      }
    }
  });
}

function wantedKeys({ get }: Store): Set<string> {
  return new Set(get(savedRoutesAtom).map(({ contentVersion }) => PREFIX + contentVersion));
}
