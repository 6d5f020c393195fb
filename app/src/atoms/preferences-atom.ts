import { DEFAULT_SETTINGS } from "@gratweg/core/account/settings";
import { type Language, languageSchema, learnedSettingsSchema, unitsSchema } from "@gratweg/core/contract/account";
import { getLocales } from "expo-localization";
import { atom } from "jotai";
import { z } from "zod";
import { i18n } from "@/i18n/i18n";
import { createFormat } from "@/utils/format/format";
import { persistedAtom } from "./persisted-atom";
import type { Store } from "./store";

/** The account's settings as this device has them, visitors included. A null language follows the system's. */
const preferencesSchema = learnedSettingsSchema.extend({
  units: unitsSchema,
  theme: z.enum(["system", "light", "dark"]),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = { ...DEFAULT_SETTINGS, units: "metric", theme: "system" };

export const preferencesAtom = persistedAtom(
  "preferences",
  z.preprocess((stored: object) => ({ ...DEFAULT_PREFERENCES, ...stored }), preferencesSchema),
  DEFAULT_PREFERENCES,
);

function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) => languageSchema.safeParse(languageCode).data ?? []);
  return spoken[0] ?? "en";
}

export const languageAtom = atom((get) => get(preferencesAtom).language ?? deviceLanguage());

const unitsAtom = atom((get) => get(preferencesAtom).units);

export const formatAtom = atom((get) => createFormat(get(languageAtom), get(unitsAtom)));

export function followLanguage(store: Store): () => void {
  const apply = (): void => void i18n.changeLanguage(store.get(languageAtom));
  apply();
  return store.sub(languageAtom, apply);
}
