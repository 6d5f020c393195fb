import type { RouteDanger } from "../conditions/avalanche";
import type { RouteSnow } from "../conditions/snow";
import type { JourneyOptions } from "../contract/journeys";
import type { RoutePlan } from "../contract/planning";
import { isOnFoot } from "../pace/pace";
import type { HutVisit } from "../places/hut-visits";
import { DEFAULT_GRADE_LIMIT, gradeRank } from "../routing/grade";
import { hasUnknownWays } from "../saved-routes/unknown-ways";
import { judgeReturn } from "../transit/way-home";
import { urgencyOf, type Urgency } from "./deadline";
import type { Finding, Level } from "./finding";

/** "Considerable" on the European scale. */
const AVALANCHE_DANGER_FROM = 3;
const LEVEL_OF_URGENCY: Record<Urgency, Level> = { gone: "danger", tight: "caution", ample: "ok" };

export function snowFinding(snow: RouteSnow | undefined): Finding<"snow"> {
  const warns = snow && (snow.snowShare > 0 || snow.status === "outdated");
  return { topic: "snow", level: warns ? "caution" : snow?.status === "clear" ? "ok" : "unknown", snow };
}

/** Routing ignores avalanche terrain, so even the lowest level is a caution. */
export function avalancheFinding(avalanche: RouteDanger | undefined): Finding<"avalanche"> {
  const about = { topic: "avalanche", avalanche } as const;
  const isHigh = (avalanche?.bulletin?.level ?? 0) >= AVALANCHE_DANGER_FROM;
  if (avalanche?.level) return { ...about, level: isHigh ? "danger" : "caution" };
  return { ...about, level: isHigh && avalanche?.status === "notYet" ? "caution" : "unknown" };
}

export function waysFinding(plan: RoutePlan, endsOnSummit: boolean): Finding<"ways"> {
  const isAlpine = gradeRank(plan.maxGrade) > gradeRank(DEFAULT_GRADE_LIMIT);
  const warns = isAlpine || endsOnSummit || plan.warnings.length + plan.gaps.length > 0;
  const isUnknown = hasUnknownWays(plan) || (isOnFoot(plan.profile) && (plan.ungradedM > 0 || !plan.maxGrade));
  return { topic: "ways", level: warns ? "caution" : isUnknown ? "unknown" : "ok", endsOnSummit };
}

export function isOpenOnPassing({ reach }: HutVisit): boolean {
  return reach?.status.state === "open";
}

export function hutsFinding(visits: HutVisit[] | undefined): Finding<"huts"> {
  const about = { topic: "huts", visits } as const;
  if (visits?.length === 0 || visits?.some(isOpenOnPassing)) return { ...about, level: "ok" };
  return { ...about, level: visits?.every(({ reach }) => reach?.verdict === "red") ? "caution" : "unknown" };
}

export function wayHomeFinding(options: JourneyOptions | undefined, walkEndsAt: Date): Finding<"wayHome"> {
  const verdict = options && judgeReturn(options, walkEndsAt);
  const about = { topic: "wayHome", options, verdict } as const;
  if (verdict && "last" in verdict) return { ...about, level: LEVEL_OF_URGENCY[urgencyOf(verdict.marginMin)] };
  const levels = { none: "danger", withinWalk: "ok", unknown: "unknown" } as const;
  return { ...about, level: levels[verdict?.state ?? "unknown"] };
}
