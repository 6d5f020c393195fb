import type { RoutePlan } from "@gratweg/core/contract/planning";
import { retime } from "@gratweg/core/pace/route-time";
import { buildTimeline } from "@gratweg/core/pace/timeline";
import { endOfDay } from "date-fns/endOfDay";
import { useMemo } from "react";
import { IN_THE_ALPS } from "@/utils/format/times";
import { usePace } from "../routes/usePace";
import { useNow } from "../useNow";

/** A stored route at this user's pace. Once its last day is over, it starts now. */
export function useOwnTiming<Plan extends RoutePlan>(plan: Plan): Plan {
  const { startAt, breaksMin, bikeLevel } = plan.options;
  const pace = usePace(bikeLevel);
  const now = useNow();
  const endAt = useMemo(
    () => startAt && buildTimeline(plan, { startAt: new Date(startAt), breaksMin }).endAt,
    [plan, startAt, breaksMin],
  );
  const isOver = endAt ? endOfDay(endAt, IN_THE_ALPS) < now : false;
  return useMemo(
    () => retime(isOver ? { ...plan, options: { ...plan.options, startAt: undefined } } : plan, pace),
    [plan, isOver, pace],
  );
}
