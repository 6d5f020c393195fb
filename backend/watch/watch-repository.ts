import { randomUUID } from "node:crypto";
import { notFound, Refusal } from "@gratweg/core/contract/refusal";
import { MAX_WATCHES, type Watch } from "@gratweg/core/contract/watch";
import type { NotNull } from "kysely";
import type { Account } from "../account/user-repository";
import type { Db } from "../db/database";

const nameLabel = (id: string): string => `watch name ${id}`;

export async function loadWatches(db: Db, owner: Account): Promise<Watch[]> {
  const rows = await db
    .selectFrom("sessions")
    .select(["watchId", "sealedWatchName", "createdAt"])
    .where("ownerId", "=", owner.id)
    .where("watchId", "is not", null)
    .orderBy("createdAt")
    .$narrowType<{ watchId: NotNull; sealedWatchName: NotNull }>()
    .execute();
  return rows.map(({ watchId: id, sealedWatchName, createdAt }) => ({
    id,
    name: owner.vault.open(nameLabel(id), sealedWatchName),
    linkedAt: createdAt.toISOString(),
  }));
}

/** A watch is a session with fewer rights, so signing out everywhere ends it too. */
export async function addWatch(
  db: Db,
  owner: Account,
  { tokenHash, name }: { tokenHash: Buffer; name: string },
  now: Date,
): Promise<Watch> {
  if ((await loadWatches(db, owner)).length >= MAX_WATCHES) {
    throw new Refusal(409, "too_many_watches", `At most ${MAX_WATCHES} watches can be linked.`, { limit: MAX_WATCHES });
  }
  const id = randomUUID();
  const sealedWatchName = owner.vault.seal(nameLabel(id), name);
  await db
    .insertInto("sessions")
    .values({ tokenHash, ownerId: owner.id, watchId: id, sealedWatchName, createdAt: now, updatedAt: now })
    .execute();
  return { id, name, linkedAt: now.toISOString() };
}

export async function removeWatch(db: Db, owner: Account, watchId: string): Promise<void> {
  await db
    .deleteFrom("sessions")
    .where((row) => row.and({ ownerId: owner.id, watchId }))
    .returning("watchId")
    .executeTakeFirstOrThrow(() => notFound("watch"));
}
