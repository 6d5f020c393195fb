import { randomUUID } from "node:crypto";
import { readdir, utimes } from "node:fs/promises";
import { NOTHING_IMPORTED } from "@gratweg/core/contract/imports";
import { finishedImport, madeGpx } from "@gratweg/test/support/made-activities";
import { zipOf } from "@gratweg/test/support/zip-of";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { createPool } from "../../db/database";
import { userPath } from "../../encryption/sealed-file";
import { uploadedFile } from "../../http/upload";
import { enqueue } from "../../jobs/job";
import { Presence } from "../../jobs/presence";
import { forgetImportsJob, importJob } from "../import/import-job";
import { insertImport } from "../import/import-repository";
import { newHiker } from "./new-hiker";

export function jobCases(server) {
  const { db, config } = server;

  async function halfDone({ account }, createdAt = new Date().toISOString()) {
    const id = randomUUID();
    const archive = await zipOf({ "read.gpx": "not read again", "left.gpx": madeGpx({ name: "Left" }) });
    await uploadedFile(config.DATA_DIR, account, id).write([archive]);
    const progress = { ...NOTHING_IMPORTED, file: "a.zip", bytes: archive.length, filesRead: 1, imported: 1 };
    await insertImport(db, account, { ...progress, id, status: "running", createdAt });
    return id;
  }

  test("an import whose server fell silent goes on where it was; that of a living server is left alone", async () => {
    const hiker = await newHiker(server);
    const importId = await halfDone(hiker);
    const pool = createPool(config.DATABASE_URL);
    const [other, third] = [new Presence(pool), new Presence(pool)];
    await other.renew("other-server", false);
    await db.transaction().execute(async (transaction) => {
      await enqueue(transaction, importJob, { importId });
      await sql`
        update graphile_worker._private_jobs set locked_by = 'other-server', locked_at = now() - interval '1 minute'
        where payload->>'importId' = ${importId}
      `.execute(transaction);
    });
    await other.renew("other-server", false);
    await third.renew("third-server", true);
    expect(
      (await sql`select from graphile_worker.jobs where locked_by = 'other-server'`.execute(db)).rows,
    ).toHaveLength(1);

    for (const presence of [other, third]) presence.end();
    await pool.end();
    expect(await finishedImport(hiker, importId)).toMatchObject({ status: "done", imported: 2, skipped: [] });
  });

  test("two servers on one import count each file once", async () => {
    const hiker = await newHiker(server);
    const importId = await halfDone(hiker);
    const attempt = { number: 1, signal: new AbortController().signal };
    await Promise.allSettled([1, 2].map(() => importJob.run(server, { importId }, attempt)));
    expect(await finishedImport(hiker, importId)).toMatchObject({ imported: 2, duplicates: 0 });
    expect(await readdir(userPath(config.DATA_DIR, hiker.account.id, "uploads"))).toEqual([]);
  });

  test("reports and uploads are forgotten after a week", async () => {
    const hiker = await newHiker(server);
    const [old, recent] = [await halfDone(hiker, "2020-01-01T00:00:00Z"), await halfDone(hiker)];
    const uploads = userPath(config.DATA_DIR, hiker.account.id, "uploads");
    await utimes(`${uploads}/${old}`, 0, 0);
    await forgetImportsJob.run(server);
    expect(await readdir(uploads)).toEqual([recent]);
    expect((await hiker.http.get("/imports")).body.items).toMatchObject([{ id: recent }]);
  });
}
