import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/constants/layout";
import type { Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { Action } from "../buttons/button";
import { Tappable } from "../buttons/tappable";
import { Icon, type IconName } from "../display/icon";
import { Text } from "../display/text";

const ICONS: Record<Tone, IconName> = {
  good: "check-circle-outline",
  caution: "alert-outline",
  danger: "alert-octagon-outline",
  info: "information-outline",
  neutral: "help-circle-outline",
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
}

export function Notice({ tone = "info", icon = ICONS[tone], title, message, action, children }: Props): ReactElement {
  const { fill, text } = useTheme().tones[tone];
  return (
    <View role={tone === "danger" ? "alert" : undefined} style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon} size={20} color={text} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="titleSmall" color={text}>
            {title}
          </Text>
        ) : null}
        {message ? <Text color={text}>{message}</Text> : null}
        {children}
        {action && (
          <Tappable onPress={() => action.onPress()} style={[styles.action, { borderColor: text }]}>
            <Text variant="labelLarge" color={text}>
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: 10, padding: SPACE.md, borderRadius: RADIUS },
  texts: { flex: 1, gap: 2 },
  action: {
    alignSelf: "flex-start",
    marginTop: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
});
