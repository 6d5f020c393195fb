import { wrapDegrees } from "@gratweg/core/terrain/sight";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { Heading } from "@/hooks/discover/useHeading";
import { labelNearest, type PeakLabel } from "@/utils/panorama/labels";
import type { Projection } from "@/utils/panorama/projection";

const GLIDE_S = 0.08;
const PINCH_TO_ZOOM = 1.2;
const TAP_SLACK = 8;
const SCREEN_READER_STEP_DEG = 30;

interface Props {
  heading: Heading;
  projection: Projection;
  labels: readonly PeakLabel[];
  width: number;
  onZoom: (step: number) => void;
}

export function SceneGestures({ heading, projection, labels, width, onZoom }: Props): ReactElement {
  const { t } = useTranslation("panorama");
  const { shownDeg, dragBy, turnTo } = heading;
  const { scale } = projection;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX }) => dragBy(-changeX / scale))
    .onEnd(({ velocityX }) => turnTo(shownDeg - (velocityX * GLIDE_S) / scale));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onEnd((spread) => onZoom(spread.scale > PINCH_TO_ZOOM ? 1 : spread.scale < 1 / PINCH_TO_ZOOM ? -1 : 0));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLACK)
    .onStart(({ x, y }) => {
      const tapped = { azimuthDeg: shownDeg + (x - width / 2) / scale, y: y + projection.viewTopAt(shownDeg) };
      turnTo((labelNearest(tapped, labels, scale) ?? tapped).azimuthDeg);
    });

  return (
    <GestureDetector gesture={Gesture.Race(pinch, drag, tap)}>
      <View
        role="slider"
        aria-label={t("direction")}
        aria-valuenow={wrapDegrees(Math.round(shownDeg))}
        aria-valuemin={0}
        aria-valuemax={360}
        accessible
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          dragBy(SCREEN_READER_STEP_DEG * (nativeEvent.actionName === "increment" ? 1 : -1))
        }
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
