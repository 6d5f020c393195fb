import { DEFAULT_SETTINGS } from "@gratweg/core/account/settings";
import { signOut, type User } from "@gratweg/core/contract/account";
import type { QueryFilters } from "@tanstack/react-query";
import { ACCOUNT_PREFIX, removeAll } from "@/services/storage/storage";
import { forgetPersistedAtom } from "../persisted-atom";
import { preferencesAtom } from "../preferences-atom";
import { queryClientAtom, servicesAtom } from "../services-atom";
import type { Store } from "../store";
import { farewellsAtom } from "./farewells";
import { accountAtom, dropCredentialAtom, saveSessionAtom, tokenAtom } from "./session-atom";
import { offerPreferences } from "./settings-sync";
import { finishTour } from "../guidance/tour-actions";

const PERSONAL: QueryFilters = { predicate: ({ meta }) => meta?.isPersonal === true };

/** Unsent edits stay, out of sight, until their account signs in again. */
async function forgetAccount(store: Store): Promise<void> {
  const { get, set } = store;
  // A tour under way becomes one of those edits, so that it is neither lost nor shown to the next user.
  await finishTour(store, { saves: true, isDone: false });
  const queryClient = get(queryClientAtom);
  await set(dropCredentialAtom);
  await queryClient.cancelQueries(PERSONAL);
  await set(forgetPersistedAtom, ACCOUNT_PREFIX);
  await removeAll(get(servicesAtom).storage, ACCOUNT_PREFIX);
  get(servicesAtom).files.clearCopies();
  set(preferencesAtom, ({ units, language, theme }) => ({ ...DEFAULT_SETTINGS, units, language, theme }));
  set(accountAtom, null);
  void queryClient.resetQueries(PERSONAL);
}

export async function beginSession(store: Store, { token, user }: { token: string; user: User }): Promise<void> {
  const before = store.get(accountAtom);
  if (before && before.userId !== user.id) await forgetAccount(store);
  await store.set(saveSessionAtom, { userId: user.id, email: user.email, token });
  await offerPreferences(store, user);
  void store.get(queryClientAtom).invalidateQueries(PERSONAL);
}

/** Works without a connection: the server is told later. */
export async function endSession(store: Store): Promise<void> {
  const token = store.get(tokenAtom);
  await forgetAccount(store);
  if (token) await store.set(farewellsAtom, (farewells) => [...farewells, { call: "signOut", token }]);
}

/** Rejects without a connection: someone who has lost a phone must know whether it worked. */
export async function endAllSessions(store: Store): Promise<void> {
  await store.get(servicesAtom).api.call(signOut, { everywhere: true });
  await forgetAccount(store);
}
