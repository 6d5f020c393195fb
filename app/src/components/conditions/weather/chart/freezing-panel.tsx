import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Line, Path } from "react-native-svg";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { CHART_HOURS, curveThrough, verticalScale, type ChartProps } from "@/utils/conditions/chart-shape";
import { temperatureColor } from "@/utils/conditions/temperature-color";
import { ChartLabel } from "./chart-label";
import { ChartPanel } from "./chart-panel";

const HEIGHT = 56;
const LEAST_RANGE_M = 800;
const FROST = temperatureColor(-3);

interface Props extends ChartProps {
  /** The forecast's own height, drawn to compare with. */
  ele: number;
}

/** The tinted air above the line is below freezing. */
export function FreezingPanel({ hours, columnWidth, summary, ele }: Props): ReactElement {
  const { t } = useTranslation("conditions");
  const { colors } = useTheme();
  const format = useFormat();
  const levels = hours.map(({ freezingLevelM }) => freezingLevelM);
  const y = verticalScale([...levels, ele], LEAST_RANGE_M, 16, HEIGHT - 6);
  const { line, area } = curveThrough(levels.map(y), columnWidth, 0);
  const [from = "", to] = summary.freezingLevelM.map(format.roughHeight);

  return (
    <ChartPanel
      title={t("forecast.freezingLevel")}
      reading={from === to ? from : t("forecast.range", { from, to })}
      height={HEIGHT}
    >
      <Path d={area} fill={FROST} fillOpacity={0.14} />
      <Line x2={CHART_HOURS * columnWidth} y1={y(ele)} y2={y(ele)} stroke={colors.outline} strokeDasharray="2 4" />
      <Path d={line} fill="none" stroke={FROST} strokeWidth={2} />
      <ChartLabel x={28} y={y(ele) + 3}>
        {format.height(ele)}
      </ChartLabel>
    </ChartPanel>
  );
}
