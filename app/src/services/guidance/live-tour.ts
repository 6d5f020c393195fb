import type { Sport } from "@gratweg/core/contract/activities";
import { buildCourse, type Course } from "@gratweg/core/guidance/course/course";
import type { GuidedRoute } from "@gratweg/core/guidance/course/guided-route";
import type { Prompt } from "@gratweg/core/guidance/engine/prompt";
import { isUsable, type Reading, type UsableReading } from "@gratweg/core/guidance/reading";
import type { KeptPoint } from "@gratweg/core/guidance/recording/stay";
import { advance, SETTING_OUT, type UnderWay } from "@gratweg/core/guidance/under-way";

/** People finish at the bus stop or the inn, and not at the last metre. */
const DONE_WITHIN_M = 500;

export interface TourRoute extends GuidedRoute {
  name: string | null;
  /** The saved route of which this is a day. */
  saved?: { id: string; contentVersion: string; dayIndex: number; dayCount: number };
  /** Set on an escape route: the route that was left and where, and whether this leads back to it or under a roof. */
  escape?: { left: { route: TourRoute; alongM: number } | null; rejoins: boolean; toShelter?: boolean };
}

/** What fixes never change. */
export interface TourHead {
  /** Becomes the id of its activity. */
  id: string;
  sport: Sport;
  route: TourRoute | null;
}

/** What they do change. Its size does not grow with the tour. */
export interface TourState extends UnderWay {
  /** `interrupted` is a pause that the user did not ask for, as by a flat battery. */
  phase: "running" | "paused" | "interrupted";
  startedAt: number;
  /** The time of the latest fix, or of the start or resumption if that is later. */
  time: number;
  /** Up to `time`, without pauses. */
  runningMs: number;
  position: UsableReading | null;
  /** What companions have asked to keep, by their own keys. */
  notes: Record<string, unknown>;
}

export interface LiveTour {
  head: TourHead;
  course: Course | null;
  state: TourState;
  /** The settled points. One array, which grows in place. */
  track: KeptPoint[];
}

export function newTour(head: TourHead, time: number): LiveTour {
  const state: TourState = {
    ...SETTING_OUT,
    phase: "running",
    startedAt: time,
    time,
    runningMs: 0,
    position: null,
    notes: {},
  };
  return { head, course: head.route && buildCourse(head.route), state, track: [] };
}

/** A fix from before the start is the position that the system last knew, which may be anywhere. */
export function isNews({ state }: LiveTour, reading: Reading): boolean {
  return reading.time > state.time;
}

export function applyFix(tour: LiveTour, reading: Reading): { tour: LiveTour; prompts: Prompt[] } {
  const { state } = tour;
  const { prompts, settled, ...underWay } = advance(tour.course, state, reading);
  tour.track.push(...settled);
  const { time } = reading;
  const position = isUsable(reading) ? reading : state.position;
  const runningMs = state.runningMs + time - state.time;
  return { tour: { ...tour, state: { ...state, ...underWay, time, runningMs, position } }, prompts };
}

/** The end of a retreat or an escape is not the end of the tour that was planned. */
export function isNearlyDone({ head, course, state }: LiveTour): boolean {
  if (!course || head.route?.escape) return false;
  return course.lengthM - state.guidance.alongM < Math.min(DONE_WITHIN_M, course.lengthM / 2);
}
