import { randomUUID } from "node:crypto";
import { updateMe } from "@gratweg/core/contract/account";
import { listPlaces } from "@gratweg/core/contract/places";
import { planRoute } from "@gratweg/core/contract/planning";
import { getRoute, saveRoute } from "@gratweg/core/contract/saved-routes";
import { expect, test } from "vitest";
import { at } from "../support/tiny-region";

/** One path of 8 km that climbs 800 m to a hut. */
export const REGION = {
  nodes: {
    start: [0, 0],
    hut: [8000, 0, { tourism: "alpine_hut", name: "Grathütte" }],
    peak: [4000, 500, { natural: "peak", name: "Horn", ele: "1500" }],
  },
  ways: [{ nodes: ["start", "hut"], tags: { highway: "path", sac_scale: "mountain_hiking" } }],
  height: (eastM) => 1000 + eastM / 10,
};
const HIKE = { profile: "hike", waypoints: [at(0, 0), at(8000, 0)] };

export function regionCases({ visitor, signIn, refusalOf }) {
  test("a route is planned at the user's pace and within their limit, unless the call says otherwise", async () => {
    const hiker = await signIn();
    await hiker(updateMe, { flatSpeedKmh: 4, climbRateMh: 400 });
    expect((await hiker(planRoute, HIKE)).durationMin).toBeCloseTo(240, 0);
    expect((await visitor(planRoute, HIKE)).durationMin).toBeCloseTo(244, 0);
    await hiker(updateMe, { gradeLimit: "T1" });
    expect(await refusalOf(hiker(planRoute, HIKE))).toBe("422 no_route");
    expect(await hiker(planRoute, { ...HIKE, gradeLimit: "T2" })).toMatchObject({ maxGrade: "T2" });
  });

  test("a plan is saved whole", async () => {
    const hiker = await signIn();
    const plan = await hiker(planRoute, { ...HIKE, startAt: "2027-07-31T08:00:00+02:00" });
    const { id } = await hiker(saveRoute, { ...plan, id: randomUUID(), name: "To the hut" });
    expect(await hiker(getRoute, { id })).toMatchObject({ ...plan, visibility: "private", state: "saved" });
  });

  test.each([
    [{ q: "grathuette" }, ["Grathütte"]],
    [{ type: "summit" }, ["Horn"]],
    [{ ...at(7000, 0), radiusM: 2000 }, ["Grathütte"]],
    [{ ...at(0, 0), radiusM: 9000 }, ["Horn", "Grathütte"]],
  ])("places are found by %j", async (input, names) => {
    expect((await visitor(listPlaces, input)).items.map(({ name }) => name)).toEqual(names);
  });
}
