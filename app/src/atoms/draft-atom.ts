import { planRequestSchema, routePlanSchema } from "@gratweg/core/contract/planning";
import { atom } from "jotai";
import { z } from "zod";
import { draftSchema, EMPTY_DRAFT, type Draft } from "@/utils/routes/draft";
import { persistedAtom } from "./persisted-atom";

const MAX_UNDO_STEPS = 50;

export const draftHistoryAtom = persistedAtom(
  "draft",
  z.object({ past: z.array(draftSchema), present: draftSchema, future: z.array(draftSchema) }),
  { past: [], present: EMPTY_DRAFT, future: [] },
);

/** Stored too, so that an unsaved route is still there after a restart without a signal. */
export const lastAnswerAtom = persistedAtom(
  "draft-answer",
  z.object({ request: planRequestSchema, plan: routePlanSchema }).nullable(),
  null,
);

export const draftAtom = atom((get) => get(draftHistoryAtom).present);
export const isPlanningAtom = atom((get) => get(draftAtom).waypoints.length > 0);

/** The index of the waypoint whose marker was tapped. */
export const selectedWaypointAtom = atom<number | null>(null);
/** How far along the route the finger is on the elevation profile. */
export const scrubbedMAtom = atom<number | null>(null);

export const changeDraftAtom = atom(null, (get, set, change: "undo" | "redo" | ((draft: Draft) => Draft)) => {
  const { past, present, future } = get(draftHistoryAtom);
  if (change === "undo") {
    const earlier = past.at(-1);
    if (earlier) set(draftHistoryAtom, { past: past.slice(0, -1), present: earlier, future: [present, ...future] });
  } else if (change === "redo") {
    const [later, ...rest] = future;
    if (later) set(draftHistoryAtom, { past: [...past, present], present: later, future: rest });
  } else {
    set(draftHistoryAtom, { past: [...past, present].slice(-MAX_UNDO_STEPS), present: change(present), future: [] });
  }
  set(selectedWaypointAtom, null);
  set(scrubbedMAtom, null);
});
