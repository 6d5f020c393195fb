import { NO_ROUTE_CODE, noRouteSchema, type NoRoute, type RoutePlan } from "@gratweg/core/contract/planning";
import { Refusal } from "@gratweg/core/contract/refusal";
import { paceOf } from "@gratweg/core/pace/pace";
import { retime } from "@gratweg/core/pace/route-time";
import type { Grade } from "@gratweg/core/routing/grade";
import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { draftAtom, lastAnswerAtom } from "@/atoms/draft-atom";
import type { Preferences } from "@/atoms/preferences-atom";
import { usePreferences } from "@/hooks/usePreferences";
import { requestOf, type Draft } from "@/utils/routes/draft";
import { sharesPoint } from "@/utils/routes/waypoints";
import { sharedResult } from "@/utils/shared-result";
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

const timedPlanOf = sharedResult(
  (
    routed: RoutePlan,
    { breaksMin, bikeLevel, startAt }: Draft["options"],
    journeys: Draft["journeys"],
    preferences: Preferences,
  ): RoutePlan =>
    retime(
      { ...routed, journeys, options: { ...routed.options, breaksMin, bikeLevel, startAt } },
      paceOf({ bikeLevel }, paceOf(preferences)),
    ),
);

/** The planner's draft and its route. All callers share one request, and get the same plan. */
export function useCurrentPlan(): CurrentPlan {
  const draft = useAtomValue(draftAtom);
  const last = useAtomValue(lastAnswerAtom);
  const preferences = usePreferences();
  const usualLimit = preferences.gradeLimit;
  const request = useMemo(() => requestOf(draft, usualLimit), [draft, usualLimit]);
  const { data, error, isFetching, refetch } = usePlanQuery(request, draft.source);

  const noRoute = noRouteOf(error);
  const isPending = isFetching && !data;
  const earlier = isPending && last && sharesPoint(last.request.waypoints, request.waypoints) ? last.plan : null;
  const routed = noRoute ? null : (data ?? earlier);
  const plan = routed && timedPlanOf(routed, draft.options, draft.journeys, preferences);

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
