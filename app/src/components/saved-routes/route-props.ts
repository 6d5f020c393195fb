import type { Route } from "@gratweg/core/contract/saved-routes";

export interface RouteProps {
  route: Route;
}
