import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import type { Action } from "../buttons/button";
import { Tappable } from "../buttons/tappable";
import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { Row } from "../layout/row";

interface Props extends Action {
  /** Given, the chip is a checkbox; left out, a button. */
  selected?: boolean;
  role?: "radio";
}

export function Chip({ label, icon, onPress, selected, role }: Props): ReactElement {
  const { colors } = useTheme();
  const ink = selected ? colors.onPrimary : colors.onSurface;
  const look = selected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <Tappable
      role={role ?? (selected === undefined ? "button" : "checkbox")}
      aria-checked={selected}
      aria-label={label}
      onPress={() => onPress()}
      style={styles.chip}
    >
      <Row gap={6} style={[styles.face, look]}>
        {icon && <Icon name={icon} size={18} color={ink} />}
        <Text variant="labelLarge" color={ink} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: "100%" },
  label: { flexShrink: 1 },
  face: { minHeight: 36, justifyContent: "center", paddingHorizontal: SPACE.md, borderWidth: 1, borderRadius: RADIUS },
});
