import { NO_ROUTE_CODE, noRouteSchema, type NoRoute, type RoutePlan } from "@gratweg/core/contract/planning";
import { Refusal } from "@gratweg/core/contract/refusal";
import { retime } from "@gratweg/core/pace/route-time";
import type { Grade } from "@gratweg/core/routing/grade";
import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { draftAtom, lastAnswerAtom } from "@/atoms/draft-atom";
import { usePreferences } from "@/hooks/usePreferences";
import { requestOf, type Draft } from "@/utils/routes/draft";
import { sharesPoint } from "@/utils/routes/waypoints";
import { usePace } from "./usePace";
import { usePlanQuery } from "./usePlanQuery";

export interface CurrentPlan {
  draft: Draft;
  gradeLimit: Grade;
  /** Timed at the user's pace. */
  plan: RoutePlan | null;
  /** An edit waits for its answer, and `plan` is still the route before it: do not save or send it. */
  isPending: boolean;
  noRoute: NoRoute | null;
  /** Any other reason for having no plan. */
  error: Error | null;
  retry: () => void;
}

export function noRouteOf(error: unknown): NoRoute | null {
  if (!(error instanceof Refusal) || error.code !== NO_ROUTE_CODE) return null;
  return noRouteSchema.safeParse(error.details).data ?? null;
}

/** The planner's draft and its route. All callers share one request. */
export function useCurrentPlan(): CurrentPlan {
  const draft = useAtomValue(draftAtom);
  const last = useAtomValue(lastAnswerAtom);
  const usualLimit = usePreferences().gradeLimit;
  const { breaksMin, bikeLevel, startAt } = draft.options;
  const pace = usePace(bikeLevel);
  const request = useMemo(() => requestOf(draft, usualLimit), [draft, usualLimit]);
  const { data, error, isFetching, refetch } = usePlanQuery(request, draft.source);

  const noRoute = noRouteOf(error);
  const isPending = isFetching && !data;
  const earlier = isPending && last && sharesPoint(last.request.waypoints, request.waypoints) ? last.plan : null;
  const routed = noRoute ? null : (data ?? earlier);
  const plan = useMemo(
    () =>
      routed &&
      retime(
        { ...routed, journeys: draft.journeys, options: { ...routed.options, breaksMin, bikeLevel, startAt } },
        pace,
      ),
    [routed, draft.journeys, breaksMin, bikeLevel, startAt, pace],
  );

  return {
    draft,
    gradeLimit: draft.options.gradeLimit ?? usualLimit,
    plan,
    isPending,
    noRoute,
    error: plan || noRoute ? null : error,
    retry: () => void refetch(),
  };
}
