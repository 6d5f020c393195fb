import { rm } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { OperatorError } from "@gratweg/backend/command";
import type { StorageConfig } from "@gratweg/backend/config";
import type { Db } from "@gratweg/backend/db/database";
import type { ImportRun } from "@gratweg/backend/importers/importer";
import { importers } from "@gratweg/backend/importers/importers";
import { sortInputFiles } from "@gratweg/backend/importers/input-files";
import { dropDatabase, ensureDatabase } from "./database";
import { readDevNotes, saveDevNotes, withDb, type DevNotes } from "./dev-notes";
import { migrationFingerprints } from "./fingerprints";

const DATA_ROOT = fileURLToPath(new URL("../../.data", import.meta.url));

interface StorageOptions {
  region?: string;
  fresh?: boolean;
  dataRoot?: string;
  progress?: ImportRun["progress"];
}

/** The lasting database and data folder of `npm run dev`, emptied first when what they hold does not fit. */
export async function openDevStorage(name: string, options: StorageOptions): Promise<StorageConfig> {
  const { region, fresh, dataRoot = DATA_ROOT, progress } = options;
  // A mistyped folder must not cost the data that is there.
  if (region) await sortInputFiles([region], importers);

  const storage = { DATABASE_URL: await ensureDatabase(name), DATA_DIR: join(dataRoot, name) };
  const wanted = { region: region ?? null, migrations: migrationFingerprints() };
  const notes = await withDb(storage.DATABASE_URL, (db) => readOwnNotes(db, name));
  const reason = notes && (fresh ? "as asked" : reasonToStartOver(notes, wanted));
  if (reason) {
    progress?.(`Emptying the database ${name}, ${reason}`);
    await dropDatabase(name);
    await rm(storage.DATA_DIR, { recursive: true, force: true });
    await ensureDatabase(name);
  }
  await withDb(storage.DATABASE_URL, (db) => saveDevNotes(db, wanted));
  return storage;
}

async function readOwnNotes(db: Db, name: string): Promise<DevNotes | undefined> {
  const notes = await readDevNotes(db);
  if (!notes && (await db.introspection.getTables()).length > 0) {
    throw new OperatorError(`The database ${name} was not made by "npm run dev": set DEV_DATABASE to another name.`);
  }
  return notes;
}

function reasonToStartOver(found: DevNotes, wanted: DevNotes): string | undefined {
  if (found.region !== wanted.region) return "which holds another region";
  if (found.migrations?.some((ran) => !wanted.migrations?.includes(ran))) return "which other migrations made";
  return undefined;
}
