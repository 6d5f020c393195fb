import { BRAND } from "@/constants/theme";
import type { ProfileMark } from "../elevation/profile-parts";
import { iconOfWaypoint, WARNING_ICONS } from "../route-icons";
import type { PlanProps } from "./plan-props";

export function waypointMarks({ plan, timeline: { distancesM } }: PlanProps): ProfileMark[] {
  return plan.waypointIdx.slice(1, -1).map((geometryIdx, index) => ({
    atM: distancesM[geometryIdx]!,
    symbol: iconOfWaypoint(plan.waypoints[index + 1]!) ?? index + 1,
    colors: { fill: "#FFFFFF", text: BRAND.ink },
  }));
}

export function warningMarks({ plan, timeline: { distancesM } }: PlanProps): ProfileMark[] {
  return plan.warnings.map(({ kind, fromIdx, toIdx }) => ({
    atM: (distancesM[fromIdx]! + distancesM[toIdx]!) / 2,
    symbol: WARNING_ICONS[kind],
    colors: { fill: BRAND.yellow, text: BRAND.ink },
  }));
}
