import { lengthWithoutRides } from "@gratweg/core/lifts/rides";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { SheetSection } from "@/components/routes/planner/sheet-section";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { usePlacesAlong } from "@/hooks/places/usePlacesAlong";
import { useFormat } from "@/hooks/useFormat";
import { WaterList } from "./water-list";

export function WaterSection({ plan, timeline }: PlanProps): ReactElement {
  const { t } = useTranslation("places");
  const format = useFormat();
  const query = usePlacesAlong(plan);

  function summary(): string | undefined {
    if (!query.data) return query.error ? t("along.notKnown") : undefined;
    const { water, longestDry } = query.data;
    if (water.every(({ place }) => place.untested)) return t("along.noDrinking");
    return t("along.dryFor", { distance: format.distance(lengthWithoutRides(longestDry, timeline.rides)) });
  }

  return (
    <SheetSection icon="water-outline" title={t("along.water")} summary={summary()}>
      <QueryState query={query} compact skeleton={<SkeletonRows count={2} />}>
        {(along) => <WaterList along={along} timeline={timeline} />}
      </QueryState>
    </SheetSection>
  );
}
