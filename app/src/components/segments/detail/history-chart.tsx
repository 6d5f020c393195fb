import type { RankedAttempt } from "@gratweg/core/contract/segments";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Circle, Path } from "react-native-svg";
import { Plot } from "@/components/charts/plot";
import { PlotKey } from "@/components/charts/plot-key";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { axisOver, type Axis, type PlotScales } from "@/utils/charts/plot-scales";
import { stopwatchAxis, yearAxis } from "@/utils/charts/time-axes";

export type Measure = "seconds" | "avgHr" | "climbEfficiency";

interface Props {
  /** Earliest first. */
  attempts: RankedAttempt[];
  measure: Measure;
  openedId?: string;
}

export function HistoryChart({ attempts, measure, openedId }: Props): ReactElement {
  const { t } = useTranslation("segments");
  const { colors, tones } = useTheme();
  const format = useFormat();
  const dots = attempts.flatMap(({ id, startedAt, recordBySeconds, isBest, [measure]: value }) =>
    value === null ? [] : { id, time: Date.parse(startedAt), value, isRecord: isBest || recordBySeconds !== null },
  );
  const records = dots.filter(({ isRecord }) => isRecord);
  const opened = dots.find(({ id }) => id === openedId);
  const years = yearAxis(attempts[0]!.startedAt, attempts.at(-1)!.startedAt);

  function valueAxis(): Axis {
    const values = dots.map(({ value }) => value);
    if (measure === "seconds") return stopwatchAxis(values);
    return measure === "avgHr" ? axisOver(values, String) : axisOver(values, (value) => format.number(value, 1), 0.1);
  }

  function bestSoFar({ x, y }: PlotScales): string {
    const steps = records.map(({ time, value }) => `H${x(time)}V${y(value)}`).join("");
    return `M${x(dots[0]!.time)} ${y(dots[0]!.value)}${steps}H${x(years.domain[1])}`;
  }

  return (
    <>
      <Plot label={t("chart.label", { measure: t(`chart.${measure}`) })} x={years} y={valueAxis()}>
        {({ x, y }) => (
          <>
            {measure === "seconds" && (
              <Path d={bestSoFar({ x, y })} fill="none" stroke={colors.accent} strokeWidth={2} />
            )}
            {dots.map(({ id, time, value }) => (
              <Circle key={id} cx={x(time)} cy={y(value)} r={3.5} fill={colors.primary} fillOpacity={0.75} />
            ))}
            {records.map(({ id, time, value }) => (
              <Circle key={id} cx={x(time)} cy={y(value)} r={5} fill={colors.accent} stroke={tones.caution.text} />
            ))}
            {opened && (
              <Circle
                cx={x(opened.time)}
                cy={y(opened.value)}
                r={8.5}
                fill="none"
                stroke={colors.route}
                strokeWidth={2}
              />
            )}
          </>
        )}
      </Plot>
      <PlotKey
        entries={[
          { icon: "circle", color: colors.accent, label: t("recordThen") },
          ...(opened ? [{ icon: "circle-outline" as const, color: colors.route, label: t("thisEffort") }] : []),
        ]}
      />
    </>
  );
}
