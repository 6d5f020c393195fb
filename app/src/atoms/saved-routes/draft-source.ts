import type { Route } from "@gratweg/core/contract/saved-routes";
import { hasUnknownWays } from "@gratweg/core/saved-routes/unknown-ways";
import { atom } from "jotai";
import type { Draft } from "@/utils/routes/draft";
import { draftHistoryAtom } from "../draft-atom";

export function draftSourceOf(route: Route): Draft["source"] {
  return { name: route.name, routeId: route.id, contentVersion: route.contentVersion, isTrack: hasUnknownWays(route) };
}

/** Notes that the draft was saved as this route. Undo and redo then lead to edits of this version too. */
export const draftSavedAtom = atom(null, (_get, set, route: Route) => {
  const source = draftSourceOf(route);
  const update = (draft: Draft): Draft => (draft.source?.routeId === route.id ? { ...draft, source } : draft);
  set(draftHistoryAtom, ({ past, present, future }) => ({
    past: past.map(update),
    present: { ...present, source },
    future: future.map(update),
  }));
});
