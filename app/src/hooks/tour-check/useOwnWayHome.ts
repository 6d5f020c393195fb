import type { RoutePlan } from "@gratweg/core/contract/planning";
import { useAtomValue } from "jotai";
import { hasOwnWayHome, ownWayHomeAtom } from "@/atoms/tour-check/own-way-home-atom";

export function useOwnWayHome(plan: RoutePlan): boolean {
  return hasOwnWayHome(useAtomValue(ownWayHomeAtom), plan);
}
