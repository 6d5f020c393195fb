import type { RankedAttempt, SegmentDetail } from "@gratweg/core/contract/segments";
import { isClimb } from "@gratweg/core/segments/listing";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Figure } from "@/components/display/figure";
import { Text } from "@/components/display/text";
import { SegmentedChoice } from "@/components/form/segmented-choice";
import { Card } from "@/components/layout/card";
import { Columns } from "@/components/layout/columns";
import { useFormat } from "@/hooks/useFormat";
import { stopwatch } from "@/utils/format/stopwatch";
import { HistoryChart, type Measure } from "./history-chart";

interface Props {
  segment: SegmentDetail;
  /** Earliest first. */
  attempts: RankedAttempt[];
  openedId?: string;
}

export function ProgressCard({ segment, attempts, openedId }: Props): ReactElement {
  const { t } = useTranslation("segments");
  const format = useFormat();
  const [measure, setMeasure] = useState<Measure>("seconds");
  const opened = attempts.find(({ id }) => id === openedId);
  const measures: Measure[] = isClimb(segment) ? ["seconds", "avgHr", "climbEfficiency"] : ["seconds", "avgHr"];
  const figure = (label: string, { seconds, startedAt }: RankedAttempt): ReactElement => (
    <Figure size="large" label={label} value={stopwatch(seconds)} note={format.date(startedAt)} />
  );

  if (segment.best.effortCount === 1) {
    return (
      <Card>
        {figure(t("best"), segment.best)}
        <Text muted>{t("onlyOnce")}</Text>
      </Card>
    );
  }
  return (
    <Card>
      <Columns minWidth={88}>
        {figure(t("best"), segment.best)}
        {opened ? figure(t("thisEffort"), opened) : figure(t("latest"), attempts.at(-1)!)}
      </Columns>
      {attempts.some(({ avgHr }) => avgHr !== null) && (
        <SegmentedChoice
          label={t("chart.shows")}
          choices={measures.map((value) => ({ value, label: t(`chart.${value}`) }))}
          value={measure}
          onChange={setMeasure}
        />
      )}
      <HistoryChart attempts={attempts} measure={measure} openedId={opened?.id} />
      {measure === "climbEfficiency" && (
        <Text variant="bodySmall" muted>
          {t("efficiencyHint")}
        </Text>
      )}
    </Card>
  );
}
