import type { Direction } from "@gratweg/core/contract/journeys";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { Route, SharedRoute } from "@gratweg/core/contract/saved-routes";
import { hasUnknownWays } from "@gratweg/core/saved-routes/unknown-ways";
import { contentOf } from "@gratweg/core/saved-routes/views";
import { useNavigation } from "@react-navigation/native";
import { useOpenPlanner } from "../routes/useOpenPlanner";

/** Goes to the Journey screen of the draft or a saved route. Someone else's route becomes the draft first. */
export function useOpenJourney(): (plan: RoutePlan | Route | SharedRoute, direction?: Direction) => void {
  const navigation = useNavigation();
  const { withPlan } = useOpenPlanner();
  return (plan, direction) => {
    const routeId = "ownerId" in plan ? plan.id : undefined;
    if (!routeId && "name" in plan) withPlan(contentOf(plan), { name: plan.name, isTrack: hasUnknownWays(plan) });
    navigation.navigate("Journey", { routeId, direction });
  };
}
