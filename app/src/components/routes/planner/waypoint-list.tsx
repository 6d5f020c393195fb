import type { RoutePlan } from "@gratweg/core/contract/planning";
import { distancesAlong } from "@gratweg/core/geo/line";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/buttons/icon-button";
import { ListRow } from "@/components/display/list-row";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { useWaypointTitle } from "@/hooks/routes/useWaypointTitle";
import { useFormat } from "@/hooks/useFormat";
import type { Waypoint } from "@/utils/routes/draft";
import { WaypointPin } from "../waypoint-pin";

interface Props {
  waypoints: Waypoint[];
  plan: RoutePlan | null;
}

export function WaypointList({ waypoints, plan }: Props): ReactElement {
  const { t } = useTranslation("planner");
  const format = useFormat();
  const titleOf = useWaypointTitle(waypoints.length);
  const { remove, reorder } = useDraftEdits();
  const distancesM = distancesAlong(plan?.geometry ?? []);

  function whereIs({ lat, lon }: Waypoint, index: number): string {
    if (!plan) return `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
    const geometryIdx = plan.waypointIdx[index]!;
    return `${format.distance(distancesM[geometryIdx]!)} · ▲ ${format.height(plan.geometry[geometryIdx]!.ele)}`;
  }

  return (
    <View role="list" style={styles.list}>
      {waypoints.map((waypoint, index) => {
        const name = waypoint.name ?? titleOf(index);
        return (
          <View key={index} role="listitem">
            <ListRow
              icon={<WaypointPin index={index} count={waypoints.length} />}
              title={name}
              subtitle={whereIs(waypoint, index)}
              action={
                <Row gap={0}>
                  <IconButton
                    icon="arrow-up"
                    label={t("waypoints.earlier", { name })}
                    disabled={index === 0}
                    onPress={() => reorder(index, index - 1)}
                  />
                  <IconButton
                    icon="arrow-down"
                    label={t("waypoints.later", { name })}
                    disabled={index === waypoints.length - 1}
                    onPress={() => reorder(index, index + 1)}
                  />
                  <IconButton
                    icon="trash-can-outline"
                    label={t("waypoints.remove", { name })}
                    onPress={() => remove(index)}
                  />
                </Row>
              }
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -SPACE.lg } });
