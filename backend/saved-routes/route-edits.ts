import { randomUUID } from "node:crypto";
import { notFound } from "@gratweg/core/contract/refusal";
import type { Route, RouteContent, RouteEdit } from "@gratweg/core/contract/saved-routes";
import { editOnce, type RouteStore } from "@gratweg/core/saved-routes/edit-once";
import { withAccountLock, type Account } from "../account/user-repository";
import type { ServerContext } from "../context";
import type { Db } from "../db/database";
import { newToken } from "../encryption/tokens";
import { findOwnRoute, storeRoute } from "./route-repository";

export function editRoute(
  { db, services }: ServerContext,
  owner: Account,
  edit: RouteEdit,
  content?: RouteContent,
): Promise<Route> {
  return withAccountLock(db, owner.id, (transaction) =>
    editOnce(
      routeStore(transaction, owner),
      { editId: randomUUID(), ...edit, content },
      { ownerId: owner.id, now: services.clock.now().toISOString(), newShareToken: newToken },
    ),
  );
}

/** Keeps the id alone, so that no device's queued edit brings the route back. */
export function removeRoute(db: Db, owner: Account, id: string): Promise<void> {
  const ownRoute = { id, ownerId: owner.id };
  return withAccountLock(db, owner.id, async (transaction) => {
    if (await routeStore(transaction, owner).isDeleted(id)) return;
    await transaction
      .deleteFrom("routes")
      .where((row) => row.and(ownRoute))
      .returning("id")
      .executeTakeFirstOrThrow(() => notFound("route"));
    await transaction.insertInto("deletedRoutes").values(ownRoute).execute();
  });
}

function routeStore(db: Db, owner: Account): RouteStore {
  const ownerId = owner.id;
  return {
    find: (id) => findOwnRoute(db, owner, id),
    put: (route) => storeRoute(db, owner, route),
    noteEdit: (id, routeId) => db.insertInto("routeEdits").values({ id, ownerId, routeId }).execute(),
    async findByEdit(id) {
      const edits = db.selectFrom("routeEdits").select("routeId").where("ownerId", "=", ownerId);
      const edit = await edits.where("id", "=", id).executeTakeFirst();
      return edit && findOwnRoute(db, owner, edit.routeId);
    },
    async isDeleted(id) {
      const deleted = await db.selectFrom("deletedRoutes").select("ownerId").where("id", "=", id).executeTakeFirst();
      if (deleted && deleted.ownerId !== ownerId) throw notFound("route");
      return Boolean(deleted);
    },
    async count() {
      const counted = db.selectFrom("routes").select(db.fn.countAll().as("count")).where("ownerId", "=", ownerId);
      return Number((await counted.executeTakeFirstOrThrow()).count);
    },
  };
}
