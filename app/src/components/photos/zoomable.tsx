import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

interface Props {
  /** A sideways drag while not zoomed in: 1 for the next, -1 for the one before. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

export function Zoomable({ onSwipe, children }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const view = useSharedValue({ x: 0, y: 0, scale: 1 });
  const moved = useAnimatedStyle(() => {
    const { x, y, scale } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function move(byX: number, byY: number, byScale: number): void {
    const { x, y, scale: before } = view.get();
    const scale = clamp(before * byScale, 1, MAX_SCALE);
    const within = (offset: number, side: number): number =>
      clamp(offset, (side * (1 - scale)) / 2, (side * (scale - 1)) / 2);
    view.set({ x: within(x + byX, width), y: within(y + byY, height), scale });
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => move(0, 0, scaleChange));
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 2)
    .onStart(() => move(0, 0, view.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => move(changeX, changeY, 1))
    .onEnd(({ translationX }) => {
      if (view.get().scale === 1 && Math.abs(translationX) > SWIPE_DISTANCE) onSwipe(-Math.sign(translationX));
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, moved]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: "hidden" } });
