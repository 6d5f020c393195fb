import { Refusal } from "@gratweg/core/contract/refusal";
import { OperatorError } from "../command";
import type { Db } from "../db/database";
import { Vault } from "./vault";

export interface KeyTables {
  /** One row. */
  lookupKey: { id: true; wrappedKey: Buffer };
}

export const LOOKUP_KEY_LABEL = "lookup key";
export const userKeyLabel = (userId: string): string => `user key ${userId}`;

/** ENCRYPTION_KEY only wraps other keys, so that rotating it touches neither users' data nor any hash. */
export class Keyring {
  private constructor(
    private readonly master: Vault,
    /** Hashes what is looked up before its owner is known, such as an email address. */
    readonly lookup: Vault,
  ) {}

  static open(db: Db, encryptionKey: Uint8Array): Promise<Keyring> {
    const master = new Vault(encryptionKey);
    return db.transaction().execute(async (transaction) => {
      const lookup = master.unwrap(LOOKUP_KEY_LABEL, await ensureLookupKey(transaction, master));
      if (lookup) return new Keyring(master, lookup);
      throw new OperatorError(
        "ENCRYPTION_KEY does not open the accounts in this database: set the key that they were stored under.",
      );
    });
  }

  /** Holds off a rotation until the transaction ends, so that none can miss the new key. */
  async wrapNewUserKey(transaction: Db, userId: string): Promise<Buffer> {
    const { wrappedKey } = await transaction.selectFrom("lookupKey").selectAll().forShare().executeTakeFirstOrThrow();
    this.unwrap(LOOKUP_KEY_LABEL, wrappedKey);
    return this.master.wrapNewKey(userKeyLabel(userId));
  }

  vaultOf(userId: string, wrappedKey: Buffer): Vault {
    return this.unwrap(userKeyLabel(userId), wrappedKey);
  }

  private unwrap(label: string, wrappedKey: Buffer): Vault {
    const vault = this.master.unwrap(label, wrappedKey);
    if (vault) return vault;
    throw new Refusal(503, "key_rotated", "Accounts are under maintenance. Please try again in a few minutes.");
  }
}

async function ensureLookupKey(transaction: Db, master: Vault): Promise<Buffer> {
  const fresh = { id: true, wrappedKey: master.wrapNewKey(LOOKUP_KEY_LABEL) } as const;
  const { wrappedKey } = await transaction
    .insertInto("lookupKey")
    .values(fresh)
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ id: true }))
    .returning("wrappedKey")
    .executeTakeFirstOrThrow();
  if (master.unwrap(LOOKUP_KEY_LABEL, wrappedKey)) return wrappedKey;
  if (await transaction.selectFrom("users").select("id").limit(1).executeTakeFirst()) return wrappedKey;
  // Without accounts, another key can lose nothing.
  await transaction.updateTable("lookupKey").set(fresh).execute();
  return fresh.wrappedKey;
}
