import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { type Action, Button } from "../buttons/button";
import { Icon, type IconName } from "../display/icon";
import { Text } from "../display/text";

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: Action;
  children?: ReactNode;
}

export function EmptyNotice({ icon, title, message, action, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
        <Icon name={icon} size={30} color={colors.primary} />
      </View>
      <Text variant="titleMedium" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text muted style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACE.sm, padding: SPACE.xl },
  disc: {
    width: 64,
    height: 64,
    borderRadius: 32,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: SPACE.sm,
  },
  text: { maxWidth: 320, textAlign: "center" },
  action: { marginTop: SPACE.md },
});
