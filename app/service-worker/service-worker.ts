import { clientsClaim, type WorkboxPlugin } from "workbox-core";
import { ExpirationPlugin } from "workbox-expiration";
import { registerRoute } from "workbox-routing";
import { CacheFirst, NetworkFirst } from "workbox-strategies";
import { APP_CACHE, APP_SCOPE, VIEWED_MAP_CACHE } from "../src/services/offline-map/cache-names";

declare const self: ServiceWorkerGlobalScope;

/** Our own map only: Google's tiles must not be stored. */
const MAP_FILE = /^\/map\/(features|relief|contours|glyphs|sprites|outside)\b/;
const HASHED_FILE = /^\/app\/(_expo\/static|assets)\//;
/** With one bar of signal, a stored copy now is worth more than a fresh one later. */
const NETWORK_WAIT_S = 3;

const viewedMapLimit = new ExpirationPlugin({
  maxEntries: 3000,
  purgeOnQuotaError: true,
  matchOptions: { ignoreVary: true },
});

const fallBackToAnyCache: WorkboxPlugin = {
  async fetchDidSucceed({ response }) {
    if (response.status >= 500) throw new Error(`The server answered ${response.status}.`);
    return response;
  },
  cachedResponseWillBeUsed: async ({ request, cachedResponse }) =>
    cachedResponse ?? caches.match(request, { ignoreVary: true }),
};

function networkFirst(cacheName: string, ...plugins: WorkboxPlugin[]): NetworkFirst {
  return new NetworkFirst({
    cacheName,
    networkTimeoutSeconds: NETWORK_WAIT_S,
    plugins: [...plugins, fallBackToAnyCache],
  });
}

registerRoute(({ url }) => MAP_FILE.test(url.pathname), networkFirst(VIEWED_MAP_CACHE, viewedMapLimit));

// Every link of the app opens the same page.
registerRoute(
  ({ url, request }) => request.mode === "navigate" || url.pathname === APP_SCOPE,
  networkFirst(APP_CACHE, { cacheKeyWillBeUsed: async () => APP_SCOPE }),
);

registerRoute(
  ({ url }) => HASHED_FILE.test(url.pathname),
  new CacheFirst({ cacheName: `${APP_CACHE}-hashed`, plugins: [new ExpirationPlugin({ maxEntries: 24 })] }),
);

registerRoute(({ url }) => url.pathname.startsWith(APP_SCOPE), networkFirst(APP_CACHE));

// The list of viewed tiles, which the limit keeps, tells where someone has been looking.
self.addEventListener("message", (event) => {
  if (event.data?.type === "FORGET_VIEWED_MAP") event.waitUntil(viewedMapLimit.deleteCacheAndMetadata());
});

void self.skipWaiting();
clientsClaim();
