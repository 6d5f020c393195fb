import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { CapsLabel } from "./caps-label";
import { Text } from "./text";

const VARIANTS = { small: "titleSmall", medium: "titleLarge", large: "headlineMedium" } as const;

interface Props {
  label: string;
  /** Text, or something like a grade badge. */
  value: ReactNode;
  note?: string;
  size?: keyof typeof VARIANTS;
  style?: StyleProp<ViewStyle>;
}

export function Figure({ label, value, note, size = "medium", style }: Props): ReactElement {
  return (
    <View role="group" aria-label={label} style={[styles.figure, style]}>
      <CapsLabel>{label}</CapsLabel>
      {typeof value === "object" ? (
        value
      ) : (
        <Text variant={VARIANTS[size]} style={styles.value}>
          {value}
        </Text>
      )}
      {note ? (
        <Text variant="bodySmall" muted>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: "100%", gap: 2, alignItems: "flex-start" },
  value: { fontVariant: ["tabular-nums"] },
});
