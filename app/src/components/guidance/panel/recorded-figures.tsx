import { recordedM } from "@gratweg/core/guidance/recording/recorder";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Figure } from "@/components/display/figure";
import { Row } from "@/components/layout/row";
import { useFormat } from "@/hooks/useFormat";
import type { TourState } from "@/services/guidance/live-tour";

interface Props {
  state: TourState;
  size: "medium" | "large";
}

export function RecordedFigures({ state: { recorder, runningMs }, size }: Props): ReactElement {
  const { t } = useTranslation("guidance", { keyPrefix: "figures" });
  const format = useFormat();
  const distanceM = recordedM(recorder);
  const kmh = runningMs && distanceM / 1000 / (runningMs / millisecondsInHour);
  return (
    <Row wrap spread>
      <Figure size={size} label={t("distance")} value={format.distance(distanceM)} />
      <Figure size={size} label={t("time")} value={format.duration(runningMs / millisecondsInMinute)} />
      <Figure size={size} label={t("average")} value={format.speed(kmh)} />
    </Row>
  );
}
