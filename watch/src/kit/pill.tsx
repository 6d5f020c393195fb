import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { Action } from "@/components/buttons/button";
import { Tappable } from "@/components/buttons/tappable";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { SPACE } from "@/constants/layout";
import { COLORS, TONES } from "./look";

/** Still 44 points on the smallest watches. */
const HEIGHT = 52;

const KINDS = {
  plain: { fill: COLORS.surfaceVariant, text: COLORS.onSurface },
  primary: { fill: COLORS.primary, text: COLORS.onPrimary },
  danger: TONES.danger,
};

interface Props extends Action {
  note?: string;
  kind?: keyof typeof KINDS;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, note, icon, kind = "plain", busy = false, onPress, style }: Props): ReactElement {
  const { fill, text } = KINDS[kind];
  const sign = icon && <Icon name={icon} size={20} color={kind === "plain" ? COLORS.primary : text} />;
  return (
    <Tappable
      aria-busy={busy}
      onPress={busy ? undefined : () => onPress()}
      style={[styles.pill, { backgroundColor: fill }, style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={text} /> : sign}
      <View style={icon || note ? styles.beside : styles.alone}>
        <Text variant="labelLarge" color={text} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        {note ? (
          <Text variant="labelMedium" color={kind === "plain" ? COLORS.onSurfaceVariant : text}>
            {note}
          </Text>
        ) : null}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: HEIGHT,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: HEIGHT / 2,
  },
  beside: { flex: 1 },
  alone: { flexShrink: 1 },
  label: { lineHeight: 17 },
});
