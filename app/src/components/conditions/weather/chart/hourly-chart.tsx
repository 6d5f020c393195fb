import { summariseHours } from "@gratweg/core/conditions/day-summary";
import { runsOf } from "@gratweg/core/conditions/even-points";
import type { WeatherHour, WeatherWindow } from "@gratweg/core/contract/weather";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Scrubber } from "@/components/form/scrubber";
import { RADIUS } from "@/constants/layout";
import { useConditionWords } from "@/hooks/conditions/useConditionWords";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { CHART_HOURS, type ChartProps } from "@/utils/conditions/chart-shape";
import { whileShown } from "@/utils/while-shown";
import { FreezingPanel } from "./freezing-panel";
import { HourCursor } from "./hour-cursor";
import { HourHeads } from "./hour-heads";
import { RainPanel } from "./rain-panel";
import { TemperaturePanel } from "./temperature-panel";
import { ThunderPanel } from "./thunder-panel";
import { WindPanel } from "./wind-panel";

interface Props {
  hours: readonly WeatherHour[];
  windows: readonly WeatherWindow[];
  ele: number;
}

/** Panels over one row of hours, with the nights shaded and the best windows in green. */
export function HourlyChart({ hours, windows, ele }: Props): ReactElement {
  const { t } = useTranslation("conditions");
  const { colors, tones } = useTheme();
  const format = useFormat();
  const words = useConditionWords();
  const [width, setWidth] = useState(0);
  const [column, setColumn] = useState<number | null>(null);
  const columnWidth = width / CHART_HOURS;
  const picked = column === null ? undefined : hours[column];
  const read = picked ? [picked] : hours;
  const chart: ChartProps = { hours, columnWidth, read, summary: summariseHours(read) };

  function shadeOf({ time, isDaylight }: WeatherHour): string | null {
    if (windows.some(({ start, end }) => time >= start && time < end)) return tones.good.fill;
    return isDaylight ? null : colors.background;
  }

  return (
    <View style={styles.chart} onLayout={whileShown((layout) => setWidth(layout.width))}>
      {runsOf(hours, shadeOf).map(({ first, last }) => (
        <View
          key={first}
          style={[
            styles.band,
            {
              left: first * columnWidth,
              width: (last + 1 - first) * columnWidth,
              backgroundColor: shadeOf(hours[first]!)!,
            },
          ]}
        />
      ))}
      <HourHeads hours={hours} />
      {width > 0 && (
        <>
          <TemperaturePanel {...chart} />
          <RainPanel {...chart} />
          <ThunderPanel {...chart} />
          <WindPanel {...chart} />
          <FreezingPanel {...chart} ele={ele} />
        </>
      )}
      {picked && <HourCursor x={(column! + 0.5) * columnWidth} width={width} label={format.clock(picked.time)} />}
      <Scrubber
        label={t("forecast.hourly")}
        width={width}
        length={CHART_HOURS}
        steps={CHART_HOURS}
        value={column}
        reading={`${format.clock(read[0]!.time)}, ${words.weather(read[0]!)}`}
        onScrub={(hour) => setColumn(hour === null ? null : Math.min(hours.length - 1, Math.floor(hour)))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { borderRadius: RADIUS / 2, overflow: "hidden" },
  band: { position: "absolute", top: 0, bottom: 0 },
});
