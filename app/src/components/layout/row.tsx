import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE } from "@/constants/layout";

interface Props extends ViewProps {
  gap?: number;
  wrap?: boolean;
  /** Pushes the children apart. */
  spread?: boolean;
}

export function Row({ gap = SPACE.sm, wrap = false, spread = false, style, ...view }: Props): ReactElement {
  return <View {...view} style={[styles.row, { gap }, wrap && styles.wrap, spread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
});
