import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OfflineLabel } from "@/components/status/offline-label";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { useHutVisits } from "@/hooks/places/useHutVisits";
import { usePlacesAlong } from "@/hooks/places/usePlacesAlong";
import { useTimeline } from "@/hooks/routes/useTimeline";
import { RadarList } from "./radar-list";

interface Props {
  plan: RoutePlan;
}

export function RadarAlong({ plan }: Props): ReactElement {
  const { t } = useTranslation("places");
  const query = usePlacesAlong(plan);
  const visits = useHutVisits(query.data, useTimeline(plan));
  return (
    <>
      <OfflineLabel query={query} />
      <QueryState query={query} skeleton={<SkeletonRows />}>
        {() => <RadarList rows={visits} whenEmpty={t("radar.emptyAlong")} />}
      </QueryState>
    </>
  );
}
