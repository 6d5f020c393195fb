import { randomUUID } from "node:crypto";
import { toTrackPoints } from "@gratweg/core/activities/track";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import { seedOutings } from "@gratweg/dev/sample-outings/seed-outings";
import { seededRandom } from "@gratweg/dev/simulator/random";
import { simulateWalk } from "@gratweg/dev/simulator/walk";
import { startTestServer } from "@gratweg/test/support/test-server";
import { at, writeTinyRegion } from "@gratweg/test/support/tiny-region";
import { afterAll, describe, expect, test } from "vitest";
import { newHiker } from "../../activities/__tests__/new-hiker";

const path = (...nodes) => ({ nodes, tags: { highway: "path", sac_scale: "hiking" } });
const MOUNTAIN = {
  arcSeconds: 3,
  height: (eastM) => 1000 + eastM * 0.15,
  nodes: {
    village: [0, 0, { place: "village", name: "Talau" }],
    lower: [400, 0],
    middle: [1000, 0],
    upper: [1700, 0],
    top: [2200, 0, { natural: "peak", name: "Probekopf" }],
  },
  ways: [path("village", "lower", "middle", "upper", "top"), path("lower", [400, 500]), path("upper", [1700, 500])],
};
const CLIMB = "2_4";

const server = await startTestServer();
afterAll(() => server.close());
await server.import(await writeTinyRegion(MOUNTAIN));

const planAs = async ({ http }, wishes = {}) =>
  (
    await http
      .post("/routes/route")
      .send({ profile: "hike", waypoints: [at(0, 0), at(2200, 0)], ...wishes })
      .expect(200)
  ).body;
const ascent = await planAs(server);

/** `time` is a share of the plan's. */
function outing(day, time = 1, { plan = ascent, sport = plan.profile, ...options } = {}) {
  const startAt = new Date(Date.UTC(2024, 0, day, 7));
  const walk = simulateWalk(
    { ...plan, durationMin: plan.durationMin * time },
    { seed: day, startAt, everyS: 30, ...options },
  );
  return { id: randomUUID(), sport, track: toTrackPoints(walk) };
}

async function hikerWith(...outings) {
  const hiker = await newHiker(server);
  for (const each of outings) await hiker.record(each);
  const get = async (address, query) =>
    (
      await hiker.http
        .get(address)
        .query(query ?? {})
        .expect(200)
    ).body;
  const climbOf = async ({ id }) => (await hiker.open(id)).efforts.find(({ segmentId }) => segmentId === CLIMB);
  return { ...hiker, get, climbOf, remove: ({ id }) => hiker.http.delete(`/activities/${id}`).expect(204) };
}

describe("efforts", () => {
  test("come with an activity, and compare within one sport", async () => {
    const [first, faster, slower, run] = [outing(1), outing(2, 0.8), outing(3, 0.9), outing(4, 0.5, { sport: "run" })];
    const hiker = await hikerWith(slower, run, first, faster);
    const { efforts } = await hiker.open(first.id);
    expect(efforts.map(({ segment }) => [segment.id, segment.fromName, segment.toName])).toEqual([
      ["1_2", "Talau", null],
      [CLIMB, null, null],
      ["4_5", null, "Probekopf"],
    ]);
    expect(efforts.map(({ segment }) => segment.nearName)).toEqual([null, "Talau", null]);
    const { seconds, avgHr, climbEfficiency, segment } = efforts[1];
    expect(seconds / 3600).toBeCloseTo(1.3 / 4.5 + 195 / 350, 2);
    expect(climbEfficiency).toBeCloseTo(segment.gainM / (seconds / 3600) / avgHr, 2);

    const best = await hiker.climbOf(faster);
    expect(best).toMatchObject({ isBest: true, effortCount: 3, recordBySeconds: seconds - best.seconds });
    expect(await hiker.climbOf(slower)).toMatchObject({
      isBest: false,
      bestSeconds: best.seconds,
      recordBySeconds: null,
    });
    expect(await hiker.climbOf(run)).toMatchObject({ isBest: true, effortCount: 1 });

    await hiker.http.patch(`/activities/${run.id}`).send({ sport: "hike" }).expect(200);
    const detail = await hiker.get(`/segments/${CLIMB}`, { sport: "hike" });
    expect(detail).toMatchObject({ sports: ["hike"], best: { activityId: run.id, effortCount: 4 } });
    expect(detail.geometry.at(-1)).toMatchObject(segment.toJunction);
    await hiker.http.get(`/segments/${CLIMB}?sport=run`).expect(404);
    await hiker.http.get("/segments/climb?sport=hike").expect(400);
  });

  test("keep their pages and records right through any order of adding and deleting", async () => {
    const random = seededRandom(4);
    const hiker = await hikerWith();
    const kept = [];
    for (let step = 0; step < 24; step++) {
      if (step % 4 === 3) await hiker.remove(kept.sort((a, b) => a.time - b.time).splice(step % 8 === 3 ? 0 : 1, 1)[0]);
      else {
        const [day, time] = [Math.floor(random(0, 20)) * 24 + step, random(0.6, 1.2)];
        kept.push({ ...(await hiker.record(outing(day, time, { everyS: 120 }))), day, time });
      }
      if (step % 4 < 2) continue;

      const listed = [];
      for (let page; !page || page.nextCursor; listed.push(...page.items)) {
        page = await hiker.get(`/segments/${CLIMB}/efforts`, { sport: "hike", limit: 3, cursor: page?.nextCursor });
      }
      const expected = kept
        .toSorted((a, b) => b.day - a.day)
        .map(({ id, time }, index, all) => ({
          activityId: id,
          effortCount: all.length,
          isBest: all.every((other) => other.time >= time),
          isRecord: index < all.length - 1 && all.slice(index + 1).every((earlier) => earlier.time > time),
        }));
      expect(listed.map((effort) => ({ ...effort, isRecord: effort.recordBySeconds > 0 }))).toMatchObject(expected);
    }
    await Promise.all(kept.map(hiker.remove));
    const left = server.db.selectFrom("segmentFiles").selectAll().where("ownerId", "=", hiker.account.id);
    expect(await left.execute()).toEqual([]);
  });

  test("of a second recording count only once it is separated", async () => {
    const [watch, phone] = [outing(1), outing(1, 1, { errorM: 4, everyS: 20 })];
    const hiker = await hikerWith(watch, phone, outing(2));
    expect((await hiker.climbOf(watch)).effortCount).toBe(2);
    expect((await hiker.get("/me")).lessons.climbs).toHaveLength(2);
    await hiker.http.post(`/activities/${phone.id}/separate`).expect(200);
    expect((await hiker.climbOf(watch)).effortCount).toBe(3);
    expect((await hiker.get("/me")).lessons.climbs).toHaveLength(3);
  });

  test("of a public activity lie wholly in its public part, and tell nothing of heart or history", async () => {
    const shared = outing(2);
    const hiker = await hikerWith(outing(1, 0.8), shared);
    await hiker.http.patch(`/activities/${shared.id}`).send({ visibility: "public" }).expect(200);
    const { efforts } = (await server.http.get(`/activities/${shared.id}`).expect(200)).body;
    expect(efforts).toMatchObject([{ segmentId: CLIMB, avgHr: null, climbEfficiency: null }]);
    expect(JSON.stringify(efforts)).not.toMatch(/best|record|count|splits|owner/i);

    const own = outing(3);
    const stranger = await hikerWith(own);
    await stranger.http.get(`/activities/${own.id}/replay?rivalId=${shared.id}`).expect(404);
  });
});

test("a route's segments come with the user's best and its splits", async () => {
  const best = outing(2, 0.8, { plan: await planAs(server, { waypoints: [at(0, 0), at(1800, 0)] }) });
  const hiker = await hikerWith(best);
  const along = (line) => hiker.http.post("/segments/along").send({ sport: "hike", line });
  const { items } = (await along(ascent.geometry).expect(200)).body;
  expect(items.map(({ fromM, toM, best }) => [Math.round(fromM), Math.round(toM), best?.activityId])).toEqual([
    [0, 400, best.id],
    [400, 1700, best.id],
    [1700, 2200, undefined],
  ]);
  expect(items[1].best.splits[5] / items[1].best.seconds).toBeCloseTo(0.5, 2);
  expect((await along([at(0, 0), at(0, 0)]).expect(200)).body.items).toEqual([]);
  await along([at(0, 0), { lat: -40, lon: 170 }]).expect(422);
});

test("a head-to-head offers the outings on the same way, and replays all of it or one segment", async () => {
  const sideTrip = await planAs(server, { waypoints: [at(400, 500), at(1700, 500)] });
  const descent = await planAs(server, { waypoints: [at(2200, 0), at(0, 0)] });
  const [own, same, partly, down] = [
    outing(9, 0.9),
    outing(1),
    outing(2, 1, { plan: sideTrip }),
    outing(3, 1, { plan: descent }),
  ];
  const hiker = await hikerWith(own, same, partly, down, outing(4, 0.5, { sport: "run" }));
  const { items } = await hiker.get(`/activities/${own.id}/rivals`);
  expect(items.map(({ activityId, share }) => [activityId, share.toFixed(2)])).toEqual([
    [partly.id, "0.59"],
    [same.id, "1.00"],
  ]);

  const whole = await hiker.get(`/activities/${own.id}/replay`, { rivalId: same.id });
  expect(whole.own.points.at(-1).seconds / whole.rival.points.at(-1).seconds).toBeCloseTo(0.9, 2);
  expect(planeDistanceM(whole.rival.points.at(-1), at(2200, 0))).toBeLessThan(1);

  const [mine, theirs] = [await hiker.climbOf(own), await hiker.climbOf(same)];
  const climb = await hiker.get(`/activities/${own.id}/replay`, {
    rivalId: same.id,
    effortId: mine.id,
    rivalEffortId: theirs.id,
  });
  expect([climb.own, climb.rival].map(({ points }) => points.at(-1).seconds)).toEqual([mine.seconds, theirs.seconds]);
  await hiker.http.get(`/activities/${own.id}/replay?rivalId=${down.id}`).expect(422);
});

test("the planner times routes at the learned pace, and forgets what is deleted", async () => {
  const brisk = await planAs(server, { climbRateMh: 600 });
  const walks = [1, 2, 3].map((day) => outing(day, 1, { plan: brisk, errorM: 6, everyS: [1, 30] }));
  const hiker = await hikerWith(...walks, outing(4, 0.4, { sport: "mtb" }));
  const me = await hiker.get("/me");
  expect(me.climbSource).toBe("auto");
  expect(me.climbRateMh / 600).toBeCloseTo(1, 1);
  expect((await planAs(hiker)).durationMin / brisk.durationMin).toBeCloseTo(1, 1);
  expect((await hiker.get("/me/predictions")).items.map(({ activityId }) => activityId)).toEqual(
    walks.map(({ id }) => id).reverse(),
  );

  await hiker.remove(walks[1]);
  expect(await hiker.get("/me")).toMatchObject({ climbRateMh: 350, climbSource: "auto" });

  await hiker.http.patch("/me").send({ climbSource: "manual" }).expect(200);
  for (const day of [5, 6, 7]) await hiker.record(outing(day, 0.5, { sport: "run" }));
  expect((await planAs(hiker, { profile: "run" })).pace).toMatchObject({ climbRateMh: 350, runFactor: 0.5 });
});

test("the demo account gets three years of labelled outings with heart rate, once", async () => {
  const demo = await hikerWith();
  await seedOutings(server, demo.account);
  const feed = await demo.feed({ limit: 200 });
  expect(feed.length).toBeGreaterThan(80);
  expect(feed.filter(({ isSample, avgHr }) => !isSample || !(avgHr > 80))).toEqual([]);
  expect((server.clock.now() - Date.parse(feed.at(-1).startedAt)) / 864e5 / 365).toBeCloseTo(3, 1);
  await demo.remove(feed[0]);
  await seedOutings(server, demo.account);
  expect(await demo.feed({ limit: 200 })).toHaveLength(feed.length - 1);
});

test("after a map update, segments keep their ids, and one that a new path splits hands its history on", async () => {
  const [first, second] = [outing(1), outing(2, 0.9)];
  const hiker = await hikerWith(first, second);
  const before = (await hiker.open(first.id)).efforts;
  await server.import(await writeTinyRegion({ ...MOUNTAIN, ways: [path("middle", [1000, -500]), ...MOUNTAIN.ways] }));

  const counts = async () =>
    (await hiker.open(first.id)).efforts.map(({ segmentId, effortCount }) => [segmentId, effortCount]);
  await expect.poll(counts, { timeout: 20_000 }).toEqual(["1_2", "2_3", "3_4", "4_5"].map((id) => [id, 2]));
  expect((await hiker.open(first.id)).efforts[0]).toEqual(before[0]);
});
