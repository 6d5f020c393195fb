import { z } from "zod";
import { persistedAtom } from "./persisted-atom";

/** The ids of the layers that are switched on. */
export const shownLayersAtom = persistedAtom("map-layers", z.array(z.string()), []);
