import { clamp } from "@gratweg/core/math/interpolate";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

/** Sideways it scrubs; up or down it leaves the finger to the sheet or the list. */
const SIDEWAYS = 4;
const UPRIGHT = 12;

interface Props {
  label: string;
  width: number;
  /** The value at the right edge. */
  length: number;
  /** In how many steps a screen reader crosses it. */
  steps?: number;
  value: number | null;
  reading: string;
  followsHover?: boolean;
  onScrub: (value: number | null) => void;
}

/** Lies over a chart, and follows a finger or the mouse along it. */
export function Scrubber({
  label,
  width,
  length,
  steps = 10,
  value,
  reading,
  followsHover = true,
  onScrub,
}: Props): ReactElement {
  const scrubTo = (next: number): void => onScrub(clamp(next, 0, length));
  const follow = ({ x }: { x: number }): void => scrubTo((x / width) * length);
  const step = (direction: number): void => scrubTo((value ?? 0) + (direction * length) / steps);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SIDEWAYS, SIDEWAYS])
    .failOffsetY([-UPRIGHT, UPRIGHT])
    .onUpdate(follow);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(UPRIGHT).onStart(follow);
  const hover = Gesture.Hover()
    .enabled(followsHover)
    .runOnJS(true)
    .onUpdate(follow)
    .onEnd(() => onScrub(null));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(hover, Gesture.Race(drag, tap))} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.round(length)}
        aria-valuenow={Math.round(value ?? 0)}
        aria-valuetext={reading}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === "increment" ? 1 : -1)}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
