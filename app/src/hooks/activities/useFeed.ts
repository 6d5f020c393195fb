import {
  getActivityTotals,
  listActivities,
  type ActivityFilter,
  type ActivitySummary,
} from "@gratweg/core/contract/activities";
import type { AnswerOf } from "@gratweg/core/contract/endpoint";
import { keepPreviousData, type UseInfiniteQueryResult, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { activityEdit } from "@/atoms/activities/activity-edit";
import { withChanges } from "@/utils/activities/activity-changes";
import { useApiPages } from "../api/useApiPages";
import { useApiQuery } from "../api/useApiQuery";
import { usePendingEdits } from "../offline/useOutbox";

const FILTERS_KEPT = 4;

interface Feed {
  /** With the edits that wait to sync. */
  activities: ActivitySummary[];
  pages: UseInfiniteQueryResult<ActivitySummary[]>;
  totals: UseQueryResult<AnswerOf<typeof getActivityTotals>>;
}

export function useFeed(filter: ActivityFilter): Feed {
  const pages = useApiPages(listActivities, filter, { keep: !filter.q && FILTERS_KEPT });
  const totals = useApiQuery(
    getActivityTotals,
    { sport: filter.sport },
    { keep: true, placeholderData: keepPreviousData },
  );
  const changes = usePendingEdits(activityEdit);
  const activities = useMemo(
    () => pages.data?.flatMap((activity) => withChanges(activity, changes) ?? []) ?? [],
    [pages.data, changes],
  );
  return { activities, pages, totals };
}
