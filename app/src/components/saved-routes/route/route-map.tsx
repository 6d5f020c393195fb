import type { RoutePlan } from "@gratweg/core/contract/planning";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MapButton } from "@/components/buttons/map-button";
import { MapMarker } from "@/components/map/map-marker";
import { OwnPosition } from "@/components/map/own-position";
import { AlpineMap } from "@/components/map/alpine-map";
import { PlanLine } from "@/components/routes/planner/plan-line";
import { PlanParts } from "@/components/routes/planner/plan-parts";
import { PLAN_OVERLAYS } from "@/components/routes/planner/wiring/plan-overlays";
import { RouteLine } from "@/components/routes/route-line";
import { WaypointPin } from "@/components/routes/waypoint-pin";
import { SPACE, TOUCH_TARGET } from "@/constants/layout";
import { usePosition } from "@/hooks/usePosition";
import { useSnackbar } from "@/hooks/useSnackbar";
import { boundsAround, FIT_PADDING, TRAIL_ZOOM } from "@/utils/map/camera";
import type { MapCamera } from "@/utils/map/map-types";

/** More would hide the route on this small map, so then only its ends get one. */
const MAX_PINS = 8;
const PADDING = { ...FIT_PADDING, right: FIT_PADDING.right + TOUCH_TARGET };
// A tap on the planner's own line would edit the draft.
const OVERLAYS = PLAN_OVERLAYS.filter((overlay) => overlay !== PlanLine);

interface Props {
  plan: RoutePlan;
  isLarge: boolean;
  onResize: () => void;
}

export function RouteMap({ plan, isLarge, onResize }: Props): ReactElement {
  const { t } = useTranslation(["routes", "planner"]);
  const camera = useRef<MapCamera>(null);
  const { locate } = usePosition();
  const snackbar = useSnackbar();
  const { geometry, waypoints } = plan;
  const pinned = waypoints.length <= MAX_PINS ? [...waypoints.keys()] : [0, waypoints.length - 1];
  const bounds = boundsAround(geometry);

  async function showPosition(): Promise<void> {
    const center = await locate();
    if (center) camera.current?.easeTo({ center, zoom: TRAIL_ZOOM });
    else snackbar.show(t("map.noPosition"));
  }

  return (
    <>
      <AlpineMap ref={camera} openingView={{ bounds, padding: PADDING }}>
        <RouteLine line={geometry} stretches={plan.stretches} />
        <PlanParts parts={OVERLAYS} plan={plan} />
        <OwnPosition />
        {pinned.reverse().map((index) => (
          <MapMarker key={index} point={waypoints[index]!}>
            <WaypointPin index={index} count={waypoints.length} />
          </MapMarker>
        ))}
      </AlpineMap>
      <View style={styles.controls}>
        <MapButton
          icon={isLarge ? "arrow-collapse" : "arrow-expand"}
          label={t(isLarge ? "map.shrink" : "map.enlarge")}
          onPress={onResize}
        />
        <MapButton
          icon="fit-to-screen-outline"
          label={t("planner:tools.showAll")}
          onPress={() => camera.current?.fit(bounds, { padding: PADDING })}
        />
        <MapButton icon="crosshairs-gps" label={t("planner:map.locate")} onPress={() => void showPosition()} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ controls: { position: "absolute", top: SPACE.sm, right: SPACE.sm, gap: SPACE.xs } });
