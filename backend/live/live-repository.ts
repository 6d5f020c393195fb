import { randomUUID } from "node:crypto";
import type { AnswerOf, ParsedInputOf } from "@gratweg/core/contract/endpoint";
import {
  LIVE_HOURS,
  type LiveRoute,
  type LiveStatus,
  type reportLive,
  type startLiveShare,
} from "@gratweg/core/contract/live";
import { notFound } from "@gratweg/core/contract/refusal";
import { NO_FIX } from "@gratweg/core/live/live-view";
import { addHours } from "date-fns/addHours";
import { jsonFile, type ExportPart } from "../account/data-export";
import type { SignedInUser } from "../account/sessions";
import { findAccount, withAccountLock } from "../account/user-repository";
import type { ServerContext } from "../context";
import { hashToken, newToken } from "../encryption/tokens";
import type { Sealed, Vault } from "../encryption/vault";
import type { Job } from "../jobs/job";

/** For each user. One more ends the oldest. */
export const MAX_LIVE_SHARES = 5;

interface ShareRow {
  id: string;
  ownerId: string;
  /** Signing a lost device out also ends its link. */
  sessionHash: Buffer;
  tokenHash: Buffer;
  keyHash: Buffer;
  expiresAt: Date;
  /** Of the route. */
  revision: number;
  sealedStatus: Sealed<LiveStatus>;
  sealedRoute: Sealed<LiveRoute>;
}

export interface LiveTables {
  liveShares: ShareRow;
}

type Share = ShareRow & { vault: Vault };

const statusLabel = (id: string): string => `live status ${id}`;
const routeLabel = (id: string): string => `live route ${id}`;

export const statusOf = ({ id, vault, sealedStatus }: Share): LiveStatus => vault.open(statusLabel(id), sealedStatus);
export const routeOf = ({ id, vault, sealedRoute }: Share): LiveRoute => vault.open(routeLabel(id), sealedRoute);

export function createShare(
  { db, services }: ServerContext,
  owner: SignedInUser,
): Promise<AnswerOf<typeof startLiveShare>> {
  const [id, token, key] = [randomUUID(), newToken(), newToken()];
  const expiresAt = addHours(services.clock.now(), LIVE_HOURS);
  return withAccountLock(db, owner.id, async (transaction) => {
    const own = transaction.selectFrom("liveShares").select("id").where("ownerId", "=", owner.id);
    const oldest = own.orderBy("expiresAt", "desc").offset(MAX_LIVE_SHARES - 1);
    await transaction.deleteFrom("liveShares").where("id", "in", oldest).execute();
    await transaction
      .insertInto("liveShares")
      .values({
        id,
        ownerId: owner.id,
        sessionHash: owner.tokenHash,
        tokenHash: hashToken(token),
        keyHash: hashToken(key),
        expiresAt,
        revision: 0,
        sealedStatus: owner.vault.seal(statusLabel(id), NO_FIX),
        sealedRoute: owner.vault.seal<LiveRoute>(routeLabel(id), []),
      })
      .execute();
    return { token, key, expiresAt: expiresAt.toISOString() };
  });
}

/** A link that was stopped, has expired or never was gets the same refusal. */
export async function findShare(context: ServerContext, by: "tokenHash" | "keyHash", secret: string): Promise<Share> {
  const row = await context.db
    .selectFrom("liveShares")
    .selectAll()
    .where(by, "=", hashToken(secret))
    .where("expiresAt", ">", context.services.clock.now())
    .executeTakeFirst();
  const owner = row && (await findAccount(context, row.ownerId));
  if (!row || !owner) throw notFound("live link");
  return { ...row, vault: owner.vault };
}

export async function storeReport(
  context: ServerContext,
  { key, status, route }: ParsedInputOf<typeof reportLive>,
): Promise<void> {
  const { id, vault, revision } = await findShare(context, "keyHash", key);
  const newRoute = route && { sealedRoute: vault.seal(routeLabel(id), route), revision: revision + 1 };
  const changes = { sealedStatus: vault.seal(statusLabel(id), status), ...newRoute };
  await context.db.updateTable("liveShares").set(changes).where("id", "=", id).execute();
}

export async function deleteShare({ db }: ServerContext, key: string): Promise<void> {
  await db.deleteFrom("liveShares").where("keyHash", "=", hashToken(key)).execute();
}

export const exportLiveShares: ExportPart = async ({ db }, { id, vault }) => {
  const rows = await db.selectFrom("liveShares").selectAll().where("ownerId", "=", id).execute();
  const shares = rows.map((row) => ({ ...row, vault }));
  const read = (): unknown =>
    shares.map((share) => ({ expiresAt: share.expiresAt, ...statusOf(share), route: routeOf(share) }));
  return shares.length > 0 ? [jsonFile("live-links.json", read)] : [];
};

export const forgetLiveSharesJob: Job = {
  name: "forget-live-shares",
  schedule: "*/15 * * * *",
  async run({ db, services }) {
    await db.deleteFrom("liveShares").where("expiresAt", "<=", services.clock.now()).execute();
  },
};
