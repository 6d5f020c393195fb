import type { List, Visibility } from "@gratweg/core/contract/common";
import type { PageRequest } from "@gratweg/core/contract/paging";
import { notFound } from "@gratweg/core/contract/refusal";
import type { Route, RouteContent, RouteSummary } from "@gratweg/core/contract/saved-routes";
import { contentOf, summaryOf } from "@gratweg/core/saved-routes/views";
import { findAccount, type Account } from "../account/user-repository";
import type { ServerContext } from "../context";
import type { Db } from "../db/database";
import { selectPage } from "../db/paging";
import { hashToken } from "../encryption/tokens";
import type { Sealed } from "../encryption/vault";

interface RouteRow {
  id: string;
  ownerId: string;
  visibility: Visibility;
  revision: number;
  shareTokenHash: Buffer;
  sealedSummary: Sealed<RouteSummary>;
  sealedContent: Sealed<RouteContent>;
  updatedAt: Date;
}

export interface RouteTables {
  routes: RouteRow;
  /** Each edit that was applied, and the route that it went to. */
  routeEdits: { id: string; ownerId: string; routeId: string };
  deletedRoutes: { id: string; ownerId: string };
}

/** A page of whole routes ends with the one that passes this size. */
const FULL_PAGE_BYTES = 8_000_000;

const summaryLabel = (id: string): string => `route summary ${id}`;
const contentLabel = (id: string): string => `route content ${id}`;

function openRoute({ vault }: Account, { id, sealedSummary, sealedContent }: RouteRow): Route {
  return { ...vault.open(summaryLabel(id), sealedSummary), ...vault.open(contentLabel(id), sealedContent) };
}

export async function findOwnRoute(db: Db, owner: Account, id: string): Promise<Route | undefined> {
  const row = await db
    .selectFrom("routes")
    .selectAll()
    .where("id", "=", id)
    .where("ownerId", "=", owner.id)
    .executeTakeFirst();
  return row && openRoute(owner, row);
}

export async function requirePublicRoute(
  context: ServerContext,
  match: { id: string } | { shareTokenHash: Buffer },
): Promise<Route> {
  const row = await context.db
    .selectFrom("routes")
    .selectAll()
    .where((route) => route.and({ ...match, visibility: "public" }))
    .executeTakeFirst();
  const owner = row && (await findAccount(context, row.ownerId));
  if (!owner) throw notFound("route");
  return openRoute(owner, row);
}

export async function listSummaries(db: Db, owner: Account, request: PageRequest): Promise<List<RouteSummary>> {
  const rows = db.selectFrom("routes").select(["id", "updatedAt", "sealedSummary"]).where("ownerId", "=", owner.id);
  const page = await selectPage(rows, "updatedAt", request);
  return {
    ...page,
    items: page.items.map(({ id, sealedSummary }) => owner.vault.open(summaryLabel(id), sealedSummary)),
  };
}

export async function listWholeRoutes(db: Db, owner: Account, request: PageRequest): Promise<List<Route>> {
  const own = db.selectFrom("routes").where("ownerId", "=", owner.id);
  const sizes = own.select(({ fn }) => ["id", "updatedAt", fn<number>("octet_length", ["sealedContent"]).as("bytes")]);
  let total = 0;
  const { items } = await selectPage(sizes, "updatedAt", request);
  const limit = items.findIndex(({ bytes }) => (total += bytes) > FULL_PAGE_BYTES) + 1 || request.limit;
  const page = await selectPage(own.selectAll(), "updatedAt", { ...request, limit });
  return { ...page, items: page.items.map((row) => openRoute(owner, row)) };
}

export async function listRevisions(db: Db, owner: Account): Promise<Record<string, number>> {
  const rows = await db.selectFrom("routes").select(["id", "revision"]).where("ownerId", "=", owner.id).execute();
  return Object.fromEntries(rows.map(({ id, revision }) => [id, revision]));
}

/** Refuses an id that belongs to someone else. */
export async function storeRoute(db: Db, { id: ownerId, vault }: Account, route: Route): Promise<void> {
  const { id, visibility, revision } = route;
  const columns = {
    visibility,
    revision,
    shareTokenHash: hashToken(route.shareToken),
    sealedSummary: vault.seal(summaryLabel(id), summaryOf(route)),
    sealedContent: vault.seal(contentLabel(id), contentOf(route)),
    updatedAt: new Date(route.updatedAt),
  };
  const write =
    revision === 1
      ? db
          .insertInto("routes")
          .values({ id, ownerId, ...columns })
          .onConflict((conflict) => conflict.doNothing())
          .returning("id")
      : db.updateTable("routes").set(columns).where("id", "=", id).where("ownerId", "=", ownerId).returning("id");
  await write.executeTakeFirstOrThrow(() => notFound("route"));
}
