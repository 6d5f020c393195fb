import type { LearnedSettings } from "../contract/account";
import { CLIMB_RATE_MH, FLAT_SPEED_KMH, RUN_FACTOR } from "../contract/planning";
import { applyLessons, NO_LESSONS } from "../pace/learning/learned-pace";
import { DEFAULT_GRADE_LIMIT } from "../routing/grade";

export const DEFAULT_SETTINGS: LearnedSettings = {
  flatSpeedKmh: FLAT_SPEED_KMH.default,
  climbRateMh: CLIMB_RATE_MH.default,
  climbSource: "auto",
  bikeLevel: "hobby",
  gradeLimit: DEFAULT_GRADE_LIMIT,
  units: null,
  language: null,
  home: null,
  runFactor: RUN_FACTOR.default,
  lessons: NO_LESSONS,
};

/** A new climb rate that comes without a source is a manual one, so that no learned rate replaces it. */
export function changeSettings<Settings extends LearnedSettings>(
  settings: Settings,
  changes: Partial<LearnedSettings>,
): Settings {
  const given = Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined));
  const changed: Settings = { ...settings, ...given };
  const isTyped = changed.climbRateMh !== settings.climbRateMh && !changes.climbSource;
  return applyLessons(isTyped ? { ...changed, climbSource: "manual" } : changed);
}
