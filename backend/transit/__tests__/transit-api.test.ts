import { readFile } from "node:fs/promises";
import { journeyOptionsSchema } from "@gratweg/core/contract/journeys";
import { scratchFile } from "@gratweg/test/support/scratch-folder";
import { signIn } from "@gratweg/test/support/sign-in";
import { startTestServer } from "@gratweg/test/support/test-server";
import { writeTinyFeed } from "@gratweg/test/support/tiny-feed";
import { at, writeTinyRegion } from "@gratweg/test/support/tiny-region";
import { zipOf } from "@gratweg/test/support/zip-of";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { removeFeeds } from "../../importers/gtfs/stored-feeds";
import { withImportRun } from "../../importers/import-run";
import { clock, instant, told } from "./tiny-timetable";

const server = await startTestServer();
afterAll(() => server.close());
server.clock.set(new Date(instant("06:00")));

/** The alp lies 700 m east of the stop and 70 m above it, at the end of a path of 2,100 m. The city is off the map. */
const [ALP, CITY] = [at(700, 0), at(80_000, 0)];
const REGION = {
  nodes: { stop: [0, 0], alp: [700, 0] },
  ways: [{ nodes: ["stop", [0, 700], [700, 700], "alp"], tags: { highway: "track" } }],
  height: (eastM) => 1000 + eastM / 10,
};
const FEED = {
  stops: { Dorf: [0, 0], Stadt: [80_000, 0] },
  trips: ["Stadt 08:00, Dorf 09:00", "Dorf 17:00, Stadt 18:00"],
};

async function search(from, to, http = server.http) {
  const { body } = await http
    .post("/journeys/search")
    .send({ from, to, departAt: instant("06:00") })
    .expect(200);
  return journeyOptionsSchema.parse(body);
}
const nearby = async () => (await server.http.get("/stops/nearby").query(ALP).expect(200)).body;

test("a missing timetable is said to be missing", async () => {
  expect(await nearby()).toEqual({ items: [], coverage: "missing" });
  expect(await search(CITY, ALP)).toMatchObject({ problem: "noTimetable", coverage: "missing" });
});

describe("with a map and a timetable", () => {
  beforeAll(async () => void (await server.import(await writeTinyRegion(REGION), await writeTinyFeed(FEED))));

  test("walks follow the trails at the user's pace, ascent included, from a stop off the map", async () => {
    const [{ legs, arrive }] = (await search(CITY, ALP)).journeys;
    expect(legs).toMatchObject([
      { type: "ride", fromStopId: "talbus:Stadt", toStopId: "talbus:Dorf" },
      {
        type: "walk",
        fromStopId: "talbus:Dorf",
        toStopId: null,
        distanceM: expect.closeTo(2100, -1),
        isEstimate: false,
      },
    ]);
    expect(Math.max(...legs[1].geometry.map(({ lat }) => lat))).toBeCloseTo(at(0, 700).lat, 4);
    const { http } = await signIn(server);
    await http.patch("/me").send({ flatSpeedKmh: 2.8, climbRateMh: 200 });
    const slower = (await search(CITY, ALP, http)).journeys[0].arrive;
    // 28 + 12 minutes and 45 + 21, rounded up; down it is 28 + 8.4.
    expect(clock(arrive)).toMatch(/09:4[01]/);
    expect(clock(slower)).toMatch(/10:0[67]/);
    expect(clock((await search(ALP, CITY)).last.depart)).toBe("16:23");
  });

  test("a stop is found by name and on the map, and its departure gives the whole trip", async () => {
    const [stop] = (await server.http.get("/places").query({ q: "dorf" })).body.items;
    expect(stop).toMatchObject({ type: "stop", name: "Dorf" });
    const view = {
      type: "stop",
      west: stop.lon - 0.1,
      east: stop.lon + 0.1,
      south: stop.lat - 0.1,
      north: stop.lat + 0.1,
    };
    expect((await server.http.get("/places/markers").query(view)).body.items).toMatchObject([{ id: stop.id }]);
    const [departure] = (await server.http.get(`/stops/${stop.id}/board`)).body.departures;
    const { body: trip } = await server.http.post("/journeys/trip").send({ ...departure, from: ALP });
    expect([clock(trip.depart), told(trip)]).toEqual(["16:23", "Dorf 17:00 Stadt 18:00"]);
    await server.http
      .post("/journeys/trip")
      .send({ ...departure, line: "2" })
      .expect(404);
    await server.http.get("/stops/talbus:Nowhere/board").expect(404);
  });

  test.each([
    [{}, 400],
    [{ departAt: "2027-07-05T08:00:00" }, 400],
    [{ departAt: instant("08:00"), arriveBy: instant("09:00") }, 400],
    [{ departAt: "0001-01-01T00:00:00Z" }, 200],
    [{ arriveBy: "9999-12-31T23:59:59Z" }, 200],
    [{ departAt: instant("08:00"), from: { lat: 90, lon: 180 } }, 200],
  ])("a search with %j is answered with %i", async (fields, status) => {
    await server.http
      .post("/journeys/search")
      .send({ from: CITY, to: ALP, ...fields })
      .expect(status);
  });

  test.each([
    [/^photos.zip: is not a supported kind/, async () => scratchFile("photos.zip", await zipOf({ "a.jpg": "x" }))],
    [/^talbus.zip: .* lacks stop_times.txt/, () => writeTinyFeed({ ...FEED, stop_times: null })],
    [/^talbus.zip: .* lacks calendar.txt or calendar_dates.txt/, () => writeTinyFeed({ ...FEED, calendar: null })],
    [/^talbus.zip: routes.txt has no column route_type/, () => writeTinyFeed({ ...FEED, routes: [{ route_id: 1 }] })],
    [/^talbus.zip: has no trip .* run backwards/, () => writeTinyFeed({ ...FEED, trips: ["Dorf 09:00, Stadt 08:00"] })],
    [
      /^cut.zip: is cut off/,
      async () => scratchFile("cut.zip", (await readFile(await writeTinyFeed(FEED))).subarray(0, 500)),
    ],
  ])("a bad file is refused, and the old timetable goes on serving: %s", async (message, write) => {
    await expect(server.import(await write())).rejects.toThrow(message);
    expect((await nearby()).items[0].departures).toHaveLength(2);
  });

  test("a feed is removed by its id", async () => {
    const remove = (id) => withImportRun(server.config, { now: server.clock.now() }, (run) => removeFeeds(run, [id]));
    await expect(remove("bahn")).rejects.toThrow(/no timetable bahn.\nTimetable talbus/);
    expect(await remove("talbus")).toEqual(["Removed talbus (talbus.zip)."]);
    await expect.poll(nearby, { timeout: 10_000 }).toEqual({ items: [], coverage: "missing" });
    expect((await search(CITY, ALP)).problem).toBe("noTimetable");
  });
});
