import { hasRealData, realData } from "@gratweg/test/support/real-data";
import { startTestServer } from "@gratweg/test/support/test-server";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { clock, dayAndClock, ridesOf } from "./tiny-timetable";

const VADUZ_POST = { lat: 47.138382, lon: 9.521738 };
const MALBUN = { lat: 47.100899, lon: 9.610446 };
const SCHAAN_VADUZ = { lat: 47.168293, lon: 9.507796 };
const monday = (time) => `2026-11-23T${time}:00+01:00`;

describe.runIf(hasRealData)("real timetables", () => {
  let server, summary;
  beforeAll(async () => {
    server = await startTestServer();
    server.clock.set(new Date(monday("04:00")));
    summary = (await server.import(realData("regions/liechtenstein/rheintal-gtfs.zip"), realData("gtfs"))).join("\n");
  }, 300_000);
  afterAll(() => server.close());

  const search = async (from, to, departAt) =>
    (await server.http.post("/journeys/search").send({ from, to, departAt })).body;
  const stop = async (q) => (await server.http.get("/places").query({ q, type: "stop" })).body.items[0];

  test("every feed imports beside the others, and only the rebuilt one is labelled", async () => {
    const { items } = (await server.http.get("/timetables")).body;
    expect(items).toHaveLength(9);
    expect(items.filter(({ kind }) => kind !== "published")).toMatchObject([{ id: "rheintal", kind: "rebuilt" }]);
    expect(summary).toContain("58,689 trips, valid from 2026-12-26 to 2027-02-08");
    expect(summary).toContain("latitude and longitude swapped");
  });

  test("line 21 leaves Vaduz, Post at 08:15 for Malbun", async () => {
    const { journeys } = await search(VADUZ_POST, MALBUN, monday("08:00"));
    const [ride] = ridesOf(journeys[0]);
    expect([ride.line, ride.calls[0].name, clock(ride.depart)]).toEqual(["21", "Vaduz, Post", "08:15"]);
    expect(ride.headsign).toContain("Malbun");
  });

  test("at 23:30 the way back from Malbun is the next morning's first bus", async () => {
    const { journeys, last, firstNextDay } = await search(MALBUN, VADUZ_POST, monday("23:30"));
    expect([journeys, last]).toEqual([[], null]);
    const { items } = (await server.http.get("/stops/nearby").query({ ...MALBUN, at: monday("23:30") })).body;
    expect(firstNextDay.depart).toBe(items[0].departures[0].time);
    expect(dayAndClock(firstNextDay.depart)).toMatch(/^11-24 0[5-7]/);
  });

  test("Schaan-Vaduz is one stop, and no train shows twice there", async () => {
    const { items } = (await server.http.get("/stops/nearby").query(SCHAAN_VADUZ)).body;
    const stations = items.filter(({ vehicles }) => vehicles.includes("train"));
    expect(stations.map(({ name }) => name)).toEqual(["Schaan-Vaduz"]);
    const { departures, timetables } = (await server.http.get(`/stops/${stations[0].id}/board`)).body;
    expect(timetables.map(({ id }) => id)).toEqual(expect.arrayContaining(["rheintal", "at-oebb-rail"]));
    for (const end of ["Buchs", "Feldkirch"]) {
      const times = departures.filter(({ headsign }) => headsign.startsWith(end)).map(({ time }) => Date.parse(time));
      expect(times.length).toBeGreaterThanOrEqual(22);
      expect(Math.min(...times.slice(1).map((time, index) => time - times[index]))).toBeGreaterThan(15 * 60_000);
    }
  });

  test("a journey leads from the Swiss feed into Lombardy's", async () => {
    const { journeys } = await search(await stop("Chur"), await stop("Sondrio"), "2027-01-18T08:00:00+01:00");
    expect(journeys[0].timetables.map(({ id }) => id)).toEqual(["ch-rail", "it-trenord"]);
  });
});
