import type { Point } from "../../geo/point";
import type { UsableReading } from "../reading";
import type { Prompt } from "./prompt";
import { UNTIMED, type TodaysPace } from "./todays-pace";
import type { Tracker } from "./tracker";

/** `returning` is on the way back from a wrong branch that is itself a later part of the route. */
export type GuidanceStatus = "approaching" | "onRoute" | "wrongWay" | "returning" | "offRoute" | "arrived";

/** What is known while the fixes do not fit the place on the route at which the walker was last seen. */
export interface Search {
  /** Accurate fixes in a row that lie away from every part of the route, and the time of the first. */
  away: { count: number; time: number } | null;
  /** Fixes in a row that lie on some part of it, and where they began. */
  met: { count: number; point: Point } | null;
  /** False while the walker has only gone from one part of the route straight onto another. */
  hasLeftLine: boolean;
  /** When, and how far from the route, the walker was last told where it is. */
  told: { time: number; distanceM: number } | null;
}

/** Plain data of a bounded size, so that it can be stored and carried on from. */
export interface GuidanceState {
  status: GuidanceStatus;
  /** The position on the route's timeline, or the last one known. It counts lift cables too. */
  alongM: number;
  /** When that was. */
  alongTime: number;
  tracker: Tracker | null;
  search: Search | null;
  nextAnnouncement: number;
  /** Since when the walker has seemed to be going backwards. */
  retreat: { time: number } | null;
  /** While going the wrong way, the furthest point back. */
  lowestM: number;
  /** The walker turned round before the far end of an out-and-back. */
  isCutShort: boolean;
  last: UsableReading | null;
  /** Speed is measured from this earlier fix. */
  speedBase: UsableReading | null;
  speedMs: number;
  pace: TodaysPace;
  /** When the remaining figures were last said. */
  summaryTime: number;
  hasSignal: boolean;
}

export interface Guided {
  state: GuidanceState;
  prompts: Prompt[];
}

export const NOT_STARTED: GuidanceState = {
  status: "approaching",
  alongM: 0,
  alongTime: 0,
  tracker: null,
  search: null,
  nextAnnouncement: 0,
  retreat: null,
  lowestM: 0,
  isCutShort: false,
  last: null,
  speedBase: null,
  speedMs: 0,
  pace: UNTIMED,
  summaryTime: 0,
  hasSignal: true,
};

/** After a pause, the route is looked for anew near the old place, and the way on is said again. */
export function settingOutAgain(state: GuidanceState): GuidanceState {
  const { status, alongM, pace, isCutShort } = state;
  return status === "arrived" ? state : { ...NOT_STARTED, alongM, pace, isCutShort };
}
