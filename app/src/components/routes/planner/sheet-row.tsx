import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Tappable } from "@/components/buttons/tappable";
import { Icon, type IconName } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

export interface SheetRowProps {
  icon: IconName;
  title: string;
  /** The gist in a few words, so that most users need not open it. */
  summary?: string;
}

interface Props extends SheetRowProps {
  /** Given for a row that unfolds; left out for one that leads to a screen. */
  expanded?: boolean;
  onPress: () => void;
}

export function SheetRow({ icon, title, summary, expanded, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const chevron = expanded === undefined ? "chevron-right" : expanded ? "chevron-up" : "chevron-down";
  return (
    <Tappable
      aria-expanded={expanded}
      onPress={() => onPress()}
      style={[styles.row, { borderColor: colors.outlineVariant }]}
    >
      <Icon name={icon} color={colors.primary} />
      <Text variant="titleSmall" style={styles.title}>
        {title}
      </Text>
      <Text variant="bodySmall" muted numberOfLines={2} style={styles.summary}>
        {summary}
      </Text>
      <Icon name={chevron} color={colors.outline} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: 52,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
    borderTopWidth: 1,
  },
  title: { flexShrink: 1, marginLeft: SPACE.xs },
  summary: { flex: 1, textAlign: "right" },
});
