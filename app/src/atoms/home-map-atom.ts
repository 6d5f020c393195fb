import { pointSchema } from "@gratweg/core/contract/common";
import type { Bounds } from "@gratweg/core/geo/bounds";
import { atom } from "jotai";
import { z } from "zod";
import type { CameraTarget } from "@/utils/map/map-types";
import type { Draft } from "@/utils/routes/draft";
import { persistedAtom } from "./persisted-atom";

/** A draft is kept in view while its route arrives and the sheet grows, until a waypoint or the map is moved. */
export type MapFocus = CameraTarget | { bounds: Bounds } | { draft: Draft };

const viewportSchema = z.object({
  center: pointSchema,
  zoom: z.number(),
  bearing: z.number(),
  pitch: z.number(),
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
});

/** What the Map tab shows since it last came to rest. */
export const viewportAtom = persistedAtom("viewport", viewportSchema.nullable(), null);

/** Where the Map tab is to move. It waits here until that map is open. */
export const mapFocusAtom = atom<MapFocus | null>(null);
