import {
  JOURNEYS_PER_PAGE,
  searchJourneys,
  type JourneyOptions,
  type JourneyRequest,
} from "@gratweg/core/contract/journeys";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import { comingDays, rankDays, startsOn, type RatedStart } from "@gratweg/core/tour-check/best-day";
import { instantOf, secondsOf, travelDayStart, type Day } from "@gratweg/core/transit/transit-day";
import { wayHomeRequest } from "@gratweg/core/transit/way-home";
import { useQueries, useQueryClient } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useMemo, useState } from "react";
import { apiQuery } from "@/api/api-query";
import { startingNow } from "@/api/places";
import { walkerAtom } from "@/atoms/transit/walker-atom";
import { useTimeline } from "../routes/useTimeline";
import { useNow } from "../useNow";
import { usePreferences } from "../usePreferences";
import { useServices } from "../useServices";
import { useOwnWayHome } from "./useOwnWayHome";
import { answersOf, useTourFacts, type KnownFacts } from "./useTourFacts";

interface BestDays extends Pick<KnownFacts, "query"> {
  days: Day[];
  /** Undefined while calls are under way. */
  ranked: RatedStart[] | undefined;
  /** Given when the ranking lacks the forecast because it could not be loaded. */
  failure?: { error: unknown; onRetry: () => void };
}

export function useBestDays(route: RoutePlan): BestDays {
  const queryClient = useQueryClient();
  const now = useNow();
  const [openedAt] = useState(now);
  const preferences = usePreferences();
  const hasOwnWay = useOwnWayHome(route);
  const home = hasOwnWay ? null : preferences.home;
  const walker = useAtomValue(walkerAtom);
  const plan = useMemo(() => startingNow(route), [route]);
  const days = useMemo(() => comingDays(openedAt), [openedAt]);
  const nights = Math.max(0, plan.stages.length - 1);
  const known = useTourFacts(plan, useTimeline(plan));
  const { lat, lon } = plan.geometry[0]!;

  const out = useSearches(
    days.flatMap((day) => {
      if (!home) return [];
      const departAt = instantOf(Math.max(travelDayStart(day), secondsOf(openedAt)));
      const ends = { from: { lat: home.lat, lon: home.lon }, to: { lat, lon } };
      return { ...walker, ...ends, departAt, limit: JOURNEYS_PER_PAGE.max, direction: "out" as const };
    }),
  );
  const back = useSearches(
    home ? days.map((day) => wayHomeRequest(plan.geometry.at(-1)!, home, day + nights, walker)) : [],
  );

  const isPending = known.isPending || out.isPending || back.isPending;
  const ranked = useMemo(() => {
    if (isPending) return undefined;
    const starts = days.flatMap((day, index) => startsOn(day, out.data[index], now));
    return rankDays(
      plan,
      starts,
      known.facts,
      (day) => (hasOwnWay ? null : back.data[days.indexOf(day - nights)]),
      now,
    );
  }, [isPending, days, out.data, back.data, plan, known.facts, nights, hasOwnWay, now]);
  const { query, facts } = known;
  const onRetry = (): void =>
    void queryClient.refetchQueries({ type: "active", predicate: ({ state }) => state.status === "error" });
  return {
    days,
    ranked,
    query,
    failure: query.error && !facts.conditions ? { error: query.error, onRetry } : undefined,
  };
}

function useSearches(requests: JourneyRequest[]): ReturnType<typeof answersOf<JourneyOptions>> {
  const { api } = useServices();
  return useQueries({
    queries: requests.map((request) => apiQuery(api, searchJourneys, request)),
    combine: answersOf<JourneyOptions>,
  });
}
