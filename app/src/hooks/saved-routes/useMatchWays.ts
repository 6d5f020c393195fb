import type { RoutePlan } from "@gratweg/core/contract/planning";
import { findWays } from "@gratweg/core/contract/ways";
import { summarise } from "@gratweg/core/routing/plan/summarise";
import { useStore } from "jotai";
import { isOnlineAtom } from "@/atoms/offline/connection-atom";
import { useServices } from "../useServices";

/**
 * The function gives a line that was drawn elsewhere the grades of the ways that it follows. Without an answer it gives
 * the plan back as it is, which says that its ways are unknown.
 */
export function useMatchWays(): (plan: RoutePlan) => Promise<RoutePlan> {
  const { api } = useServices();
  const store = useStore();
  return async (plan) => {
    if (!store.get(isOnlineAtom)) return plan;
    const { profile, geometry, waypointIdx } = plan;
    const ways = await api.call(findWays, { profile, geometry, waypointIdx }).catch(() => null);
    return ways ? summarise(plan, { ...plan, ...ways }) : plan;
  };
}
