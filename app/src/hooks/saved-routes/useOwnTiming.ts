import type { RoutePlan } from "@gratweg/core/contract/planning";
import { retime } from "@gratweg/core/pace/route-time";
import { addMinutes } from "date-fns/addMinutes";
import { endOfDay } from "date-fns/endOfDay";
import { useMemo } from "react";
import { IN_THE_ALPS } from "@/utils/format/times";
import { usePace } from "../routes/usePace";
import { useNow } from "../useNow";

/** A stored route at this user's pace. Once its day is over, it starts now. */
export function useOwnTiming<Plan extends RoutePlan>(plan: Plan): Plan {
  const { startAt, breaksMin, bikeLevel } = plan.options;
  const pace = usePace(bikeLevel);
  const now = useNow();
  const isOver =
    startAt !== undefined && endOfDay(addMinutes(startAt, plan.durationMin + breaksMin), IN_THE_ALPS) < now;
  return useMemo(
    () => retime(isOver ? { ...plan, options: { ...plan.options, startAt: undefined } } : plan, pace),
    [plan, isOver, pace],
  );
}
