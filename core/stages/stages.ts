import type { Stage } from "../contract/planning";
import { extentOfLegs } from "../routing/plan/extent";
import { sliceLegs } from "../routing/plan/splice";
import type { PlanLegs } from "../routing/plan/summarise";

/** The first and last waypoint of each day. A night at the very start or end divides nothing. */
export function dayBounds({ waypoints }: Pick<PlanLegs, "waypoints">): [from: number, to: number][] {
  const last = waypoints.length - 1;
  const ends = waypoints.flatMap(({ night }, index) => (index === last || (night && index > 0) ? index : []));
  return ends.map((to, day) => [ends[day - 1] ?? 0, to]);
}

function stageIds(routeId: string | null, dayIndex: number): Pick<Stage, "id" | "routeId"> {
  return { id: `${routeId ?? "draft"}:${dayIndex}`, routeId };
}

export function stagesTiedTo(routeId: string | null, stages: readonly Stage[]): Stage[] {
  return stages.map((stage) => ({ ...stage, ...stageIds(routeId, stage.dayIndex) }));
}

/** None for a tour without a night: stages need at least two days. */
export function stagesOf(legs: PlanLegs): Stage[] {
  const days = dayBounds(legs);
  if (days.length < 2) return [];
  return days.map(([from, to], dayIndex) => {
    const night = dayIndex < days.length - 1 ? legs.waypoints[to]!.night : undefined;
    return {
      ...stageIds(null, dayIndex),
      dayIndex,
      fromIdx: legs.waypointIdx[from]!,
      toIdx: legs.waypointIdx[to]!,
      hutPlaceId: night?.placeId ?? null,
      hutName: night?.name ?? null,
      ...extentOfLegs(sliceLegs(legs, from, to)),
    };
  });
}
