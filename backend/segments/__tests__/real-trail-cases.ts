import { cleanTrack } from "@gratweg/core/activities/clean-track";
import { climbRateOf } from "@gratweg/core/pace/learning/learned-pace";
import { lessonsFrom } from "@gratweg/core/pace/learning/lessons";
import { samplePace } from "@gratweg/core/pace/learning/pace-sample";
import { retime } from "@gratweg/core/pace/route-time";
import { judgeWalk } from "@gratweg/core/segments/__tests__/judge-walk";
import { matchParts } from "@gratweg/core/segments/match";
import { planIfPossible } from "@gratweg/dev/sample-outings/favourite-tours";
import { simulateWalk } from "@gratweg/dev/simulator/walk";
import { median } from "d3-array";
import { expect, it } from "vitest";

const WALKS = 30;
const startAt = new Date("2027-07-14T08:00:00+02:00");

export function realTrailCases(region) {
  function hikes() {
    const { graph, pairs } = region();
    const all = pairs.map((pair) => ({ graph, pair, plan: planIfPossible(graph, "hike", pair, startAt) }));
    return all.filter(({ plan }) => plan?.ascentM > 250).slice(0, WALKS);
  }

  it("get an effort on 98 % of their long segments, and on none that strays", () => {
    const walks = hikes().map(({ graph, pair }, seed) => judgeWalk(graph, pair, { seed, everyS: seed + 1 }));
    const all = (kind) => walks.flatMap((judged) => judged[kind]);
    expect(all("walked").length).toBeGreaterThan(300);
    expect(all("missed").length / all("walked").length).toBeLessThanOrEqual(0.02);
    expect([...all("astray"), ...all("doubled")]).toEqual([]);
  });

  it("give back the climb rate that they were timed with", () => {
    const errors = hikes().map(({ graph, plan }, seed) => {
      const pace = { ...plan.pace, climbRateMh: 250 + ((seed * 130) % 600) };
      const fixes = simulateWalk(retime(plan, pace), { seed, startAt, everyS: seed + 1, errorM: 6, heightErrorM: 1 });
      const [climb] = lessonsFrom([samplePace(matchParts([cleanTrack([fixes])], graph), "hike")]).climbs;
      return climbRateOf(climb, pace.flatSpeedKmh) / pace.climbRateMh - 1;
    });
    expect(Math.abs(median(errors))).toBeLessThan(0.03);
    expect(Math.max(...errors.map(Math.abs))).toBeLessThan(0.1);
  });
}
