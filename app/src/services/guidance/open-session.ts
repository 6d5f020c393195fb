import { shareLive } from "../live/live-share";
import type { Services } from "../services";
import { rejoinRoute } from "./rejoin-route";
import type { Tracking } from "./tour-services";
import { TourSession } from "./tour-session";
import { watchSignal } from "./watch-signal";
import { followRetreat } from "../tour-check/follow-retreat";
import { watchMargin } from "../tour-check/watch-margin";

/** What follows every tour, also while the app has no screen and no store. */
const COMPANIONS: ((session: TourSession, services: Services) => void)[] = [
  rejoinRoute,
  followRetreat,
  watchMargin,
  watchSignal,
  shareLive,
];

const sessions = new WeakMap<Tracking, TourSession>();

/** One session for each source of positions. An entry point opens it as the bundle loads. */
export function openTourSession(services: Services): TourSession {
  let session = sessions.get(services.tracking);
  if (!session) {
    sessions.set(services.tracking, (session = new TourSession(services)));
    for (const accompany of COMPANIONS) accompany(session, services);
  }
  return session;
}
