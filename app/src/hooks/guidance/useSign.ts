import type { Course } from "@gratweg/core/guidance/course/course";
import type { Manoeuvre } from "@gratweg/core/guidance/course/cue";
import { destinationOf } from "@gratweg/core/guidance/course/manoeuvres";
import { comingUp, pointerToRoute } from "@gratweg/core/guidance/engine/progress";
import type { GuidanceState } from "@gratweg/core/guidance/engine/state";
import type { TourView } from "@/services/guidance/tour-session";
import { actionWords, detailWords, directionWord } from "@/utils/guidance/manoeuvre-words";
import { AT_ONCE_M } from "@/utils/guidance/prompt-lines";
import type { Wording } from "@/utils/guidance/wording";
import { useWording } from "./useWording";

const THEN_WITHIN_M = 150;

export type SignState =
  "noLocation" | "paused" | "searching" | "noSignal" | "recording" | "away" | "wrongWay" | "finish";

/** The one thing that the user must know now. */
export interface Sign {
  tone: "guiding" | "alarm" | "idle";
  symbol: Manoeuvre | { kind: SignState };
  distance?: string;
  title: string;
  detail?: string;
  then?: string;
}

export function useSign({ tour, trackingFault }: TourView): Sign {
  const wording = useWording();
  const { t, format } = wording;
  const searching = plain("idle", "searching", t("sign.searching"), t("sign.searchingHint"));
  if (!tour) return searching;

  const { phase, time, position, guidance } = tour.state;
  if (phase === "paused") return plain("idle", "paused", t("sign.paused"), t("sign.pausedHint"));
  if (phase === "interrupted") {
    const hint = t("sign.interruptedHint", { time: format.dayAndClock(new Date(time)) });
    return plain("idle", "paused", t("sign.interrupted"), hint);
  }
  if (trackingFault) return plain("alarm", "noLocation", t("sign.noLocation"));
  if (!position || !guidance.last) return searching;
  if (!guidance.hasSignal) {
    const hint = t("sign.lastFix", { time: format.clock(new Date(position.time)) });
    return plain("alarm", "noSignal", t("sign.noSignal"), hint);
  }
  if (tour.course) return guidanceSign(wording, tour.course, guidance);
  const accuracy = t("sign.accuracy", { distance: format.height(position.accuracyM) });
  return plain("guiding", "recording", t("sign.recording"), accuracy);
}

function plain(tone: Sign["tone"], kind: SignState, title: string, detail?: string): Sign {
  return { tone, symbol: { kind }, title, detail };
}

function guidanceSign(wording: Wording, course: Course, state: GuidanceState): Sign {
  const { t, format } = wording;
  const { status, alongM, last } = state;
  if (status === "arrived") return plain("guiding", "finish", t("sign.arrived"), destinationOf(course) ?? undefined);
  if (status === "wrongWay") return plain("alarm", "wrongWay", t("sign.wrongWay"), t("sign.wrongWayHint"));
  if (status !== "onRoute") {
    const { distanceM, headingDeg } = pointerToRoute(course, state, last!);
    const hint = t("sign.pointer", { direction: directionWord(wording, headingDeg) });
    const tone = status === "offRoute" ? "alarm" : "idle";
    return { ...plain(tone, "away", t(`sign.${status}`), hint), distance: format.distance(distanceM) };
  }

  const [next, after] = comingUp(course, state);
  const follows = after !== undefined && after.kind !== "finish" && after.atM - next.atM < THEN_WITHIN_M;
  return {
    tone: "guiding",
    symbol: next,
    distance: next.atM - alongM < AT_ONCE_M ? t("sign.now") : format.distance(next.atM - alongM),
    title: actionWords(wording, next),
    detail: detailWords(wording, next),
    then: follows
      ? t("sign.then", { distance: format.distance(after.atM - next.atM), action: actionWords(wording, after) })
      : undefined,
  };
}
