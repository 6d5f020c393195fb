import { readdir, readFile } from "node:fs/promises";
import { importFile } from "@gratweg/test/support/made-activities";
import { hasRealData, realData } from "@gratweg/test/support/real-data";
import { signIn } from "@gratweg/test/support/sign-in";
import { startTestServer } from "@gratweg/test/support/test-server";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

describe.runIf(hasRealData)("real files", () => {
  let server;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.close());
  test("look", async () => {
    const out = [];
    for (const name of await readdir(realData("activities"))) {
      const hiker = await signIn(server);
      const r = await importFile(hiker, name, await readFile(realData("activities", name)));
      const { items } = (await hiker.http.get("/activities")).body;
      out.push(`${name} ${r.status} ${r.imported} ${r.skipped.map((s) => s.code)}`);
      if (r.skipped[0]?.routeId) {
        const b = (await hiker.http.get(`/imports/routes/${r.skipped[0].routeId}`)).body;
        out.push("   " + (b.items?.map((i) => [i.name, i.plan.profile, i.plan.distanceM]) ?? b.message));
      }
      for (const a of items) {
        const d = (await hiker.http.get(`/activities/${a.id}`)).body;
        out.push(
          "    " +
            [
              a.name,
              a.sport,
              a.device,
              a.distanceM,
              a.ascentM,
              a.movingSeconds,
              a.elapsedSeconds,
              a.avgHr,
              a.externalId.slice(0, 18),
              d.track.length,
              d.track.filter((p) => p.resumes).length,
            ].join(" | "),
        );
      }
    }
    console.log(out.join("\n"));
  }, 200_000);
});
