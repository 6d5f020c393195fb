import { listPlaces } from "@gratweg/core/contract/places";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { Point } from "@gratweg/core/geo/point";
import type { Timeline } from "@gratweg/core/pace/timeline";
import { checkTour, type TourCheck } from "@gratweg/core/tour-check/check-tour";
import { highEndOf, ON_SUMMIT_M, turningPointOf } from "@gratweg/core/tour-check/turning-point";
import { returnDayOf, walkEndSeenAt } from "@gratweg/core/transit/way-home";
import { useMemo } from "react";
import { useApiQuery } from "../api/useApiQuery";
import { useWayHome } from "../transit/useWayHome";
import { useNow } from "../useNow";
import { useOwnWayHome } from "./useOwnWayHome";
import { useTourFacts, type KnownFacts } from "./useTourFacts";

export interface CheckedTour extends TourCheck, Omit<KnownFacts, "facts"> {
  turnsOnSummit: boolean;
}

export function useTourCheck(plan: RoutePlan, timeline: Timeline): CheckedTour {
  const now = useNow();
  const { geometry, stages } = plan;
  const { facts, isPending, query } = useTourFacts(plan, timeline);
  const connections = useWayHome(geometry.at(-1)!, returnDayOf(walkEndSeenAt(timeline.endAt, now)));
  const wayHome = useOwnWayHome(plan) ? null : connections.data;
  const turn = useMemo(() => (stages.length === 0 ? turningPointOf(geometry) : null), [geometry, stages]);
  const turnsOnSummit = useIsSummit(turn?.point);
  const endsOnSummit = useIsSummit(highEndOf(geometry));
  const check = useMemo(
    () => checkTour(plan, timeline, { ...facts, wayHome, endsOnSummit }, now),
    [plan, timeline, facts, wayHome, endsOnSummit, now],
  );
  const awaitsWayHome = wayHome === undefined && connections.isFetching;
  const awaitsSummit = turnsOnSummit === undefined || endsOnSummit === undefined;
  return {
    ...check,
    query,
    isPending: isPending || awaitsWayHome || awaitsSummit,
    turnsOnSummit: turnsOnSummit ?? false,
  };
}

/** Undefined while the first call is under way. */
function useIsSummit(point: Point | undefined): boolean | undefined {
  const near = point && { type: "summit" as const, lat: point.lat, lon: point.lon, radiusM: ON_SUMMIT_M, limit: 1 };
  const { data, isLoading } = useApiQuery(listPlaces, near ?? null, { keep: true });
  return isLoading ? undefined : Boolean(data?.items.length);
}
