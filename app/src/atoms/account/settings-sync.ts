import { changeSettings, DEFAULT_SETTINGS } from "@gratweg/core/account/settings";
import { getMe, updateMe, type LearnedSettings, type User, type UserSettings } from "@gratweg/core/contract/account";
import { listPastPredictions } from "@gratweg/core/contract/learned-pace";
import { QueryObserver } from "@tanstack/react-query";
import { atom } from "jotai";
import { apiQuery } from "@/api/api-query";
import { i18n } from "@/i18n/i18n";
import { stopAll } from "../background-work";
import { endpointEdit } from "../offline/edit-kind";
import { inputsOf, outboxAtom, queueEdit } from "../offline/outbox-atom";
import { DEFAULT_PREFERENCES, type Preferences, preferencesAtom } from "../preferences-atom";
import { queryClientAtom, servicesAtom } from "../services-atom";
import { shownSnackbarAtom } from "../snackbar-atom";
import type { Store } from "../store";
import { accountAtom, tokenAtom } from "./session-atom";

export const settingsEdit = endpointEdit(updateMe, {
  invalidates: [getMe, listPastPredictions],
  describe: () => i18n.t("profile:settings.title"),
});

/** Takes effect at once, and follows to the account if there is one. The theme stays with the device. */
export const changePreferencesAtom = atom(null, (get, set, change: Partial<Preferences>) => {
  set(preferencesAtom, (preferences) => changeSettings(preferences, change));
  const { theme, ...settings } = change;
  if (!get(accountAtom) || Object.keys(settings).length === 0) return;
  queueEdit({ get, set }, settingsEdit, settings).catch(() =>
    set(shownSnackbarAtom, { text: i18n.t("errors.storage") }),
  );
});

function differences(settings: UserSettings, defaults: UserSettings): Partial<UserSettings> {
  const names = updateMe.input.keyof().options.filter((name) => settings[name] !== defaults[name]);
  return Object.fromEntries(names.map((name) => [name, settings[name]]));
}

/** An account that has chosen nothing yet takes over what its user chose as a visitor. */
export async function offerPreferences(store: Store, user: User): Promise<void> {
  const chosen = differences(store.get(preferencesAtom), DEFAULT_PREFERENCES);
  const isUntouched = Object.keys(differences(user, DEFAULT_SETTINGS)).length === 0;
  if (isUntouched && Object.keys(chosen).length > 0) await queueEdit(store, settingsEdit, chosen);
}

function adoptSettings(store: Store, { id, email, createdAt, ...stored }: User): void {
  if (id !== store.get(accountAtom)?.userId) return;
  const settings = inputsOf(store.get(outboxAtom), settingsEdit).reduce<LearnedSettings>(changeSettings, stored);
  store.set(preferencesAtom, (own) => ({
    ...own,
    ...settings,
    units: settings.units ?? own.units,
    language: settings.language ?? own.language,
  }));
}

/** Brings in settings from the user's other devices, and those that the server has learned. */
export function followSettings(store: Store): () => void {
  let unfollow: (() => void) | undefined;

  function follow(): void {
    unfollow?.();
    if (!store.get(tokenAtom)) return;
    const query = { ...apiQuery(store.get(servicesAtom).api, getMe, {}), staleTime: 0 };
    unfollow = new QueryObserver(store.get(queryClientAtom), query).subscribe((me) => {
      if (me.isSuccess && !me.isFetching) adoptSettings(store, me.data);
    });
  }

  follow();
  return stopAll([store.sub(tokenAtom, follow), () => unfollow?.()]);
}
