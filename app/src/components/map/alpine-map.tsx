import type { MapLook } from "@gratweg/core/map/style/map-style";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Badge } from "@/components/display/badge";
import { FontScaleLimit } from "@/components/display/text";
import { SPACE, TOUCH_TARGET } from "@/constants/layout";
import { FONT_SCALE } from "@/constants/typography";
import { useGoogleBase } from "@/hooks/map/useGoogleBase";
import { useMapInfo } from "@/hooks/map/useMapInfo";
import { useMapStyle } from "@/hooks/map/useMapStyle";
import type { Padding, Viewport } from "@/utils/map/map-types";
import { KeyCursor } from "./key-cursor";
import { MapAttribution } from "./map-attribution";
import { MapView, type MapViewProps } from "./map-view";

interface Props extends Omit<MapViewProps, "mapStyle" | "accessibilityLabel" | "onSourceError"> {
  /** The edges that something hides, so that the credits stay in sight. */
  covered?: Partial<Padding>;
  look?: MapLook;
  style?: StyleProp<ViewStyle>;
}

/** What screens use: a `MapView` with our own map, its credits, and the label on sample data. */
export function AlpineMap({ covered, look, style, onViewportChange, children, ...view }: Props): ReactElement {
  const { t } = useTranslation("planner");
  const mapStyle = useMapStyle(look);
  const { onSourceError } = useGoogleBase();
  const isSample = useMapInfo().data?.region?.isSample;
  const [viewport, setViewport] = useState<Viewport | null>(null);

  function handleViewport(next: Viewport): void {
    setViewport(next);
    onViewportChange?.(next);
  }

  return (
    <View style={style ?? styles.fill}>
      <MapView
        {...view}
        mapStyle={mapStyle}
        accessibilityLabel={t("map.label")}
        onSourceError={onSourceError}
        onViewportChange={handleViewport}
      >
        {children}
        {view.onPress && <KeyCursor covered={covered} />}
      </MapView>
      <View style={[styles.credits, { left: covered?.left ?? 0, bottom: covered?.bottom ?? 0 }]}>
        <FontScaleLimit value={FONT_SCALE.tight}>
          {isSample && <Badge label={t("map.sample")} tone="caution" icon="flask-outline" />}
          {viewport && <MapAttribution viewport={viewport} />}
        </FontScaleLimit>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  credits: {
    position: "absolute",
    right: TOUCH_TARGET + SPACE.sm,
    alignItems: "flex-start",
    gap: SPACE.xs,
    padding: SPACE.xs,
    pointerEvents: "box-none",
  },
});
