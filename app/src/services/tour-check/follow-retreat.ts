import { openKit } from "@gratweg/core/escape/ways-out";
import { guideAlong } from "@gratweg/core/guidance/guide/route-guide";
import { ridesIn } from "@gratweg/core/lifts/rides";
import { retreatRoute } from "@gratweg/core/tour-check/retreat-route";
import { lineKey } from "@/api/line-key";
import { lineOf } from "@/utils/guidance/prompt-lines";
import type { LiveTour, TourRoute } from "../guidance/live-tour";
import { kitKeyOf, storedKit } from "../guidance/tour-kit";
import type { TourServices } from "../guidance/tour-services";
import type { TourSession } from "../guidance/tour-session";
import { deadlinesOf, liveTurnBack, rememberDeadlines } from "./live-turn-back";

const RETREAT_NOTE = "retreat";

/** Whoever turns round as advised is guided down the way they came. Turning round again takes that back. */
export function followRetreat(session: TourSession, { clock, storage }: TourServices): void {
  let wasTurned = false;

  async function turnRound(tour: LiveTour, route: TourRoute): Promise<void> {
    const { guidance, notes } = tour.state;
    const left = route.escape?.left;
    if (left && notes[RETREAT_NOTE] === lineKey(route.plan)) {
      return session.switchRoute(left.route, Math.max(0, left.alongM - guidance.alongM));
    }
    const advice = liveTurnBack(tour, clock.now())?.turn.late;
    const retreat = advice && retreatRoute(tour.course!, guidance.alongM, advice, deadlinesOf(tour)!);
    if (!retreat) return;

    const { plan, ...deadlines } = retreat;
    const kit = await storedKit(storage, kitKeyOf(tour.head.id, route));
    if (session.view.tour?.head.route !== route) return;
    const guide = kit && guideAlong(openKit(kit), { geometry: plan.geometry, rides: ridesIn(plan.stretches) });
    const back = { ...route, plan, guide, escape: { left: { route, alongM: guidance.alongM }, rejoins: false } };
    session.say(lineOf({ kind: "turnedBack" }));
    await Promise.all([
      session.remember(RETREAT_NOTE, lineKey(plan)),
      rememberDeadlines(session, back, deadlines),
      session.switchRoute(back),
    ]);
  }

  session.subscribe(() => {
    const { tour } = session.view;
    // Without a tracker, the walker has strayed onto another part of the route.
    const isTurned = tour?.state.guidance.status === "wrongWay" && tour.state.guidance.tracker !== null;
    const isNews = isTurned && !wasTurned;
    wasTurned = isTurned;
    if (isNews && tour.head.route) turnRound(tour, tour.head.route).catch(console.error);
  });
}
