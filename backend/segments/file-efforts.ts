import type { ActivityRecord } from "@gratweg/core/activities/activity-record";
import type { SplitAttempt } from "@gratweg/core/contract/segments";
import { EMPTY_DIGEST, quarterOf, withQuarter, type Digest, type Quarter } from "@gratweg/core/segments/history";
import { groups } from "d3-array";
import { historyFile, quarterFile, type SegmentFiles } from "./segment-files";
import type { StoredEffort } from "./segment-tables";

export type EffortOwner = Pick<ActivityRecord, "id" | "sport">;

/** Puts an activity's efforts into their segments' histories, in place of those that it had there. */
export async function fileEfforts(
  files: SegmentFiles,
  { id: activityId, sport }: EffortOwner,
  before: StoredEffort[],
  after: StoredEffort[],
): Promise<void> {
  const bySegment = groups([...before, ...after], ({ segment }) => segment.id);
  const isNew = new Set(after);
  await files.load(bySegment.map(([id]) => historyFile(id)));

  const changes = bySegment.map(([id, efforts]) => {
    const digest = files.get(historyFile(id))?.sports[sport] ?? EMPTY_DIGEST;
    const quarters = efforts.map(({ startedAt }) => quarterOf(startedAt));
    return { id, efforts, ...whatToRedo(digest, quarters, activityId) };
  });
  await files.load(changes.flatMap(({ id, quarters }) => quarters.map((quarter) => quarterFile(id, sport, quarter))));

  for (const { id, efforts, kept, quarters } of changes) {
    let digest = kept;
    for (const quarter of new Set(quarters)) {
      const name = quarterFile(id, sport, quarter);
      const added = efforts.filter((effort) => isNew.has(effort) && quarterOf(effort.startedAt) === quarter);
      const attempts: SplitAttempt[] = [
        ...(files.get(name) ?? []).filter((attempt) => attempt.activityId !== activityId),
        ...added.map(({ segment, isBeside, ...attempt }) => ({ ...attempt, activityId })),
      ];
      files.set(name, attempts.length > 0 ? attempts : undefined);
      digest = withQuarter(digest, quarter, attempts);
    }
    const sports = { ...files.get(historyFile(id))?.sports, [sport]: digest.quarters.length > 0 ? digest : undefined };
    const isEmpty = !Object.values(sports).some(Boolean);
    files.set(historyFile(id), isEmpty ? undefined : { segment: efforts.at(-1)!.segment, sports });
  }
  await files.save();
}

/** When a record goes, an effort of any later quarter may become one. */
function whatToRedo(digest: Digest, touched: Quarter[], activityId: string): { kept: Digest; quarters: Quarter[] } {
  if (!digest.records.some((record) => record.activityId === activityId)) return { kept: digest, quarters: touched };
  return { kept: EMPTY_DIGEST, quarters: [...touched, ...digest.quarters.map(({ quarter }) => quarter)] };
}
