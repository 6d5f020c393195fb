import { hasHazard, STRONG_GUST_KMH } from "@gratweg/core/conditions/condition";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Path } from "react-native-svg";
import { WEATHER_COLORS } from "@/constants/condition-colors";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { isLabelled, type ChartProps } from "@/utils/conditions/chart-shape";
import { ChartPanel } from "./chart-panel";
import { HourBars } from "./hour-bars";

const HEIGHT = 52;
/** The rest is for the arrows. */
const BARS_SHARE = 0.7;
/** It points down, as a wind from the north blows on a map. */
const ARROW = "M0 6-4-5 0-2.5 4-5Z";

export function WindPanel({ hours, columnWidth, summary: { gustKmh }, read }: ChartProps): ReactElement {
  const { t } = useTranslation("conditions");
  const { colors } = useTheme();
  const format = useFormat();
  const fullKmh = Math.max(STRONG_GUST_KMH, ...hours.map((hour) => hour.gustKmh ?? hour.windKmh ?? 0)) / BARS_SHARE;
  const winds = read.flatMap(({ windKmh }) => windKmh ?? []);
  const reading = [
    winds.length > 0 && format.speed(Math.max(...winds), 0),
    gustKmh !== null && t("forecast.gustsOf", { speed: format.speed(gustKmh, 0) }),
  ];

  return (
    <ChartPanel
      title={t("forecast.wind")}
      reading={reading.filter(Boolean).join(" · ") || t("unknown")}
      height={HEIGHT}
    >
      {(["gustKmh", "windKmh"] as const).map((field) => (
        <HourBars
          key={field}
          bars={hours.map((hour) => ({
            share: (hour[field] ?? 0) / fullKmh,
            color: hasHazard(hour, "gusts") ? colors.route : WEATHER_COLORS.wind,
          }))}
          columnWidth={columnWidth}
          height={HEIGHT}
          opacity={field === "gustKmh" ? 0.35 : 1}
        />
      ))}
      {hours.map(
        ({ windFromDeg }, column) =>
          isLabelled(column) &&
          windFromDeg !== null && (
            <Path
              key={column}
              d={ARROW}
              transform={`translate(${(column + 0.5) * columnWidth} 7) rotate(${windFromDeg})`}
              fill={colors.onSurfaceVariant}
            />
          ),
      )}
    </ChartPanel>
  );
}
