import type { RoutePlan } from "@gratweg/core/contract/planning";
import { innClosing, lastDeparture } from "@gratweg/core/escape/goal-deadlines";
import { buildTimeline } from "@gratweg/core/pace/timeline";
import { checkDay } from "@gratweg/core/tour-check/check-day";
import { focusManager } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";
import type { TourRoute } from "@/services/guidance/live-tour";
import { kitKeyOf, plannedRouteOf, storedKit } from "@/services/guidance/tour-kit";
import { rememberDeadlines, timedRouteOf } from "@/services/tour-check/live-turn-back";
import { retryingWork, stopAll } from "../background-work";
import { tourHeadAtom, tourSessionAtom } from "../guidance/tour-atom";
import { isOnlineAtom } from "../offline/connection-atom";
import { preferencesAtom } from "../preferences-atom";
import { loadContent } from "../saved-routes/load-content";
import { savedRoutesAtom } from "../saved-routes/saved-routes-atom";
import { servicesAtom } from "../services-atom";
import type { Store } from "../store";
import { endsAtOwnWay, loadDayFacts } from "./day-facts";
import { ownWayHomeAtom } from "./own-way-home-atom";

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
    if (!route) return;
    timer = setTimeout(wake, RENEW_EVERY_MS);
    const timed = timedRouteOf(route);
    const { plan, curve } = timed;
    const { alongM } = timed === route ? tour.state.guidance : route.escape!.left!;
    const { clock, storage } = store.get(servicesAtom);
    const now = clock.now();
    const timeline = buildTimeline(plan, { arriveAt: now, atM: alongM, curve });
    const walk = { plan, curve, timeline };
    const whole = await wholeTour(store, plannedRouteOf(route));
    const facts = await loadDayFacts(store, whole, walk);
    // An escape may end at a hut far from the route.
    const kit = timed.escape && (await storedKit(storage, kitKeyOf(tour.head.id, route)));
    if (kit) facts.huts = [...(facts.huts ?? []), ...kit.huts.map((place) => ({ place }))];
    if (session.view.tour?.head.route !== route) return;
    const { deadlines, uncounted } = checkDay(walk, facts, now);
    const needsRide = !endsAtOwnWay(store, whole, walk) && uncounted.includes("connection");
    // A stop often stands at an inn's door, whose closing then does not matter.
    const atGoal = kit
      ? [needsRide && lastDeparture(kit.stops, walk), timed.escape?.toShelter && innClosing(kit.huts, walk)]
      : [];
    await rememberDeadlines(session, timed, {
      deadlines: [...deadlines, ...atGoal.flatMap((each) => each || [])],
      uncounted,
    });
  });

  wake();
  const changes = [tourHeadAtom, isOnlineAtom, preferencesAtom, ownWayHomeAtom].map((atom) => store.sub(atom, wake));
  return stopAll([stop, () => clearTimeout(timer), focusManager.subscribe(wake), ...changes]);
}

async function wholeTour(store: Store, { plan, saved }: TourRoute): Promise<RoutePlan> {
  const summary = store.get(savedRoutesAtom).find(({ id }) => id === saved?.id);
  return summary && saved!.dayCount > 1 ? loadContent(store, summary).catch(() => plan) : plan;
}
