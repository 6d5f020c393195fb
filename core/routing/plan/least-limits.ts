import type { RouteFix } from "../../contract/planning";
import { gradeRank, GRADES } from "../grade";
import { NO_LIMITS, type Limits } from "../profiles/exclusion";

/**
 * The least that the user's limits must give for `works` to hold, given that it holds with no limits at all.
 * Glaciers and ferratas are given up first, since they need equipment.
 */
export function leastFix(limits: Limits, works: (limits: Limits) => boolean): RouteFix {
  let least = NO_LIMITS;
  const fix: RouteFix = {};
  for (const optIn of ["allowGlacier", "allowFerrata"] as const) {
    if (limits[optIn]) continue;
    if (works({ ...least, [optIn]: false })) least = { ...least, [optIn]: false };
    else fix[optIn] = true;
  }
  const lowerGrades = GRADES.slice(gradeRank(limits.gradeLimit) - 1, -1);
  const gradeLimit = lowerGrades.find((grade) => works({ ...least, gradeLimit: grade })) ?? least.gradeLimit;
  return gradeLimit === limits.gradeLimit ? fix : { gradeLimit, ...fix };
}
