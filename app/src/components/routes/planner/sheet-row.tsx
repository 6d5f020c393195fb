import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Tappable } from "@/components/buttons/tappable";
import { Icon, type IconName } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { SPACE } from "@/constants/layout";
import { useIsTextLarge } from "@/hooks/useFontScale";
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
  const isStacked = useIsTextLarge();
  const chevron = expanded === undefined ? "chevron-right" : expanded ? "chevron-up" : "chevron-down";
  return (
    <Tappable
      aria-expanded={expanded}
      onPress={() => onPress()}
      style={[styles.row, { borderColor: colors.outlineVariant }]}
    >
      <Icon name={icon} color={colors.primary} />
      <View style={[styles.texts, !isStacked && styles.inLine]}>
        <Text variant="titleSmall" style={styles.title}>
          {title}
        </Text>
        <Text variant="bodySmall" muted style={!isStacked && styles.summary}>
          {summary}
        </Text>
      </View>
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
  texts: { flex: 1, marginLeft: SPACE.xs, paddingVertical: 6 },
  inLine: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  title: { flexShrink: 1 },
  summary: { flex: 1, textAlign: "right" },
});
