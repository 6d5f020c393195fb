import { readFileSync } from "node:fs";
import { dangerAt } from "@gratweg/core/conditions/avalanche";
import { routeConditionsSchema } from "@gratweg/core/contract/conditions";
import { statusAt } from "@gratweg/core/places/opening-status";
import { writeSampleConditions } from "@gratweg/dev/sample-conditions/sample-conditions";
import { bulletinFile, regionsFile } from "@gratweg/test/support/condition-files";
import { scratchFile, scratchFolder } from "@gratweg/test/support/scratch-folder";
import { at } from "@gratweg/test/support/tiny-region";
import { expect, test } from "vitest";

const VIEW = { west: 9.4, south: 47, east: 9.8, north: 47.2 };

export function winterCases(server) {
  const list = async (path) => (await server.http.get(path).query(VIEW).expect(200)).body.items;
  const feature = async (id) => (await list("/winter/features")).find((each) => each.id === id);
  const importStatus = (text) => server.import(scratchFile("lifts.csv", text));

  async function dangers() {
    const geometry = [at(0, 0), at(4000, 0)].map((point) => ({ ...point, ele: 1000 }));
    const { body } = await server.http.post("/conditions/along").send({ geometry }).expect(200);
    const { avalanche } = routeConditionsSchema.parse(body);
    const dangerOf = ({ level, status }) => level ?? status;
    return Object.fromEntries(
      avalanche.map(({ id, bulletins }) => [id, dangerOf(dangerAt(bulletins, server.clock.now()))]),
    );
  }

  test("a route meets the regions in force, each with its latest issue", async () => {
    server.clock.set("2027-02-17T09:00:00Z");
    const regions = [
      { id: "LI-1", fromM: -1000, toM: 2000 },
      { id: "LI-2", fromM: 2000, toM: 6000, start_date: "2022-10-01" },
      { id: "LI-0", fromM: -1000, toM: 6000, end_date: "2022-10-01" },
    ];
    const snowpackStructure = { comment: "<h1>Snowpack</h1><p>Weak &amp; <b>thin</b>.</p><script>x()</script>" };
    await server.import(
      regionsFile(regions),
      bulletinFile("LI-2", "high", "2027-02-17T07:00:00Z", "2027-02-17T16:00:00Z", { snowpackStructure }),
    );
    await server.import(bulletinFile("LI-2", "low", "2027-02-16T16:00:00Z", "2027-02-17T16:00:00Z"));
    expect(await dangers()).toEqual({ "LI-1": "none", "LI-2": 4 });
    expect((await list("/avalanche/regions")).map(({ name }) => name).sort()).toEqual(["LI-1", "Testtal"]);
    expect((await server.http.get("/avalanche/regions/LI-2")).body.bulletins[0].snowpack).toBe(
      "Snowpack\n\nWeak & thin.",
    );
    await server.http.get("/avalanche/regions/LI-9").expect(404);
  });

  test("a broken bulletin is refused by name, and the last good one keeps serving", async () => {
    const later = (value) => bulletinFile("LI-2", value, "2027-02-17T08:00:00Z", "2027-02-17T16:00:00Z");
    await expect(server.import(scratchFile("cut.json", readFileSync(later("low")).subarray(0, -9)))).rejects.toThrow(
      "cut.json: is cut off",
    );
    await expect(server.import(later("harmless"))).rejects.toThrow(/bulletin.json: .*mainValue/);
    expect((await dangers())["LI-2"]).toBe(4);
  });

  test("neither an expired bulletin nor one without a rating is low danger", async () => {
    server.clock.set("2027-02-17T16:00:00Z");
    await server.import(bulletinFile("LI-1", "no_snow", "2027-02-17T16:00:00Z", "2027-02-18T16:00:00Z"));
    expect(await dangers()).toEqual({ "LI-1": "unrated", "LI-2": "expired" });
  });

  test("a lift has its operator's latest status for 24 hours", async () => {
    const summary = await importStatus(
      "lift,status,updated\nTaeli,open,2027-02-17 08:30\nÜbungslift,open,2027-02-17 08:30",
    );
    expect(summary.join()).toContain('Row 3 left out: several are called "Übungslift"');
    await importStatus("osm_id,status,updated\nway/2,closed,2027-02-16 17:00");
    expect(await feature("w2-lift")).toMatchObject({
      liftType: "chair",
      open: true,
      statusAt: "2027-02-17T07:30:00.000Z",
      lengthM: 2000,
    });
    expect(await feature("w3-piste")).toMatchObject({ difficulty: "easy", open: null, statusAt: null });
    server.clock.set("2027-02-18T07:31:00Z");
    expect(await feature("w2-lift")).toMatchObject({ open: null, statusAt: "2027-02-17T07:30:00.000Z" });
  });

  test("a lift that is reported closed is closed in the planner too, for the rest of that day", async () => {
    await importStatus("lift,status,updated\nTäli,closed,2027-02-18 08:15");
    const { bottom } = (await server.http.get("/lifts/w2").expect(200)).body.hours;
    const states = ["18T08:00", "18T08:15", "18T23:59", "19T00:00"].map(
      (time) => statusAt(bottom, new Date(`2027-02-${time}+01:00`)).state,
    );
    expect(states).toEqual(["unknown", "closed", "closed", "unknown"]);
  });

  test.each([
    ["18.02.2027 7:01", "06:01"],
    ["2/18/2027 7:02:00 AM", "06:02"],
    ["2027-02-18T06:03:00Z", "06:03"],
    ["2027-02-18T08:04:00+02:00", "06:04"],
  ])("a status of %s is read as a spreadsheet saves it", async (time, utc) => {
    await importStatus(
      `\ufeffBetriebsbericht;;;\r\nANLAGE;Art;Status;Stand\r\n\r\ntäli;Abfahrt;Geschlossen;${time}\r\n`,
    );
    expect(await feature("w3-piste")).toMatchObject({ open: false, statusAt: `2027-02-18T${utc}:00.000Z` });
  });

  test.each([
    ["Täli,maybe,2027-02-18 08:00", "is not one of"],
    ["Täli,open,2027-02-18 25:00", "is not a time"],
    ["Täli,open,2028-02-18 08:00", "is dated in the future"],
    ["Täli,open", "has no updated"],
  ])("the status row %s is refused", async (row, cause) => {
    await expect(importStatus(`lift,status,updated\n${row}`)).rejects.toThrow(
      new RegExp(`lifts.csv: row 2: .*${cause}`),
    );
  });

  test("the sample files go through the real importers, and each kind is labelled as a sample", async () => {
    server.clock.set("2027-12-01T08:00:00Z");
    const folder = scratchFolder();
    await writeSampleConditions(folder, server);
    await server.import(folder);
    const sources = (await list("/conditions/sources")).map(
      ({ kind, isSample, dataAt }) => `${kind} ${isSample} ${dataAt.slice(0, 10)}`,
    );
    expect(sources.sort()).toEqual(["avalanche", "lifts", "snow", "weather"].map((kind) => `${kind} true 2027-12-01`));
  });
}
