import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { SPACE } from "@/constants/layout";
import { useIsTextLarge } from "@/hooks/useFontScale";
import { useTheme } from "@/hooks/useTheme";
import { Tappable } from "../buttons/tappable";
import { Icon, type IconName } from "../display/icon";
import { Text } from "../display/text";

interface Props {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** The whole row is the switch, since the platform's own is too small for a cold thumb. */
export function ToggleRow({ label, hint, icon, value, onChange, style }: Props): ReactElement {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      {icon && !isTextLarge && <Icon name={icon} color={colors.primary} />}
      <View style={styles.texts}>
        <Text variant="titleSmall">{label}</Text>
        {hint ? (
          <Text variant="bodySmall" muted>
            {hint}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.on, { backgroundColor: value ? colors.primary : colors.outline }]}>
        <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  texts: { flex: 1 },
  track: { width: 44, padding: 3, borderRadius: 13 },
  on: { alignItems: "flex-end" },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
