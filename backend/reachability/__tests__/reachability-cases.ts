import { signIn } from "@gratweg/test/support/sign-in";
import { expect, test } from "vitest";
import { inJuly, JULY, post, SPOT } from "../../stages/__tests__/tour-region";

export async function expectPlannerAgrees(server, from, query) {
  const { items } = (
    await server.http
      .get("/reachability")
      .query({ ...from, ...query })
      .expect(200)
  ).body;
  for (const { place, durationMin, maxGrade } of items) {
    const plan = await post(server, "/routes/route", { ...query, waypoints: [from, place, from] });
    expect(durationMin, place.name).toBeCloseTo(plan.durationMin);
    expect(durationMin).toBeLessThanOrEqual(query.hours * 60);
    expect(maxGrade).toBe(plan.maxGrade);
  }
  return items;
}

export function reachabilityCases(server) {
  const ask = (query, http = server.http) =>
    http.get("/reachability").query({ ...SPOT.start, profile: "hike", ...query });
  const namesWithin = async (query) =>
    (await expectPlannerAgrees(server, SPOT.start, query)).map(({ place }) => place.name);

  test("it lists summits that a way reaches within hours and limit, there and back", async () => {
    expect(await namesWithin({ hours: 6 })).toEqual([]);
    expect(await namesWithin({ hours: 12 })).toEqual(["Walkable"]);
    expect(await namesWithin({ hours: 12, gradeLimit: "T6" })).toEqual(["Walkable", "Needs T4"]);
  });

  test("each has its time of return, a dusk flag and what is known of snow", async () => {
    const [early] = (await ask({ hours: 8 })).body.items;
    expect(early).toMatchObject({ afterDusk: false, snow: "no snow data", place: { type: "summit" } });
    expect((new Date(early.returnAt) - new Date(JULY)) / 60_000).toBe(Math.round(early.durationMin));
    for (const clock of ["16:00", "20:00"]) {
      const startAt = inJuly(14, clock).toISOString();
      expect((await ask({ hours: 8, startAt })).body.items[0].afterDusk).toBe(true);
    }
  });

  test("a user's own pace counts", async () => {
    const { http } = await signIn(server);
    await http.patch("/me").send({ flatSpeedKmh: 6, climbRateMh: 700 }).expect(200);
    expect((await ask({ hours: 6 }, http)).body.items).toHaveLength(1);
  });

  test("hours out of range and a start far from any way are refused", async () => {
    for (const hours of [0.4, 12.5, "", "many"]) await ask({ hours }).expect(400);
    await ask({ hours: 4, lat: 10 }).expect(422);
  });
}
