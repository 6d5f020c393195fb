import { cumsum } from "d3-array";
import { ridesIn } from "../../lifts/rides";
import { interpolate } from "../../math/interpolate";
import { buildTimeline } from "../../pace/timeline";
import { findCautions } from "./cautions";
import type { Caution, Cue, Manoeuvre } from "./cue";
import type { GuidedRoute } from "./guided-route";
import { findManoeuvres, type MeasuredRoute } from "./manoeuvres";
import { Marks } from "./marks";

/** A caution comes at least this far before its section. */
const CAUTION_AHEAD_M = 50;
const SPEED_OVER_M = 40;

export interface Announcement {
  cue: Cue;
  /** It must have been said by here. */
  byM: number;
  /** For a manoeuvre, where the one before it lies. */
  previousM: number | null;
}

/** A route made ready for guidance. It is worked out once, and never changes. */
export interface Course extends MeasuredRoute {
  manoeuvres: Manoeuvre[];
  cautions: Caution[];
  /** In the order in which they are said. */
  announcements: Announcement[];
  marks: Marks;
  /** The ascent up to each point of the geometry, without lift rides. */
  ascentsM: Float64Array;
}

export function buildCourse(guided: GuidedRoute): Course {
  const { plan, curve } = guided;
  const timeline = buildTimeline(plan, { startAt: new Date(0), curve });
  const route = { ...guided, timeline, lengthM: timeline.distancesM[plan.geometry.length - 1]! };
  const manoeuvres = findManoeuvres(route);
  const cautions = findCautions(route);
  const announcements = [
    ...cautions.map((cue) => ({ cue, byM: cue.atM - CAUTION_AHEAD_M, previousM: null })),
    ...manoeuvres.slice(0, -1).map((cue, at) => ({ cue, byM: cue.atM, previousM: manoeuvres[at - 1]?.atM ?? null })),
  ].sort((a, b) => a.byM - b.byM);

  const risesM = plan.geometry.map(({ ele }, idx) => Math.max(0, ele - (plan.geometry[idx - 1]?.ele ?? ele)));
  for (const { fromIdx, toIdx } of ridesIn(plan.stretches)) risesM.fill(0, fromIdx + 1, toIdx + 1);
  return { ...route, manoeuvres, cautions, announcements, marks: new Marks(route), ascentsM: cumsum(risesM) };
}

/** As planned, without breaks. */
export function plannedMinutes({ timeline: { distancesM, elapsedMin } }: Course, fromM: number, toM: number): number {
  return interpolate(distancesM, elapsedMin, toM) - interpolate(distancesM, elapsedMin, fromM);
}

/** The highest just ahead of a point: a cyclist who crawls up to a crest is ten times as fast beyond it. */
export function plannedSpeedMs(course: Course, atM: number): number {
  const speeds = [0, 1, 2].map((step) => {
    const fromM = Math.min(atM + step * SPEED_OVER_M, course.lengthM - SPEED_OVER_M);
    return SPEED_OVER_M / Math.max(1, plannedMinutes(course, fromM, fromM + SPEED_OVER_M) * 60);
  });
  return Math.max(...speeds);
}

export function knowsJunctions({ guide }: GuidedRoute): boolean {
  return guide?.knowsAllJunctions ?? false;
}
