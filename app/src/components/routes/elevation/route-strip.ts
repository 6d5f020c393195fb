import type { RoutePlan } from "@gratweg/core/contract/planning";
import { isOnFoot } from "@gratweg/core/pace/pace";
import { GRADE_SHADES, SURFACE_COLORS, WAY_COLORS } from "@/utils/routes/route-colors";
import type { ProfileSpan } from "./profile-parts";

/** The strip under a route's profile: grades on foot, surfaces by bike. */
export function routeStrip(
  { profile, stretches }: Pick<RoutePlan, "profile" | "stretches">,
  distancesM: ArrayLike<number>,
): ProfileSpan[] {
  const spans: ProfileSpan[] = [];
  for (const { fromIdx, toIdx, grade, surface, ride } of stretches) {
    const underfoot = isOnFoot(profile) ? GRADE_SHADES[grade ?? "ungraded"] : SURFACE_COLORS[surface];
    const color = ride ? WAY_COLORS.lift : underfoot;
    const last = spans.at(-1);
    if (last?.color === color) last.toM = distancesM[toIdx]!;
    else spans.push({ fromM: distancesM[fromIdx]!, toM: distancesM[toIdx]!, color });
  }
  return spans;
}
