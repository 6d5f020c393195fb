import { migrate } from "@gratweg/backend/db/migrate";
import { withDb } from "@gratweg/dev/server/dev-notes";
import { createScratchStorage } from "@gratweg/dev/server/scratch-storage";

/** Vitest's global setup. Copying a migrated database is quicker than loading PostGIS into each. */
export default async function setup(project) {
  const { config, remove } = await createScratchStorage();
  await withDb(config.DATABASE_URL, migrate);
  project.provide("migratedStorage", config);
  return remove;
}
