import { i18n } from "@/i18n/i18n";
import type { Services } from "@/services/services";
import { loadPersistedAtom } from "./persisted-atom";
import { languageAtom } from "./preferences-atom";
import { servicesAtom } from "./services-atom";
import type { Store } from "./store";

/** Loads what the device holds and starts the work that needs no screen. Resolves to the function that stops it. */
export async function startStore(store: Store, services: Services): Promise<() => void> {
  store.set(servicesAtom, services);
  await store.set(loadPersistedAtom);
  const applyLanguage = (): void => void i18n.changeLanguage(store.get(languageAtom));
  applyLanguage();
  return store.sub(languageAtom, applyLanguage);
}
