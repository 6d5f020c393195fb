import type { Point } from "@gratweg/core/geo/point";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useServices } from "@/hooks/useServices";
import { LiftedMarker } from "./lifted-marker";
import { useMap } from "./map-context";

const DRAG_START_DISTANCE = 4;

export interface MarkerHandlers {
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDrop?: (point: Point) => void;
}

interface Props extends MarkerHandlers {
  point: Point;
  children: ReactElement;
}

export function MarkerGestures({ point, onPress, onDrop, children }: Props): ReactElement {
  const { engine, setHeld } = useMap();
  const { haptics } = useServices();
  const [liftedFrom, setLiftedFrom] = useState<{ x: number; y: number } | null>(null);
  // Taken from the touch: measuring the view would give its place in React's layout, not where the native map put it.
  const corner = useSharedValue({ x: 0, y: 0 });
  // The gesture's own translation leaves out the way before it was recognised, which is long in a quick drag.
  const grip = useSharedValue({ x: 0, y: 0 });
  const shift = useSharedValue({ x: 0, y: 0 });

  function lift(x: number, y: number): void {
    setLiftedFrom({ x, y });
    haptics.play("pick");
  }

  async function drop(dx: number, dy: number): Promise<void> {
    if (engine) {
      const [x, y] = await engine.project(point);
      onDrop?.(await engine.unproject([x + dx, y + dy]));
      haptics.play("drop");
    }
    // In the same render as the new point, or the marker would flash at its old place.
    setLiftedFrom(null);
  }

  const drag = Gesture.Pan()
    .enabled(onDrop !== undefined)
    .minDistance(DRAG_START_DISTANCE)
    .onBegin(({ x, y, absoluteX, absoluteY }) => {
      corner.set({ x: absoluteX - x, y: absoluteY - y });
      grip.set({ x: absoluteX, y: absoluteY });
      scheduleOnRN(setHeld, true);
    })
    .onStart(() => scheduleOnRN(lift, corner.get().x, corner.get().y))
    .onUpdate(({ absoluteX, absoluteY }) => {
      shift.set({ x: absoluteX - grip.get().x, y: absoluteY - grip.get().y });
    })
    .onEnd(({ absoluteX, absoluteY }, finished) => {
      if (finished) scheduleOnRN(drop, absoluteX - grip.get().x, absoluteY - grip.get().y);
      else scheduleOnRN(setLiftedFrom, null);
    })
    .onFinalize(() => scheduleOnRN(setHeld, false));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => onPress?.());

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      {/* This view stays put: on the web, a move that crosses its edge is not reported. */}
      <View collapsable={false} style={liftedFrom && styles.leftBehind}>
        {children}
        {liftedFrom && (
          <LiftedMarker from={liftedFrom} shift={shift}>
            {children}
          </LiftedMarker>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ leftBehind: { opacity: 0.3 } });
