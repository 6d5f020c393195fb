import { atom } from "jotai";
import { withChanges } from "@/utils/saved-routes/route-changes";
import { inputsOf, outboxAtom } from "../offline/outbox-atom";
import { routeEdit } from "./route-edit";
import { syncedRoutesAtom } from "./synced-routes";

export const pendingChangesAtom = atom((get) => inputsOf(get(outboxAtom), routeEdit));

/** What screens show, with or without a connection. */
export const savedRoutesAtom = atom((get) => withChanges(get(syncedRoutesAtom), get(pendingChangesAtom)));

/** A new phone should not fetch maps and timetables for years of tours. An older route gets its map when opened. */
export const ROUTES_KEPT_READY = 20;

export const newestRoutesAtom = atom((get) => get(savedRoutesAtom).slice(0, ROUTES_KEPT_READY));
