import { wrapDegrees } from "@gratweg/core/terrain/sight";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Text } from "@/components/display/text";
import { RADIUS, SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { compassPoint } from "@/utils/panorama/compass";

const HEIGHT = 16;

interface Props {
  headingDeg: number;
  scale: number;
  width: number;
}

export function CompassRuler({ headingDeg, scale, width }: Props): ReactElement {
  const { t } = useTranslation("panorama");
  const { colors } = useTheme();
  const leftDeg = headingDeg - width / 2 / scale;
  const ticks = Array.from({ length: Math.ceil(width / scale) }, (_, offset) => {
    const degree = Math.ceil(leftDeg) + offset;
    return `M${((degree - leftDeg) * scale).toFixed(1)} 0v${degree % 10 === 0 ? 11 : degree % 5 === 0 ? 7 : 4}`;
  });

  return (
    <View style={styles.ruler}>
      <Svg aria-hidden width={width} height={HEIGHT}>
        <Path d={ticks.join("")} stroke={colors.onSurface} strokeOpacity={0.55} />
        <Path d={`M${width / 2} 0v${HEIGHT}`} stroke={colors.route} strokeWidth={2} />
      </Svg>
      <Text variant="titleSmall" style={[styles.reading, { backgroundColor: colors.surface }]}>
        {`${t(`compass.${compassPoint(headingDeg)}`)} ${wrapDegrees(Math.round(headingDeg))}°`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { alignItems: "center" },
  reading: { paddingHorizontal: SPACE.sm, borderRadius: RADIUS, overflow: "hidden", fontVariant: ["tabular-nums"] },
});
