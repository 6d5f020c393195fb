import { pointSchema } from "@gratweg/core/contract/common";
import { focusManager } from "@tanstack/react-query";
import { z } from "zod";
import { openWidget, type SpareBoard } from "@/services/widget/widget-keeper";
import { isSpentAtom } from "./account/erase";
import { retryingWork, stopAll } from "./background-work";
import { isOnlineAtom } from "./offline/connection-atom";
import { persistedAtom } from "./persisted-atom";
import { languageAtom, preferencesAtom } from "./preferences-atom";
import { servicesAtom } from "./services-atom";
import type { Store } from "./store";
import { readSnapshots } from "./transit/keep-timetables";

/** Null until the user turns the widget on. `point` serves until the device gives a position. */
export const widgetAtom = persistedAtom("widget", z.object({ point: pointSchema }).nullable(), null);

/** Brings the widget to where the user is whenever the app comes into sight, and draws it again as it leaves. */
export function keepWidget(store: Store): () => void {
  const { get } = store;
  const keeper = openWidget(get(servicesAtom));
  if (!keeper) return () => {};

  const spares = async (): Promise<SpareBoard[]> =>
    (await readSnapshots(store)).flatMap(({ boards, updatedAt }) =>
      boards.map((board) => ({ board, fetchedAt: updatedAt })),
    );

  const { wake, stop } = retryingWork(async () => {
    const { location } = get(servicesAtom);
    const wish = get(widgetAtom);
    if (!wish) return keeper.forget(get(languageAtom));
    const isPermitted = await location.isPermitted();
    const position = isPermitted && focusManager.isFocused() ? await location.locate() : null;
    // All data may have been deleted while the receiver searched.
    if (get(isSpentAtom)) return;
    const words = { language: get(languageAtom), units: get(preferencesAtom).units };
    await keeper.follow({ ...words, point: wish.point }, position, spares);
  });
  wake();
  const changes = [widgetAtom, isOnlineAtom, preferencesAtom].map((atom) => store.sub(atom, wake));
  return stopAll([stop, focusManager.subscribe(wake), ...changes]);
}
