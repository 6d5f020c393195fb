import { pointSchema } from "@gratweg/core/contract/common";
import type { Point } from "@gratweg/core/geo/point";
import { SEASONS } from "@gratweg/core/map/style/winter-palette";
import { atom } from "jotai";
import { z } from "zod";
import { draftHistoryAtom } from "./draft-atom";
import { persistedAtom } from "./persisted-atom";
import { selectedSpotAtom } from "./places-atom";

export const SNOW_LAYER_ID = "snow";

export const seasonAtom = persistedAtom("map-season", z.enum(SEASONS), "summer");

const weatherPlaceSchema = pointSchema.extend({ name: z.string().optional(), placeId: z.string().optional() });
export type WeatherPlace = z.infer<typeof weatherPlaceSchema>;

/** What the Weather tab shows, when that is not where the user is. */
export const weatherPlaceAtom = persistedAtom("weather-place", weatherPlaceSchema.nullable(), null);

/** A winter feature or an avalanche region, and where it was tapped. */
export interface WinterPick {
  id: string;
  point: Point;
}

const lastPickAtom = atom<{ pick: WinterPick | null; draftHistory?: object }>({ pick: null });

/** It has the Map tab's bottom card until a place takes that, or the route is edited. */
export const winterPickAtom = atom(
  (get) => {
    const { pick, draftHistory } = get(lastPickAtom);
    return get(seasonAtom) === "winter" && !get(selectedSpotAtom) && draftHistory === get(draftHistoryAtom)
      ? pick
      : null;
  },
  (get, set, pick: WinterPick | null) => {
    set(selectedSpotAtom, null);
    set(lastPickAtom, { pick, draftHistory: get(draftHistoryAtom) });
  },
);
