import type { PlanRequest, RoutePlan } from "@gratweg/core/contract/planning";
import { planOnGraph } from "@gratweg/core/routing/plan/plan-route";
import type { Allowance } from "@gratweg/core/routing/search/allowance";
import { liftsPack } from "../lifts/lifts-pack";
import type { Packs } from "../packs/packs";
import { placeNameAt } from "../places/place-name";
import { requireHuts } from "../stages/require-huts";
import type { Task } from "../workers/task";
import { graphPack } from "./graph-pack";
import { writePlanJson } from "./plan-json";

export interface PlanOrder {
  request: PlanRequest;
  now: Date;
  allowance?: Allowance;
}

export function planFromPacks({ request, now, allowance }: PlanOrder, packs: Packs): RoutePlan {
  requireHuts(packs, request.waypoints);
  return planOnGraph(packs.require(graphPack), request, {
    now,
    allowance,
    placeNameAt: (point) => placeNameAt(packs, point),
    findLift: (id) => packs.require(liftsPack).byId.get(id),
  });
}

/** Gives JSON, since copying a long route's points between threads would hold up requests as much as its search. */
export function planAsJson(order: PlanOrder, packs: Packs): Uint8Array {
  return writePlanJson(planFromPacks(order, packs));
}

export const planTask: Task<PlanOrder, Uint8Array> = { name: "plan", lane: "routing", run: planAsJson };
