import { signInNeeded } from "@gratweg/core/contract/refusal";
import { subDays } from "date-fns/subDays";
import type { ServerContext } from "../context";
import { hashToken, newToken } from "../encryption/tokens";
import type { Sealed } from "../encryption/vault";
import { toAccount, type Account } from "./user-repository";

/** Long enough that last summer's hiker is not asked for a code at a trailhead without signal. */
export const SESSION_IDLE_DAYS = 365;

export interface SessionTables {
  sessions: {
    tokenHash: Buffer;
    ownerId: string;
    watchId: string | null;
    sealedWatchName: Sealed<string> | null;
    createdAt: Date;
    updatedAt: Date;
  };
}

export interface SignedInUser extends Account {
  tokenHash: Buffer;
  /** Set when the caller is a linked watch. */
  watchId: string | null;
}

/** Returns the session's token, which is stored only as a hash. */
export async function startSession({ db, services }: ServerContext, ownerId: string): Promise<string> {
  const [token, now] = [newToken(), services.clock.now()];
  await db.deleteFrom("sessions").where("updatedAt", "<=", subDays(now, SESSION_IDLE_DAYS)).execute();
  await db
    .insertInto("sessions")
    .values({ tokenHash: hashToken(token), ownerId, createdAt: now, updatedAt: now })
    .execute();
  return token;
}

export async function resumeSession({ db, keys, services }: ServerContext, token: string): Promise<SignedInUser> {
  const [tokenHash, now] = [hashToken(token), services.clock.now()];
  const row = await db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.ownerId")
    .selectAll("users")
    .select(["sessions.updatedAt", "watchId"])
    .where("tokenHash", "=", tokenHash)
    .where("sessions.updatedAt", ">", subDays(now, SESSION_IDLE_DAYS))
    .executeTakeFirstOrThrow(() => signInNeeded());
  // Use is noted once a day: that spares a write per call, and keeps no log of when the app is open.
  if (row.updatedAt < subDays(now, 1)) {
    await db.updateTable("sessions").set({ updatedAt: now }).where("tokenHash", "=", tokenHash).execute();
  }
  return { ...toAccount(keys, row), tokenHash, watchId: row.watchId };
}

export async function endSessions({ db }: ServerContext, user: SignedInUser, everywhere: boolean): Promise<void> {
  const all = db.deleteFrom("sessions").where("ownerId", "=", user.id);
  await (everywhere ? all : all.where("tokenHash", "=", user.tokenHash)).execute();
}
