import type { RoutePlan } from "@gratweg/core/contract/planning";
import { buildTimeline, type Timeline } from "@gratweg/core/pace/timeline";
import { useMemo } from "react";
import { useNow } from "@/hooks/useNow";

/** A route without a start time starts now, so its times move on by the minute. */
export function useTimeline(plan: RoutePlan): Timeline {
  const now = useNow();
  const start = plan.options.startAt ?? now;
  return useMemo(
    () => buildTimeline(plan, { startAt: new Date(start), breaksMin: plan.options.breaksMin }),
    [plan, start],
  );
}
