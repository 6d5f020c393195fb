import { buildTimeline } from "@gratweg/core/pace/timeline";
import { meetsRoute } from "@gratweg/core/transit/journey/chosen";
import { judgeReturn, returnDayOf, returnTimeOf, wayHomeRequest } from "@gratweg/core/transit/way-home";
import { seededRandom } from "@gratweg/dev/simulator/random";
import { expect, test } from "vitest";

const VADUZ = { lat: 47.1392, lon: 9.5228 };
const HOMES = { Vaduz: VADUZ, Triesenberg: { lat: 47.1181, lon: 9.5433 }, Ruggell: { lat: 47.2397, lon: 9.5262 } };

export function carFreeCases(serverOf) {
  const ask = async (query) => (await serverOf().http.get("/reachability/car-free").query(query).expect(200)).body;
  const post = async (path, body) => (await serverOf().http.post(path).send(body).expect(200)).body;

  test.each(Object.keys(HOMES).map((name, seed) => [name, seed]))(
    "every car-free summit from %s, planned again with journeys, gives the same times",
    async (name, seed) => {
      const [home, random] = [HOMES[name], seededRandom(seed)];
      const walker = { flatSpeedKmh: random(3.5, 5.5), climbRateMh: random(300, 550), gradeLimit: `T${2 + seed}` };
      const leaveAt = new Date(Date.UTC(2026, 10, 23 + Math.floor(random(0, 7)), 5, Math.floor(random(0, 240))));
      const hours = random(4, 10);
      const { items, journeys } = await ask({ ...home, ...walker, hours, startAt: leaveAt.toISOString() });
      expect(items.length).toBeGreaterThan(5);

      for (const { place, start, end, startAt, outIdx, backIdx, ...summit } of items) {
        const [out, back] = [journeys[outIdx], journeys[backIdx]];
        const plan = await post("/routes/route", {
          ...walker,
          profile: "hike",
          waypoints: [start, place, end],
          startAt,
        });
        const timeline = buildTimeline(plan, { startAt: new Date(startAt) });
        expect(timeline.endAt.getTime(), place.name).toBeCloseTo(Date.parse(summit.endAt), -1);
        expect([plan.maxGrade, plan.gaps]).toEqual([summit.maxGrade, []]);
        expect(plan.warnings.map(({ kind }) => kind)).not.toContain("steepUngraded");
        expect(plan.durationMin).toBeLessThanOrEqual(hours * 60);

        const search = (request) => post("/journeys/search", { ...walker, limit: 1, ...request });
        const there = await search({ from: home, to: start, arriveBy: startAt });
        const departAt = returnTimeOf(timeline.endAt).toISOString();
        const homewards = await search({ from: end, to: home, departAt, direction: "back" });
        expect(
          there.journeys.map(({ id }) => id),
          place.name,
        ).toContain(out.id);
        expect(homewards.journeys, place.name).toContainEqual(back);
        expect(Date.parse(out.depart)).toBeGreaterThanOrEqual(leaveAt.getTime());
        expect([out, back].map((journey) => meetsRoute(journey, plan, timeline))).toEqual([true, true]);

        const wayHome = await search(wayHomeRequest(plan.geometry.at(-1), home, returnDayOf(timeline.endAt), walker));
        expect(judgeReturn(wayHome, timeline.endAt).marginMin, place.name).toBeCloseTo(summit.marginMin, 2);
      }
    },
  );

  test("some tours come down to another stop, and a day beyond the timetable is unknown", async () => {
    const { items } = await ask({ ...VADUZ, hours: 8, startAt: "2026-11-23T07:00:00+01:00" });
    expect(items.some(({ start, end }) => start.name !== end.name)).toBe(true);
    const later = await ask({ ...VADUZ, hours: 8, startAt: "2040-07-01T07:00:00+02:00" });
    expect(later).toMatchObject({ items: [], coverage: "expired" });
    expect(await ask({ lat: 48.85, lon: 2.35, hours: 8 })).toMatchObject({ items: [], problem: "noStopAtStart" });
  });
}
