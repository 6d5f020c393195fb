import type { LiveEffort } from "@gratweg/core/segments/live-effort";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TourProps } from "@/components/guidance/tour-props";
import { useSegmentWords } from "@/hooks/segments/useSegmentWords";
import { useFormat } from "@/hooks/useFormat";
import { liveEffort } from "@/services/segments/live-effort";
import { stopwatch } from "@/utils/format/stopwatch";
import { Line } from "../../kit/line";
import { COLORS, TONES } from "../../kit/look";
import { Page } from "../../kit/page";
import { Ring } from "../../kit/ring";
import { Stats } from "../../kit/stats";

export function SegmentPage({ tour }: TourProps): ReactElement {
  const { t } = useTranslation("watch", { keyPrefix: "segment" });
  const effort = liveEffort(tour);
  return (
    <>
      <Page title={t("title")} hasBack={false}>
        {effort ? <EffortFigures {...effort} /> : <Line>{t("none")}</Line>}
      </Page>
      {effort && <Ring share={effort.share} color={colorOf(effort)} />}
    </>
  );
}

function colorOf({ leadSeconds }: LiveEffort): string {
  if (leadSeconds === null) return COLORS.onSurfaceVariant;
  return TONES[Math.round(leadSeconds) < 0 ? "caution" : "good"].text;
}

function EffortFigures(effort: LiveEffort): ReactElement {
  const { t } = useTranslation(["watch", "guidance"]);
  const format = useFormat();
  const words = useSegmentWords();
  const { segment, leftM, seconds, leadSeconds, climbRateMh, climbEfficiency } = effort;
  return (
    <>
      <Line muted numberOfLines={1}>
        {words.name(segment)}
      </Line>
      {leadSeconds === null ? (
        <Line variant="titleSmall">{t(seconds === null ? "segment.untimed" : "segment.first")}</Line>
      ) : (
        <Line variant="headlineSmall" color={colorOf(effort)}>
          {words.lead(leadSeconds)}
        </Line>
      )}
      <Stats
        values={{
          [t("guidance:figures.time")]: seconds !== null && stopwatch(seconds),
          [t("guidance:figures.distanceLeft")]: format.distance(leftM),
          [t("segment.climbRate")]: climbRateMh !== null && format.climbRate(climbRateMh),
          [t("segment.efficiency")]: climbEfficiency !== null && format.number(climbEfficiency, 2),
        }}
      />
    </>
  );
}
