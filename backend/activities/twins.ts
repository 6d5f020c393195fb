import type { ActivityRecord } from "@gratweg/core/activities/activity-record";
import { entryOf, type FeedEntry } from "@gratweg/core/activities/feed";
import { isSameOuting } from "@gratweg/core/activities/same-outing";
import type { Account } from "../account/user-repository";
import type { Db } from "../db/database";
import { insertRecord, loadPackedTrack, loadTrack, requireRecord, updateRecord } from "./activity-repository";
import { removeDerived, storeDerived } from "./derived-records";
import { readEntries } from "./feed-index";
import { unpackTrack } from "./packed-track";
import type { PreparedOuting } from "./prepare-outing";

const MAX_COMPARED = 5;
// A recording this much longer has more of the outing: the other one began late, or its battery died.
const CLEARLY_LONGER = 1.2;

/** The activity in the Feed that this one is a second recording of. */
export async function findSameOuting(
  db: Db,
  owner: Account,
  record: ActivityRecord,
  packedTrack: Uint8Array,
): Promise<ActivityRecord | undefined> {
  const { startMs, endMs } = entryOf(record);
  const overlapMs = (other: { startMs: number; endMs: number }): number =>
    Math.min(endMs, other.endMs) - Math.max(startMs, other.startMs);
  const overlapping: FeedEntry[] = [];
  for await (const entry of readEntries(db, owner, (page) => overlapMs(page) > 0)) {
    if (overlapMs(entry) > 0) overlapping.push(entry);
  }
  for (const { id } of overlapping.sort((a, b) => overlapMs(b) - overlapMs(a)).slice(0, MAX_COMPARED)) {
    if (isSameOuting(unpackTrack(packedTrack), await loadTrack(db, owner, id))) return requireRecord(db, owner, id);
  }
  return undefined;
}

/**
 * Keeps the second recording behind the first, and resolves to the activity that shows. A clearly longer one changes
 * places with it and takes over its edits, unless that would publish more than the user has seen.
 */
export async function joinOuting(
  db: Db,
  owner: Account,
  first: ActivityRecord,
  second: ActivityRecord,
  { packedTrack, survey }: PreparedOuting,
): Promise<ActivityRecord> {
  const behind = { id: second.id, twinOfId: first.id, photoIds: [] };
  const isBetter =
    second.distanceM > first.distanceM * CLEARLY_LONGER &&
    second.elapsedSeconds > first.elapsedSeconds * CLEARLY_LONGER;
  if (!isBetter || first.visibility === "public" || first.sport !== second.sport) {
    await insertRecord(db, owner, { ...second, ...behind }, packedTrack);
    return first;
  }
  const shown = { ...second, id: first.id, givenName: first.givenName ?? second.givenName, photoIds: first.photoIds };
  const firstTrack = await loadPackedTrack(db, owner, first.id);
  await removeDerived(db, owner, first);
  await updateRecord(db, owner, shown, packedTrack);
  await insertRecord(db, owner, { ...first, ...behind }, firstTrack);
  await storeDerived(db, owner, shown, survey);
  return shown;
}
