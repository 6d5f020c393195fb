import { planRoute, type PlanRequest, type RoutePlan } from "@gratweg/core/contract/planning";
import { replan } from "@gratweg/core/routing/plan/replan";
import { hashKey, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAtom } from "jotai";
import { useEffect } from "react";
import { lastAnswerAtom } from "@/atoms/draft-atom";
import { cacheKeys } from "@/constants/cache-keys";
import { useServices } from "@/hooks/useServices";
import type { Draft } from "@/utils/routes/draft";

/** Closures depend on the date, so a draft that lay open is asked for again. */
const PLAN_FRESH_MS = 3_600_000;

function hasSameCourse(a: PlanRequest, b: PlanRequest): boolean {
  return hashKey([{ ...a, startAt: null }]) === hashKey([{ ...b, startAt: null }]);
}

/** Each request has a cache entry of its own, so a late answer can never replace a newer one. */
export function usePlanQuery(request: PlanRequest, source: Draft["source"]): UseQueryResult<RoutePlan> {
  const { api } = useServices();
  const [last, setLast] = useAtom(lastAnswerAtom);
  const known = last && hasSameCourse(last.request, request) ? last : null;
  const hasNewDate = known !== null && known.request.startAt !== request.startAt;
  const keepsItsLine = source && (source.isTrack || !hasNewDate);

  const query = useQuery({
    queryKey: cacheKeys.call(planRoute, request),
    queryFn: ({ signal }) => replan(known ? null : last, request, (legs) => api.call(planRoute, legs, { signal })),
    enabled: request.waypoints.length > 1,
    initialData: known?.plan,
    initialDataUpdatedAt: 0,
    staleTime: keepsItsLine ? Infinity : PLAN_FRESH_MS,
    retryOnMount: false,
    structuralSharing: false,
  });

  const plan = query.data;
  useEffect(() => {
    if (plan) setLast((before) => (before?.plan === plan ? before : { request, plan }));
  }, [plan, request, setLast]);

  return query;
}
