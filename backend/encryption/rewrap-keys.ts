import { sql } from "kysely";
import { OperatorError } from "../command";
import type { Db } from "../db/database";
import { LOOKUP_KEY_LABEL, userKeyLabel } from "./keyring";
import { Vault } from "./vault";

const USERS_PER_BATCH = 5_000;

/** Wraps every key in the new one, all or nothing. Returns a line for the operator. */
export function rewrapKeys(db: Db, oldKey: Uint8Array, newKey: Uint8Array): Promise<string> {
  const [from, to] = [new Vault(oldKey), new Vault(newKey)];
  const rewrap = (label: string, wrappedKey: Buffer): Buffer => to.sealBytes(label, from.openBytes(label, wrappedKey));

  return db.transaction().execute(async (transaction) => {
    const lookup = await transaction.selectFrom("lookupKey").select("wrappedKey").forUpdate().executeTakeFirst();
    if (!lookup || to.unwrap(LOOKUP_KEY_LABEL, lookup.wrappedKey)) return "Nothing is stored under the old key.";
    if (!from.unwrap(LOOKUP_KEY_LABEL, lookup.wrappedKey)) {
      throw new OperatorError(
        "Neither ENCRYPTION_KEY nor NEW_ENCRYPTION_KEY opens this database. Nothing was changed.",
      );
    }
    await transaction.updateTable("lookupKey").set("wrappedKey", rewrap(LOOKUP_KEY_LABEL, lookup.wrappedKey)).execute();

    let count = 0;
    const first = transaction.selectFrom("users").select(["id", "wrappedKey"]).orderBy("id").limit(USERS_PER_BATCH);
    for (let batch = await first.execute(); batch.length > 0;) {
      const ids = batch.map(({ id }) => id);
      const keys = batch.map(({ id, wrappedKey }) => rewrap(userKeyLabel(id), wrappedKey));
      await sql`
        update users set wrapped_key = batch.key
        from unnest(${ids}::uuid[], ${keys}::bytea[]) as batch (id, key) where users.id = batch.id
      `.execute(transaction);
      count += batch.length;
      batch = await first.where("id", ">", ids.at(-1)!).execute();
    }
    return `Accounts now under the new key: ${count}.`;
  });
}
