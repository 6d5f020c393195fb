import { boardSchema } from "@gratweg/core/contract/transit";
import { atom } from "jotai";
import { z } from "zod";
import { persistedAtom } from "../persisted-atom";

const MAX_RECENT_STOPS = 10;

export const stopNameSchema = boardSchema.pick({ id: true, name: true });
export type StopName = z.infer<typeof stopNameSchema>;

/** The stops whose boards were last viewed, and so are on the device. */
export const recentStopsAtom = persistedAtom("recent-stops", z.array(stopNameSchema), []);

export const noteStopAtom = atom(null, (_get, set, stop: StopName) => {
  set(recentStopsAtom, (stops) => [stop, ...stops.filter(({ id }) => id !== stop.id)].slice(0, MAX_RECENT_STOPS));
});
