import type pg from "pg";
import type { StorageConfig } from "../config";
import { createDb, createPool, type Db } from "../db/database";
import { migrate } from "../db/migrate";
import { writePackFiles } from "../packs/pack-files";
import { PackFolder } from "../packs/pack-folder";
import { listPackRecords, savePackRecord } from "../packs/pack-repository";
import { PacksOnDemand } from "../packs/packs-on-demand";
import { copyRows } from "./copy-rows";
import { IMPORT_LANES, ImportTurns, type ImportLane } from "./import-turns";
import type { ImportRun } from "./importer";

// The transaction of a large map lies idle for half an hour, which neither a firewall nor a role's limits may end.
const KEEP_ALIVE_MS = 60_000;
const NO_TIME_LIMITS = "set idle_in_transaction_session_timeout = 0; set statement_timeout = 0; set lock_timeout = 0";

export interface ImportOptions {
  now: Date;
  progress?: ImportRun["progress"];
  /** What the run may write. By default everything. */
  lanes?: readonly ImportLane[];
}

/** Migrates, then switches every table and pack that `body` writes in one transaction. */
export async function withImportRun<Result>(
  config: StorageConfig,
  options: ImportOptions,
  body: (run: ImportRun) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(config.DATABASE_URL, { keepAlive: true, keepAliveInitialDelayMillis: KEEP_ALIVE_MS });
  let client: pg.PoolClient | undefined;
  try {
    await migrate(createDb(pool));
    client = await pool.connect();
    await client.query(NO_TIME_LIMITS);
    const folder = new PackFolder(config.DATA_DIR, await databaseName(client));
    const result = await body(await startRun(client, folder, options))
      .catch(async (error: unknown) => {
        // Not after a failed commit, which may have gone through.
        await folder.removeMadePacks();
        throw error;
      })
      .finally(() => folder.removeScratch());
    await folder.markReplaced();
    await client.query("commit");
    return result;
  } finally {
    // Closing the connection rolls back a failed run, and frees the locks.
    client?.release(true);
    await pool.end();
  }
}

async function databaseName(client: pg.PoolClient): Promise<string> {
  return (await client.query<{ name: string }>("select current_database() as name")).rows[0]!.name;
}

async function startRun(client: pg.PoolClient, folder: PackFolder, options: ImportOptions): Promise<ImportRun> {
  const { now, progress = () => undefined, lanes = IMPORT_LANES } = options;
  const db = dbOnConnection(client);
  const turns = new ImportTurns(client, () => progress("Waiting for another import to finish"));
  const packs = await turns.take(lanes, async (isAlone) => {
    const inForce = await listPackRecords(db);
    await folder.prepare(inForce);
    // What another import is writing looks like a leftover.
    if (isAlone) await folder.removeLeftovers();
    return new PacksOnDemand(inForce, folder.dataDir, progress);
  });
  await client.query("begin");

  return {
    db,
    now,
    progress,
    scratchDirectory: folder.scratchDirectory,
    packs,
    copy: (table, columns, rows) => copyRows(client, table, columns, rows),
    writePack: async ({ name, format }, build) => {
      const { record, directory } = await folder.makePack(name, now);
      const data = await build(directory);
      await writePackFiles(directory, format, data);
      await savePackRecord(db, record);
      packs.put({ ...record, directory, format, data });
    },
  };
}

/** COPY needs the driver's own connection, so Kysely is given a pool of just that one. */
function dbOnConnection(client: pg.PoolClient): Db {
  const connection = { query: client.query.bind(client), release: () => undefined };
  return createDb({ connect: () => Promise.resolve(connection), end: () => Promise.resolve() });
}
