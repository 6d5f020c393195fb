import { getActivity, type Activity, type PublicActivity } from "@gratweg/core/contract/activities";
import type { UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";
import { activityEdit } from "@/atoms/activities/activity-edit";
import { withChanges } from "@/utils/activities/activity-changes";
import { useApiQuery } from "../api/useApiQuery";
import { usePendingEdits } from "../offline/useOutbox";

const ACTIVITIES_KEPT = 6;

/** With the edits that wait to sync; null once one of them deletes it. Only its owner's has `ownerId`. */
export function useActivity(id: string): UseQueryResult<Activity | PublicActivity | null> {
  const changes = usePendingEdits(activityEdit);
  const select = useCallback((activity: Activity | PublicActivity) => withChanges(activity, changes), [changes]);
  return useApiQuery(getActivity, { id }, { keep: ACTIVITIES_KEPT, select });
}
