import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SPACE } from "@/constants/layout";
import type { ColorPair, Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { Row } from "../layout/row";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface Props {
  label: string;
  tone?: Tone | ColorPair;
  icon?: IconName;
}

export function Badge({ label, tone = "neutral", icon }: Props): ReactElement {
  const { tones } = useTheme();
  const { fill, text } = typeof tone === "string" ? tones[tone] : tone;

  return (
    <Row gap={SPACE.xs} style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="labelMedium" color={text} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: "100%", borderRadius: RADIUS / 2, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  label: { flexShrink: 1 },
});
