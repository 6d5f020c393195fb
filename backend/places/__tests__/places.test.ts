import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { listPlaces, placesAlongSchema } from "@gratweg/core/contract/places";
import { statusAt } from "@gratweg/core/places/opening-status";
import { hasRealData, realData } from "@gratweg/test/support/real-data";
import { scratchFolder } from "@gratweg/test/support/scratch-folder";
import { startTestServer } from "@gratweg/test/support/test-server";
import { at, writeTinyRegion } from "@gratweg/test/support/tiny-region";
import { afterAll, describe, expect, test } from "vitest";

// Whatever zone the server starts in, its answers are on the Alps' clock.
process.env.TZ = "Pacific/Auckland";
const server = await startTestServer();
afterAll(() => server.close());
server.clock.set("2027-07-15T14:00:00+02:00");

const peak = (name, tags) => ({ natural: "peak", name, ...tags });
const path = (nodes, sac_scale) => ({ nodes, tags: { highway: "path", ...(sac_scale && { sac_scale }) } });
const hut = { tourism: "alpine_hut", name: "Grünhütte" };
const outline = {
  nodes: ["corner", [2010, 3010], [2000, 3020], "corner"],
  tags: { ...hut, building: "yes", phone: "+43 1 234567", capacity: "40" },
};
const region = {
  nodes: {
    hut: [2000, 3000, { ...hut, "name:it": "Rifugio Verde", alt_name: "Altes Haus", opening_hours: "10:00-15:00" }],
    village: [0, 0, { place: "village", name: "Talau" }],
    trailhead: [2000, 0],
    corner: [2000, 3010],
    horn: [3000, 3000, peak("Horn", { ele: "2345" })],
    foot: [2000, 2000],
    tower: [2040, 2000, peak("Turm")],
    knoll: [1000, 3000, peak("Kuppe")],
    hill: [0, 500, peak("Hügel")],
    wall: [2000, 3500, peak("Wand")],
    lonely: [3000, 1000, peak("Einsam", { description: "No path leads here." })],
    fountain: [2050, 500, { amenity: "drinking_water" }],
    spring: [1950, 1500, { natural: "spring" }],
    farFountain: [2150, 2500, { amenity: "drinking_water" }],
    inn: [500, 20, { amenity: "restaurant", name: "Hirsch", opening_hours: "Th off" }],
    bivouac: [2450, 3000, { tourism: "wilderness_hut", name: "Biwak" }],
  },
  ways: [
    outline,
    { nodes: ["village", "trailhead", [3000, 0]], tags: { highway: "residential" } },
    path(["trailhead", "foot", "hut"], "mountain_hiking"),
    path(["hut", "bivouac", "horn"], "demanding_mountain_hiking"),
    path(["foot", [2500, 2000], [3000, 2000], "horn"], "demanding_alpine_hiking"),
    path(["foot", "tower"], "alpine_hiking"),
    path(["hut", "knoll"]),
    path(["village", "hill"]),
    { nodes: ["hut", "wall"], tags: { highway: "via_ferrata", sac_scale: "mountain_hiking" } },
  ],
};
await server.import(await writeTinyRegion(region));

const find = async (query) => listPlaces.answer.parse((await server.http.get("/places").query(query).expect(200)).body);
const names = async (query) => (await find(query)).items.map(({ name }) => name);
const detail = async (id) => (await server.http.get(`/places/${id}`).expect(200)).body;

async function importList(content, name = "huts.csv") {
  const file = join(scratchFolder(), name);
  await writeFile(file, content);
  return server.import(file);
}

describe("places", () => {
  test("a summit has the grade of its easiest approach from a road, or none", async () => {
    const { items } = await find({ type: "summit" });
    expect(items.map(({ name, grade, gradeIsMinimum }) => [name, grade, gradeIsMinimum])).toEqual([
      ["Horn", "T3", false],
      ["Turm", "T4", false],
      ["Kuppe", "T2", true],
      ["Hügel", null, false],
      ["Wand", null, false],
      ["Einsam", null, false],
    ]);
  });

  test("height and description are the mapped ones, or else come from facts", async () => {
    const [[horn], [lonely]] = [(await find({ q: "horn" })).items, (await find({ q: "einsam" })).items];
    expect(horn).toMatchObject({
      ele: 2345,
      description: "Summit at 2345 m near Talau. The easiest mapped approach is T3.",
    });
    expect(lonely).toMatchObject({ ele: 1000, description: "No path leads here." });
  });

  test("a hut mapped as point and outline is one place, with the facts and ids of both", async () => {
    for (const q of ["gruen huette", "verde", "altes haus"]) expect(await names({ q })).toEqual(["Grünhütte"]);
    expect(await detail("w1")).toMatchObject({
      id: "n1",
      beds: 40,
      phone: "+43 1 234567",
      openingHours: "10:00-15:00",
    });
  });

  test("a list by position is nearest first, within the radius, and in pages", async () => {
    const query = { ...at(2900, 2900), radiusM: 1500, type: "summit" };
    const first = await find({ ...query, limit: 2 });
    const second = await find({ ...query, limit: 2, cursor: first.nextCursor });
    expect([...first.items, ...second.items].map(({ name }) => name)).toEqual(["Horn", "Wand", "Turm"]);
    expect(second.nextCursor).toBeUndefined();
    expect(await names({ ...query, q: "h" })).toEqual(["Horn"]);
  });

  test("markers are those of one type in the view", async () => {
    const [{ lon: west, lat: south }, { lon: east, lat: north }] = [at(0, 0), at(3000, 2000)];
    const { body } = await server.http.get("/places/markers").query({ type: "water", west, south, east, north });
    expect(body.items.map(({ untested }) => untested).sort()).toEqual([false, true]);
  });

  test.each([
    "lat=47",
    "lat=NaN&lon=9",
    "radiusM=5",
    "lat=47&lon=9&radiusM=1e9",
    "type=castle",
    "q=%00",
    "q=a&q=b",
    "cursor=x",
  ])("?%s is refused", (query) => server.http.get(`/places?${query}`).expect(400));

  test("odd questions find nothing, and an unknown place is not found", async () => {
    expect(await names({ q: "%' or 1=1 --" })).toEqual([]);
    expect(await names({ lat: 90, lon: 180, radiusM: 200_000 })).toEqual([]);
    await server.http.get("/places/n999").expect(404);
  });
});

describe("the radar", () => {
  const scan = async (from, more) =>
    (
      await server.http
        .post("/places/radar")
        .send({ profile: "hike", from, ...more })
        .expect(200)
    ).body.items;
  const verdicts = (items) =>
    items.map(({ place, access, verdict }) => [place.name, access && Math.round(access.durationMin), verdict]);

  test("gives routed times and judges them at arrival", async () => {
    expect(verdicts(await scan(at(2000, 0)))).toEqual([
      ["Hirsch", 20, "red"],
      ["Grünhütte", 40, "amber"],
      ["Biwak", 46, "unknown"],
    ]);
    expect(verdicts(await scan(at(2000, 0), { flatSpeedKmh: 6, gradeLimit: "T2" })).slice(1)).toEqual([
      ["Grünhütte", 30, "green"],
      ["Biwak", null, "unknown"],
    ]);
  });

  test("still lists huts for someone far from any way, and none abroad", async () => {
    expect((await scan(at(-3000, 3000))).map(({ access }) => access)).toEqual([null, null, null]);
    expect(await scan({ lat: 48.86, lon: 2.35 })).toEqual([]);
  });

  test("finds huts and water along a route, where an untested spring ends no dry stretch", async () => {
    const { body: plan } = await server.http
      .post("/routes/route")
      .send({ profile: "hike", waypoints: [at(2000, 0), at(2000, 3000)] });
    const { huts, water, longestDry } = placesAlongSchema.parse(
      (await server.http.post("/places/along").send(plan)).body,
    );
    expect(huts.map(({ place, access }) => [place.name, Math.round(access.durationMin)])).toEqual([
      ["Grünhütte", 0],
      ["Biwak", 6],
    ]);
    expect(water.map(({ place, passesM }) => [place.untested, Math.round(passesM[0])])).toEqual([
      [false, 500],
      [true, 1500],
    ]);
    expect(longestDry).toEqual({ fromM: expect.closeTo(500, 0), toM: expect.closeTo(3000, 0) });
  });

  test("refuses a line round the world", async () => {
    const geometry = [at(0, 0), { lat: -40, lon: 170 }];
    await server.http.post("/places/along").send({ profile: "hike", geometry }).expect(422);
  });
});

describe("a hut list", () => {
  const { lat, lon } = at(2100, 3100);
  const position = `${lat};${lon}`.replaceAll(".", ",");
  const stateNow = ({ opening }) => [opening.source, statusAt(opening, server.clock.now()).state];

  test("matches by name and position, beats the map, and reports the rows that it cannot match", async () => {
    const summary = await importList(
      `\ufeffHüttenliste 2027\n\nName;Lat;Lon;Saison von;Saison bis;Hours;Beds;Contact\n` +
        `Gruenhuette DAV;${position};20.07.2027;10.10.2027;07:00-22:00;55;+43 5 55555, wirt@hut.example\n` +
        `Blauhütte;${position};;;;12;\n`,
    );
    expect(summary).toEqual([
      "Hut list huts.csv: 1 of 2 rows matched.",
      "  Row 5 (Blauhütte): the map has no hut of that name within 1000 m.",
    ]);
    const place = await detail("n1");
    expect(place).toMatchObject({ beds: 55, phone: "+43 5 55555", email: "wirt@hut.example" });
    expect(stateNow(place)).toEqual(["hutList", "closed"]);
    expect(place.opening.intervals[1]).toMatchObject({ state: "open", from: "2027-07-20T05:00:00.000Z" });
  });

  test("is refused whole for an ambiguous value or a contradiction", async () => {
    await expect(importList("osm_id,season_from,season_to\nn1,01/06/2027,02/10/2027")).rejects.toThrow(
      /row 2.*day\/month/,
    );
    await expect(importList("osm_id,beds\nn1,10\nway/1,20")).rejects.toThrow("row 3: is the same hut as row 2");
    expect((await detail("n1")).beds).toBe(55);
  });

  test("replaces its last edition, and outlives a map in which its hut has a new id", async () => {
    await importList("osm_id,override,comment\nnode/1,closed,Rockfall");
    expect(await detail("n1")).toMatchObject({ beds: 40, statusOverride: "closed" });
    await server.import(await writeTinyRegion({ ...region, nodes: { ...region.nodes, hut: [2000, 3000] } }));
    const place = await detail("w1");
    expect([place.id, ...stateNow(place), place.opening.intervals[0].comment]).toEqual([
      "w1",
      "override",
      "closed",
      "Rockfall",
    ]);
  });
});

test.runIf(hasRealData)(
  "Liechtenstein: the Pfälzerhütte is found however it is spelled, and a real hut list matches",
  async () => {
    const summary = await server.import(realData("regions", "liechtenstein"), realData("places"));
    expect(summary).toContain("Hut list osm-alpine-huts-opening-hours.csv: 2 of 3887 rows matched.");
    for (const q of ["pfalzer hutte", "Pfaelzerhuette", "Pfälserhütte"]) {
      expect((await find({ q })).items[0]).toMatchObject({ name: "Pfälzerhütte", ele: 2108, grade: "T2" });
    }
    expect(await names({ type: "summit" })).toHaveLength(55);
    expect((await find({ q: "malbun" })).items[0].type).toBe("village");
  },
);
