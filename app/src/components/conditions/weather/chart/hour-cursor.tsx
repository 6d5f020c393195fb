import { clamp } from "@gratweg/core/math/interpolate";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

const FLAG_WIDTH = 48;
/** A small phone shows only one end of the chart at a time. */
const FLAG_EDGES = ["top", "bottom"] as const;

interface Props {
  x: number;
  /** Of the chart, within which the flag stays. */
  width: number;
  label: string;
}

export function HourCursor({ x, width, label }: Props): ReactElement {
  const { colors } = useTheme();
  const left = clamp(x - FLAG_WIDTH / 2, 0, width - FLAG_WIDTH);
  return (
    <>
      <View style={[styles.line, { left: x - 0.5, backgroundColor: colors.primary }]} />
      {FLAG_EDGES.map((edge) => (
        <View key={edge} aria-hidden style={[styles.flag, { [edge]: 0, left, backgroundColor: colors.primary }]}>
          <Text variant="labelMedium" color={colors.onPrimary} allowFontScaling={false}>
            {label}
          </Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: "absolute", top: 0, bottom: 0, width: 1, opacity: 0.6 },
  flag: {
    position: "absolute",
    width: FLAG_WIDTH,
    alignItems: "center",
    paddingVertical: 2,
    borderRadius: RADIUS / 2,
  },
});
