import type { Lessons } from "@gratweg/core/contract/learned-pace";
import { defaultGradientCurve, minutesPerKmAt, type GradientCurve } from "@gratweg/core/pace/gradient-curve";
import { DEFAULT_PACE } from "@gratweg/core/pace/pace";
import { range } from "d3-array";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Path } from "react-native-svg";
import { Plot } from "@/components/charts/plot";
import { PlotKey } from "@/components/charts/plot-key";
import { useFormat } from "@/hooks/useFormat";
import { usePreferences } from "@/hooks/usePreferences";
import { useTheme } from "@/hooks/useTheme";
import { axisOver, pathThrough, type Axis } from "@/utils/charts/plot-scales";
import { UNITS } from "@/utils/format/units";

const STEEPEST_PERCENT = 46;
const PERCENTS = range(-STEEPEST_PERCENT, STEEPEST_PERCENT + 1);

interface Props {
  curves: Lessons["curves"];
}

function speedsOf(curve: GradientCurve): number[] {
  return PERCENTS.map((percent) => 60 / minutesPerKmAt(curve, percent / 100));
}

export function CurveChart({ curves }: Props): ReactElement {
  const { t } = useTranslation("pace");
  const { colors } = useTheme();
  const format = useFormat();
  const { speed } = UNITS[usePreferences().units];
  const lines = [
    { label: t("curve.standard"), curve: defaultGradientCurve(DEFAULT_PACE), color: colors.outline, dashes: "1 5" },
    { label: t("curve.hike"), curve: curves.hike, color: colors.primary },
    { label: t("curve.run"), curve: curves.run, color: colors.route },
  ].flatMap(({ curve, ...line }) => (curve ? { ...line, speedsKmh: speedsOf(curve) } : []));

  const slopes: Axis = {
    domain: [-STEEPEST_PERCENT, STEEPEST_PERCENT],
    ticks: [-40, -20, 0, 20, 40],
    label: (percent) => `${format.number(percent)} %`,
  };
  const speeds = axisOver(
    [0, ...lines.flatMap(({ speedsKmh }) => speedsKmh)],
    (kmh) => format.speed(kmh, 0),
    1 / speed.perMetric,
  );

  return (
    <>
      <Plot label={t("curve.label")} x={slopes} y={speeds}>
        {({ x, y }) =>
          lines.map(({ label, speedsKmh, color, dashes }) => (
            <Path
              key={label}
              d={pathThrough(speedsKmh.map((kmh, index) => [x(PERCENTS[index]!), y(kmh)]))}
              fill="none"
              stroke={color}
              strokeWidth={2.5}
              strokeDasharray={dashes}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))
        }
      </Plot>
      <PlotKey
        entries={lines.map(({ label, color, dashes }) => ({
          label,
          color,
          icon: dashes ? "dots-horizontal" : "minus-thick",
        }))}
      />
    </>
  );
}
