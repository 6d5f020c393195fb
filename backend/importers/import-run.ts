import { randomBytes } from "node:crypto";
import { mkdir, readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import type pg from "pg";
import type { StorageConfig } from "../config";
import { createDb, createPool, type Db } from "../db/database";
import { migrate } from "../db/migrate";
import { packDirectory, packsDirectory, writePackFiles } from "../packs/pack-files";
import { PackLoader } from "../packs/pack-loader";
import { listPackRecords, savePackRecord, type PackRecord } from "../packs/pack-repository";
import { copyRows } from "./copy-rows";
import type { ImportRun } from "./importer";

const IMPORT_LOCK = "hashtext('gratweg import')";

export interface ImportOptions {
  now: Date;
  progress?: ImportRun["progress"];
}

/** Migrates, then switches every table and pack that `body` writes in one transaction. */
export async function withImportRun<Result>(
  config: StorageConfig,
  options: ImportOptions,
  body: (run: ImportRun) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(config.DATABASE_URL);
  let client: pg.PoolClient | undefined;
  try {
    await migrate(createDb(pool));
    client = await pool.connect();
    await waitForOtherImports(client, options);
    await client.query("begin");
    const run = await startRun(client, config.DATA_DIR, options);
    const result = await body(run).finally(() => rm(run.scratchDirectory, { recursive: true, force: true }));
    await client.query("commit");
    return result;
  } finally {
    // Closing the connection rolls back a failed run, and frees the lock.
    client?.release(true);
    await pool.end();
  }
}

async function waitForOtherImports(client: pg.PoolClient, { progress }: ImportOptions): Promise<void> {
  const { rows } = await client.query<{ locked: boolean }>(`select pg_try_advisory_lock(${IMPORT_LOCK}) as locked`);
  if (rows[0]?.locked) return;
  progress?.("Waiting for another import to finish");
  await client.query(`select pg_advisory_lock(${IMPORT_LOCK})`);
}

async function startRun(client: pg.PoolClient, dataDir: string, options: ImportOptions): Promise<ImportRun> {
  const { now, progress = () => undefined } = options;
  const db = dbOnConnection(client);
  await removeUnusedPacks(dataDir, await listPackRecords(db));
  const loader = new PackLoader(db, dataDir, progress);
  await loader.refresh();
  const scratchDirectory = join(packsDirectory(dataDir), "scratch");
  await mkdir(scratchDirectory);

  return {
    db,
    now,
    progress,
    scratchDirectory,
    packs: loader.packs,
    copy: (table, columns, rows) => copyRows(client, table, columns, rows),
    writePack: async ({ name, format }, build) => {
      const record = { name, version: randomBytes(6).toString("hex"), importedAt: now };
      const directory = packDirectory(dataDir, record);
      await mkdir(directory);
      const data = await build(directory);
      await writePackFiles(directory, format, data);
      await savePackRecord(db, record);
      loader.packs.put({ ...record, directory, format, data });
    },
  };
}

/** COPY needs the driver's own connection, so Kysely is given a pool of just that one. */
function dbOnConnection(client: pg.PoolClient): Db {
  const connection = { query: client.query.bind(client), release: () => undefined };
  return createDb({ connect: () => Promise.resolve(connection), end: () => Promise.resolve() });
}

/** Runs before an import and not after it, since servers read a replaced pack until they have loaded the new one. */
async function removeUnusedPacks(dataDir: string, inForce: PackRecord[]): Promise<void> {
  const root = packsDirectory(dataDir);
  await mkdir(root, { recursive: true });
  const kept = new Set(inForce.map((record) => packDirectory(dataDir, record)));
  const unused = (await readdir(root)).map((name) => join(root, name)).filter((path) => !kept.has(path));
  await Promise.all(unused.map((path) => rm(path, { recursive: true, force: true })));
}
