import { Migrator } from "kysely";
import type { Db } from "./database";
import { explainSetupFault } from "./database-faults";
import { migrations } from "./migrations";

export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(migrations) },
    // Each domain numbers its own migrations, so a new one can sort before another domain's that has run.
    allowUnorderedMigrations: true,
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw explainSetupFault(error);
}
