import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { CapsLabel } from "@/components/display/caps-label";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  title: string;
  /** Of the hour under the finger, or else of all that are shown. */
  reading: string;
  height: number;
  /** SVG. Without it the panel is only its heading. */
  children?: ReactNode;
}

export function ChartPanel({ title, reading, height, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="group" aria-label={title} style={[styles.panel, { borderColor: colors.outlineVariant }]}>
      <Row wrap spread gap={0} style={styles.head}>
        <CapsLabel>{title}</CapsLabel>
        <Text variant="labelMedium">{reading}</Text>
      </Row>
      {children ? (
        <Svg aria-hidden width="100%" height={height}>
          {children}
        </Svg>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopWidth: 1 },
  head: { paddingHorizontal: SPACE.xs, paddingVertical: 6 },
});
