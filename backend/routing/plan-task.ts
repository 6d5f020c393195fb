import type { PlanRequest } from "@gratweg/core/contract/planning";
import { planOnGraph, type PlanContext } from "@gratweg/core/routing/plan/plan-route";
import type { Allowance } from "@gratweg/core/routing/search/allowance";
import type { Packs } from "../packs/packs";
import { placeNameAt } from "../places/place-name";
import type { Task } from "../workers/task";
import { graphPack } from "./graph-pack";
import { writePlanJson } from "./plan-json";

export interface PlanOrder {
  request: PlanRequest;
  now: Date;
  allowance?: Allowance;
}

/** Gives JSON, since copying a long route's points between threads would hold up requests as much as its search. */
export function planAsJson({ request, now, allowance }: PlanOrder, packs: Packs): Uint8Array {
  const context: PlanContext = { now, allowance, placeNameAt: (point) => placeNameAt(packs, point) };
  return writePlanJson(planOnGraph(packs.require(graphPack), request, context));
}

export const planTask: Task<PlanOrder, Uint8Array> = { name: "plan", run: planAsJson };
