import { clamp } from "@gratweg/core/math/interpolate";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { ProfileShape } from "@/utils/routes/profile-shape";

/** Sideways it scrubs; up or down it leaves the finger to the sheet or the list. */
const SIDEWAYS = 4;
const UPRIGHT = 12;
const SCREEN_READER_STEPS = 10;

interface Props {
  shape: ProfileShape;
  atM: number | null;
  reading: string;
  onScrub: (distanceM: number | null) => void;
}

export function ProfileScrubber({ shape: { width, lengthM }, atM, reading, onScrub }: Props): ReactElement {
  const { t } = useTranslation("planner");
  const scrubTo = (distanceM: number): void => onScrub(clamp(distanceM, 0, lengthM));
  const follow = ({ x }: { x: number }): void => scrubTo((x / width) * lengthM);
  const step = (direction: number): void => scrubTo((atM ?? 0) + (direction * lengthM) / SCREEN_READER_STEPS);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SIDEWAYS, SIDEWAYS])
    .failOffsetY([-UPRIGHT, UPRIGHT])
    .onUpdate(follow);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(UPRIGHT).onStart(follow);
  const hover = Gesture.Hover()
    .runOnJS(true)
    .onUpdate(follow)
    .onEnd(() => onScrub(null));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(hover, Gesture.Race(drag, tap))} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={t("elevation.position")}
        aria-valuemin={0}
        aria-valuemax={Math.round(lengthM)}
        aria-valuenow={Math.round(atM ?? 0)}
        aria-valuetext={reading}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === "increment" ? 1 : -1)}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
