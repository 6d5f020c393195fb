import { offlineAddresses } from "@gratweg/core/map/offline-area";
import { AREA_CACHE_PREFIX, VIEWED_MAP_CACHE } from "./cache-names";
import type { OfflineMap } from "./offline-map";
import { startServiceWorker } from "./start-service-worker";

const PARALLEL_DOWNLOADS = 3;

async function deleteCaches(isUnwanted: (name: string) => boolean): Promise<void> {
  if (!window.isSecureContext) return;
  await Promise.all((await caches.keys()).filter(isUnwanted).map((name) => caches.delete(name)));
}

/** Each area is a cache of its own, in which the service worker looks when the server does not answer. */
export function createOfflineMap(serverUrl: string): OfflineMap {
  const removeAllBut = (areaIds: string[]): Promise<void> =>
    deleteCaches(
      (name) => name.startsWith(AREA_CACHE_PREFIX) && !areaIds.includes(name.slice(AREA_CACHE_PREFIX.length)),
    );

  return {
    start: startServiceWorker,
    async download(areaId, boxes) {
      if (!navigator.serviceWorker?.controller)
        throw new Error("Without a service worker, no stored map can be shown.");
      // Asks the browser not to clear this site when the disk runs low.
      void navigator.storage.persist();
      const cache = await caches.open(AREA_CACHE_PREFIX + areaId);
      const addresses = offlineAddresses(serverUrl, boxes).values();
      const fetchRest = async (): Promise<void> => {
        for (const address of addresses) if (!(await cache.match(address))) await cache.add(address);
      };
      await Promise.all(Array.from({ length: PARALLEL_DOWNLOADS }, fetchRest));
    },
    removeAllBut,
    async clear() {
      await removeAllBut([]);
      await deleteCaches((name) => name === VIEWED_MAP_CACHE);
      navigator.serviceWorker?.controller?.postMessage({ type: "FORGET_VIEWED_MAP" });
    },
  };
}
