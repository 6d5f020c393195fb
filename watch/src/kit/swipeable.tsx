import { useMemo, type ReactElement, type ReactNode } from "react";
import { PanResponder, StyleSheet, View } from "react-native";

const SWIPE = { noticedAt: 12, countsAt: 36 };

interface Props {
  /** 1 for a swipe to the left, −1 to the right. Must keep its identity while a finger is down. */
  onSwipe: (step: 1 | -1) => void;
  children: ReactNode;
}

export function Swipeable({ onSwipe, children }: Props): ReactElement {
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dx, dy }) => Math.abs(dx) > Math.max(SWIPE.noticedAt, 2 * Math.abs(dy)),
        onPanResponderTerminationRequest: () => false,
        onPanResponderRelease(_, { dx }) {
          if (Math.abs(dx) > SWIPE.countsAt) onSwipe(dx < 0 ? 1 : -1);
        },
      }),
    [onSwipe],
  );
  return (
    <View {...panHandlers} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
