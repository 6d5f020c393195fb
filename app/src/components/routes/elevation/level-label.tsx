import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/display/text";
import { FONT } from "@/constants/typography";

export const AXIS_WIDTH = 52;
export const LABEL_HEIGHT = 16;

interface Props {
  top: number;
  text: string;
}

/** A value on the axis at a profile's right. */
export function LevelLabel({ top, text }: Props): ReactElement {
  return (
    <Text muted allowFontScaling={false} style={[styles.label, styles.level, { top }]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: FONT.medium, fontSize: 11, lineHeight: LABEL_HEIGHT },
  level: { position: "absolute", right: -AXIS_WIDTH, marginTop: -LABEL_HEIGHT / 2 },
});

export const axisLabel = styles.label;
