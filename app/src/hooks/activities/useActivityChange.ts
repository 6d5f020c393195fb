import type { ActivitySummary } from "@gratweg/core/contract/activities";
import { activityEdit } from "@/atoms/activities/activity-edit";
import type { ActivityChange } from "@/utils/activities/activity-changes";
import { useQueueOrTell } from "../offline/useQueueOrTell";

/** The function changes labels, or with null deletes, and resolves to whether that is safe on the device. */
export function useActivityChange({
  id,
  name,
}: ActivitySummary): (labels: ActivityChange["labels"]) => Promise<boolean> {
  const queue = useQueueOrTell(activityEdit);
  return (labels) => queue({ id, title: name, labels });
}
