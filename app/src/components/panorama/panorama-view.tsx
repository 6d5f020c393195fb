import type { Panorama } from "@gratweg/core/contract/panorama";
import type { Point } from "@gratweg/core/geo/point";
import { clamp } from "@gratweg/core/math/interpolate";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type LayoutRectangle } from "react-native";
import { MapButton } from "@/components/buttons/map-button";
import { Badge } from "@/components/display/badge";
import { FontScaleLimit } from "@/components/display/text";
import { SPACE, TOUCH_TARGET } from "@/constants/layout";
import { FONT_SCALE } from "@/constants/typography";
import { useHeading } from "@/hooks/discover/useHeading";
import { useMapInfo } from "@/hooks/map/useMapInfo";
import { useTheme } from "@/hooks/useTheme";
import { SCALES } from "@/utils/panorama/projection";
import { PanoramaPanel } from "./panorama-panel";
import { Scene } from "./scene";

const SOUTH_DEG = 180;

interface Props {
  point: Point;
  panorama: Panorama;
}

export function PanoramaView({ point, panorama }: Props): ReactElement {
  const { t } = useTranslation(["panorama", "planner"]);
  const heading = useHeading(panorama.peaks[0]?.azimuthDeg ?? SOUTH_DEG);
  const { colors } = useTheme();
  const isSample = useMapInfo().data?.region?.isSample;
  const [zoom, setZoom] = useState(1);
  const [size, setSize] = useState<LayoutRectangle>();
  const zoomBy = (step: number): void => setZoom(clamp(zoom + step, 0, SCALES.length - 1));

  return (
    <FontScaleLimit value={FONT_SCALE.tight}>
      <View style={styles.picture} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        {size && (
          <Scene
            point={point}
            panorama={panorama}
            size={size}
            scale={SCALES[zoom]!}
            heading={heading}
            onZoom={zoomBy}
          />
        )}
        <View style={styles.notes}>
          {isSample && <Badge label={t("planner:map.sample")} tone="caution" icon="flask-outline" />}
          {panorama.skyline.some(({ unknownToDeg }) => unknownToDeg !== undefined) && (
            <Badge label={t("unknown")} icon="texture" />
          )}
        </View>
        <View style={styles.controls}>
          <MapButton icon="plus" label={t("zoomIn")} disabled={zoom === SCALES.length - 1} onPress={() => zoomBy(1)} />
          <MapButton icon="minus" label={t("zoomOut")} disabled={zoom === 0} onPress={() => zoomBy(-1)} />
          <MapButton
            icon={heading.followsCompass ? "compass" : "compass-outline"}
            label={t(heading.followsCompass ? "hold" : "follow")}
            color={heading.followsCompass ? colors.route : undefined}
            onPress={() => (heading.followsCompass ? heading.dragBy(0) : heading.followCompass())}
          />
        </View>
      </View>
      <PanoramaPanel point={point} peaks={panorama.peaks} headingDeg={heading.targetDeg} onTurn={heading.turnTo} />
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, overflow: "hidden" },
  notes: {
    position: "absolute",
    left: SPACE.sm,
    right: TOUCH_TARGET + SPACE.lg,
    bottom: SPACE.sm,
    alignItems: "flex-start",
    gap: SPACE.xs,
    pointerEvents: "none",
  },
  controls: { position: "absolute", right: SPACE.sm, bottom: SPACE.sm, gap: SPACE.xs },
});
