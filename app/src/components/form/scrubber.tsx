import { clamp } from "@gratweg/core/math/interpolate";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { sliderProps } from "./slider-props";

/** Sideways it scrubs; up or down it leaves the finger to the sheet or the list. */
const SIDEWAYS = 4;
const UPRIGHT = 12;

interface Props {
  label: string;
  width: number;
  /** The value at the right edge. */
  length: number;
  /** In how many steps a keyboard or a screen reader crosses it. */
  steps?: number;
  value: number | null;
  reading: string;
  followsHover?: boolean;
  onScrub: (value: number | null) => void;
}

/** Lies over a chart, and follows a finger, the mouse or the arrow keys along it. */
export function Scrubber({
  label,
  width,
  length,
  steps = 20,
  value,
  reading,
  followsHover = true,
  onScrub,
}: Props): ReactElement {
  const scrubTo = (next: number): void => onScrub(clamp(next, 0, length));
  const follow = ({ x }: { x: number }): void => scrubTo((x / width) * length);
  const onStep = (count: number): void => scrubTo((value ?? 0) + (count * length) / steps);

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
        {...sliderProps({ label, value: value ?? 0, max: length, reading, onStep })}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
