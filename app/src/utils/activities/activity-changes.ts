import type { ActivityLabels } from "@gratweg/core/contract/activities";

export interface ActivityChange {
  id: string;
  /** Its name when the change was made. */
  title: string;
  /** Null deletes it. */
  labels: Partial<ActivityLabels> | null;
}

/** The activity as it will be once these changes have synced: the same object if none concerns it, null if deleted. */
export function withChanges<Shown extends ActivityLabels & { id: string; isUnnamed: boolean }>(
  activity: Shown,
  changes: readonly ActivityChange[],
): Shown | null {
  let changed = activity;
  for (const { labels } of changes.filter(({ id }) => id === activity.id)) {
    if (!labels) return null;
    changed = { ...changed, ...labels, isUnnamed: changed.isUnnamed && !labels.name };
  }
  return changed;
}
