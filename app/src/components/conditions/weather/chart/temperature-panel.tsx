import { useId, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Defs, Line, LinearGradient, Path, Stop } from "react-native-svg";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { curveThrough, isLabelled, verticalScale, type ChartProps } from "@/utils/conditions/chart-shape";
import { temperatureColor } from "@/utils/conditions/temperature-color";
import { ChartLabel } from "./chart-label";
import { ChartPanel } from "./chart-panel";

const HEIGHT = 76;
const LEAST_RANGE_C = 8;

export function TemperaturePanel({ hours, columnWidth, summary: { minC, maxC } }: ChartProps): ReactElement {
  const { t } = useTranslation("conditions");
  const { colors } = useTheme();
  const format = useFormat();
  const id = useId();
  const temperatures = hours.map(({ tempC }) => tempC);
  const y = verticalScale(temperatures, LEAST_RANGE_C, 18, HEIGHT - 8);
  const { line, area } = curveThrough(temperatures.map(y), columnWidth, HEIGHT);
  const [from, to, width] = [format.temperature(minC), format.temperature(maxC), hours.length * columnWidth];

  return (
    <ChartPanel
      title={t("forecast.temperature")}
      reading={from === to ? to : t("forecast.range", { from, to })}
      height={HEIGHT}
    >
      <Defs>
        <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} x2={width} y1={0} y2={0}>
          {temperatures.map((tempC, column) => (
            <Stop key={column} offset={(column + 0.5) / hours.length} stopColor={temperatureColor(tempC)} />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={area} fill={`url(#${id})`} fillOpacity={0.2} />
      <Line x2={width} y1={y(0)} y2={y(0)} stroke={colors.outline} strokeOpacity={0.6} strokeDasharray="2 4" />
      <Path d={line} fill="none" stroke={`url(#${id})`} strokeWidth={3} />
      {temperatures.map(
        (tempC, column) =>
          isLabelled(column) && (
            <ChartLabel key={column} x={(column + 0.5) * columnWidth} y={y(tempC) - 1}>
              {format.degrees(tempC)}
            </ChartLabel>
          ),
      )}
    </ChartPanel>
  );
}
