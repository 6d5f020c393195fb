import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/display/badge";
import { Row } from "@/components/layout/row";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { OfflineLabel } from "@/components/status/offline-label";
import { DANGER_COLORS } from "@/constants/condition-colors";
import { SPACE } from "@/constants/layout";
import { useConditionWords } from "@/hooks/conditions/useConditionWords";
import { useRouteOutlook } from "@/hooks/conditions/useRouteOutlook";
import { useClockOrDay } from "@/hooks/routes/useClockOrDay";
import { SampleBadge } from "../sample-badge";

/** Only what could change the plan. The sections below tell the rest, and what is unknown. */
export function ConditionNotices({ plan, timeline }: PlanProps): ReactElement | null {
  const { t } = useTranslation("conditions");
  const words = useConditionWords();
  const clockOrDay = useClockOrDay();
  const query = useRouteOutlook(plan, timeline);
  if (!query.data) return null;
  const { weather, snow, avalanche } = query.data;
  const { level, isPartial } = avalanche;
  const warnsOfSnow = snow.status === "snow" || snow.status === "outdated";

  const badges = [
    weather.thunder && (
      <Badge
        key="thunder"
        tone="danger"
        icon="flash"
        label={t("route.thunderFrom", { time: clockOrDay(weather.thunder.time) })}
      />
    ),
    weather.status === "outdated" && <Badge key="old" tone="caution" icon="history" label={t("gap.outdated")} />,
    warnsOfSnow && <Badge key="snow" tone="caution" icon="snowflake" label={words.snow(snow)} />,
    level && (
      <Badge
        key="level"
        tone={DANGER_COLORS[level]}
        icon="landslide"
        label={t(isPartial ? "danger.noticeAtLeast" : "danger.notice", { level })}
      />
    ),
    !level && snow.status === "snow" && <Badge key="unrated" icon="landslide" label={words.danger(avalanche)} />,
  ].filter(Boolean);
  if (badges.length === 0) return null;

  return (
    <Row role="group" aria-label={t("route.notices")} wrap gap={SPACE.xs}>
      {(weather.source?.isSample || snow.isSample || avalanche.bulletin?.isSample) && <SampleBadge />}
      {badges}
      <OfflineLabel query={query} />
    </Row>
  );
}
