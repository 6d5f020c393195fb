import { isDeepStrictEqual } from "node:util";
import type { Effort } from "@gratweg/core/contract/efforts";
import type { TimedEffort } from "@gratweg/core/segments/efforts";
import { EMPTY_DIGEST, standingOf, withoutSplits } from "@gratweg/core/segments/history";
import type { Account } from "../account/user-repository";
import type { Db } from "../db/database";
import { fileEfforts, type EffortOwner } from "./file-efforts";
import { stableId } from "./map-edition";
import { historyFile, SegmentFiles } from "./segment-files";
import type { StoredEffort } from "./segment-tables";

export interface FoundEfforts {
  efforts: TimedEffort[];
  mapId: string;
}

const labelOf = (activityId: string): string => `activity efforts ${activityId}`;

export async function selectEfforts(db: Db, owner: Account, activityId: string): Promise<StoredEffort[]> {
  const own = db.selectFrom("activityEfforts").select("sealedEfforts").where("ownerId", "=", owner.id);
  const row = await own.where("activityId", "=", activityId).executeTakeFirst();
  return row ? owner.vault.open(labelOf(activityId), row.sealedEfforts) : [];
}

export async function selectRankedEfforts(db: Db, owner: Account, activity: EffortOwner): Promise<Effort[]> {
  const efforts = await selectEfforts(db, owner, activity.id);
  const files = await new SegmentFiles(db, owner).load(efforts.map(({ segment }) => historyFile(segment.id)));
  return efforts.map((stored) => {
    const effort = {
      ...withoutSplits(stored),
      segmentId: stored.segment.id,
      activityId: activity.id,
      ownerId: owner.id,
    };
    const digest = files.get(historyFile(effort.segmentId))?.sports[activity.sport] ?? EMPTY_DIGEST;
    return { ...effort, ...standingOf(digest, effort) };
  });
}

/** Replaces the activity's efforts. Like `removeEfforts`, it belongs under the account's lock. */
export async function storeEfforts(db: Db, owner: Account, activity: EffortOwner, found: FoundEfforts): Promise<void> {
  const before = await selectEfforts(db, owner, activity.id);
  const after = withIds(activity.id, found.efforts);
  if (!isDeepStrictEqual(before, after)) await fileEfforts(new SegmentFiles(db, owner), activity, before, after);

  const columns = { mapId: found.mapId, sealedEfforts: owner.vault.seal(labelOf(activity.id), after) };
  await db
    .insertInto("activityEfforts")
    .values({ activityId: activity.id, ownerId: owner.id, ...columns })
    .onConflict((conflict) => conflict.column("activityId").doUpdateSet(columns))
    .execute();
}

export async function removeEfforts(db: Db, owner: Account, activity: EffortOwner): Promise<void> {
  await fileEfforts(new SegmentFiles(db, owner), activity, await selectEfforts(db, owner, activity.id), []);
  await db.deleteFrom("activityEfforts").where("activityId", "=", activity.id).execute();
}

/** An activity whose efforts were found on another edition of the map. */
export async function findOutdated(db: Db, ownerId: string, mapId: string): Promise<string | undefined> {
  const own = db.selectFrom("activityEfforts").select("activityId").where("ownerId", "=", ownerId);
  // Unlike "<>", two ranges are answered from the index without reading the rest.
  const others = own.where("mapId", "<", mapId).unionAll(own.where("mapId", ">", mapId));
  return (await others.limit(1).executeTakeFirst())?.activityId;
}

/** Matching again gives the same ids, so links to an effort hold. */
function withIds(activityId: string, efforts: TimedEffort[]): StoredEffort[] {
  const passes = new Map<string, number>();
  return efforts.map((effort) => {
    const pass = (passes.get(effort.segment.id) ?? 0) + 1;
    passes.set(effort.segment.id, pass);
    return { ...effort, id: stableId(`effort ${activityId} ${effort.segment.id} ${pass}`) };
  });
}
