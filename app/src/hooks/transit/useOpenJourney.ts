import type { Direction } from "@gratweg/core/contract/journeys";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import { useNavigation } from "@react-navigation/native";
import { useRouteIdFor } from "../routes/useRouteIdFor";

/** Goes to the Journey screen of the draft or a saved route. */
export function useOpenJourney(): (plan: RoutePlan, direction?: Direction) => void {
  const navigation = useNavigation();
  const routeIdFor = useRouteIdFor();
  return (plan, direction) => navigation.navigate("Journey", { routeId: routeIdFor(plan), direction });
}
