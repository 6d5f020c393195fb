import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import { FONT } from "@/constants/typography";
import { useIsTextLarge } from "@/hooks/useFontScale";
import { useTheme } from "@/hooks/useTheme";
import { Tappable } from "../buttons/tappable";
import { Row } from "../layout/row";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface Props {
  title: string;
  subtitle?: string;
  /** An icon's name, or something like a thumbnail. */
  icon?: IconName | ReactElement;
  /** Text or a badge at the right, or beneath when text is large. */
  value?: ReactNode;
  /** A control of its own at the far right, in place of the chevron. */
  action?: ReactNode;
  /** False for a row that acts at once and leads nowhere. */
  chevron?: boolean;
  danger?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow(props: Props): ReactElement {
  const { title, subtitle, icon, value, action, chevron = !action, danger, disabled, onPress, children } = props;
  const { colors } = useTheme();
  const isStacked = useIsTextLarge() && Boolean(value);
  const shownValue =
    typeof value === "string" || typeof value === "number" ? (
      <Text muted style={isStacked ? styles.stacked : styles.value}>
        {value}
      </Text>
    ) : (
      value
    );

  const content = (
    <>
      {typeof icon === "string" ? <Icon name={icon} color={danger ? colors.error : colors.primary} /> : icon}
      <View style={styles.texts}>
        <Text color={danger ? colors.error : undefined} style={styles.title}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" muted>
            {subtitle}
          </Text>
        ) : null}
        {children}
        {isStacked && <Row>{shownValue}</Row>}
      </View>
      {!isStacked && shownValue}
      {onPress && chevron && <Icon name="chevron-right" color={colors.outline} />}
    </>
  );

  return (
    <Row gap={0}>
      {onPress ? (
        <Tappable onPress={onPress} disabled={disabled} style={styles.row}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: 52,
    paddingVertical: 10,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
  },
  texts: { flex: 1, gap: 2 },
  title: { fontFamily: FONT.medium, fontSize: 15 },
  value: { maxWidth: "50%", textAlign: "right" },
  stacked: { flexShrink: 1 },
  action: { paddingRight: SPACE.xs },
});
