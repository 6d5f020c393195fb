import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { GradientCurve } from "@gratweg/core/pace/gradient-curve";
import { isOnFoot } from "@gratweg/core/pace/pace";
import { buildTimeline, type Timeline } from "@gratweg/core/pace/timeline";
import { useNow } from "@/hooks/useNow";
import { usePreferences } from "@/hooks/usePreferences";
import { sharedResult } from "@/utils/shared-result";

const timelineOf = sharedResult((plan: RoutePlan, start: string | number, curve: GradientCurve | undefined) =>
  buildTimeline(plan, { startAt: new Date(start), breaksMin: plan.options.breaksMin, curve }),
);

/** A route without a start time starts now, so its times move on by the minute. */
export function useTimeline(plan: RoutePlan): Timeline {
  const now = useNow();
  const start = plan.options.startAt ?? now.getTime();
  const { curves } = usePreferences().lessons;
  const curve = isOnFoot(plan.profile) ? curves[plan.profile] : undefined;
  return timelineOf(plan, start, curve);
}
