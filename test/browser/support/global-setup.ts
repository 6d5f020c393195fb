import { migrate } from "@gratweg/backend/db/migrate";
import { withDb } from "@gratweg/dev/server/dev-notes";
import { openDevStorage } from "@gratweg/dev/server/dev-storage";
import { loadRegion } from "@gratweg/dev/server/load-region";
import { createScratchStorage } from "@gratweg/dev/server/scratch-storage";
import { exportWebApp } from "./web-export";

/** With VALLEY_DATABASE set, the imported valley stays under that name for the next run. */
async function openValleyStorage() {
  const name = process.env.VALLEY_DATABASE;
  if (!name) return createScratchStorage();
  return { config: await openDevStorage(name, { fresh: false, progress: () => {} }), remove: async () => {} };
}

/** Builds once what every worker needs: the web app, and the imported sample valley to copy. */
export default async function globalSetup() {
  const webAppDirectory = await exportWebApp();
  const { config, remove } = await openValleyStorage();
  try {
    await withDb(config.DATABASE_URL, async (db) => {
      await migrate(db);
      await loadRegion(db, config, undefined, { now: new Date() });
    });
  } catch (error) {
    await remove();
    throw error;
  }
  process.env.BROWSER_TEST_SETUP = JSON.stringify({ webAppDirectory, valley: config });
  return remove;
}
