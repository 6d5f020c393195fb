import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { Route, SharedRoute } from "@gratweg/core/contract/saved-routes";
import { hasUnknownWays } from "@gratweg/core/saved-routes/unknown-ways";
import { contentOf } from "@gratweg/core/saved-routes/views";
import { useOpenPlanner } from "./useOpenPlanner";

/** For a screen that edits a saved route or else the draft. Someone else's route becomes the draft first. */
export function useRouteIdFor(): (plan: RoutePlan | Route | SharedRoute) => string | undefined {
  const { withPlan } = useOpenPlanner();
  return (plan) => {
    if ("ownerId" in plan) return plan.id;
    if ("name" in plan) withPlan(contentOf(plan), { name: plan.name, isTrack: hasUnknownWays(plan) });
    return undefined;
  };
}
