import { i18n } from "@/i18n/i18n";
import type { Services } from "@/services/services";
import { keepAnswers } from "@/services/storage/kept-answers";
import type { Storage } from "@/services/storage/storage";
import { eraseIfWished, isSpentAtom } from "./account/erase";
import { loadFarewells } from "./account/farewells";
import { guardSession } from "./account/guard-session";
import { loadCredentialAtom } from "./account/session-atom";
import { BACKGROUND_TASKS } from "./background-tasks";
import { stopAll } from "./background-work";
import { loadOutbox } from "./offline/outbox-atom";
import { watchConnection } from "./offline/watch-connection";
import { loadPersistedAtom } from "./persisted-atom";
import { queryClientAtom, servicesAtom } from "./services-atom";
import { shownSnackbarAtom } from "./snackbar-atom";
import type { Store } from "./store";

/** An answer that comes late to a spent store must not be written to the erased device. */
function untilSpent(store: Store, storage: Storage): Storage {
  return {
    ...storage,
    write: async (key, text) => (store.get(isSpentAtom) ? undefined : storage.write(key, text)),
    append: async (key, entry) => (store.get(isSpentAtom) ? undefined : storage.append(key, entry)),
  };
}

/** Loads what the device holds and starts the work that needs no screen. Resolves to the function that stops it. */
export async function startStore(store: Store, services: Services, tasks = BACKGROUND_TASKS): Promise<() => void> {
  const storage = untilSpent(store, services.storage);
  store.set(servicesAtom, { ...services, storage });
  services.files.clearCopies();
  await loadFarewells(store);
  const erased = await eraseIfWished(store);
  await store.set(loadPersistedAtom);
  const [stopKeeping] = await Promise.all([
    keepAnswers(store.get(queryClientAtom), storage),
    store.set(loadCredentialAtom),
    loadOutbox(store),
    // The app also works where no map can be stored.
    services.offlineMap.start().catch(() => {}),
  ]);

  const connection = watchConnection(store, services);
  store.set(servicesAtom, { ...services, storage, api: guardSession(store, connection.api) });
  const stop = stopAll([stopKeeping, connection.stop, ...tasks.map((start) => start(store))]);
  if (erased) store.set(shownSnackbarAtom, { text: i18n.t("profile:erase.done") });
  return stop;
}
