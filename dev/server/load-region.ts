import { existsSync } from "node:fs";
import type { StorageConfig } from "@gratweg/backend/config";
import type { Db } from "@gratweg/backend/db/database";
import { importPaths } from "@gratweg/backend/importers/import-paths";
import type { ImportOptions } from "@gratweg/backend/importers/import-run";
import { packDirectory } from "@gratweg/backend/packs/pack-files";
import { listPackRecords } from "@gratweg/backend/packs/pack-repository";
import { readDevNotes, saveDevNotes } from "./dev-notes";
import { importFingerprint } from "./fingerprints";
import { withScratchFolder } from "./scratch-folder";

/** Imports the region's folder, or else the sample valley, unless the storage holds just that already. */
export async function loadRegion(
  db: Db,
  storage: StorageConfig,
  region: string | undefined,
  options: ImportOptions,
): Promise<void> {
  const imported = await importFingerprint(region, options.now);
  await forgetMissingPacks(db, storage.DATA_DIR);
  if ((await readDevNotes(db))?.imported === imported) return;

  await withScratchFolder(async (folder) => {
    if (!region) {
      options.progress?.("Making the sample valley");
      const { writeSampleValley } = await import("../sample-valley/valley-files");
      await writeSampleValley(folder, options.now);
    }
    await importPaths(storage, [region ?? folder], options);
  });
  await saveDevNotes(db, { imported });
}

/** The database outlives a deleted data folder, and another checkout may have imported into its own. */
async function forgetMissingPacks(db: Db, dataDir: string): Promise<void> {
  for (const record of await listPackRecords(db)) {
    if (existsSync(packDirectory(dataDir, record))) continue;
    await saveDevNotes(db, { imported: undefined });
    await db.deleteFrom("packs").where("name", "=", record.name).execute();
  }
}
