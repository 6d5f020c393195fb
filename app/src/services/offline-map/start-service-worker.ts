import { APP_SCOPE } from "./cache-names";

/** On a first visit the app waits this long at most, so that its first tiles already pass through the worker. */
const TAKEOVER_WAIT_MS = 1500;

/** Hands the worker the files that the page loaded before there was one, and those that it may not have needed yet. */
function storeAppFiles(): void {
  const store = (urlsToCache: string[]): void =>
    navigator.serviceWorker.controller?.postMessage({ type: "CACHE_URLS", payload: { urlsToCache } });

  store([APP_SCOPE, `${APP_SCOPE}maplibre-gl-worker.mjs`]);
  new PerformanceObserver((list) => {
    const missed = (list.getEntries() as PerformanceResourceTiming[]).filter(({ workerStart }) => workerStart === 0);
    if (missed.length > 0) store(missed.map(({ name }) => name));
  }).observe({ type: "resource", buffered: true });
}

export async function startServiceWorker(): Promise<void> {
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  // Browsers allow none on a page without TLS. One that is in control looks for its own updates.
  if (!workers || workers.controller) return;
  const takenOver = new Promise((resolve) => workers.addEventListener("controllerchange", resolve, { once: true }));
  void takenOver.then(storeAppFiles);
  const installed = workers
    .register(`${APP_SCOPE}service-worker.js`)
    .then((registration) => registration?.installing && takenOver);
  await Promise.race([installed, new Promise((resolve) => setTimeout(resolve, TAKEOVER_WAIT_MS))]);
}
