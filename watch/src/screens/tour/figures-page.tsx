import { knowsJunctions } from "@gratweg/core/guidance/course/course";
import { remainingOf } from "@gratweg/core/guidance/engine/progress";
import { minutesAfter } from "@gratweg/core/pace/tour-days";
import { millisecondsInMinute } from "date-fns/constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TourProps } from "@/components/guidance/tour-props";
import { useMarginLines } from "@/hooks/tour-check/useMarginLines";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { coveredM } from "@/services/guidance/covered-distance";
import { Line } from "../../kit/line";
import { Page } from "../../kit/page";
import { Plate } from "../../kit/plate";
import { Stats } from "../../kit/stats";

export function FiguresPage({ tour: { course, state } }: TourProps): ReactElement {
  const { t } = useTranslation(["guidance", "watch", "check", "activities"]);
  const format = useFormat();
  const now = useNow();
  const margin = useMarginLines();
  const left = course && state.guidance.status !== "arrived" && remainingOf(course, state.guidance);
  const rate = state.position?.hr;
  return (
    <Page title={format.clock(now)} hasBack={false}>
      {left && (
        <Stats
          values={{
            [t("figures.distanceLeft")]: format.distance(left.distanceM),
            [t("figures.timeLeft")]: format.duration(left.minutes),
            [t("figures.ascentLeft")]: format.height(left.ascentM),
            [t("watch:tour.arrival")]: format.clock(minutesAfter(now, left.minutes)),
          }}
        />
      )}
      {margin && (
        <Plate
          role="group"
          aria-label={t("check:turnBack")}
          tone={margin.tone}
          title={margin.title}
          details={[margin.advice, margin.smallPrint]}
        />
      )}
      {left && (
        <Line variant="labelSmall" muted>
          {t("watch:tour.noBreaks")}
        </Line>
      )}
      {course && !knowsJunctions(course) && (
        <Plate tone="caution" title={t(course.guide ? "junctions.unmapped" : "junctions.missing")} />
      )}
      <Stats
        values={{
          [t("figures.distance")]: format.distance(coveredM(state)),
          [t("figures.time")]: format.duration(state.runningMs / millisecondsInMinute),
          [t("watch:tour.heartRate")]: rate ? t("activities:bpm", { rate }) : null,
        }}
      />
    </Page>
  );
}
