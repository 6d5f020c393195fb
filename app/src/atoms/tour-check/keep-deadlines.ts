import type { RoutePlan } from "@gratweg/core/contract/planning";
import { buildTimeline } from "@gratweg/core/pace/timeline";
import { checkDay } from "@gratweg/core/tour-check/check-day";
import { focusManager } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";
import { lineKey } from "@/api/line-key";
import type { TourRoute } from "@/services/guidance/live-tour";
import { DEADLINES_NOTE, type DeadlinesNote } from "@/services/tour-check/live-turn-back";
import { retryingWork, stopAll } from "../background-work";
import { tourHeadAtom, tourSessionAtom } from "../guidance/tour-atom";
import { isOnlineAtom } from "../offline/connection-atom";
import { preferencesAtom } from "../preferences-atom";
import { loadContent } from "../saved-routes/load-content";
import { savedRoutesAtom } from "../saved-routes/saved-routes-atom";
import { servicesAtom } from "../services-atom";
import type { Store } from "../store";
import { loadDayFacts } from "./day-facts";

/** A new forecast may bring the thunder forward. */
const RENEW_EVERY_MS = 10 * millisecondsInMinute;

/** Works out today's deadlines for the tour under way, and hands them to the session. */
export function keepDeadlines(store: Store): () => void {
  const session = store.get(tourSessionAtom);
  let timer: ReturnType<typeof setTimeout> | undefined;

  const { wake, stop } = retryingWork(async () => {
    clearTimeout(timer);
    const { tour } = session.view;
    const route = tour?.head.route;
    // A way back to the route ends in mid-tour, so its own deadlines would promise too much margin.
    if (!route || route.escape?.rejoins) return;
    timer = setTimeout(wake, RENEW_EVERY_MS);
    const { plan, curve } = route;
    const now = store.get(servicesAtom).clock.now();
    const timeline = buildTimeline(plan, { arriveAt: now, atM: tour.state.guidance.alongM, curve });
    const walk = { plan, curve, timeline };
    const facts = await loadDayFacts(store, await wholeTour(store, route), walk);
    if (session.view.tour?.head.route !== route) return;
    const { deadlines, uncounted } = checkDay(walk, facts, now);
    await session.remember(DEADLINES_NOTE, { line: lineKey(plan), deadlines, uncounted } satisfies DeadlinesNote);
  });

  wake();
  const changes = [tourHeadAtom, isOnlineAtom, preferencesAtom].map((atom) => store.sub(atom, wake));
  return stopAll([stop, () => clearTimeout(timer), focusManager.subscribe(wake), ...changes]);
}

async function wholeTour(store: Store, { plan, saved }: TourRoute): Promise<RoutePlan> {
  const summary = store.get(savedRoutesAtom).find(({ id }) => id === saved?.id);
  return summary && saved!.dayCount > 1 ? loadContent(store, summary).catch(() => plan) : plan;
}
