import { Refusal } from "@gratweg/core/contract/refusal";
import type { RouteSummary } from "@gratweg/core/contract/saved-routes";
import { secondsOf, travelDayOf } from "@gratweg/core/transit/transit-day";
import { focusManager, hashKey } from "@tanstack/react-query";
import { z } from "zod";
import { ACCOUNT_PREFIX } from "@/services/storage/storage";
import { readValues, writeValue } from "@/services/storage/stored-values";
import { retryingWork, stopAll } from "../background-work";
import { isOnlineAtom } from "../offline/connection-atom";
import { persistedAtom } from "../persisted-atom";
import { preferencesAtom } from "../preferences-atom";
import { loadContent } from "../saved-routes/load-content";
import { newestRoutesAtom, savedRoutesAtom } from "../saved-routes/saved-routes-atom";
import { servicesAtom } from "../services-atom";
import type { Store } from "../store";
import { stopNameSchema } from "./recent-stops-atom";
import { takeSnapshot, type Snapshot } from "./snapshot";
import { walkerAtom } from "./walker-atom";

const PREFIX = `${ACCOUNT_PREFIX}timetables/`;

/** The snapshots themselves are large, and are read only when the server cannot be reached. */
export const snapshotIndexAtom = persistedAtom(
  `${ACCOUNT_PREFIX}timetables`,
  z.array(z.object({ routeId: z.string(), takenFor: z.string(), stops: z.array(stopNameSchema) })),
  [],
);

export async function readSnapshots({ get }: Store): Promise<Snapshot[]> {
  return [...(await readValues<Snapshot>(get(servicesAtom).storage, PREFIX)).values()];
}

/** Keeps the stops and the way home of the newest saved routes on the device, and renews them daily. */
export function keepTimetables(store: Store): () => void {
  const { wake, stop } = retryingWork(async () => {
    const routes = store.get(newestRoutesAtom);
    for (const { routeId } of store.get(snapshotIndexAtom)) {
      if (routes.some(({ id }) => id === routeId)) continue;
      await store.get(servicesAtom).storage.remove(PREFIX + routeId);
      store.set(snapshotIndexAtom, (index) => index.filter((entry) => entry.routeId !== routeId));
    }
    for (const route of routes) if (store.get(isOnlineAtom)) await renew(store, route).catch(unlessGone);
  });
  wake();
  const changes = [savedRoutesAtom, isOnlineAtom, preferencesAtom].map((atom) => store.sub(atom, wake));
  return stopAll([stop, focusManager.subscribe(wake), ...changes]);
}

async function renew(store: Store, route: RouteSummary): Promise<void> {
  const { get, set } = store;
  const { storage, clock } = get(servicesAtom);
  const today = travelDayOf(secondsOf(clock.now()));
  const takenFor = hashKey([route.id, route.contentVersion, today, get(preferencesAtom).home, get(walkerAtom)]);
  if (get(snapshotIndexAtom).some((entry) => entry.takenFor === takenFor)) return;
  const snapshot = await takeSnapshot(store, await loadContent(store, route));
  // Meanwhile the route may have been deleted, or its owner signed out.
  if (!get(savedRoutesAtom).some(({ id }) => id === route.id)) return;
  await writeValue(storage, PREFIX + route.id, snapshot);
  const entry = { routeId: route.id, takenFor, stops: snapshot.boards.map(({ id, name }) => ({ id, name })) };
  set(snapshotIndexAtom, (index) => [...index.filter(({ routeId }) => routeId !== route.id), entry]);
}

function unlessGone(error: unknown): void {
  if (!(error instanceof Refusal && error.status === 404)) throw error;
}
