import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { FLOATING_SHADOW, RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

/** The ground of whatever floats over the map. */
export function FloatingCard({ style, ...view }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return <View {...view} style={[styles.card, { backgroundColor: colors.surface }, style]} />;
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS, boxShadow: FLOATING_SHADOW } });
