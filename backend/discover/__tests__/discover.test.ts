import { panoramaSchema } from "@gratweg/core/contract/panorama";
import { hasRealData, realData } from "@gratweg/test/support/real-data";
import { scratchFile } from "@gratweg/test/support/scratch-folder";
import { startTestServer } from "@gratweg/test/support/test-server";
import { at, writeTinyRegion } from "@gratweg/test/support/tiny-region";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

const server = await startTestServer();
afterAll(() => server.close());
const get = async (path, query = {}) => (await server.http.get(path).query(query).expect(200)).body;
const namesOf = (list) => list.map(({ name }) => name);

describe("the race calendar", () => {
  const importRaces = async (...lines) => server.import(await scratchFile("races.csv", lines.join("\r\n")));
  const HEADER = "name,sport,date,lat,lon,distance_km";
  const CLEAN = [
    "Gratlauf,trail,2027-07-31,47.1,9.55,42.195",
    "Old,trail,2026-01-13,47.2,9.5,",
    "Yesterday,bike,2027-07-30,47.2,9.5,",
    "Winter,ski,2027-12-18,47.2,9.5,",
  ];

  test("runs from today in the Alps, past races last, by sport", async () => {
    await importRaces(HEADER, ...CLEAN, CLEAN[0]);
    server.clock.set("2027-07-30T22:30:00Z");
    const { items } = await get("/races");
    expect(namesOf(items)).toEqual(["Gratlauf", "Winter", "Yesterday", "Old"]);
    expect(await get(`/races/${items[0].id}`)).toMatchObject({
      date: "2027-07-31",
      distanceM: 42_195,
      isSample: false,
    });
    expect(namesOf((await get("/races?sport=trail")).items)).toEqual(["Gratlauf", "Old"]);
    expect(namesOf((await get("/races/markers")).items)).toEqual(["Gratlauf", "Winter"]);
  });

  test("a file as a spreadsheet saves it reads like a clean one, and replaces its last edition", async () => {
    await importRaces(HEADER, ...CLEAN);
    const clean = (await get("/races")).items.find(({ name }) => name === "Gratlauf");
    await importRaces(
      "\ufeffRennen 2027;;;;;",
      "",
      "NAME;Sportart;Datum;Lat;Lon;Distanz (km)",
      ";;;;;",
      "Gratlauf ;Berglauf;31.07.2027;47,1;9,55;42,195",
    );
    expect((await get("/races")).items).toEqual([clean]);
  });

  test.each([
    ["A,trail,01/02/2027,47,9,", /row 2: date .* day\/month/],
    ["A,golf,2027-07-31,47,9,", /row 2: sport "golf" is not one of/],
    ["A,bike,2027-07-31,47,9,1.200", /row 2: .* could be 1.2 or 1200 km/],
    ["A,bike,2027-07-31,,9,", /row 2: has no lat/],
    ["A,bike,2027-07-31,47,9,\nA,bike,2027-07-31,46,9,", /row 3: is the same race as row 2/],
  ])("%j is refused, and the calendar stays", async (rows, cause) => {
    const before = await get("/races");
    await expect(importRaces(HEADER, rows)).rejects.toThrow(cause);
    expect(await get("/races")).toEqual(before);
  });
});

describe("beside a wall in the east", () => {
  beforeAll(async () => {
    const viewpoint = (name) => ({ tourism: "viewpoint", name });
    const region = await writeTinyRegion({
      nodes: {
        start: [0, 0],
        near: [0, 4400, viewpoint("Near")],
        twin: [5, 4400, viewpoint("")],
        far: [0, 4700, viewpoint("Far")],
        pathless: [-400, 500, viewpoint("Pathless")],
      },
      ways: [{ nodes: ["start", "near", "far"], tags: { highway: "unclassified" } }],
      height: (eastM) => (eastM > 600 ? 1300 : 1000),
      arcSeconds: 3,
    });
    await server.import(region);
    server.clock.set("2027-03-20T12:00:00+01:00");
  });

  test("a sun spot is within 60 routed minutes, for sunset only, at the time that its place shows", async () => {
    const search = async (fields) =>
      (
        await server.http
          .post("/sun-spots/search")
          .send({ from: at(0, 0), ...fields })
          .expect(200)
      ).body.items;
    const spots = await search();
    const [spell] = (await get("/sun", at(0, 4400))).items;
    expect(spots).toMatchObject([{ place: { name: "Near" }, sunrise: null, sunset: spell.to }]);
    expect(spell.to.isCertain).toBe(false);
    expect(await search({ flatSpeedKmh: 6 })).toHaveLength(2);
    expect((await get("/places", { type: "sunspot", ...at(0, 0) })).items).toMatchObject([
      { name: "Near", type: "sunspot" },
    ]);
    const { items } = await get("/sun-spots/markers", { ...at(0, 0), radiusM: 9000 });
    expect(items.map(({ place }) => place.name)).toEqual(["Near", "Far"]);
  });

  test("the panorama is the same packed or plain, and a point off the terrain is refused", async () => {
    const plain = await server.http.get("/panorama").query(at(0, 0)).set("Accept-Encoding", "identity");
    expect(panoramaSchema.parse(plain.body)).toEqual(await get("/panorama", at(0, 0)));
    for (const path of ["/panorama", "/sun"]) {
      expect((await server.http.get(path).query({ lat: 48.85, lon: 2.35 }).expect(422)).body.code).toBe("no_terrain");
    }
    await server.http
      .get("/sun")
      .query({ ...at(0, 0), day: "2027-02-30" })
      .expect(400);
  });
});

describe.runIf(hasRealData)("in Liechtenstein", () => {
  beforeAll(() => server.import(realData("regions", "liechtenstein")), 240_000);
  const find = async (q, type) => (({ lat, lon }) => ({ lat, lon }))((await get("/places", { q, type })).items[0]);

  test("the Naafkopf is labelled from the Augstenberg, and not from Vaduz", async () => {
    const { peaks } = await get("/panorama", await find("Augstenberg", "summit"));
    expect(peaks.find(({ name }) => name === "Naafkopf")).toMatchObject({
      ele: expect.closeTo(2570, -1),
      distanceM: expect.closeTo(2400, -2.5),
    });
    expect(namesOf(peaks)).not.toContain("Augstenberg");
    const fromVaduz = namesOf((await get("/panorama", await find("Vaduz", "village"))).peaks);
    expect(fromVaduz.length).toBeGreaterThan(0);
    expect(fromVaduz).not.toContain("Naafkopf");
  });

  test("in December the sun reaches Vaduz over an hour after the Augstenberg", async () => {
    const firstSun = async (point) => Date.parse((await get("/sun", { ...point, day: "2027-12-21" })).items[0].from.at);
    const delayMs =
      (await firstSun(await find("Vaduz", "village"))) - (await firstSun(await find("Augstenberg", "summit")));
    expect(delayMs).toBeGreaterThan(3_600_000);
  });
});
