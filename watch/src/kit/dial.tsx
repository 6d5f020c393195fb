import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { COLORS, DIAL } from "./look";

const MAX_SCALE = 2;

export function Dial({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(width / DIAL, height / DIAL, MAX_SCALE);
  return (
    <View style={styles.case}>
      <View role="main" style={[styles.dial, { transform: [{ scale }] }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  case: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: COLORS.surface,
    userSelect: "none",
  },
  dial: { width: DIAL, height: DIAL, borderRadius: DIAL / 2, overflow: "hidden", backgroundColor: COLORS.background },
});
