import { runCommand } from "./command";
import { encryptionKeySetting, readSettings, storageSettings } from "./config";
import { createDb, createPool } from "./db/database";
import { migrate } from "./db/migrate";
import { rewrapKeys } from "./encryption/rewrap-keys";

const settings = storageSettings
  .pick({ DATABASE_URL: true })
  .extend({ ENCRYPTION_KEY: encryptionKeySetting, NEW_ENCRYPTION_KEY: encryptionKeySetting });

await runCommand(async () => {
  const config = readSettings(settings, process.env);
  const db = createDb(createPool(config.DATABASE_URL));
  await migrate(db);
  console.log(await rewrapKeys(db, config.ENCRYPTION_KEY, config.NEW_ENCRYPTION_KEY));
  console.log("Set ENCRYPTION_KEY to the new key and restart every server. Older backups still need the old key.");
  await db.destroy();
});
