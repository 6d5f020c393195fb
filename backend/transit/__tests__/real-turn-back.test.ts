import { buildTimeline } from "@gratweg/core/pace/timeline";
import { minutesAfter } from "@gratweg/core/pace/tour-days";
import { daylightAt } from "@gratweg/core/time/daylight";
import { checkTour } from "@gratweg/core/tour-check/check-tour";
import { asPlanned } from "@gratweg/core/tour-check/day-walk";
import { turnBack } from "@gratweg/core/tour-check/turn-back";
import { pointAlong } from "@gratweg/core/geo/line";
import { returnDayOf, returnTimeOf, wayHomeRequest } from "@gratweg/core/transit/way-home";
import { hasRealData, realData } from "@gratweg/test/support/real-data";
import { startTestServer } from "@gratweg/test/support/test-server";
import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

const HOME = { lat: 47.138382, lon: 9.521738, name: "Vaduz, Post" };
const TRAILHEADS = [
  { lat: 47.100899, lon: 9.610446 },
  { lat: 47.1138, lon: 9.5745 },
  { lat: 47.1183, lon: 9.5433 },
  { lat: 47.1856, lon: 9.5444 },
];

const tours = fc.record({
  start: fc.constantFrom(...TRAILHEADS),
  end: fc.option(fc.constantFrom(...TRAILHEADS), { freq: 2 }),
  summit: fc.nat(7),
  day: fc.nat(6),
  startMin: fc.nat(360),
  breaksMin: fc.constantFrom(0, 45),
  pace: fc.record({ flatSpeedKmh: fc.integer({ min: 4, max: 6 }), climbRateMh: fc.integer({ min: 300, max: 700 }) }),
});

describe.runIf(hasRealData)("turn-back times in Liechtenstein", () => {
  let server;
  const checked = [];
  const search = async (request) => (await server.http.post("/journeys/search").send(request).expect(200)).body;
  const route = (waypoints, options) =>
    server.http.post("/routes/route").send({ profile: "hike", waypoints, ...options });

  beforeAll(async () => {
    server = await startTestServer();
    server.clock.set(new Date("2026-11-23T06:00:00+01:00"));
    await server.import(realData("regions", "liechtenstein"));
    const now = server.clock.now();
    for (const { start, end, summit, day, startMin, breaksMin, pace } of fc.sample(tours, { seed: 10, numRuns: 80 })) {
      const { items } = (await server.http.get("/places").query({ ...start, type: "summit", radiusM: 5000 })).body;
      const { lat, lon } = items[summit % items.length];
      const { body: plan, ok } = await route([start, { lat, lon }, end ?? start], { ...pace, breaksMin });
      if (!ok) continue;
      const timeline = buildTimeline(plan, { startAt: minutesAfter(now, day * 1440 + 120 + startMin), breaksMin });
      const request = wayHomeRequest(plan.geometry.at(-1), HOME, returnDayOf(timeline.endAt), pace);
      const { days } = checkTour(plan, timeline, { lifts: [], wayHome: await search(request) }, now);
      checked.push({ ...days[0], request, isOutAndBack: !end });
    }
  });
  afterAll(() => server.close());

  test("leaving at the turn-back time meets the deadline, and leaving five minutes later misses it", async () => {
    const counts = { dusk: 0, connection: 0 };
    for (const { walk, deadlines, request } of checked) {
      const { plan, timeline } = walk;
      const meets = {
        dusk: async (endAt) => endAt <= daylightAt(plan.geometry.at(-1), timeline.startAt).dusk,
        connection: async (endAt) => (await search({ ...request, departAt: returnTimeOf(endAt) })).last !== null,
      };
      // Each deadline alone, and then all of them: the tightest must win.
      for (const some of [...deadlines.map((deadline) => [deadline]), deadlines]) {
        const { leave, deadline } = turnBack(walk, some, asPlanned(walk));
        const endAfter = (minutes) =>
          buildTimeline(plan, {
            arriveAt: minutesAfter(leave.by, minutes),
            atM: leave.atM,
            breaksMin: plan.options.breaksMin,
          }).endAt;
        for (const { kind } of some) expect(await meets[kind](endAfter(0)), kind).toBe(true);
        expect(await meets[deadline.kind](endAfter(5)), deadline.kind).toBe(false);
        counts[deadline.kind]++;
      }
    }
    expect(Math.min(counts.dusk, counts.connection)).toBeGreaterThan(40);
  });

  test("turning early where told, planned again as a route, ends by dusk and wastes under five minutes", async () => {
    let count = 0;
    for (const { walk, deadlines, isOutAndBack } of checked) {
      const { plan, timeline } = walk;
      const { late, deadline, leave } = turnBack(walk, deadlines, asPlanned(walk));
      if (!isOutAndBack || leave.from !== "farEnd" || late?.kind !== "turnEarly" || plan.options.breaksMin > 0)
        continue;
      const { lat, lon } = pointAlong(plan.geometry, timeline.distancesM, late.atM);
      const { body: shorter } = await route([plan.waypoints[0], { lat, lon }, plan.waypoints[0]], plan.pace);
      // The router may know another way to that point.
      if (Math.abs(shorter.distanceM - 2 * late.atM) > 20) continue;
      const spareMin = (deadline.by - buildTimeline(shorter, { startAt: timeline.startAt }).endAt) / 60_000;
      expect(spareMin).toBeGreaterThan(-1);
      expect(spareMin).toBeLessThan(5);
      count++;
    }
    expect(count).toBeGreaterThan(1);
  });
});
