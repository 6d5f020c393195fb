import { findAccount, withAccountLock, type Account } from "../account/user-repository";
import { loadPackedTrack, requireRecord } from "../activities/activity-repository";
import { surveyTask } from "../activities/activity-tasks";
import type { ServerContext } from "../context";
import { enqueue, type Job } from "../jobs/job";
import { graphPack } from "../routing/graph-pack";
import { findOutdated, storeEfforts } from "./effort-repository";
import { mapIdOf } from "./map-edition";

/** A new path splits a segment in two. Matching old tracks again gives both halves their history. */
export const rematchJob: Job<{ ownerId: string }> = {
  name: "match-efforts-again",
  async run(context, { ownerId }, { signal }) {
    const owner = await findAccount(context, ownerId);
    while (owner && (await withAccountLock(context.db, ownerId, (db) => rematchOne({ ...context, db }, owner)))) {
      signal.throwIfAborted();
    }
  },
};

/** Only users who come back are matched again, so a map update costs nothing for the others. */
export async function catchUpWithMap(context: ServerContext, { id: ownerId }: Account): Promise<void> {
  if (await nextOutdated(context, ownerId)) await enqueue(context.db, rematchJob, { ownerId }, "rematch");
}

async function nextOutdated({ db, packs }: ServerContext, ownerId: string): Promise<string | undefined> {
  return packs.find(graphPack) && (await findOutdated(db, ownerId, mapIdOf(packs)));
}

async function rematchOne(context: ServerContext, owner: Account): Promise<boolean> {
  const { db, workers } = context;
  const id = await nextOutdated(context, owner.id);
  if (!id) return false;
  const activity = await requireRecord(db, owner, id);
  const order = { packedTrack: await loadPackedTrack(db, owner, id), sport: activity.sport };
  await storeEfforts(db, owner, activity, await workers.run(surveyTask, order));
  return true;
}
