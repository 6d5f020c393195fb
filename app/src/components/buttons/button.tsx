import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { RADIUS, SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { Icon, type IconName } from "../display/icon";
import { Text } from "../display/text";
import { Tappable } from "./tappable";

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export interface Props extends Action {
  kind?: "primary" | "secondary" | "text" | "danger" | "dangerText";
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button, its label wraps, which German and large text need. */
export function Button({
  label,
  onPress,
  icon,
  kind = "primary",
  busy = false,
  disabled = false,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, text } = {
    primary: { fill: colors.primary, text: colors.onPrimary },
    secondary: { fill: colors.primaryContainer, text: colors.onPrimaryContainer },
    text: { fill: "transparent", text: colors.primary },
    danger: { fill: colors.error, text: colors.onError },
    dangerText: { fill: "transparent", text: colors.error },
  }[kind];

  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : () => onPress()}
      style={[styles.button, { backgroundColor: fill }, style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={text} /> : icon && <Icon name={icon} size={20} color={text} />}
      <Text variant="labelLarge" color={text} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
