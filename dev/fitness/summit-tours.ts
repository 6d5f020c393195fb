import type { Packs } from "@gratweg/backend/packs/packs";
import { placesPack } from "@gratweg/backend/places/places-pack";
import { graphPack } from "@gratweg/backend/routing/graph-pack";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import { Refusal } from "@gratweg/core/contract/refusal";
import type { FootProfile } from "@gratweg/core/pace/pace";
import { planOnGraph } from "@gratweg/core/routing/plan/plan-route";

const VILLAGE_WITHIN_M = 6_000;
const LONGEST_MIN = 9 * 60;

/** Day tours on the loaded region's trails, each from a village to a summit and back. */
export function summitTours(packs: Packs, profile: FootProfile, count: number, now: Date): RoutePlan[] {
  const [places, graph] = [packs.require(placesPack), packs.require(graphPack)];
  const tours: RoutePlan[] = [];
  for (let index = 0; index < places.count && tours.length < count; index++) {
    if (places.typeAt(index) !== "summit") continue;
    const summit = places.pointAt(index);
    const [village] = places.near(summit, VILLAGE_WITHIN_M, { types: ["village"], limit: 1 });
    if (!village) continue;
    try {
      const plan = planOnGraph(graph, { profile, waypoints: [village, summit, village] }, { now });
      if (plan.gaps.length === 0 && plan.durationMin <= LONGEST_MIN) tours.push(plan);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return tours;
}
