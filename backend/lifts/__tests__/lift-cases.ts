import { randomUUID } from "node:crypto";
import { withoutRide, withRide } from "@gratweg/core/lifts/add-ride";
import { checkRide, lastRideOn } from "@gratweg/core/lifts/ride-check";
import { distanceWithoutRides, ridesIn } from "@gratweg/core/lifts/rides";
import { retime } from "@gratweg/core/pace/route-time";
import { buildTimeline, timeAtDistance } from "@gratweg/core/pace/timeline";
import { replan } from "@gratweg/core/routing/plan/replan";
import { signIn } from "@gratweg/test/support/sign-in";
import { writeTinyFeed } from "@gratweg/test/support/tiny-feed";
import { beforeAll, expect, test } from "vitest";
import { inJuly, JULY, post, SPOT } from "../../stages/__tests__/tour-region";

const CLIMB = [SPOT.start, SPOT.summit];

export function liftCases(server) {
  const route = (request) => post(server, "/routes/route", request);
  const near = async (profile) => (await post(server, "/lifts/near", { profile, course: CLIMB })).items;
  const detailOf = async ({ id }) => (await server.http.get(`/lifts/${id}`).query({ at: JULY }).expect(200)).body;
  let cabin, chair, waypoints, plan;

  beforeAll(async () => {
    const lifts = await near("hike");
    [cabin, chair] = ["Cabin", "Chair"].map((name) => lifts.find((lift) => lift.name === name));
    waypoints = withRide(CLIMB, await route({ waypoints: CLIMB }), cabin, "bottom");
    plan = await route({ waypoints });
  });

  test("lifts are offered, but none is taken unasked", async () => {
    expect(await near("hike")).toHaveLength(2);
    expect(await near("mtb")).toEqual([cabin]);
    expect(await route({ waypoints: CLIMB })).toMatchObject({ liftLegIds: [], maxGrade: "T3" });
    expect(withoutRide(waypoints, 0)).toEqual(CLIMB);
  });

  test("the figures are those of the walks before and after the ride, at any pace", async () => {
    const walks = [await route({ waypoints: waypoints.slice(0, 2) }), await route({ waypoints: waypoints.slice(2) })];
    for (const field of ["distanceM", "ascentM", "descentM", "durationMin"]) {
      expect(plan[field]).toBeCloseTo(walks[0][field] + walks[1][field]);
    }
    expect(plan).toMatchObject({ liftLegIds: [cabin.id], maxGrade: "T2", ungradedM: 0 });
    for (const profile of ["run", "mtb"]) {
      const [whole, before, after] = [plan, ...walks].map(
        (part) => retime({ ...part, profile }, plan.pace).durationMin,
      );
      expect(whole).toBeCloseTo(before + after);
    }
  });

  test("the clock counts the ride, and no break is taken in the cabin", () => {
    const timeline = buildTimeline(plan, { startAt: new Date(JULY), breaksMin: 60 });
    const [{ fromM, toM }] = timeline.rides;
    expect((timeline.endAt - timeline.startAt) / 60_000).toBeCloseTo(plan.durationMin + 60 + 8);
    expect((timeAtDistance(timeline, toM) - timeAtDistance(timeline, fromM)) / 60_000).toBeCloseTo(8);
    expect(distanceWithoutRides(timeline.distancesM.at(-1), timeline.rides)).toBeCloseTo(plan.distanceM, 0);
  });

  test.each([
    ["08:00", "red"],
    ["08:10", "green"],
    ["15:50", "amber"],
    ["16:10", "red"],
  ])("starting at %s, 27 minutes from the lift, the ride is %s", async (clock, verdict) => {
    const timeline = buildTimeline(plan, { startAt: inJuly(14, clock) });
    const check = checkRide(ridesIn(plan.stretches)[0], await detailOf(cabin), timeline);
    expect(check).toMatchObject({ reach: { verdict }, lastRideAt: inJuly(14, "16:30") });
    const latest = buildTimeline(plan, { arriveAt: check.lastRideAt, atM: check.atM });
    expect(+latest.startAt).toBeCloseTo(+inJuly(14, "16:03"), -5.5);
  });

  test("a second ride follows the first, unknown hours give no verdict, and a chair carries nobody down", async () => {
    const request = { waypoints: withRide(waypoints, plan, chair, "bottom") };
    const both = await replan({ request: { waypoints }, plan }, request, route);
    expect(both).toEqual(await route(request));
    expect(both.liftLegIds).toEqual([cabin.id, chair.id]);
    const timeline = buildTimeline(both, { startAt: inJuly(14, "10:00") });
    const check = checkRide(ridesIn(both.stretches)[1], await detailOf(chair), timeline);
    expect(check).toMatchObject({ reach: { verdict: "unknown" }, lastRideAt: null });

    const causeOf = async (points, profile = "hike") =>
      (await server.http.post("/routes/route").send({ profile, waypoints: points }).expect(422)).body.cause;
    expect(await causeOf(request.waypoints.toReversed())).toBe("liftOneway");
    expect(await causeOf(request.waypoints, "mtb")).toBe("liftBikeBan");
    expect(await causeOf([waypoints[1], { ...waypoints[2], ...SPOT.end }])).toBe("noLift");
  });

  test("water under the cable is not on the way", async () => {
    const along = (rides) => post(server, "/places/along", { geometry: plan.geometry, rides });
    expect((await along([])).water).toHaveLength(1);
    expect((await along(ridesIn(plan.stretches))).water).toEqual([]);
  });

  test("a saved route keeps its ride, and its GPX has a gap there", async () => {
    const { http } = await signIn(server);
    const id = randomUUID();
    await http
      .put("/routes")
      .send({ ...plan, id, name: "By cabin" })
      .expect(200);
    expect((await http.get(`/routes/${id}`)).body).toMatchObject(plan);
    const gpx = String((await http.get(`/routes/${id}/gpx`).responseType("blob")).body);
    expect(gpx.match(/<trkseg>/g)).toHaveLength(2);
  });

  test("a timetable beats mapped hours, for the direction that it knows", async () => {
    const trips = ["09", "15"].map((hour) => ({ calls: `A ${hour}:45, B ${hour}:53`, type: 6 }));
    await server.import(await writeTinyFeed({ trips, stops: { A: [0, 2000], B: [0, 4000] } }));
    const { hours } = await detailOf(cabin);
    expect(hours).toMatchObject({ bottom: { source: "timetable" }, top: { source: "map" } });
    expect(lastRideOn(hours.bottom, new Date(JULY))).toEqual(inJuly(14, "15:45"));
  });
}
