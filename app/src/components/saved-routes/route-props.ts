import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { Route } from "@gratweg/core/contract/saved-routes";

export interface RouteProps {
  route: Route;
}

/** A route that need not be saved. */
export interface NamedPlanProps {
  route: RoutePlan & { name: string };
}
