import { notFound } from "@gratweg/core/contract/refusal";
import { MAX_WATCH_ROUTES } from "@gratweg/core/contract/watch";
import { withAccountLock, type Account } from "../account/user-repository";
import type { Db } from "../db/database";

export interface SentRouteTables {
  watchRoutes: { routeId: string; ownerId: string; updatedAt: Date };
}

export function loadSentRoutes(db: Db, owner: Account): Promise<{ id: string; revision: number }[]> {
  return db
    .selectFrom("watchRoutes")
    .innerJoin("routes", "routes.id", "watchRoutes.routeId")
    .select(["routes.id", "routes.revision"])
    .where("watchRoutes.ownerId", "=", owner.id)
    .orderBy("watchRoutes.updatedAt", "desc")
    .execute();
}

export function addSentRoute(db: Db, owner: Account, id: string, now: Date): Promise<void> {
  return withAccountLock(db, owner.id, async (transaction) => {
    await transaction
      .selectFrom("routes")
      .select("id")
      .where((row) => row.and({ id, ownerId: owner.id }))
      .executeTakeFirstOrThrow(() => notFound("route"));
    const others = (await loadSentRoutes(transaction, owner)).map((route) => route.id).filter((other) => other !== id);
    await transaction
      .deleteFrom("watchRoutes")
      .where("routeId", "in", [id, ...others.slice(MAX_WATCH_ROUTES - 1)])
      .execute();
    await transaction.insertInto("watchRoutes").values({ routeId: id, ownerId: owner.id, updatedAt: now }).execute();
  });
}

export async function removeSentRoute(db: Db, owner: Account, routeId: string): Promise<void> {
  await db
    .deleteFrom("watchRoutes")
    .where((row) => row.and({ routeId, ownerId: owner.id }))
    .returning("routeId")
    .executeTakeFirstOrThrow(() => notFound("route"));
}
