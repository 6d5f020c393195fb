import { Refusal } from "@gratweg/core/contract/refusal";
import { focusManager, hashKey } from "@tanstack/react-query";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { retryingWork, stopAll } from "../background-work";
import { tourHeadAtom, tourSessionAtom } from "../guidance/tour-atom";
import { isOnlineAtom } from "../offline/connection-atom";
import { preferencesAtom } from "../preferences-atom";
import { newestRoutesAtom, savedRoutesAtom } from "../saved-routes/saved-routes-atom";
import type { Store } from "../store";
import {
  dropUnwantedKits,
  homeOf,
  outdateKits,
  renewKit,
  savedSubject,
  tourSubject,
  type KitSubject,
} from "./stored-kits";

export const KIT_MAX_AGE_MS = { inUse: 3 * millisecondsInHour, saved: 2 * millisecondsInDay };

/** Keeps the kits of the tour under way and of the newest saved routes. An older route gets its kit when it is opened. */
export function keepEscapeKits(store: Store): () => void {
  const refused = new Set<string>();
  async function renew(subject: KitSubject | null, maxAgeMs: number): Promise<void> {
    if (!subject || refused.has(subject.key) || !store.get(isOnlineAtom)) return;
    await renewKit(store, subject, maxAgeMs).catch((error: unknown) => {
      if (!(error instanceof Refusal && error.status === 422)) throw error;
      refused.add(subject.key);
    });
  }

  const homeKey = (): string => hashKey([homeOf(store)]);
  let homeOfKits = homeKey();
  let isTourRestored = false;
  const { wake, stop } = retryingWork(async () => {
    // Until then, the kit of a tour under way would look unwanted.
    if (!isTourRestored) await store.get(tourSessionAtom).wake();
    isTourRestored = true;
    await dropUnwantedKits(store);
    if (homeKey() !== homeOfKits) outdateKits(store);
    homeOfKits = homeKey();
    await renew(tourSubject(store), KIT_MAX_AGE_MS.inUse);
    for (const route of store.get(newestRoutesAtom)) {
      await renew(savedSubject(store, route), KIT_MAX_AGE_MS.saved);
    }
  });
  wake();
  const changes = [savedRoutesAtom, tourHeadAtom, isOnlineAtom, preferencesAtom].map((atom) => store.sub(atom, wake));
  return stopAll([stop, focusManager.subscribe(wake), ...changes]);
}
