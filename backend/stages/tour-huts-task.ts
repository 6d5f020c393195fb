import type { TourHuts } from "@gratweg/core/contract/stages";
import { dayTimes } from "@gratweg/core/stages/day-times";
import { hutStops, type HutStop } from "@gratweg/core/stages/hut-stops";
import { withoutNights } from "@gratweg/core/stages/nights";
import { surroundingsIn } from "../places/radar-tasks";
import { planFromPacks, type PlanOrder } from "../routing/plan-task";
import type { Task } from "../workers/task";

export const tourHutsTask: Task<PlanOrder, Omit<TourHuts, "huts"> & { huts: HutStop[] }> = {
  name: "tour-huts",
  lane: "long",
  run({ request: { waypoints, ...wishes }, now }, packs) {
    const plan = planFromPacks({ request: { ...wishes, waypoints: withoutNights(waypoints) }, now }, packs);
    const surroundings = surroundingsIn(packs);
    const travel = { ...wishes, now };
    const huts = hutStops(surroundings, plan, travel);
    return { durationMin: plan.durationMin, huts, dayMin: dayTimes(surroundings.graph, plan, huts, travel) };
  },
};
