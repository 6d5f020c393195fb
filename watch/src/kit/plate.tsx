import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE } from "@/constants/layout";
import type { Tone } from "@/constants/theme";
import { Line } from "./line";
import { TONES } from "./look";

interface Props extends ViewProps {
  tone: Tone;
  title: string;
  details?: (string | undefined)[];
}

export function Plate({ tone, title, details = [], style, ...view }: Props): ReactElement {
  const { fill, text } = TONES[tone];
  return (
    <View {...view} style={[styles.plate, { backgroundColor: fill }, style]}>
      <Line variant="labelMedium" color={text}>
        {title}
      </Line>
      {details.map((detail, index) => (
        <Line key={index} color={text} style={styles.detail}>
          {detail}
        </Line>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs, borderRadius: SPACE.md },
  detail: { fontSize: 12, lineHeight: 15 },
});
