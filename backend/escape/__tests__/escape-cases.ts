import { routeOutlook } from "@gratweg/core/conditions/route-outlook";
import { routeSpots } from "@gratweg/core/conditions/route-weather";
import { findEscapes } from "@gratweg/core/escape/find-escapes";
import { openGround } from "@gratweg/core/escape/kit/ground";
import { spacedPoints } from "@gratweg/core/escape/spaced-points";
import { openKit, waysOut } from "@gratweg/core/escape/ways-out";
import { buildTimeline } from "@gratweg/core/pace/timeline";
import { realData } from "@gratweg/test/support/real-data";
import { expect, test } from "vitest";
import { graphPack } from "../../routing/graph-pack";

const VADUZ_TO_MALBUN = [
  { lat: 47.1392, lon: 9.5228 },
  { lat: 47.0757, lon: 9.5664 },
  { lat: 47.0716, lon: 9.6131 },
  { lat: 47.1009, lon: 9.6104 },
];

export function escapeCases(serverOf) {
  test("a long tour's kit is under 1 MB, and all along it gives the escape that the whole map gives", async () => {
    const { http, packs } = serverOf();
    const { body: plan } = await http
      .post("/routes/route")
      .send({ profile: "hike", waypoints: VADUZ_TO_MALBUN })
      .expect(200);
    const answer = await http.post("/routes/escapes").send({ profile: "hike", geometry: plan.geometry }).expect(200);
    expect(plan.distanceM).toBeGreaterThan(20_000);
    expect(Buffer.byteLength(answer.text)).toBeLessThan(1_000_000);

    const cutOut = openKit(answer.body);
    const wholeMap = { ...cutOut, graph: packs.require(graphPack), ground: openGround() };
    for (const from of spacedPoints(plan.geometry, [], 1100)) {
      const predicament = { ...plan, from, now: new Date("2026-11-23T12:00:00+01:00"), paceFactor: 1 };
      const [stored, ideal] = [cutOut, wholeMap].map((area) => findEscapes(area, waysOut(area, predicament)).confirmed);
      expect(stored[0].plan.geometry).toEqual(ideal[0].plan.geometry);

      const { stop, service, arrival } = stored.find(({ kind }) => kind === "stop");
      const { body: board } = await http.get(`/stops/${stop.id}/board`).query({ at: arrival.toISOString() });
      expect(board.departures).toContainEqual(
        expect.objectContaining({ time: service.next.time, line: service.next.line }),
      );
    }
  });

  test("a kit tells the snow, the avalanche level and the last ride home that the server tells", async () => {
    const server = serverOf();
    const { http, clock } = server;
    const [home, , , malbun] = VADUZ_TO_MALBUN;
    const post = async (path, body) => (await http.post(path).send(body).expect(200)).body;
    const plan = await post("/routes/route", { profile: "hike", waypoints: VADUZ_TO_MALBUN });
    const escapesFrom = async (starts, now) => {
      const area = openKit(await post("/routes/escapes", { profile: "hike", geometry: plan.geometry, home }));
      return starts.flatMap((from) =>
        Object.values(findEscapes(area, waysOut(area, { ...plan, from, now, paceFactor: 1 }))).flat(),
      );
    };

    const noon = new Date("2026-11-23T12:00:00+01:00");
    const { stop, service } = (await escapesFrom([malbun], noon)).find(({ kind }) => kind === "stop");
    const { last } = await post("/journeys/search", {
      from: { lat: stop.lat, lon: stop.lon },
      to: home,
      departAt: noon.toISOString(),
    });
    expect(service).toMatchObject({ leadsHome: true, lastAt: last.legs.find(({ type }) => type === "ride").depart });

    const now = new Date("2026-02-17T09:00:00+01:00");
    clock.set(now);
    const files = [
      "avalanche/regions/CH_micro-regions.geojson",
      "avalanche/slf-2026-02-17T07.json",
      "snow/li_2024-05-10_MOD10A1_NDSI_Snow_Cover.tif",
    ];
    await server.import(...files.map((file) => realData(file)));
    const escapes = await escapesFrom(spacedPoints(plan.geometry, [], 4000), now);
    for (const { plan: way, outlook } of escapes) {
      const conditions = await post("/conditions/along", { geometry: way.geometry });
      const told = routeOutlook(conditions, routeSpots([], way.geometry), buildTimeline(way, { startAt: now }), now);
      expect(outlook().avalanche.level).toBe(told.avalanche.level);
      expect(Math.abs(outlook().snow.snowShare - told.snow.snowShare) * way.distanceM).toBeLessThan(250);
    }
    expect(escapes.some(({ outlook }) => outlook().avalanche.level > 2 && outlook().snow.snowShare > 0.1)).toBe(true);
  });
}
