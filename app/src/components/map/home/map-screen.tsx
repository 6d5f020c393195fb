import type { StaticScreenProps } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { mapFocusAtom } from "@/atoms/home-map-atom";
import { renderEach } from "@/components/layout/render-each";
import { PlannerPanel } from "@/components/routes/planner/planner-panel";
import { PlannerSheet } from "@/components/routes/planner/planner-sheet";
import { Loading } from "@/components/status/loading";
import { useMapLook } from "@/hooks/conditions/useMapLook";
import { useHomeLayout } from "@/hooks/map/useHomeLayout";
import { useMapLink } from "@/hooks/map/useMapLink";
import { useOpeningView } from "@/hooks/map/useOpeningView";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import type { MapLink } from "@/utils/map/map-link";
import { AlpineMap } from "../alpine-map";
import { MAP_OVERLAYS } from "../wiring/map-overlays";
import { FocusFollower } from "./focus-follower";
import { MapChrome } from "./map-chrome";

// Made once, so that they do not render again each time the map comes to rest.
const overlays = renderEach(MAP_OVERLAYS, {});

/** The Map tab. The planner opens over the same map, so nothing reloads or moves when planning starts. */
export function MapScreen({ route }: StaticScreenProps<MapLink | undefined>): ReactElement {
  const layout = useHomeLayout();
  const look = useMapLook();
  const openingView = useOpeningView(route.params);
  const handleViewport = useMapLink(route.params);
  const { place } = useDraftEdits();
  const setFocus = useSetAtom(mapFocusAtom);

  return (
    <View style={styles.screen} onLayout={layout.onLayout}>
      {openingView ? (
        <AlpineMap
          openingView={openingView}
          look={look}
          covered={layout.covered}
          onPress={place}
          onUserMove={() => setFocus(null)}
          onViewportChange={handleViewport}
        >
          <FocusFollower covered={layout.covered} />
          {overlays}
        </AlpineMap>
      ) : (
        <Loading />
      )}
      <MapChrome covered={layout.covered} />
      {layout.planner === "sheet" && (
        <PlannerSheet
          screenHeight={layout.height}
          maxRestingHeight={layout.maxRestingHeight}
          onRest={layout.onSheetRest}
        />
      )}
      {layout.planner === "panel" && <PlannerPanel />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: "hidden" } });
