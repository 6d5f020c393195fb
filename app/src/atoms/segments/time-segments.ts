import type { RouteSegment } from "@gratweg/core/contract/segments";
import { runAt, type Passing } from "@gratweg/core/segments/live-effort";
import { QueryObserver } from "@tanstack/react-query";
import { segmentsQuery } from "@/api/segments";
import type { TourRoute } from "@/services/guidance/live-tour";
import { notedRun, SEGMENT_NOTE } from "@/services/segments/live-effort";
import { accountAtom } from "../account/session-atom";
import { stopAll } from "../background-work";
import { tourSessionAtom } from "../guidance/tour-atom";
import { queryClientAtom, servicesAtom } from "../services-atom";
import type { Store } from "../store";

/** Notes in the tour which segment the walker is on and since when, so that its clock survives a restart. */
export function timeSegments({ get }: Store): () => void {
  const session = get(tourSessionAtom);
  let followed: TourRoute | null = null;
  let segments: RouteSegment[] = [];
  let before: Passing | null = null;
  let unfollow: (() => void) | undefined;

  function follow(route: TourRoute | null): void {
    unfollow?.();
    [followed, segments, before] = [route, [], null];
    if (!route || !get(accountAtom)) return;
    const observer = new QueryObserver(get(queryClientAtom), segmentsQuery(get(servicesAtom).api, route.plan));
    const read = (): void => void (segments = observer.getCurrentResult().data?.items ?? []);
    unfollow = observer.subscribe(read);
    read();
  }

  function time(): void {
    const { tour } = session.view;
    const route = tour?.head.route ?? null;
    const hasSwitched = followed !== null && route !== followed;
    if (route !== followed) follow(route);
    if (!tour) return;
    const { guidance } = tour.state;
    // A shortcut must not count as a lead.
    const isVoid = hasSwitched || guidance.status === "offRoute";
    const isOnRoute = guidance.status === "onRoute";
    const noted = notedRun(tour);
    const run = isVoid ? null : isOnRoute ? runAt(segments, noted, before, guidance) : noted;
    before = isOnRoute ? guidance : null;
    if (run !== noted) void session.remember(SEGMENT_NOTE, run);
  }

  time();
  return stopAll([session.subscribe(time), () => unfollow?.()]);
}
