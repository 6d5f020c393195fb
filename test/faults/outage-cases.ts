import { sql } from "kysely";
import { expect, test } from "vitest";
import { TEST_CONNECTIONS } from "./site";
import { keepSaving, PATIENTLY, stallImport } from "./work-under-way";

export function outageCases(site) {
  async function beginWork() {
    const [server] = await site.servers(1);
    const importing = await stallImport(site, server, await site.newAccount());
    const saving = await keepSaving(server, await site.newAccount());
    await saving.progress();
    return { server, importing, saving };
  }

  test("a server killed during saves and an import loses and doubles nothing, and the next one carries on", async () => {
    const { server, importing, saving } = await beginWork();
    const next = await site.start();
    await server.signal("SIGKILL");
    await importing.release();
    expect(await saving.expectEachSaveOnce(next)).toEqual(["no answer"]);
    await importing.expectEachFileOnce(next);
  });

  test("a server that is told to stop answers the call under way, hands its import on, and exits with 0", async () => {
    const [server] = await site.servers(1);
    const account = await site.newAccount();
    const importing = await stallImport(site, server, account);
    const { http } = server.as(account);
    // It waits for the account's lock, which the import holds.
    const underWay = Promise.resolve(http.patch("/me").send({ flatSpeedKmh: 4 }));
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await expect.poll(async () => (await waiting.execute(site.db)).rows, PATIENTLY).toHaveLength(2);

    const exited = server.signal("SIGTERM");
    await expect.poll(() => http.get("/readyz").then(String, String), PATIENTLY).toContain("ECONNREFUSED");
    await importing.release();
    expect((await underWay).body.flatSpeedKmh).toBe(4);
    expect(await exited).toBe(0);
    await importing.expectEachFileOnce(await site.start());
  });

  test("connections cut under load cost some calls a 503, and nothing is lost or doubled", async () => {
    const { server, importing, saving } = await beginWork();
    for (let cuts = 0; cuts < 5; cuts++) {
      await sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name <> ${TEST_CONNECTIONS}
      `.execute(site.db);
      if (cuts === 0) await importing.release();
      await saving.progress();
    }
    expect(await saving.expectEachSaveOnce(server)).toEqual([503]);
    await importing.expectEachFileOnce(server);
  });
}
