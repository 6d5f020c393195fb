import type { PlanRequest, RoutePlan } from "@gratweg/core/contract/planning";
import { planOnGraph } from "@gratweg/core/routing/plan/plan-route";
import type { Allowance } from "@gratweg/core/routing/search/allowance";
import type { Packs } from "../packs/packs";
import { placeNameAt } from "../places/place-name";
import type { Task } from "../workers/task";
import { graphPack } from "./graph-pack";

export interface PlanOrder {
  request: PlanRequest;
  now: Date;
  allowance?: Allowance;
}

export function planWithPacks({ request, now, allowance }: PlanOrder, packs: Packs): RoutePlan {
  return planOnGraph(packs.require(graphPack), request, {
    now,
    allowance,
    placeNameAt: (point) => placeNameAt(packs, point),
  });
}

/** Gives JSON, since copying and writing a long route's points would hold up the request thread as a search does. */
export const planTask: Task<PlanOrder, string> = {
  name: "plan",
  run: (order, packs) => JSON.stringify(planWithPacks(order, packs)),
};
