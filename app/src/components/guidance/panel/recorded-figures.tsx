import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Figure } from "@/components/display/figure";
import { Row } from "@/components/layout/row";
import { useFormat } from "@/hooks/useFormat";
import { coveredM } from "@/services/guidance/covered-distance";
import type { TourState } from "@/services/guidance/live-tour";
import { TourFigure } from "./tour-figure";

interface Props {
  state: TourState;
  compact?: boolean;
}

export function RecordedFigures({ state, compact }: Props): ReactElement {
  const { t } = useTranslation("guidance", { keyPrefix: "figures" });
  const format = useFormat();
  const { runningMs } = state;
  const distanceM = coveredM(state);
  const kmh = runningMs && distanceM / 1000 / (runningMs / millisecondsInHour);
  const Shown = compact ? Figure : TourFigure;
  return (
    <Row wrap spread>
      <Shown label={t("distance")} value={format.distance(distanceM)} />
      <Shown label={t("time")} value={format.duration(runningMs / millisecondsInMinute)} />
      <Shown label={t("average")} value={format.speed(kmh)} />
    </Row>
  );
}
