import { lerp } from "@gratweg/core/math/interpolate";
import { Fragment, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Line, Text } from "react-native-svg";
import { FONT } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";
import type { Axis, PlotScales } from "@/utils/charts/plot-scales";

const HEIGHT = 168;
const MARGIN = { top: 10, right: 10, bottom: 26, left: 50 };
const LABEL_SIZE = 11;

interface Props {
  /** What the chart shows, for those who cannot see it. */
  label: string;
  x: Axis;
  y: Axis;
  children: (scales: PlotScales) => ReactNode;
}

export function Plot({ label, x: xAxis, y: yAxis, children }: Props): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const share = ({ domain: [from, to] }: Axis, value: number): number => (value - from) / (to - from);
  const x = (value: number): number => lerp(MARGIN.left, width - MARGIN.right, share(xAxis, value));
  const y = (value: number): number => lerp(HEIGHT - MARGIN.bottom, MARGIN.top, share(yAxis, value));
  const type = { fill: colors.onSurfaceVariant, fontFamily: FONT.medium, fontSize: LABEL_SIZE };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {yAxis.ticks.map((tick) => (
            <Fragment key={tick}>
              <Line x1={MARGIN.left} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.outlineVariant} />
              <Text {...type} x={MARGIN.left - 7} y={y(tick) + LABEL_SIZE / 3} textAnchor="end">
                {yAxis.label(tick)}
              </Text>
            </Fragment>
          ))}
          {xAxis.ticks.map((tick) => (
            <Text key={tick} {...type} x={x(tick)} y={HEIGHT - 4} textAnchor="middle">
              {xAxis.label(tick)}
            </Text>
          ))}
          {children({ x, y })}
        </Svg>
      )}
    </View>
  );
}
