import type { EscapeKit } from "@gratweg/core/contract/escape";
import { ACCOUNT_PREFIX } from "../storage/storage";
import { readValue } from "../storage/stored-values";
import type { TourRoute } from "./live-tour";
import type { TourServices } from "./tour-services";

export const KIT_PREFIX = `${ACCOUNT_PREFIX}escape-kits/`;

/** On an escape, the route that was left. */
export function plannedRouteOf(route: TourRoute): TourRoute {
  return route.escape?.left?.route ?? route;
}

export function kitKeyOf(tourId: string, route: TourRoute): string {
  const { saved, plan } = plannedRouteOf(route);
  return saved?.contentVersion ?? `${tourId}-${plan.geometry.length}`;
}

export async function storedKit(storage: TourServices["storage"], key: string): Promise<EscapeKit | null> {
  return (await readValue<EscapeKit>(storage, KIT_PREFIX + key)) ?? null;
}
