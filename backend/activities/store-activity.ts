import { randomUUID } from "node:crypto";
import type { ActivityRecord } from "@gratweg/core/activities/activity-record";
import type { Outing } from "@gratweg/core/activities/track";
import type { ActivitySource } from "@gratweg/core/contract/activities";
import { withAccountLock, type Account } from "../account/user-repository";
import { pastWeather } from "../conditions/weather/weather-service";
import type { ServerContext } from "../context";
import type { Db } from "../db/database";
import { findExternal, insertRecord, wasDeleted } from "./activity-repository";
import { prepareOutingTask } from "./activity-tasks";
import { storeDerived } from "./derived-records";
import type { PreparedOuting } from "./prepare-outing";
import { findSameOuting, joinOuting } from "./twins";

export interface Origin {
  source: ActivitySource;
  provider: string;
  /** The provider's, or a recording's own. Without it, the track's hash stands in. */
  id?: string;
  isSample?: boolean;
  /** The user chose this file, so it brings back what they deleted. A sync or a repeated call does not. */
  isChosen?: boolean;
}

export type Stored = { outcome: "new" | "known" | "twin"; record: ActivityRecord } | { outcome: "deleted" };

export async function findStored(db: Db, owner: Account, origin: Origin, id: string): Promise<Stored | undefined> {
  const external = { source: origin.source, externalId: `${origin.provider}:${id}` };
  const record = await findExternal(db, owner, external);
  if (record) return { outcome: "known", record };
  return !origin.isChosen && (await wasDeleted(db, owner, external)) ? { outcome: "deleted" } : undefined;
}

/** Every activity is stored here, whatever its source. `context.db` is a transaction under the account's lock. */
export async function storeActivity(
  context: ServerContext,
  owner: Account,
  prepared: PreparedOuting,
  origin: Origin,
): Promise<Stored> {
  const { db } = context;
  const { facts, survey, packedTrack, trackHash } = prepared;
  const { source, provider, id = trackHash, isSample = false } = origin;
  const stored = await findStored(db, owner, origin, id);
  if (stored) return stored;

  const record: ActivityRecord = {
    id: (source === "recorded" && origin.id) || randomUUID(),
    ownerId: owner.id,
    source,
    externalId: `${provider}:${id}`,
    isSample,
    ...facts,
    summits: survey.summits,
    locality: survey.locality,
    timeZone: survey.timeZone,
    weather: await pastWeather(db, survey.highPoint, new Date(survey.highPoint.time)),
    photoIds: [],
    visibility: "private",
    twinOfId: null,
  };
  const first = await findSameOuting(db, owner, record, packedTrack);
  if (first) return { outcome: "twin", record: await joinOuting(db, owner, first, record, prepared) };
  await insertRecord(db, owner, record, packedTrack);
  await storeDerived(db, owner, record, survey);
  return { outcome: "new", record };
}

/** For an outing that comes without a file. Call `relearn` after the last. */
export async function saveOuting(
  context: ServerContext,
  owner: Account,
  outing: Outing,
  origin: Origin,
): Promise<Stored> {
  const prepared = await context.workers.run(prepareOutingTask, outing);
  return withAccountLock(context.db, owner.id, (db) => storeActivity({ ...context, db }, owner, prepared, origin));
}
