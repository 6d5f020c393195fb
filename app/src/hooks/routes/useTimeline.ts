import type { RoutePlan } from "@gratweg/core/contract/planning";
import { isOnFoot } from "@gratweg/core/pace/pace";
import { buildTimeline, type Timeline } from "@gratweg/core/pace/timeline";
import { useMemo } from "react";
import { useNow } from "@/hooks/useNow";
import { usePreferences } from "@/hooks/usePreferences";

/** A route without a start time starts now, so its times move on by the minute. */
export function useTimeline(plan: RoutePlan): Timeline {
  const now = useNow();
  const start = plan.options.startAt ?? now;
  const { curves } = usePreferences().lessons;
  const curve = isOnFoot(plan.profile) ? curves[plan.profile] : undefined;
  return useMemo(
    () => buildTimeline(plan, { startAt: new Date(start), breaksMin: plan.options.breaksMin, curve }),
    [plan, start, curve],
  );
}
