import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/buttons/button";
import { Text } from "@/components/display/text";
import type { CurrentPlan } from "@/hooks/routes/useCurrentPlan";
import { SheetSection } from "./sheet-section";
import { WaypointList } from "./waypoint-list";
import { WaypointPicker } from "./waypoint-picker";

interface Props {
  current: CurrentPlan;
}

/** Every edit of the waypoints, for those who cannot see the map or drag on it. */
export function WaypointsSection({ current: { draft, plan, isPending } }: Props): ReactElement {
  const { t } = useTranslation("planner");
  const [picked, setPicked] = useState<number | null>(null);
  const { waypoints } = draft;
  return (
    <SheetSection icon="map-marker-path" title={t("waypoints.title")} summary={String(waypoints.length)}>
      <WaypointList waypoints={waypoints} plan={isPending ? null : plan} onMove={setPicked} />
      <Text variant="bodySmall" muted>
        {t("waypoints.hint")}
      </Text>
      <Button kind="secondary" icon="plus" label={t("waypoints.add")} onPress={() => setPicked(waypoints.length)} />
      {picked !== null && <WaypointPicker waypoints={waypoints} index={picked} onClose={() => setPicked(null)} />}
    </SheetSection>
  );
}
