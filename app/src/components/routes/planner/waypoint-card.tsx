import { useAtom, useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { draftAtom, selectedWaypointAtom } from "@/atoms/draft-atom";
import { IconButton } from "@/components/buttons/icon-button";
import { ListRow } from "@/components/display/list-row";
import { Row } from "@/components/layout/row";
import { FloatingCard } from "@/components/map/floating-card";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { useWaypointTitle } from "@/hooks/routes/useWaypointTitle";
import { WaypointPin } from "../waypoint-pin";

export function WaypointCard(): ReactElement | null {
  const { t } = useTranslation(["common", "planner"]);
  const { waypoints } = useAtomValue(draftAtom);
  const [index, select] = useAtom(selectedWaypointAtom);
  const titleOf = useWaypointTitle(waypoints.length);
  const { remove } = useDraftEdits();
  if (index === null || !waypoints[index]) return null;

  return (
    <FloatingCard>
      <ListRow
        icon={<WaypointPin index={index} count={waypoints.length} />}
        title={waypoints[index].name ?? titleOf(index)}
        subtitle={t("planner:hint.move")}
        action={
          <Row gap={0}>
            <IconButton icon="trash-can-outline" label={t("delete")} onPress={() => remove(index)} />
            <IconButton icon="close" label={t("close")} onPress={() => select(null)} />
          </Row>
        }
      />
    </FloatingCard>
  );
}
