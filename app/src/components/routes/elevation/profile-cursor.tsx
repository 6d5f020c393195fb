import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import type { ProfileShape } from "@/utils/routes/profile-shape";

const DOT = 12;

interface Props {
  shape: ProfileShape;
  atM: number;
}

export function ProfileCursor({ shape, atM }: Props): ReactElement {
  const { colors } = useTheme();
  const dot = { top: shape.yAt(atM) - DOT / 2, backgroundColor: colors.accent, borderColor: colors.onAccent };
  return (
    <View style={[styles.rule, { left: shape.x(atM), backgroundColor: colors.onSurface }]}>
      <View style={[styles.dot, dot]} />
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { position: "absolute", top: 0, bottom: 0, width: 1, alignItems: "center", pointerEvents: "none" },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2, borderWidth: 2 },
});
