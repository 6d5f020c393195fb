import { focusManager } from "@tanstack/react-query";
import { fetchGuide } from "@/api/guidance";
import { isSpentAtom } from "../account/erase";
import { stopAll, workOnChange } from "../background-work";
import { isOnlineAtom } from "../offline/connection-atom";
import { languageAtom, preferencesAtom } from "../preferences-atom";
import { servicesAtom } from "../services-atom";
import type { Store } from "../store";
import { isMutedAtom, tourHeadAtom, tourSessionAtom, tourViewAtom } from "./tour-atom";

/** Joins the session, which outlives any store, to this one. */
export function followTour(store: Store): () => void {
  const { get, set } = store;
  const session = get(tourSessionAtom);
  const whileInSight = (work: () => void) => (): void => (focusManager.isFocused() ? work() : undefined);
  const mirror = (): void => set(tourViewAtom, session.view);
  // Coming back to the app may follow a visit to the system's location settings.
  const wake = (): void => void session.wake().then(mirror, console.error);

  mirror();
  wake();
  return stopAll([
    session.subscribe(whileInSight(mirror)),
    focusManager.subscribe(whileInSight(wake)),
    store.sub(isSpentAtom, () => void session.end().catch(console.error)),
    workOnChange(store, [preferencesAtom, isMutedAtom], () =>
      session.setVoice({ language: get(languageAtom), units: get(preferencesAtom).units, isMuted: get(isMutedAtom) }),
    ),
    workOnChange(store, [tourHeadAtom, isOnlineAtom], async () => {
      const route = get(tourHeadAtom)?.route;
      if (!route || route.guide || !get(isOnlineAtom)) return;
      await session.addGuide(route, await fetchGuide(get(servicesAtom).api, route.plan));
    }),
  ]);
}
