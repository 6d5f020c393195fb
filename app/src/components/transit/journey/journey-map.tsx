import type { Journey } from "@gratweg/core/contract/journeys";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { Point } from "@gratweg/core/geo/point";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { MapButton } from "@/components/buttons/map-button";
import { screenContent } from "@/components/layout/screen";
import { OwnPosition } from "@/components/map/own-position";
import { AlpineMap } from "@/components/map/alpine-map";
import { RouteLine } from "@/components/routes/route-line";
import { SPACE } from "@/constants/layout";
import { boundsAround } from "@/utils/map/camera";
import type { MapCamera } from "@/utils/map/map-types";
import { whileShown } from "@/utils/while-shown";
import { JourneyLines } from "./journey-lines";

/** Room for the stops' names. */
const PADDING = { top: 44, right: 60, bottom: 32, left: 48 };

interface Props {
  journey: Journey | undefined;
  /** What is kept in view. */
  focus: readonly Point[];
  plan?: RoutePlan;
  /** Scrolls beneath the map. */
  children: ReactNode;
  /** When it changes, they are shown from the top again. */
  contentKey?: string;
}

export function JourneyMap({ journey, focus, plan, contentKey, children }: Props): ReactElement {
  const { t } = useTranslation("routes");
  const camera = useRef<MapCamera>(null);
  const [isLarge, setLarge] = useState(false);
  const [height, setHeight] = useState(0);
  const bounds = boundsAround(focus);
  const [west, south, east, north] = bounds;

  useEffect(() => {
    camera.current?.fit([west, south, east, north], { padding: PADDING });
  }, [west, south, east, north, height]);

  return (
    <>
      <View style={styles.map} onLayout={whileShown((layout) => setHeight(layout.height))}>
        <AlpineMap ref={camera} openingView={{ bounds, padding: PADDING }}>
          {plan && <RouteLine line={plan.geometry} stretches={plan.stretches} />}
          {journey && <JourneyLines journey={journey} />}
          <OwnPosition />
        </AlpineMap>
        <View style={styles.control}>
          <MapButton
            icon={isLarge ? "arrow-collapse" : "arrow-expand"}
            label={t(isLarge ? "map.shrink" : "map.enlarge")}
            onPress={() => setLarge(!isLarge)}
          />
        </View>
      </View>
      <View style={isLarge ? styles.hidden : styles.below}>
        <ScrollView
          key={contentKey}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[screenContent, styles.content]}
        >
          {children}
        </ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 3, minHeight: 140 },
  control: { position: "absolute", top: SPACE.xs, right: SPACE.xs },
  below: { flex: 7 },
  hidden: { display: "none" },
  content: { gap: SPACE.sm, paddingTop: SPACE.md, paddingBottom: 2 * SPACE.xl },
});
