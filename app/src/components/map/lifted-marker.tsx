import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

const LIFTED_SCALE = 1.3;

interface Props {
  /** The marker's top left corner in the window. */
  from: { x: number; y: number };
  shift: SharedValue<{ x: number; y: number }>;
  children: ReactElement;
}

/** A marker under the finger. It is drawn over the screen, since MapLibre on Android clips a marker to its own box. */
export function LiftedMarker({ from, shift, children }: Props): ReactElement {
  const screen = useRef<View>(null);
  const [rest, setRest] = useState<{ left: number; top: number }>();
  const shifted = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get().x }, { translateY: shift.get().y }, { scale: LIFTED_SCALE }],
  }));

  function findRest(): void {
    screen.current?.measureInWindow((x, y) => setRest({ left: from.x - x, top: from.y - y }));
  }

  return (
    <Portal>
      <View ref={screen} aria-hidden style={[StyleSheet.absoluteFill, styles.screen]} onLayout={findRest}>
        {rest && <Animated.View style={[styles.marker, rest, shifted]}>{children}</Animated.View>}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ screen: { pointerEvents: "none" }, marker: { position: "absolute" } });
