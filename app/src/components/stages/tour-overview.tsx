import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/layout/card";
import { MapMarker } from "@/components/map/map-marker";
import { AlpineMap } from "@/components/map/alpine-map";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { RouteFigures } from "@/components/routes/route-figures";
import { RouteLine } from "@/components/routes/route-line";
import { WaypointPin } from "@/components/routes/waypoint-pin";
import { SPACE } from "@/constants/layout";
import { boundsAround } from "@/utils/map/camera";

export function TourOverview({ plan }: Pick<PlanProps, "plan">): ReactElement {
  const { t } = useTranslation("tours");
  const { geometry, stages, stretches } = plan;
  const stops = [0, ...stages.slice(0, -1).map(({ toIdx }) => toIdx), geometry.length - 1];
  const bounds = boundsAround(geometry);
  return (
    <Card rows role="region" aria-label={t("stages.whole")}>
      <View style={styles.map}>
        <AlpineMap key={bounds.join()} interactive={false} openingView={{ bounds }}>
          <RouteLine line={geometry} stretches={stretches} />
          {stops.map((geometryIdx, index) => (
            <MapMarker key={index} point={geometry[geometryIdx]!}>
              <WaypointPin index={index} count={stops.length} />
            </MapMarker>
          ))}
        </AlpineMap>
      </View>
      <View style={styles.figures}>
        <RouteFigures figures={plan} size="small" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 200 }, figures: { padding: SPACE.lg } });
