import { dayPlans } from "@gratweg/core/stages/day-plan";
import { hasRealData, realData } from "@gratweg/test/support/real-data";
import { startTestServer } from "@gratweg/test/support/test-server";
import { writeTinyRegion } from "@gratweg/test/support/tiny-region";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { liftCases } from "../../lifts/__tests__/lift-cases";
import { expectPlannerAgrees, reachabilityCases } from "../../reachability/__tests__/reachability-cases";
import { visitCases } from "../../visits/__tests__/visit-cases";
import { expectDaysAddUp, split, stageCases } from "./stage-cases";
import { JULY, TOUR_REGION } from "./tour-region";

const server = await startTestServer();
afterAll(() => server.close());
server.clock.set(new Date(JULY));
await server.import(await writeTinyRegion(TOUR_REGION));

describe("stages", () => stageCases(server));
describe("lifts", () => liftCases(server));
describe("reachability", () => reachabilityCases(server));
describe("the summit log", () => visitCases(server));

describe.runIf(hasRealData)("in Andorra", () => {
  const ARINSAL = { lat: 42.572, lon: 1.4847 };
  const EL_SERRAT = { lat: 42.6183, lon: 1.5393 };
  const SOLDEU = { lat: 42.577, lon: 1.6675 };
  const ESCALDES = { lat: 42.5088, lon: 1.5418 };
  beforeAll(() => server.import(realData("regions", "andorra")), 240_000);

  test("a tour round the country splits into four days between huts, each as long as foretold", async () => {
    const { tour, nights, plan, timeline } = await split(
      server,
      [ARINSAL, EL_SERRAT, SOLDEU, { lat: 42.4953, lon: 1.6563 }, ESCALDES],
      { days: 4 },
    );
    const stops = [0, ...nights.map((hut) => tour.huts.indexOf(hut) + 1), tour.huts.length + 1];
    expect(plan.stages).toHaveLength(4);
    expectDaysAddUp(plan, timeline);
    dayPlans(plan, timeline).forEach(({ durationMin }, day) => {
      expect(durationMin).toBeCloseTo(tour.dayMin[stops[day]][stops[day + 1]], 0);
    });
  });

  test.each(["hike", "run", "mtb"])("each summit reachable by %s takes the planner as long", async (profile) => {
    expect(await expectPlannerAgrees(server, SOLDEU, { hours: 12, profile })).not.toEqual([]);
  });
});
