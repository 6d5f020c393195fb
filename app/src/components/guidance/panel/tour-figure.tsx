import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Figure } from "@/components/display/figure";
import { Text } from "@/components/display/text";

interface Props {
  label: string;
  value: string;
  note?: string;
}

/** The largest size of which three fit side by side on a small phone. */
export function TourFigure({ value, ...texts }: Props): ReactElement {
  const text = (
    <Text variant="headlineSmall" allowFontScaling={false} style={styles.value}>
      {value}
    </Text>
  );
  return <Figure {...texts} value={text} style={styles.figure} />;
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1, alignSelf: "flex-start" },
  value: { fontVariant: ["tabular-nums"] },
});
