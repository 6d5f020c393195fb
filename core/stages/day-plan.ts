import type { RoutePlan } from "../contract/planning";
import type { Timeline } from "../pace/timeline";
import { sliceLegs } from "../routing/plan/splice";
import { summarise } from "../routing/plan/summarise";
import { dayBounds } from "./stages";

/** Each day of a tour as a route of its own, which starts when the tour's timeline says. One for a day tour. */
export function dayPlans(plan: RoutePlan, { days }: Timeline): RoutePlan[] {
  return dayBounds(plan).map(([from, to], dayIndex) => {
    const options = { ...plan.options, startAt: days[dayIndex]!.startAt.toISOString() };
    return summarise({ ...plan, options }, sliceLegs(plan, from, to));
  });
}
