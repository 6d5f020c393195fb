import type { ActivityRecord } from "@gratweg/core/activities/activity-record";
import { entryOf } from "@gratweg/core/activities/feed";
import type { Effort } from "@gratweg/core/contract/efforts";
import type { Account } from "../account/user-repository";
import type { ServerContext } from "../context";
import type { Db } from "../db/database";
import { learnPace } from "../pace/pace-service";
import { removeSample, storeSample } from "../pace/sample-repository";
import { removeEfforts, selectRankedEfforts, storeEfforts } from "../segments/effort-repository";
import { catchUpWithMap } from "../segments/rematch-job";
import { dropEntry, putEntry } from "./feed-index";
import type { Survey } from "./survey-track";

/** Makes a stored activity count. Under the account's lock, and never for a second recording. */
export async function storeDerived(db: Db, owner: Account, activity: ActivityRecord, survey: Survey): Promise<void> {
  await putEntry(db, owner, entryOf(activity));
  await storeEfforts(db, owner, activity, survey);
  if (survey.paceSample) await storeSample(db, owner, activity, survey.paceSample);
}

/** Undoes `storeDerived`, before the activity is deleted or its sport or track changes. */
export async function removeDerived(db: Db, owner: Account, activity: ActivityRecord): Promise<void> {
  await dropEntry(db, owner, entryOf(activity));
  await removeEfforts(db, owner, activity);
  await removeSample(db, activity.id);
}

export async function loadEfforts(context: ServerContext, owner: Account, activity: ActivityRecord): Promise<Effort[]> {
  await catchUpWithMap(context, owner);
  return selectRankedEfforts(context.db, owner, activity);
}

/** Runs outside the lock, once after each import, recording, deletion or change of sport. */
export async function relearn(context: ServerContext, owner: Account): Promise<void> {
  await learnPace(context, owner.id);
  await catchUpWithMap(context, owner);
}
