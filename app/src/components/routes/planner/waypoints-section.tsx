import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { CurrentPlan } from "@/hooks/routes/useCurrentPlan";
import { SheetSection } from "./sheet-section";
import { WaypointList } from "./waypoint-list";

interface Props {
  current: CurrentPlan;
}

export function WaypointsSection({ current: { draft, plan, isPending } }: Props): ReactElement {
  const { t } = useTranslation("planner");
  return (
    <SheetSection icon="map-marker-path" title={t("waypoints.title")} summary={String(draft.waypoints.length)}>
      <WaypointList waypoints={draft.waypoints} plan={isPending ? null : plan} />
    </SheetSection>
  );
}
