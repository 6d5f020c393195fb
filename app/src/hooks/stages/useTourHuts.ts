import { findTourHuts, type TourHut, type TourHuts } from "@gratweg/core/contract/stages";
import { nextMorning } from "@gratweg/core/pace/tour-days";
import { withNights, withoutNights } from "@gratweg/core/stages/nights";
import type { UseQueryResult } from "@tanstack/react-query";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useCurrentPlan } from "@/hooks/routes/useCurrentPlan";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { usePace } from "@/hooks/routes/usePace";
import { useNow } from "@/hooks/useNow";
import { requestOf, withOptions } from "@/utils/routes/draft";

interface TourHutsOfDraft {
  query: UseQueryResult<TourHuts>;
  /** A tour of several days needs a date: without one, it starts next morning. */
  startAt: Date;
  spendNightsAt: (huts: TourHut[]) => void;
}

/** The huts for the planner's tour as the user drew it, so one answer serves every way of splitting it. */
export function useTourHuts(): TourHutsOfDraft {
  const { draft, gradeLimit } = useCurrentPlan();
  const { change } = useDraftEdits();
  const pace = usePace(draft.options.bikeLevel);
  const now = useNow();
  const startAt = draft.options.startAt ?? nextMorning(now).toISOString();
  const request = requestOf({ ...draft, waypoints: withoutNights(draft.waypoints) }, gradeLimit);

  return {
    query: useApiQuery(findTourHuts, { ...request, ...pace, startAt }),
    startAt: new Date(startAt),
    spendNightsAt: (huts) =>
      change((current) => withOptions({ ...current, waypoints: withNights(current.waypoints, huts) }, { startAt })),
  };
}
