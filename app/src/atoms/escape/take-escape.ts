import type { Escape } from "@gratweg/core/escape/find-escapes";
import type { WayOut } from "@gratweg/core/escape/ways-out";
import { ON_WAY_M } from "@gratweg/core/routing/plan/snap";
import type { LiveTour, TourRoute } from "@/services/guidance/live-tour";
import { beginTour } from "../guidance/tour-actions";
import { tourSessionAtom } from "../guidance/tour-atom";
import type { Store } from "../store";

/** The route that the tour set out on, and how far it got. */
export function ownRouteOf({ head: { route }, state }: LiveTour): NonNullable<TourRoute["escape"]>["left"] {
  return route && (route.escape ? route.escape.left : { route, alongM: state.guidance.alongM });
}

export function isAtHand({ plan }: WayOut): boolean {
  return plan.distanceM < ON_WAY_M;
}

/** Guidance follows the way from here on. The recording and today's pace go on. */
export function takeEscape(store: Store, tour: LiveTour, way: WayOut | Escape, rejoins: boolean): Promise<void> {
  const left = ownRouteOf(tour);
  if (left && rejoins && isAtHand(way)) return store.get(tourSessionAtom).switchRoute(left.route, left.alongM);
  const carriedOn = rejoins ? left?.route : undefined;
  return beginTour(store, tour.head.sport, {
    plan: way.plan,
    guide: way.guide(),
    curve: left?.route.curve,
    name: carriedOn?.name ?? null,
    saved: carriedOn?.saved,
    escape: { left, rejoins, toShelter: "hut" in way },
  });
}
