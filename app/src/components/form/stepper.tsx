import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { IconButton } from "../buttons/icon-button";
import { Text } from "../display/text";
import { Row } from "../layout/row";

interface Props {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
}

export function Stepper({ label, value, onChange, min, max, step = 1, format = String }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row role="group" aria-label={label} spread style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      <IconButton
        icon="minus"
        label={t("decrease", { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="titleMedium" aria-live="polite" style={styles.value}>
        {format(value)}
      </Text>
      <IconButton
        icon="plus"
        label={t("increase", { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ track: { borderRadius: RADIUS }, value: { flexShrink: 1, textAlign: "center" } });
