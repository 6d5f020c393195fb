import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { SheetSection } from "@/components/routes/planner/sheet-section";
import { OfflineLabel } from "@/components/status/offline-label";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { useConditionWords } from "@/hooks/conditions/useConditionWords";
import { useRouteOutlook } from "@/hooks/conditions/useRouteOutlook";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { useFormat } from "@/hooks/useFormat";
import { RouteWeatherDetails } from "./route-weather-details";

interface Props extends PlanProps {
  onStartAt?: (startAt: string) => void;
}

export function WeatherSection({ plan, timeline, onStartAt }: Props): ReactElement {
  const { t } = useTranslation("conditions");
  const format = useFormat();
  const words = useConditionWords();
  const query = useRouteOutlook(plan, timeline);

  function summary(): string | undefined {
    if (!query.data) return query.error ? t("unknown") : undefined;
    const { status, highest, source } = query.data.weather;
    if (status !== "current") return t(`gap.${status}`);
    const top = t("route.atHeight", {
      weather: words.weather(highest.weather!),
      height: format.height(highest.spot.ele),
    });
    return source?.isSample ? `${top} (${t("sample")})` : top;
  }

  return (
    <SheetSection icon="weather-partly-cloudy" title={t("weather")} summary={summary()}>
      <OfflineLabel query={query} />
      <QueryState query={query} compact skeleton={<SkeletonRows count={2} />}>
        {(outlook) => <RouteWeatherDetails outlook={outlook} timeline={timeline} onStartAt={onStartAt} />}
      </QueryState>
    </SheetSection>
  );
}

/** In the planner, one tap moves the start to the best window. */
export function DraftWeatherSection(props: PlanProps): ReactElement {
  const { setOptions } = useDraftEdits();
  return <WeatherSection {...props} onStartAt={(startAt) => setOptions({ startAt })} />;
}
