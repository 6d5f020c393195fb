import { sportSchema } from "@gratweg/core/contract/activities";
import { atom } from "jotai";
import { z } from "zod";
import { openTourSession } from "@/services/guidance/open-session";
import { NO_TOUR } from "@/services/guidance/tour-session";
import { ACCOUNT_PREFIX } from "@/services/storage/storage";
import { persistedAtom } from "../persisted-atom";
import { servicesAtom } from "../services-atom";

export const tourSessionAtom = atom((get) => openTourSession(get(servicesAtom)));

/** The session's view, which changes with every fix. It stands still while the app is out of sight. */
export const tourViewAtom = atom(NO_TOUR);

export const tourHeadAtom = atom((get) => get(tourViewAtom).tour?.head ?? null);

export const isMutedAtom = persistedAtom("guidance-muted", z.boolean(), false);
export const recordedSportAtom = persistedAtom("recorded-sport", sportSchema, "hike");
export const keepsAwakeAtom = persistedAtom("guidance-awake", z.boolean(), false);

/** For each staged route that has been begun, the index of the day that comes next. */
export const nextDaysAtom = persistedAtom(`${ACCOUNT_PREFIX}next-days`, z.record(z.string(), z.number()), {});
