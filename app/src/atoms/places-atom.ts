import { placeSchema } from "@gratweg/core/contract/places";
import { atom } from "jotai";
import { z } from "zod";
import type { Spot } from "@/utils/places/spot";
import { draftHistoryAtom } from "./draft-atom";
import { persistedAtom } from "./persisted-atom";

const selectionAtom = atom<{ spot: Spot | null; draftHistory?: object }>({ spot: null });

/** What the Map tab's bottom card shows, until the route is next edited. */
export const selectedSpotAtom = atom(
  (get) => (get(selectionAtom).draftHistory === get(draftHistoryAtom) ? get(selectionAtom).spot : null),
  (get, set, spot: Spot | null) => set(selectionAtom, { spot, draftHistory: get(draftHistoryAtom) }),
);

/** Where the radar and the reach-in-time verdict start, when that is not where the user is. */
export const chosenOriginAtom = atom<Spot | null>(null);

export const recentPlacesAtom = persistedAtom("recent-places", z.array(placeSchema), []);
