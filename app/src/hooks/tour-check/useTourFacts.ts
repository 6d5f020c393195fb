import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { LiftDetail } from "@gratweg/core/contract/lifts";
import { isOnFoot } from "@gratweg/core/pace/pace";
import type { Timeline } from "@gratweg/core/pace/timeline";
import type { TourFacts } from "@gratweg/core/tour-check/check-tour";
import { useQueries, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { liftQuery } from "@/api/lifts";
import { useRouteOutlook } from "../conditions/useRouteOutlook";
import { usePlacesAlong } from "../places/usePlacesAlong";
import { usePreferences } from "../usePreferences";
import { useServices } from "../useServices";

export interface KnownFacts {
  facts: TourFacts;
  /** Some call has neither answered nor failed. */
  isPending: boolean;
  /** The oldest answer, for the offline label. */
  query: { dataUpdatedAt: number; error: unknown };
}

export function answersOf<Data>(queries: UseQueryResult<Data>[]): { data: (Data | undefined)[]; isPending: boolean } {
  return { data: queries.map(({ data }) => data), isPending: queries.some(({ isPending }) => isPending) };
}

/** All that holds for any start within the next days, so not the way home. */
export function useTourFacts(plan: RoutePlan, timeline: Timeline): KnownFacts {
  const { api } = useServices();
  const { curves } = usePreferences().lessons;
  const curve = isOnFoot(plan.profile) ? curves[plan.profile] : undefined;
  const outlook = useRouteOutlook(plan, timeline);
  const along = usePlacesAlong(plan);
  const lifts = useQueries({
    queries: [...new Set(plan.liftLegIds)].map((id) => liftQuery(api, id, plan)),
    combine: answersOf<LiftDetail>,
  });
  const { conditions, spots } = outlook.data ?? {};
  const huts = along.data?.huts;
  const facts = useMemo(
    () => ({ conditions, spots, huts, curve, lifts: lifts.data.filter((lift) => lift !== undefined) }),
    [conditions, spots, huts, curve, lifts.data],
  );
  const [dataUpdatedAt = 0] = [outlook.dataUpdatedAt, along.dataUpdatedAt].filter(Boolean).sort((a, b) => a - b);
  return {
    facts,
    isPending: outlook.isPending || along.isPending || lifts.isPending,
    query: { dataUpdatedAt, error: outlook.error ?? along.error },
  };
}
