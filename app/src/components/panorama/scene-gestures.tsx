import { wrapDegrees } from "@gratweg/core/terrain/sight";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { sliderProps } from "@/components/form/slider-props";
import type { Heading } from "@/hooks/discover/useHeading";
import { labelNearest, type PeakLabel } from "@/utils/panorama/labels";
import type { Projection } from "@/utils/panorama/projection";

const GLIDE_S = 0.08;
const PINCH_TO_ZOOM = 1.2;
const TAP_SLACK = 8;
const STEP_DEG = 15;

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

  const degrees = wrapDegrees(Math.round(shownDeg));
  const slider = sliderProps({
    label: t("direction"),
    value: degrees,
    max: 360,
    reading: `${degrees}°`,
    onStep: (steps) => dragBy(steps * STEP_DEG),
  });

  return (
    <GestureDetector gesture={Gesture.Race(pinch, drag, tap)}>
      <View {...slider} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
