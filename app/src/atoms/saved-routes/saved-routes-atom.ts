import { atom } from "jotai";
import { withChanges } from "@/utils/saved-routes/route-changes";
import { inputsOf, outboxAtom } from "../offline/outbox-atom";
import { routeEdit } from "./route-edit";
import { syncedRoutesAtom } from "./synced-routes";

export const pendingChangesAtom = atom((get) => inputsOf(get(outboxAtom), routeEdit));

/** What screens show, with or without a connection. */
export const savedRoutesAtom = atom((get) => withChanges(get(syncedRoutesAtom), get(pendingChangesAtom)));
