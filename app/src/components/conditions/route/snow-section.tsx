import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { SheetSection } from "@/components/routes/planner/sheet-section";
import { OfflineLabel } from "@/components/status/offline-label";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { useConditionWords } from "@/hooks/conditions/useConditionWords";
import { useRouteOutlook } from "@/hooks/conditions/useRouteOutlook";
import { RouteDangerDetails } from "./route-danger-details";
import { RouteSnowDetails } from "./route-snow-details";

export function SnowSection({ plan, timeline }: PlanProps): ReactElement {
  const { t } = useTranslation("conditions");
  const words = useConditionWords();
  const query = useRouteOutlook(plan, timeline);

  function summary(): string | undefined {
    if (!query.data) return query.error ? t("unknown") : undefined;
    const { snow } = query.data;
    return snow.isSample ? `${words.snow(snow)} (${t("sample")})` : words.snow(snow);
  }

  return (
    <SheetSection icon="snowflake" title={t("snow.section")} summary={summary()}>
      <OfflineLabel query={query} />
      <QueryState query={query} compact skeleton={<SkeletonRows count={2} />}>
        {({ snow, avalanche }) => (
          <>
            <RouteSnowDetails snow={snow} timeline={timeline} />
            <RouteDangerDetails danger={avalanche} updatedAt={query.dataUpdatedAt} />
          </>
        )}
      </QueryState>
    </SheetSection>
  );
}
