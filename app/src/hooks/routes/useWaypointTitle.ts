import { useTranslation } from "react-i18next";
import { roleOf } from "@/utils/routes/waypoints";

/** "Start", "Waypoint 1", …, "Finish" */
export function useWaypointTitle(count: number): (index: number) => string {
  const { t } = useTranslation("planner");
  return (index) => t(`waypoints.${roleOf(index, count)}`, { number: index });
}
