import { randomUUID } from "node:crypto";
import { retime } from "@gratweg/core/pace/route-time";
import { buildTimeline, daytimeMinutes, distanceAtTime, timeAtDistance } from "@gratweg/core/pace/timeline";
import { replan } from "@gratweg/core/routing/plan/replan";
import { dayPlans } from "@gratweg/core/stages/day-plan";
import { withNights, withoutNights } from "@gratweg/core/stages/nights";
import { hutChoices, nearestHuts } from "@gratweg/core/stages/other-huts";
import { chooseNights } from "@gratweg/core/stages/split";
import { signIn } from "@gratweg/test/support/sign-in";
import { expect, test } from "vitest";
import { inJuly, JULY, post, SPOT } from "./tour-region";

const TRAIL = [SPOT.start, SPOT.end];
const namesOf = (huts) => huts?.map(({ place }) => place.name).join();

export async function split(server, drawn, wish, startAt = JULY) {
  const tour = await post(server, "/routes/huts", { waypoints: drawn, startAt });
  const nights = chooseNights(tour, wish, new Date(startAt));
  const waypoints = withNights(drawn, nights ?? []);
  const plan = await post(server, "/routes/route", { waypoints, startAt });
  return { tour, nights, waypoints, plan, timeline: buildTimeline(plan, { startAt: new Date(startAt) }) };
}

export function expectDaysAddUp(plan, timeline) {
  const sum = (parts, field) => parts.reduce((total, part) => total + part[field], 0);
  for (const field of ["distanceM", "ascentM", "descentM"]) expect(sum(plan.stages, field)).toBeCloseTo(plan[field]);
  expect(sum(dayPlans(plan, timeline), "durationMin")).toBeCloseTo(plan.durationMin);
}

export function stageCases(server) {
  test("days are even, and the tour makes a detour to a staffed hut rather than stop at a bivouac", async () => {
    const { plan, timeline, waypoints } = await split(server, TRAIL, { days: 4 });
    expect(plan.stages.map(({ hutName }) => hutName)).toEqual(["First", "Beside", "Third", null]);
    expect(plan.distanceM).toBeCloseTo(37_200, -2);
    expectDaysAddUp(plan, timeline);
    expect(withoutNights(waypoints)).toEqual(TRAIL);
  });

  test("by hours, it takes the fewest days of which none is longer", async () => {
    expect(namesOf((await split(server, TRAIL, { hoursPerDay: 4.5 })).nights)).toBe("Beside");
    expect(namesOf((await split(server, TRAIL, { hoursPerDay: 2.1 })).nights)).toBe("First,Bivouac,Third");
  });

  test("a hut out of season is passed over, and where none fits the nearest are named", async () => {
    const inMonth = (month) => split(server, TRAIL, { days: 4 }, `2027-${month}-14T08:00:00+02:00`);
    expect(namesOf((await inMonth(10)).nights)).toBe("Spare,Beside,Third");
    const { tour, nights } = await inMonth(11);
    expect(nights).toBeNull();
    expect(namesOf(nearestHuts(tour, 4).map(({ hut }) => hut))).toMatch(/^First,Spare/);
  });

  test("a day's hut is changed among those within the limits, and only its legs are routed again", async () => {
    const { tour, plan, waypoints } = await split(server, TRAIL, { days: 4 });
    expect(namesOf(hutChoices(tour, plan.waypoints, 2).map(({ hut }) => hut))).toBe("Third");
    const choice = hutChoices(tour, plan.waypoints, 0).find(({ isCurrent }) => !isCurrent);
    const request = { waypoints: withNights(waypoints, choice.nights) };
    const ask = (legs) => post(server, "/routes/route", legs);
    const changed = await replan({ request: { waypoints }, plan }, request, ask);
    expect(changed).toEqual(await ask(request));
    expect(changed.stages.map(({ hutName }) => hutName)).toEqual(["Spare", "Beside", "Third", null]);
  });

  test("the user's own waypoint at a hut takes the night and outlives it, on the way out and back", async () => {
    const drawn = [SPOT.start, SPOT.third, SPOT.end, SPOT.start];
    const { tour, waypoints, nights } = await split(server, drawn, { days: 3 });
    expect(namesOf(nights)).toBe("Third,Third");
    expect(waypoints).toHaveLength(5);
    expect(withoutNights(waypoints)).toEqual(drawn);
    expect(hutChoices(tour, waypoints, 1).find(({ isCurrent }) => isCurrent).nights).toEqual(nights);
  });

  test("the timeline rests at each hut until 08:00, forwards and backwards, and at another pace", async () => {
    const { plan, timeline } = await split(server, TRAIL, { days: 4 });
    expect(timeline.days.map(({ startAt }) => startAt)).toEqual([14, 15, 16, 17].map((day) => inJuly(day, "08:00")));
    const hutM = timeline.distancesM[plan.stages[0].toIdx];
    expect(timeAtDistance(timeline, hutM)).toEqual(timeline.days[0].endAt);
    expect(+timeAtDistance(timeline, hutM + 75)).toBeCloseTo(+inJuly(15, "08:01"), -4);
    expect(distanceAtTime(timeline, inJuly(15, "03:00"))).toBeCloseTo(hutM, -1);
    expect(daytimeMinutes(timeline, { fromM: hutM - 750, toM: hutM + 1500 })).toBeCloseTo(30, 0);

    const slow = retime(plan, { ...plan.pace, flatSpeedKmh: 3 });
    const backwards = buildTimeline(slow, { arriveAt: inJuly(17, "17:00"), breaksMin: 30 });
    expect([backwards.startAt, backwards.endAt]).toEqual([inJuly(14, "08:00"), inJuly(17, "17:00")]);
    expect(+backwards.days[3].startAt).toBeCloseTo(+inJuly(17, "13:30"), -4);

    const clockChange = buildTimeline(plan, { startAt: new Date("2027-10-30T05:00:00+02:00") });
    expect(clockChange.days[1].startAt).toEqual(new Date("2027-10-31T08:00:00+01:00"));
  });

  test("stages are saved with the route, and always agree with its waypoints", async () => {
    const { plan } = await split(server, TRAIL, { days: 4 });
    const { http } = await signIn(server);
    const id = randomUUID();
    await http
      .put("/routes")
      .send({ ...plan, id, name: "Four days", visibility: "public", stages: [] })
      .expect(200);
    const { body: saved } = await http.get(`/routes/${id}`);
    const stages = plan.stages.map((stage, day) => ({ ...stage, id: `${id}:${day}`, routeId: id }));
    expect(saved).toMatchObject({ stages, waypoints: plan.waypoints });
    expect((await server.http.get(`/shared-routes/${saved.shareToken}`).expect(200)).text).not.toContain(id);
  });

  test("a stage that ends away from its hut, or at no hut, is neither planned nor saved", async () => {
    const { plan } = await split(server, TRAIL, { days: 4 });
    const { http } = await signIn(server);
    for (const night of [plan.waypoints[3].night, { placeId: "n0", name: "Meadow" }]) {
      const waypoints = plan.waypoints.with(1, { ...plan.waypoints[1], night });
      const planned = await http.post("/routes/route").send({ profile: "hike", waypoints });
      const saved = await http.put("/routes").send({ ...plan, waypoints, id: randomUUID(), name: "Four days" });
      const refusal = { status: 422, body: { code: "stage_needs_hut", message: expect.stringContaining(night.name) } };
      expect([planned, saved]).toMatchObject([refusal, refusal]);
    }
  });
}
