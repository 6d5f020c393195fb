import type { UserSettings } from "../contract/account";
import { CLIMB_RATE_MH, FLAT_SPEED_KMH } from "../contract/planning";
import { DEFAULT_GRADE_LIMIT } from "../routing/grade";

export const DEFAULT_SETTINGS: UserSettings = {
  flatSpeedKmh: FLAT_SPEED_KMH.default,
  climbRateMh: CLIMB_RATE_MH.default,
  climbSource: "auto",
  bikeLevel: "hobby",
  gradeLimit: DEFAULT_GRADE_LIMIT,
  units: null,
  language: null,
  home: null,
};

/** A new climb rate that comes without a source is a manual one, so that no learned rate replaces it. */
export function changeSettings<Settings extends UserSettings>(
  settings: Settings,
  changes: Partial<UserSettings>,
): Settings {
  const given = Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined));
  const changed: Settings = { ...settings, ...given };
  const isTyped = changed.climbRateMh !== settings.climbRateMh && !changes.climbSource;
  return isTyped ? { ...changed, climbSource: "manual" } : changed;
}
