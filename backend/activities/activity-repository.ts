import type { ActivityRecord } from "@gratweg/core/activities/activity-record";
import type { Track } from "@gratweg/core/activities/track";
import type { Visibility } from "@gratweg/core/contract/common";
import { notFound } from "@gratweg/core/contract/refusal";
import type { SelectQueryBuilder } from "kysely";
import type { Account } from "../account/user-repository";
import type { Db } from "../db/database";
import type { Tables } from "../db/tables";
import type { Sealed } from "../encryption/vault";
import { unpackTrack } from "./packed-track";

export interface ActivityRow {
  id: string;
  ownerId: string;
  twinOfId: string | null;
  visibility: Visibility;
  externalHash: Buffer;
  sealedRecord: Sealed<ActivityRecord>;
  sealedTrack: Buffer;
}

type RecordQuery = SelectQueryBuilder<Tables, "activities", Pick<ActivityRow, "id" | "sealedRecord">>;
type External = Pick<ActivityRecord, "source" | "externalId">;

const recordLabel = (id: string): string => `activity ${id}`;
const trackLabel = (id: string): string => `activity track ${id}`;

function hashExternal({ vault }: Account, { source, externalId }: External): Buffer {
  return vault.hash("activity", `${source} ${externalId}`);
}

/** All of the user's, second recordings included, unless narrowed. */
export async function selectRecords(
  db: Db,
  owner: Account,
  narrow = (all: RecordQuery): RecordQuery => all,
): Promise<ActivityRecord[]> {
  const all = db.selectFrom("activities").select(["id", "sealedRecord"]).where("ownerId", "=", owner.id);
  return (await narrow(all).execute()).map(({ id, sealedRecord }) => owner.vault.open(recordLabel(id), sealedRecord));
}

/** In the order of the ids. */
export async function loadRecords(db: Db, owner: Account, ids: string[]): Promise<ActivityRecord[]> {
  if (ids.length === 0) return [];
  const records = await selectRecords(db, owner, (all) => all.where("id", "in", ids));
  const byId = new Map(records.map((record) => [record.id, record]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

export async function requireRecord(db: Db, owner: Account, id: string): Promise<ActivityRecord> {
  const [record] = await loadRecords(db, owner, [id]);
  if (!record) throw notFound("activity");
  return record;
}

export function loadTwins(db: Db, owner: Account, id: string): Promise<ActivityRecord[]> {
  return selectRecords(db, owner, (all) => all.where("twinOfId", "=", id));
}

export async function findExternal(db: Db, owner: Account, external: External): Promise<ActivityRecord | undefined> {
  return (await selectRecords(db, owner, (all) => all.where("externalHash", "=", hashExternal(owner, external))))[0];
}

export async function wasDeleted(db: Db, owner: Account, external: External): Promise<boolean> {
  const mark = { ownerId: owner.id, externalHash: hashExternal(owner, external) };
  const marks = db.selectFrom("deletedActivities").select("ownerId");
  return (await marks.where((row) => row.and(mark)).execute()).length > 0;
}

export async function loadPackedTrack(db: Db, owner: Account, id: string): Promise<Uint8Array> {
  const { sealedTrack } = await db
    .selectFrom("activities")
    .select("sealedTrack")
    .where((row) => row.and({ id, ownerId: owner.id }))
    .executeTakeFirstOrThrow(() => notFound("activity"));
  return owner.vault.openBytes(trackLabel(id), sealedTrack);
}

export async function loadTrack(db: Db, owner: Account, id: string): Promise<Track> {
  return unpackTrack(await loadPackedTrack(db, owner, id));
}

function columnsOf(owner: Account, record: ActivityRecord): Omit<ActivityRow, "id" | "ownerId" | "sealedTrack"> {
  return {
    twinOfId: record.twinOfId,
    visibility: record.visibility,
    externalHash: hashExternal(owner, record),
    sealedRecord: owner.vault.seal(recordLabel(record.id), record),
  };
}

export async function insertRecord(db: Db, owner: Account, record: ActivityRecord, track: Uint8Array): Promise<void> {
  const sealedTrack = owner.vault.sealBytes(trackLabel(record.id), track);
  await db
    .insertInto("activities")
    .values({ ...columnsOf(owner, record), id: record.id, ownerId: owner.id, sealedTrack })
    // A device chooses its recording's id, and this one is someone else's.
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returning("id")
    .executeTakeFirstOrThrow(() => notFound("activity"));
}

export async function updateRecord(db: Db, owner: Account, record: ActivityRecord, track?: Uint8Array): Promise<void> {
  const sealedTrack = track && owner.vault.sealBytes(trackLabel(record.id), track);
  await db
    .updateTable("activities")
    .set({ ...columnsOf(owner, record), sealedTrack })
    .where("id", "=", record.id)
    .execute();
}

export async function deleteRecord(db: Db, owner: Account, record: ActivityRecord): Promise<void> {
  await db.deleteFrom("activities").where("id", "=", record.id).execute();
  await db
    .insertInto("deletedActivities")
    .values({ ownerId: owner.id, externalHash: hashExternal(owner, record) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
