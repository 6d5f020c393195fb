import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { expect, onTestFinished } from "vitest";
import { finishedImport, madeGpx, madeRecording } from "../support/made-activities";
import { madeRoute } from "../support/made-routes";
import { zipOf } from "../support/zip-of";

export const PATIENTLY = { timeout: 60_000 };
const ARCHIVE = { files: 12, storedBeforeStall: 5 };

const dayNumber = (day) => new Date(Date.UTC(2020, 0, 1 + day, 6)).toISOString();

async function listAll({ http }, path, cursor?) {
  const { items, nextCursor } = (await http.get(path).query({ limit: 200, cursor }).expect(200)).body;
  return nextCursor ? [...items, ...(await listAll({ http }, path, nextCursor))] : items;
}

/** Uploads an archive, and holds its import in the middle of storing a file until `release` is called. */
export async function stallImport({ db }, server, account) {
  const holder = await db.startTransaction().execute();
  let released;
  const release = () => (released ??= holder.rollback().execute());
  onTestFinished(release);
  await sql`select pg_advisory_xact_lock(1)`.execute(holder);
  await sql`
    create or replace function stall() returns trigger language plpgsql as $$ begin
      perform pg_advisory_xact_lock_shared(1) from activities where owner_id = new.owner_id
      having count(*) > ${sql.lit(ARCHIVE.storedBeforeStall)};
      return null;
    end $$;
    create or replace trigger stall after insert on activities for each row
    when (new.owner_id = ${sql.lit(account.user.id)}) execute function stall();
  `.execute(db);
  const names = Array.from({ length: ARCHIVE.files }, (_, day) => `Day ${day}`);
  const files = names.map((name, day) => [`${day}.gpx`, madeGpx({ name, startAt: dayNumber(day) })]);
  const archive = await zipOf(Object.fromEntries(files));
  const { body } = await server.as(account).http.post("/imports").attach("file", archive, "all.zip").expect(202);
  const stalled = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;
  await expect.poll(async () => (await stalled.execute(db)).rows, PATIENTLY).toHaveLength(1);

  return {
    release,
    async expectEachFileOnce(anyServer) {
      const user = anyServer.as(account);
      const report = await finishedImport(user, body.id);
      expect(report).toMatchObject({ status: "done", imported: ARCHIVE.files, duplicates: 0, skipped: [] });
      const feed = await listAll(user, "/activities");
      expect(feed.map(({ name }) => name)).toEqual(names.toReversed());
      const [{ segmentId }] = (await user.http.get(`/activities/${feed[0].id}`).expect(200)).body.efforts;
      expect(await listAll(user, `/segments/${segmentId}/efforts?sport=hike`)).toHaveLength(ARCHIVE.files);
    },
  };
}

/** Saves routes, recordings and summit visits side by side, and repeats each that fails, as the app's outbox does. */
export async function keepSaving(firstServer, account) {
  let [user, isStopped, isGivenUp] = [firstServer.as(account), false, false];
  onTestFinished(() => void (isStopped = isGivenUp = true));
  const [summit] = (await user.http.get("/places?q=Stillspitze").expect(200)).body.items;
  const kinds = Object.entries({
    "/routes": () => madeRoute({ editId: randomUUID() }),
    "/activities": (day) => madeRecording({ startAt: dayNumber(day) }),
    "/visits": (day) => ({ id: randomUUID(), placeId: summit.id, date: dayNumber(day).slice(0, 10), note: "" }),
  }).map(([path, make]) => ({ path, make, acknowledged: [] }));
  const failures = new Set();
  const saving = kinds.map(async ({ path, make, acknowledged }) => {
    while (!isStopped) {
      const record = make(acknowledged.length);
      const send = () => user.http.put(path).send(record);
      for (let answer; !(answer = await send().catch(() => ({ status: "no answer" }))).ok;) {
        failures.add(answer.status);
        if (answer.clientError || isGivenUp) return;
      }
      acknowledged.push(record.id);
    }
  });

  return {
    /** Waits for another save of each kind. */
    async progress() {
      const before = kinds.map(({ acknowledged }) => acknowledged.length);
      await expect.poll(() => kinds.every((kind, at) => kind.acknowledged.length > before[at]), PATIENTLY).toBe(true);
    },
    /** Sends what is still open to this server. Resolves to the statuses of all calls that failed. */
    async expectEachSaveOnce(server) {
      [user, isStopped] = [server.as(account), true];
      await Promise.all(saving);
      for (const { path, acknowledged } of kinds) {
        expect((await listAll(user, path)).map(({ id }) => id).sort(), path).toEqual(acknowledged.sort());
      }
      return [...failures];
    },
  };
}
