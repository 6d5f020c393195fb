import type { RoutePlan } from "@gratweg/core/contract/planning";
import { distancesAlong } from "@gratweg/core/geo/line";
import { isSamePoint } from "@gratweg/core/routing/plan/splice";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/buttons/icon-button";
import { ListRow } from "@/components/display/list-row";
import { Row } from "@/components/layout/row";
import { iconOfWaypoint } from "@/components/routes/route-icons";
import { SPACE } from "@/constants/layout";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { useWaypointTitle } from "@/hooks/routes/useWaypointTitle";
import { useFormat } from "@/hooks/useFormat";
import { coordinatesText } from "@/utils/places/spot";
import type { Waypoint } from "@/utils/routes/draft";
import { WaypointPin } from "../waypoint-pin";

interface Props {
  waypoints: Waypoint[];
  plan: RoutePlan | null;
  onMove: (index: number) => void;
}

export function WaypointList({ waypoints, plan, onMove }: Props): ReactElement {
  const { t } = useTranslation("planner");
  const format = useFormat();
  const titleOf = useWaypointTitle(waypoints.length);
  const { remove, reorder } = useDraftEdits();
  const distancesM = distancesAlong(plan?.geometry ?? []);

  function whereIs(waypoint: Waypoint, index: number): string {
    if (!plan) return coordinatesText(waypoint);
    const geometryIdx = plan.waypointIdx[index]!;
    return `${format.distance(distancesM[geometryIdx]!)} · ▲ ${format.height(plan.geometry[geometryIdx]!.ele)}`;
  }

  return (
    <View role="list" style={styles.list}>
      {waypoints.map((waypoint, index) => {
        const name = waypoint.name ?? titleOf(index);
        // By place, so that the keyboard's focus stays with a waypoint that changes its rank.
        const key = [
          waypoint.lat,
          waypoint.lon,
          waypoints.slice(0, index).filter((other) => isSamePoint(other, waypoint)).length,
        ].join();
        return (
          <View key={key} role="listitem">
            <ListRow
              icon={<WaypointPin index={index} count={waypoints.length} icon={iconOfWaypoint(waypoint)} />}
              title={name}
              subtitle={whereIs(waypoint, index)}
              onPress={() => onMove(index)}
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

const styles = StyleSheet.create({ list: { marginHorizontal: -SPACE.lg, marginBottom: -SPACE.md } });
