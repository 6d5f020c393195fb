import { urgencyOf, type Margin, type Urgency } from "@gratweg/core/tour-check/deadline";
import { millisecondsInHour } from "date-fns/constants";
import { i18n } from "@/i18n/i18n";
import { spokenWarning } from "@/utils/tour-check/turn-back-words";
import type { TourState } from "../guidance/live-tour";
import type { TourServices } from "../guidance/tour-services";
import type { TourSession } from "../guidance/tour-session";
import { liveTurnBack, timedRouteOf } from "./live-turn-back";

const SAID_NOTE = "margin said";
/** A rest uses up the margin too, and brings no fixes. */
const CHECK_EVERY_MS = 5000;
/** After a longer one, the tour has only been left unfinished. */
const LONGEST_REST_MS = 3 * millisecondsInHour;

/** Speaks once when a deadline's margin gets tight, and once when it is gone. */
export function watchMargin(session: TourSession, { clock }: TourServices): void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function check(): void {
    clearTimeout(timer);
    const { tour } = session.view;
    const now = clock.now();
    const live = tour && isOutThere(tour.state, now) && liveTurnBack(tour, now);
    if (!live) return;
    timer = setTimeout(check, CHECK_EVERY_MS);

    const said = { ...(tour.state.notes[SAID_NOTE] as Record<string, Urgency> | undefined) };
    let news: Margin | undefined;
    // A bus that is missed for good must not silence the warning of dusk.
    for (const margin of live.turn.margins) {
      const { kind, atM } = margin.deadline;
      const key = [timedRouteOf(tour.head.route!).plan.distanceM, kind, kind === "lift" && atM].join();
      const urgency = urgencyOf(margin.marginMin);
      if (urgency === "ample" || said[key] === urgency || said[key] === "gone") continue;
      said[key] = urgency;
      news ??= margin;
    }
    if (!news) return;
    const told = { ...live, turn: { ...live.turn, ...news } };
    void session.remember(SAID_NOTE, said);
    session.say({
      tone: news.marginMin < 0 ? "danger" : "caution",
      text: ({ language, format }) => spokenWarning({ t: i18n.getFixedT(language, "check"), format }, told),
    });
  }

  session.subscribe(check);
}

function isOutThere({ phase, time }: TourState, now: Date): boolean {
  return phase !== "interrupted" && now.getTime() - time < LONGEST_REST_MS;
}
