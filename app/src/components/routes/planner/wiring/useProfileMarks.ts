import { useWeatherMarks } from "@/components/conditions/route/useConditionProfile";
import { usePlaceMarks } from "@/components/places/along/usePlaceMarks";
import type { ProfileMark } from "../../elevation/profile-parts";
import { warningMarks, waypointMarks } from "../plan-marks";
import type { PlanProps } from "../plan-props";

/** The marks on the planner's elevation profile, the most important first. */
export function useProfileMarks(props: PlanProps): ProfileMark[] {
  return [...warningMarks(props), ...useWeatherMarks(props), ...waypointMarks(props), ...usePlaceMarks(props)];
}
