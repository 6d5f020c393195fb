import { createDb, createPool, type Db } from "@gratweg/backend/db/database";
import { explainSetupFault } from "@gratweg/backend/db/database-faults";
import { sql } from "kysely";

/**
 * What the dev server knows about a database. It stands in the database's comment, so that it lives exactly as long as
 * the data does, whichever checkout uses it.
 */
export interface DevNotes {
  encryptionKey?: string;
  /** The region's folder, or null for the sample valley. */
  region?: string | null;
  /** The fingerprint of the last import. */
  imported?: string;
  /** The fingerprint of each migration that has run. */
  migrations?: string[];
}

const MARK = "Gratweg development database ";

export async function withDb<Result>(databaseUrl: string, body: (db: Db) => Promise<Result>): Promise<Result> {
  const db = createDb(createPool(databaseUrl));
  try {
    return await body(db);
  } catch (error) {
    throw explainSetupFault(error);
  } finally {
    await db.destroy();
  }
}

/** Undefined for a database that the dev server has never used. */
export async function readDevNotes(db: Db): Promise<DevNotes | undefined> {
  const { comment } = await describeDatabase(db);
  return comment?.startsWith(MARK) ? (JSON.parse(comment.slice(MARK.length)) as DevNotes) : undefined;
}

export async function saveDevNotes(db: Db, changes: DevNotes): Promise<void> {
  const { name } = await describeDatabase(db);
  const comment = MARK + JSON.stringify({ ...(await readDevNotes(db)), ...changes });
  await sql`comment on database ${sql.id(name)} is ${sql.lit(comment)}`.execute(db);
}

async function describeDatabase(db: Db): Promise<{ name: string; comment: string | null }> {
  const { rows } = await sql<{ name: string; comment: string | null }>`
    select datname as name, shobj_description(oid, 'pg_database') as comment
    from pg_database where datname = current_database()
  `.execute(db);
  return rows[0]!;
}
