import { randomUUID } from "node:crypto";
import { changeSettings, DEFAULT_SETTINGS } from "@gratweg/core/account/settings";
import type { LearnedSettings, User, UserSettings } from "@gratweg/core/contract/account";
import { signInNeeded } from "@gratweg/core/contract/refusal";
import type { ServerContext } from "../context";
import type { Db } from "../db/database";
import type { Keyring } from "../encryption/keyring";
import { removeUserFiles } from "../encryption/sealed-file";
import type { Sealed, Vault } from "../encryption/vault";

const PROFILE_LABEL = "profile";

interface UserRow {
  id: string;
  emailHash: Buffer;
  wrappedKey: Buffer;
  sealedProfile: Sealed<User>;
  createdAt: Date;
}

export interface UserTables {
  users: UserRow;
}

/** A user whose key is at hand. */
export interface Account {
  id: string;
  settings: User;
  /** Seals, opens and hashes this user's data. */
  vault: Vault;
}

export function hashEmail(keys: Keyring, email: string): Buffer {
  return keys.lookup.hash("email", email);
}

export function toAccount(keys: Keyring, { id, wrappedKey, sealedProfile }: UserRow): Account {
  const vault = keys.vaultOf(id, wrappedKey);
  // A setting that is newer than the account has its default.
  return { id, vault, settings: { ...DEFAULT_SETTINGS, ...vault.open(PROFILE_LABEL, sealedProfile) } };
}

/** For work without a session: a job, or a record that its owner has shared. */
export async function findAccount({ db, keys }: ServerContext, id: string): Promise<Account | undefined> {
  const row = await db.selectFrom("users").selectAll().where("id", "=", id).executeTakeFirst();
  return row && toAccount(keys, row);
}

export function findOrCreateAccount({ db, keys, services }: ServerContext, email: string): Promise<Account> {
  return db.transaction().execute(async (transaction) => {
    const [id, createdAt, emailHash] = [randomUUID(), services.clock.now(), hashEmail(keys, email)];
    const wrappedKey = await keys.wrapNewUserKey(transaction, id);
    const profile: User = { id, email, ...DEFAULT_SETTINGS, createdAt: createdAt.toISOString() };
    const sealedProfile = keys.vaultOf(id, wrappedKey).seal(PROFILE_LABEL, profile);
    const row = await transaction
      .insertInto("users")
      .values({ id, emailHash, wrappedKey, sealedProfile, createdAt })
      .onConflict((conflict) => conflict.column("emailHash").doUpdateSet({ emailHash }))
      .returningAll()
      .executeTakeFirstOrThrow();
    return toAccount(keys, row);
  });
}

/** A transaction during which the user's other such transactions wait, so that none works from a stale reading. */
export function withAccountLock<Result>(
  db: Db,
  id: string,
  body: (transaction: Db, row: UserRow) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const locked = transaction.selectFrom("users").selectAll().where("id", "=", id).forNoKeyUpdate();
    return body(transaction, await locked.executeTakeFirstOrThrow(() => signInNeeded()));
  });
}

export function saveSettings({ db, keys }: ServerContext, id: string, changes: Partial<UserSettings>): Promise<User> {
  return withAccountLock(db, id, (transaction, row) => storeSettings(transaction, toAccount(keys, row), changes));
}

/** The account must have been read under its lock. */
export async function storeSettings(db: Db, account: Account, changes: Partial<LearnedSettings>): Promise<User> {
  const changed = changeSettings(account.settings, changes);
  const sealedProfile = account.vault.seal(PROFILE_LABEL, changed);
  await db.updateTable("users").set({ sealedProfile }).where("id", "=", account.id).execute();
  return changed;
}

/** Every table of user data cascades from `users`. */
export async function deleteAccount({ db, keys, config }: ServerContext, { id, settings }: Account): Promise<void> {
  const emailHash = hashEmail(keys, settings.email);
  await db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom("users").where("id", "=", id).execute();
    await transaction.deleteFrom("signInCodes").where("emailHash", "=", emailHash).execute();
    await transaction.deleteFrom("allowances").where("subjectHash", "=", emailHash).execute();
  });
  await removeUserFiles(config.DATA_DIR, id);
}
