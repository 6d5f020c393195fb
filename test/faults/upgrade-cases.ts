import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { gunzipSync } from "node:zlib";
import { readSettings, serverSettings } from "@gratweg/backend/config";
import { createDb, createPool } from "@gratweg/backend/db/database";
import { migrations } from "@gratweg/backend/db/migrations/index";
import { startServer } from "@gratweg/backend/server";
import { createRealServices } from "@gratweg/backend/services";
import { localSettings } from "@gratweg/dev/server/local-settings";
import { createScratchStorage } from "@gratweg/dev/server/scratch-storage";
import { Migrator, sql } from "kysely";
import supertest from "supertest";
import { expect, onTestFinished, test } from "vitest";
import { exportedFiles } from "./exported-files";

// What version 1.0.0 stored for `userRecords`, row by row and file by file, and what it answered.
const STORED = JSON.parse(gunzipSync(readFileSync(new URL("account-1.0.0.json.gz", import.meta.url))));
const ITS_LAST_MIGRATION = "810-watch";

async function storeAsReleased({ DATABASE_URL, DATA_DIR }) {
  const db = createDb(createPool(DATABASE_URL)).withoutPlugins();
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateTo(
    ITS_LAST_MIGRATION,
  );
  expect(error).toBeUndefined();
  // In one statement, the tables' order does not matter to their foreign keys.
  const inserts = Object.entries(STORED.rows).map(([name, rows]) => {
    const table = sql.table(name);
    const records = sql`json_populate_recordset(null::${table}, ${JSON.stringify(rows)})`;
    return sql`${sql.id(`into_${name}`)} as (insert into ${table} select * from ${records})`;
  });
  await sql`with ${sql.join(inserts)} select`.execute(db).finally(() => db.destroy());
  for (const [name, content] of Object.entries(STORED.files)) {
    mkdirSync(dirname(join(DATA_DIR, name)), { recursive: true });
    writeFileSync(join(DATA_DIR, name), content, "base64");
  }
}

export function upgradeCases() {
  test("an account stored by version 1.0.0 opens whole after the migrations since", async () => {
    const storage = await createScratchStorage();
    onTestFinished(storage.remove);
    await storeAsReleased(storage.config);
    const config = readSettings(serverSettings, {
      ...localSettings(storage.config, 0),
      PUBLIC_URL: STORED.publicUrl,
      ENCRYPTION_KEY: STORED.encryptionKey,
    });
    const server = await startServer(config, {
      ...createRealServices(config),
      clock: { now: () => new Date(STORED.now) },
    });
    onTestFinished(server.close);

    const http = supertest.agent(`http://127.0.0.1:${server.port}`).auth(STORED.token, { type: "bearer" });
    expect(await exportedFiles({ http })).toMatchObject(STORED.exported);
    for (const [path, answer] of Object.entries(STORED.answers)) {
      expect((await http.get(path)).body, path).toMatchObject(answer);
    }
  });
}
