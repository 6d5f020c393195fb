import type { ActivityRecord } from "@gratweg/core/activities/activity-record";
import { entryOf } from "@gratweg/core/activities/feed";
import type { Effort } from "@gratweg/core/contract/efforts";
import type { Account } from "../account/user-repository";
import type { ServerContext } from "../context";
import type { Db } from "../db/database";
import { dropEntry, putEntry } from "./feed-index";
import type { Survey } from "./survey-track";

/** Makes a stored activity count. Under the account's lock, and never for a second recording. */
export async function storeDerived(db: Db, owner: Account, activity: ActivityRecord, _survey: Survey): Promise<void> {
  await putEntry(db, owner, entryOf(activity));
}

/** Undoes `storeDerived`, before the activity is deleted or its sport or track changes. */
export async function removeDerived(db: Db, owner: Account, activity: ActivityRecord): Promise<void> {
  await dropEntry(db, owner, entryOf(activity));
}

export function loadEfforts(_context: ServerContext, _owner: Account, _activity: ActivityRecord): Promise<Effort[]> {
  return Promise.resolve([]);
}

/** Runs outside the lock, once after each import, recording, deletion or change of sport. */
export function relearn(_context: ServerContext, _owner: Account): Promise<void> {
  return Promise.resolve();
}
