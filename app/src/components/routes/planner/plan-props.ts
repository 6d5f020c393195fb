import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { Timeline } from "@gratweg/core/pace/timeline";

/** What each part of the planner is given. The lists in `wiring/` say which parts there are. */
export interface PlanProps {
  plan: RoutePlan;
  timeline: Timeline;
}
