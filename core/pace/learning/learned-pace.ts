import { median } from "d3-array";
import type { Lessons, TimedExtent } from "../../contract/learned-pace";
import { CLIMB_RATE_MH, RUN_FACTOR } from "../../contract/planning";
import { clamp } from "../../math/interpolate";
import { roundTo } from "../../math/round";
import { walkingMinutes, type WalkingPace } from "../walking-time";

/** How many activities it takes to learn a value, and how many of the latest count. */
export const LEARNED_FROM = { min: 3, max: 20 } as const;
export const MIN_GAIN_M = 200;

export const NO_LESSONS: Lessons = { climbs: [], runs: [], curves: {} };

export interface Learner extends WalkingPace {
  climbSource: "auto" | "manual";
  runFactor: number;
  lessons: Lessons;
}

/** The rate that makes the walking formula true for a climb. Gain ÷ time would count its distance twice. */
export function climbRateOf({ ascentM, seconds, ...way }: TimedExtent, flatSpeedKmh: number): number {
  const otherMin = walkingMinutes({ ...way, ascentM: 0 }, { flatSpeedKmh, climbRateMh: Infinity });
  const climbingH = (seconds / 60 - otherMin) / 60;
  return climbingH > 0 ? clamp(ascentM / climbingH, CLIMB_RATE_MH.min, CLIMB_RATE_MH.max) : CLIMB_RATE_MH.max;
}

function learnedClimbRate({ climbs }: Lessons, flatSpeedKmh: number): number | null {
  if (climbs.length < LEARNED_FROM.min) return null;
  return Math.round(median(climbs, (climb) => climbRateOf(climb, flatSpeedKmh))!);
}

function learnedRunFactor({ runs }: Lessons, pace: WalkingPace): number | null {
  if (runs.length < LEARNED_FROM.min) return null;
  const factor = median(runs, (run) => run.seconds / 60 / walkingMinutes(run, pace))!;
  return clamp(roundTo(factor, 2), RUN_FACTOR.min, RUN_FACTOR.max);
}

/** Brings the automatic climb rate and the running factor in line with the lessons and the other settings. */
export function applyLessons<Settings extends Learner>(settings: Settings): Settings {
  const { lessons, flatSpeedKmh } = settings;
  const climbRateMh =
    settings.climbSource === "auto"
      ? (learnedClimbRate(lessons, flatSpeedKmh) ?? CLIMB_RATE_MH.default)
      : settings.climbRateMh;
  const runFactor = learnedRunFactor(lessons, { flatSpeedKmh, climbRateMh }) ?? RUN_FACTOR.default;
  return { ...settings, climbRateMh, runFactor };
}
