import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { FONT } from "@/constants/typography";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { LABEL, type PeakLabel } from "@/utils/panorama/labels";
import { STRIP_WIDTH, type Projection } from "@/utils/panorama/projection";

const DOT = 6;

export type FlagWords = "all" | "name" | "nothing";

interface Props {
  label: PeakLabel;
  projection: Projection;
  height: number;
  isChosen: boolean;
  shows: FlagWords;
}

/** A summit's label on a pole. */
export const PeakFlag = memo(function PeakFlag({ label, projection, height, isChosen, shows }: Props): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const [fill, ink] = isChosen ? [colors.accent, colors.onAccent] : [colors.surface, colors.onSurface];
  const text = { color: ink, numberOfLines: 1 };
  const pole = {
    left: (label.azimuthDeg * projection.scale) % STRIP_WIDTH,
    top: label.y,
    height: projection.yOf(label.altitudeDeg) - label.y,
  };

  return (
    <View style={[styles.pole, pole]}>
      <View style={[styles.line, { backgroundColor: colors.onSurface }]} />
      <View
        style={[styles.dot, isChosen && styles.chosenDot, { backgroundColor: fill, borderColor: colors.onSurface }]}
      />
      {shows !== "nothing" && (
        <View style={[styles.arm, { top: -height / 2 }]}>
          <Row
            testID="peak-label"
            gap={6}
            style={[styles.flag, { height, borderRadius: height / 2, backgroundColor: fill }]}
          >
            <Text {...text} variant="labelMedium" style={styles.name}>
              {label.name}
            </Text>
            {shows === "all" && (
              <Text {...text} variant="labelSmall" style={styles.figures}>
                {`${format.height(label.ele)} · ${format.distance(label.distanceM)}`}
              </Text>
            )}
          </Row>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  pole: { position: "absolute", width: 1 },
  line: { flex: 1, opacity: 0.5 },
  dot: {
    position: "absolute",
    left: (1 - DOT) / 2,
    bottom: -DOT / 2,
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 1,
  },
  chosenDot: { transform: [{ scale: 1.7 }] },
  arm: {
    position: "absolute",
    width: LABEL.maxLength,
    alignItems: "flex-start",
    transformOrigin: "left center",
    transform: [{ rotate: `${-LABEL.slantDeg}deg` }],
  },
  flag: { maxWidth: "100%", paddingHorizontal: SPACE.sm, opacity: 0.94 },
  name: { flexShrink: 1 },
  figures: { flexShrink: 0, fontFamily: FONT.regular, letterSpacing: 0 },
});
