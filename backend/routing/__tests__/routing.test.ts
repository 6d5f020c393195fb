import { NO_ROUTE_MESSAGE, noRouteSchema, routePlanSchema } from "@gratweg/core/contract/planning";
import { fromStored } from "@gratweg/core/routing/graph/graph";
import { planOnGraph } from "@gratweg/core/routing/plan/plan-route";
import { signIn } from "@gratweg/test/support/sign-in";
import { startTestServer } from "@gratweg/test/support/test-server";
import { at, writeTinyRegion } from "@gratweg/test/support/tiny-region";
import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import { graphPack } from "../graph-pack";
import { writePlanJson } from "../plan-json";

const CLIMB = [at(0, 0), at(8000, 0)];
const street = (...nodes) => ({ nodes, tags: { highway: "residential" } });
const track = (...nodes) => ({ nodes, tags: { highway: "track", tracktype: "grade2" } });

/** Its west lies in Liechtenstein, and its top in Austria. */
const REGION = {
  height: (eastM) => 1000 + eastM / 10,
  arcSeconds: 3,
  nodes: {
    foot: [0, 0],
    top: [8000, 0],
    farm: [0, 1000],
    alp: [0, 2000],
    west: [0, -500],
    east: [100, -500],
    peak: [8000, 415, { natural: "peak", name: "Falknis" }],
  },
  ways: [
    {
      key: "trail",
      nodes: ["foot", ...Array.from({ length: 399 }, (_, step) => [20 * (step + 1), 0]), "top"],
      tags: { highway: "path", sac_scale: "mountain_hiking" },
    },
    street("west", "foot", "farm"),
    { nodes: ["farm", "alp"], tags: { highway: "unclassified", surface: "gravel" } },
    street("alp", [0, 3000]),
    track("alp", [1000, 2000]),
    track("top", [8000, -1000]),
    { key: "square", nodes: ["west", "east", [50, -600], "west"] },
    street("east", [1000, -500]),
    { nodes: ["top", [9000, 0]], tags: { highway: "path" } },
    { nodes: ["peak", [9500, 415], [9500, -400], [8500, -400], "peak"], tags: { natural: "glacier" } },
  ],
  relations: [
    { members: [{ way: "trail" }], tags: { type: "route", route: "hiking", name: "Höhenweg" } },
    { members: [{ way: "square", role: "outer" }], tags: { type: "multipolygon", highway: "pedestrian" } },
  ],
};

let server;
beforeAll(async () => (server = await startTestServer()).close);
const ask = (body, http = server.http) =>
  http.post("/routes/route").send({ profile: "hike", waypoints: CLIMB, ...body });

it("writes every point that a graph can hold as JSON that reads back the same", () => {
  const degrees = (most) => fc.integer({ min: -most * 1e7, max: most * 1e7 });
  const point = fc.tuple(degrees(90), degrees(180), fc.nat(0xffff)).map((stored) => fromStored(...stored));
  const property = fc.property(fc.array(point, { minLength: 1 }), fc.string({ unit: "binary" }), (geometry, name) => {
    const plan = { stretches: [{ name }], geometry };
    expect(JSON.parse(writePlanJson(plan).toString())).toEqual(plan);
  });
  fc.assert(property, { seed: 1 });
});

it("says so when no map has been imported", async () => {
  expect((await ask({}).expect(409)).body.message).toBe("No map has been imported yet.");
});

describe("on an imported region", () => {
  beforeAll(async () => void (await server.import(await writeTinyRegion(REGION))));
  afterAll(() => vi.restoreAllMocks());

  it("answers with the route and its figures", async () => {
    const { body } = await ask({ flatSpeedKmh: 4, climbRateMh: 400 }).expect(200);
    expect(routePlanSchema.parse(body)).toEqual(body);
    expect(body).toMatchObject({
      distanceM: expect.closeTo(8000, 0),
      ascentM: 800,
      descentM: 0,
      durationMin: expect.closeTo(240, 1),
      maxGrade: "T2",
      liftLegIds: [],
      stretches: [{ wayType: "path", marked: true, name: "Höhenweg" }],
    });
  });

  it("takes what the request leaves open from the user's settings", async () => {
    const { http } = await signIn(server);
    await http.patch("/me").send({ flatSpeedKmh: 4, climbRateMh: 800, gradeLimit: "T1" }).expect(200);
    expect((await ask({}, http).expect(422)).body.reason).toBe("Needs T2, your limit is T1.");
    expect((await ask({ gradeLimit: "T2" }, http).expect(200)).body.durationMin).toBeCloseTo(180, 1);
  });

  it("names the summit that a route ends short of", async () => {
    const { body } = await ask({ waypoints: [at(0, 0), at(8000, 415)] }).expect(200);
    expect(body.gaps).toEqual([{ waypointIdx: 1, gapM: 415, placeName: "Falknis" }]);
  });

  it("crosses a square that is mapped as a relation", async () => {
    const { body } = await ask({ waypoints: [at(0, 0), at(1000, -500)] }).expect(200);
    expect(body.distanceM).toBeCloseTo(1500, 0);
  });

  it("knows a glacier by its outline", async () => {
    expect((await ask({ waypoints: [at(0, 0), at(9000, 0)] }).expect(422)).body.fix).toEqual({ allowGlacier: true });
  });

  it("refuses a road bike a gravel-only connection", async () => {
    const { body } = await ask({ profile: "road", waypoints: [at(0, 0), at(0, 3000)] }).expect(422);
    expect(body).toMatchObject({ code: "no_route", message: "No route possible with this profile." });
    expect(noRouteSchema.parse(body)).toMatchObject({ cause: "unpaved", fix: { profile: "gravel" } });
  });

  it("refuses a point in Paris", async () => {
    const { body } = await ask({ waypoints: [at(0, 0), { lat: 48.8566, lon: 2.3522 }] }).expect(422);
    expect(body).toMatchObject({
      message: NO_ROUTE_MESSAGE,
      reason: expect.stringContaining("Waypoint 2 lies outside"),
    });
  });

  it.each([
    [{ waypoints: [at(0, 0), { lat: NaN, lon: 9.5 }] }, "waypoints[1].lat"],
    [{ waypoints: [at(0, 0), { lat: 47, lon: 181 }] }, "waypoints[1].lon"],
    [{ waypoints: [at(0, 0)] }, "at least 2 waypoints"],
    [{ waypoints: Array(101).fill(at(0, 0)) }, "at most 100 waypoints"],
    [{ profile: "ski" }, "profile"],
    [{ gradeLimit: "T7" }, "gradeLimit"],
    [{ flatSpeedKmh: 0 }, "flatSpeedKmh"],
    [{ startAt: "2027-02-30T08:00:00Z" }, "startAt"],
  ])("names the fault in bad input %#", async (body, fault) => {
    expect((await ask(body).expect(400)).body.message).toContain(fault);
  });

  it("hands only long work to a worker, which answers alike", async () => {
    const run = vi.spyOn(server.workers, "run");
    await ask({}).expect(200);
    expect(run).not.toHaveBeenCalled();

    const request = { profile: "hike", waypoints: Array.from({ length: 100 }, (_, index) => CLIMB[index % 2]) };
    const { text } = await ask(request).expect(200).expect("Content-Type", /json/);
    expect(run).toHaveBeenCalledOnce();
    expect(text === JSON.stringify(planOnGraph(server.packs.require(graphPack), request, { now: new Date() }))).toBe(
      true,
    );
  });

  it("applies Austria's law on forest tracks in Austria alone", async () => {
    await ask({ profile: "mtb", waypoints: [at(200, 2000), at(900, 2000)] }).expect(200);
    const { body } = await ask({ profile: "mtb", waypoints: [at(8000, -300), at(8000, -900)] }).expect(422);
    expect(body.cause).toBe("bikeBan");
  });
});
