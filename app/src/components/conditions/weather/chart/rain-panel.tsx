import { hasHazard } from "@gratweg/core/conditions/condition";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WEATHER_COLORS } from "@/constants/condition-colors";
import { useFormat } from "@/hooks/useFormat";
import type { ChartProps } from "@/utils/conditions/chart-shape";
import { ChartPanel } from "./chart-panel";
import { HourBars } from "./hour-bars";

const HEIGHT = 40;
/** So that drizzle does not fill the panel. */
const LEAST_FULL_MM = 3;

export function RainPanel({ hours, columnWidth, summary, read }: ChartProps): ReactElement {
  const { t } = useTranslation("conditions");
  const format = useFormat();
  const fullMm = Math.max(LEAST_FULL_MM, ...hours.map(({ rainMm }) => rainMm ?? 0));
  const bars = hours.map(({ rainMm, condition, tempC }) => ({
    share: (rainMm ?? 0) / fullMm,
    color: condition === "snow" || (condition === "thunder" && tempC < 0) ? WEATHER_COLORS.snow : WEATHER_COLORS.rain,
  }));

  function reading(): string {
    if (summary.rainMm === null) return t("unknown");
    const percent = Math.max(...read.map(({ rainChancePct }) => rainChancePct ?? 0));
    const isWet = read.some((hour) => hasHazard(hour, "rain"));
    const amount = isWet ? format.rain(summary.rainMm) : t("forecast.dry");
    return percent > 0 ? `${amount} · ${t("forecast.chance", { percent })}` : amount;
  }

  return (
    <ChartPanel title={t("forecast.rain")} reading={reading()} height={HEIGHT}>
      {bars.some(({ share }) => share > 0) && <HourBars bars={bars} columnWidth={columnWidth} height={HEIGHT} />}
    </ChartPanel>
  );
}
