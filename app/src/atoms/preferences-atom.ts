import {
  bikeLevelSchema,
  CLIMB_RATE_MH,
  climbRateSchema,
  FLAT_SPEED_KMH,
  flatSpeedSchema,
  gradeSchema,
} from "@gratweg/core/contract/planning";
import { DEFAULT_GRADE_LIMIT } from "@gratweg/core/routing/grade";
import { getLocales } from "expo-localization";
import { atom } from "jotai";
import { z } from "zod";
import { type Language, LANGUAGES } from "@/i18n/i18n";
import { createFormat } from "@/utils/format/format";
import { persistedAtom } from "./persisted-atom";

const preferencesSchema = z.object({
  units: z.enum(["metric", "imperial"]).default("metric"),
  language: z.enum(["system", ...LANGUAGES]).default("system"),
  theme: z.enum(["system", "light", "dark"]).default("system"),
  flatSpeedKmh: flatSpeedSchema.default(FLAT_SPEED_KMH.default),
  climbRateMh: climbRateSchema.default(CLIMB_RATE_MH.default),
  climbSource: z.enum(["auto", "manual"]).default("auto"),
  bikeLevel: bikeLevelSchema.default("hobby"),
  gradeLimit: gradeSchema.default(DEFAULT_GRADE_LIMIT),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesAtom = persistedAtom("preferences", preferencesSchema, preferencesSchema.parse({}));

export const changePreferencesAtom = atom(null, (_get, set, change: Partial<Preferences>) => {
  set(preferencesAtom, (preferences) => ({ ...preferences, ...change }));
});

function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode));
  return spoken[0] ?? "en";
}

export const languageAtom = atom((get) => {
  const { language } = get(preferencesAtom);
  return language === "system" ? deviceLanguage() : language;
});

const unitsAtom = atom((get) => get(preferencesAtom).units);

export const formatAtom = atom((get) => createFormat(get(languageAtom), get(unitsAtom)));
