import { refusalFor } from "@gratweg/core/activities/refusals";
import { MAX_ACTIVITY_PHOTOS } from "@gratweg/core/contract/activities";
import { withAccountLock, type Account } from "../account/user-repository";
import type { ServerContext } from "../context";
import { addPhoto, deletePhotos, removePhotoFiles } from "../photos/photo-store";
import { requireRecord, updateRecord } from "./activity-repository";

export function attachPhoto(context: ServerContext, owner: Account, id: string, original: Buffer): Promise<string> {
  return addPhoto(context, owner, { subjectId: id, original }, async (db, photoId) => {
    const record = await requireRecord(db, owner, id);
    if (record.photoIds.length >= MAX_ACTIVITY_PHOTOS) throw refusalFor("too_many_activity_photos");
    await updateRecord(db, owner, { ...record, photoIds: [...record.photoIds, photoId] });
    return record.visibility;
  });
}

export async function detachPhoto(context: ServerContext, owner: Account, id: string, photoId: string): Promise<void> {
  const deleted = await withAccountLock(context.db, owner.id, async (db) => {
    const record = await requireRecord(db, owner, id);
    await updateRecord(db, owner, { ...record, photoIds: record.photoIds.filter((each) => each !== photoId) });
    return deletePhotos(db, { ownerId: owner.id, subjectId: id, id: photoId });
  });
  await removePhotoFiles(context.config, deleted);
}
