import type { ActivityRecord } from "@gratweg/core/activities/activity-record";
import type { PaceSample } from "@gratweg/core/pace/learning/pace-sample";
import type { DatedSample } from "@gratweg/core/pace/learning/past-predictions";
import type { Account } from "../account/user-repository";
import type { Db } from "../db/database";
import type { Sealed } from "../encryption/vault";

export interface PaceTables {
  paceSamples: { activityId: string; ownerId: string; sealedSample: Sealed<DatedSample> };
}

const labelOf = (activityId: string): string => `pace sample ${activityId}`;

export async function storeSample(db: Db, owner: Account, activity: ActivityRecord, sample: PaceSample): Promise<void> {
  const { id: activityId, startedAt } = activity;
  const sealedSample = owner.vault.seal(labelOf(activityId), { ...sample, activityId, startedAt });
  await db.insertInto("paceSamples").values({ activityId, ownerId: owner.id, sealedSample }).execute();
}

export async function removeSample(db: Db, activityId: string): Promise<void> {
  await db.deleteFrom("paceSamples").where("activityId", "=", activityId).execute();
}

export async function selectSamples(db: Db, owner: Account, activityIds: string[]): Promise<DatedSample[]> {
  if (activityIds.length === 0) return [];
  const own = db.selectFrom("paceSamples").selectAll().where("ownerId", "=", owner.id);
  const rows = await own.where("activityId", "in", activityIds).execute();
  return rows.map(({ activityId, sealedSample }) => owner.vault.open(labelOf(activityId), sealedSample));
}
