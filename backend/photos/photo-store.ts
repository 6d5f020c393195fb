import { randomUUID } from "node:crypto";
import type { Visibility } from "@gratweg/core/contract/common";
import { photoSizeSchema, type PhotoSize } from "@gratweg/core/contract/photos";
import { withAccountLock } from "../account/user-repository";
import type { StorageConfig } from "../config";
import type { ServerContext } from "../context";
import type { Db } from "../db/database";
import { removeUserFiles, SealedFile, type FileOwner } from "../encryption/sealed-file";
import { cleanPhoto } from "./clean-photo";

export interface PhotoRow {
  id: string;
  ownerId: string;
  /** The record that it belongs to, such as a photo spot. */
  subjectId: string;
  visibility: Visibility;
  createdAt: Date;
}

export interface PhotoTables {
  photos: PhotoRow;
}

/** With its owner, since devices choose the ids of records, and two users' records of different kinds may share one. */
export type PhotoSubject = Pick<PhotoRow, "ownerId" | "subjectId">;

const folderOf = (id: string): string => `photos/${id}`;

export function photoFile({ DATA_DIR }: StorageConfig, owner: FileOwner, id: string, size: PhotoSize): SealedFile {
  return new SealedFile(DATA_DIR, owner, `${folderOf(id)}/${size}`);
}

/**
 * Cleans and stores a photo, and resolves to its id. `attach` runs in the same transaction, under the account's lock:
 * it checks or creates the subject, and gives its visibility. If it throws, nothing is kept.
 */
export async function addPhoto(
  { config, db, services }: ServerContext,
  owner: FileOwner,
  { subjectId, original }: { subjectId: string; original: Buffer },
  attach: (transaction: Db, photoId: string) => Promise<Visibility>,
): Promise<string> {
  const photo = { id: randomUUID(), ownerId: owner.id, subjectId, createdAt: services.clock.now() };
  const cleaned = await cleanPhoto(original);
  try {
    for (const size of photoSizeSchema.options) await photoFile(config, owner, photo.id, size).write([cleaned[size]]);
    await withAccountLock(db, owner.id, async (transaction) => {
      const visibility = await attach(transaction, photo.id);
      await transaction
        .insertInto("photos")
        .values({ ...photo, visibility })
        .execute();
    });
  } catch (error) {
    await removePhotoFiles(config, [photo]);
    throw error;
  }
  return photo.id;
}

/** Belongs in the transaction that changes the subject's own visibility. */
export async function setPhotosVisibility(db: Db, subject: PhotoSubject, visibility: Visibility): Promise<void> {
  await db
    .updateTable("photos")
    .set({ visibility })
    .where((row) => row.and(subject))
    .execute();
}

/** Deletes all of a subject's photos, or one. Once that is committed, hand the result to `removePhotoFiles`. */
export function deletePhotos(db: Db, which: PhotoSubject & { id?: string }): Promise<PhotoRow[]> {
  return db
    .deleteFrom("photos")
    .where((row) => row.and(which))
    .returningAll()
    .execute();
}

export async function removePhotoFiles(
  config: StorageConfig,
  photos: Pick<PhotoRow, "id" | "ownerId">[],
): Promise<void> {
  for (const { id, ownerId } of photos) await removeUserFiles(config.DATA_DIR, ownerId, folderOf(id));
}
