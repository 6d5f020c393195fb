import { offsetPoint, planeDistanceM } from "@gratweg/core/geo/plane";
import { describe, expect, it } from "vitest";
import { routeAlong, simulateWalk } from "../walk";

const origin = { lat: 47, lon: 9.5 };
const at = (eastM, ele) => ({ ...offsetPoint(origin, eastM, 0), ele });
// One level hour, then one hour and twenty minutes of climbing.
const route = routeAlong([at(0, 1000), at(4500, 1000), at(6000, 1350)]);
const startAt = new Date("2026-07-01T08:00:00Z");
const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
const minutesAt = (fix) => (fix.time - startAt.getTime()) / 60_000;

describe("the walk simulator", () => {
  it("keeps the timeline, and stands still during a rest", () => {
    const fixes = simulateWalk(route, { seed: 1, startAt, rests: [{ atM: 4500, minutes: 10 }] });
    expect(fixes[60 * 60].alongM).toBeCloseTo(4500, 0);
    expect(fixes[70 * 60].alongM).toBeCloseTo(4500, 0);
    expect(minutesAt(fixes.at(-1))).toBeCloseTo(150, 1);
    expect(planeDistanceM(fixes.at(-1), route.geometry[2])).toBeLessThan(0.01);
  });

  it("gives the same walk for the same seed only", () => {
    const walk = (seed) => simulateWalk(route, { seed, startAt, everyS: [1, 30], errorM: 6 });
    expect(walk(1)).toEqual(walk(1));
    expect(walk(1)).not.toEqual(walk(2));
  });

  it("errs by the given spread, and the error drifts over about 30 s", () => {
    const errors = simulateWalk(route, { seed: 3, startAt, errorM: 6 }).map((fix) => (fix.lat - origin.lat) * 111_170);
    const variance = mean(errors.map((error) => error ** 2));
    expect(Math.sqrt(variance)).toBeCloseTo(6, 0);
    const correlation = mean(errors.slice(30).map((error, index) => error * errors[index])) / variance;
    expect(Math.abs(correlation - 1 / Math.E)).toBeLessThan(0.1);
  });

  it("raises the heart rate uphill", () => {
    const fixes = simulateWalk(route, { seed: 4, startAt, everyS: 10 });
    const rate = (isWanted) => mean(fixes.filter(isWanted).map((fix) => fix.hr));
    expect(rate((fix) => fix.alongM > 4600)).toBeGreaterThan(rate((fix) => fix.alongM < 4500) + 5);
    expect(simulateWalk(route, { seed: 4, startAt, everyS: 30, heart: null })[5].hr).toBeNull();
  });
});
