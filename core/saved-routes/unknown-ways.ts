import type { RoutePlan, Stretch } from "../contract/planning";
import type { Description } from "../routing/plan/describe";

export const UNKNOWN_WAY: Description = {
  grade: null,
  surface: "unknown",
  wayType: "unknown",
  marked: false,
  warnings: [],
};

/** One stretch per leg of a line that did not come from the router, so that nothing about its ways is claimed. */
export function unknownStretches(waypointIdx: readonly number[], distances: ArrayLike<number>): Stretch[] {
  return waypointIdx.slice(1).flatMap((toIdx, leg) => {
    const fromIdx = waypointIdx[leg]!;
    if (fromIdx === toIdx) return [];
    const lengthM = Number((distances[toIdx]! - distances[fromIdx]!).toFixed(2));
    return { fromIdx, toIdx, lengthM, ...UNKNOWN_WAY, name: null };
  });
}

/** Part of the line was drawn elsewhere, so the router does not vouch for it. */
export function hasUnknownWays({ stretches }: Pick<RoutePlan, "stretches">): boolean {
  return stretches.some(({ wayType, matched }) => wayType === "unknown" || matched);
}
