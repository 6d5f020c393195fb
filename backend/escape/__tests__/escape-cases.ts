import { findEscapes } from "@gratweg/core/escape/find-escapes";
import { spacedPoints } from "@gratweg/core/escape/spaced-points";
import { openKit, waysOut } from "@gratweg/core/escape/ways-out";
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
    const wholeMap = { ...cutOut, graph: packs.require(graphPack) };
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
}
