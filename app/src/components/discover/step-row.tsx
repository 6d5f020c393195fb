import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/buttons/icon-button";
import { Tappable } from "@/components/buttons/tappable";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";

interface Props extends Record<"previous" | "next", { label: string; disabled?: boolean }> {
  title: string;
  subtitle?: string;
  onPress?: () => void;
  onStep: (step: 1 | -1) => void;
}

/** One of a series, between arrows to its neighbours. */
export function StepRow({ title, subtitle, onPress, previous, next, onStep }: Props): ReactElement {
  const Middle = onPress ? Tappable : View;
  return (
    <Row gap={0} style={styles.row}>
      <IconButton {...previous} icon="chevron-left" onPress={() => onStep(-1)} />
      <Middle onPress={onPress} style={styles.middle}>
        <Text variant="titleMedium" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" muted style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
      </Middle>
      <IconButton {...next} icon="chevron-right" onPress={() => onStep(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACE.xs },
  middle: { flex: 1, alignItems: "center" },
  subtitle: { textAlign: "center" },
});
