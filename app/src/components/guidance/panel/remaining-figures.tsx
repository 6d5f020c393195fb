import type { Course } from "@gratweg/core/guidance/course/course";
import { pointAt } from "@gratweg/core/guidance/course/manoeuvres";
import { remainingOf } from "@gratweg/core/guidance/engine/progress";
import { minutesAfter } from "@gratweg/core/pace/tour-days";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { FontScaleLimit } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { FONT_SCALE } from "@/constants/typography";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { coveredM } from "@/services/guidance/covered-distance";
import type { TourState } from "@/services/guidance/live-tour";
import { TourFigure } from "./tour-figure";

const WIDTH_FOR_LARGER_NOTES = 390;

interface Props {
  course: Course;
  state: TourState;
}

export function RemainingFigures({ course, state }: Props): ReactElement {
  const { guidance, time } = state;
  const { t } = useTranslation("guidance", { keyPrefix: "figures" });
  const format = useFormat();
  const now = new Date(Math.max(useNow().getTime(), time));
  const { distanceM, minutes, ascentM } = remainingOf(course, guidance);
  const height = format.height(pointAt(course, guidance.alongM).ele);
  // Larger notes would squeeze the figures until they break, and push the turn-back time out of view.
  const scaleLimit = useWindowDimensions().width < WIDTH_FOR_LARGER_NOTES ? 1 : FONT_SCALE.tight;
  return (
    <FontScaleLimit value={scaleLimit}>
      <Row spread>
        <TourFigure
          label={t("distanceLeft")}
          value={format.distance(distanceM)}
          note={t("done", { distance: format.distance(coveredM(state)) })}
        />
        <TourFigure
          label={t("timeLeft")}
          value={format.duration(minutes)}
          note={t("arrival", { time: format.clock(minutesAfter(now, minutes)) })}
        />
        <TourFigure
          label={t("ascentLeft")}
          value={format.height(ascentM)}
          note={guidance.status === "onRoute" ? t("atHeight", { height }) : undefined}
        />
      </Row>
    </FontScaleLimit>
  );
}
