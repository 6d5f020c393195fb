import type { ActivityRecord } from "@gratweg/core/activities/activity-record";
import { entryOf } from "@gratweg/core/activities/feed";
import type { ActivityLabels } from "@gratweg/core/contract/activities";
import { withAccountLock, type Account } from "../account/user-repository";
import type { ServerContext } from "../context";
import { deletePhotos, removePhotoFiles, setPhotosVisibility, type PhotoRow } from "../photos/photo-store";
import { deleteRecord, loadPackedTrack, loadTwins, requireRecord, updateRecord } from "./activity-repository";
import { surveyTask } from "./activity-tasks";
import { relearn, removeDerived, storeDerived } from "./derived-records";
import { putEntry } from "./feed-index";

export async function relabel(
  context: ServerContext,
  owner: Account,
  id: string,
  labels: Partial<ActivityLabels>,
): Promise<void> {
  await withAccountLock(context.db, owner.id, async (db) => {
    const before = await requireRecord(db, owner, id);
    const { name: givenName = before.givenName, sport = before.sport, visibility = before.visibility } = labels;
    const record = { ...before, givenName, sport, visibility };
    await updateRecord(db, owner, record);
    await setPhotosVisibility(db, { ownerId: owner.id, subjectId: id }, visibility);
    if (record.twinOfId) return;
    if (sport === before.sport) return putEntry(db, owner, entryOf(record));
    await removeDerived(db, owner, before);
    await deriveAnew({ ...context, db }, owner, record);
  });
  if (labels.sport) await relearn(context, owner);
}

export async function separate(context: ServerContext, owner: Account, id: string): Promise<ActivityRecord> {
  const separated = await withAccountLock(context.db, owner.id, async (db) => {
    const before = await requireRecord(db, owner, id);
    if (!before.twinOfId) return before;
    const record = { ...before, twinOfId: null };
    await updateRecord(db, owner, record);
    await deriveAnew({ ...context, db }, owner, record);
    return record;
  });
  await relearn(context, owner);
  return separated;
}

export async function removeActivity(context: ServerContext, owner: Account, id: string): Promise<void> {
  const photos: PhotoRow[] = [];
  await withAccountLock(context.db, owner.id, async (db) => {
    const record = await requireRecord(db, owner, id);
    if (!record.twinOfId) await removeDerived(db, owner, record);
    for (const each of [...(await loadTwins(db, owner, id)), record]) {
      photos.push(...(await deletePhotos(db, { ownerId: owner.id, subjectId: each.id })));
      await deleteRecord(db, owner, each);
    }
  });
  await removePhotoFiles(context.config, photos);
  await relearn(context, owner);
}

async function deriveAnew({ db, workers }: ServerContext, owner: Account, record: ActivityRecord): Promise<void> {
  const packedTrack = await loadPackedTrack(db, owner, record.id);
  await storeDerived(db, owner, record, await workers.run(surveyTask, { packedTrack, sport: record.sport }));
}
