import type { PastPrediction } from "@gratweg/core/contract/learned-pace";
import { overrunOf, typicalError } from "@gratweg/core/pace/learning/past-predictions";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Circle, Line } from "react-native-svg";
import { Plot } from "@/components/charts/plot";
import { PlotKey } from "@/components/charts/plot-key";
import { Figure } from "@/components/display/figure";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { Columns } from "@/components/layout/columns";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { axisOver, type Axis } from "@/utils/charts/plot-scales";

const PACES = ["predictedMin", "standardMin"] as const;
/** Room for half a date at either end, as a share of the outings. */
const MARGIN = 0.16;

interface Props {
  /** Latest first. */
  predictions: PastPrediction[];
}

export function PredictionsCard({ predictions }: Props): ReactElement {
  const { t } = useTranslation("pace");
  const { colors } = useTheme();
  const format = useFormat();
  const percent = (share: number): string => `${format.number(100 * share)} %`;
  const count = predictions.length;
  const outings: Axis = {
    domain: [count - 1 + count * MARGIN, -count * MARGIN],
    ticks: [...new Set([0, count - 1])],
    label: (index) => format.date(predictions[index]!.startedAt),
  };
  const overruns = predictions.flatMap((prediction) => PACES.map((pace) => overrunOf(prediction, pace)));
  const errors = axisOver([0, ...overruns], (share) => (share > 0 ? "+" : "") + percent(share), 0.01);

  return (
    <Card>
      <Columns>
        {PACES.map((pace) => (
          <Figure
            key={pace}
            size="large"
            label={t(`predictions.${pace}`)}
            value={`± ${percent(typicalError(predictions, pace))}`}
            note={t("predictions.typical")}
          />
        ))}
      </Columns>
      <Plot label={t("predictions.chart")} x={outings} y={errors}>
        {({ x, y }) => (
          <>
            <Line x1={x(outings.domain[0])} x2={x(outings.domain[1])} y1={y(0)} y2={y(0)} stroke={colors.outline} />
            {predictions.map((prediction, index) => {
              const [own, standard] = PACES.map((pace) => y(overrunOf(prediction, pace)));
              return (
                <Fragment key={prediction.activityId}>
                  <Circle cx={x(index)} cy={standard} r={3} fill="none" stroke={colors.outline} strokeWidth={1.5} />
                  <Line x1={x(index)} x2={x(index)} y1={y(0)} y2={own} stroke={colors.primary} strokeWidth={1.5} />
                  <Circle cx={x(index)} cy={own} r={4} fill={colors.primary} />
                </Fragment>
              );
            })}
          </>
        )}
      </Plot>
      <PlotKey
        entries={[
          { icon: "circle", color: colors.primary, label: t("predictions.predictedMin") },
          { icon: "circle-outline", color: colors.outline, label: t("predictions.standardMin") },
        ]}
      />
      <Text variant="bodySmall" muted>
        {t("predictions.hint")}
      </Text>
    </Card>
  );
}
