import { routeAlong, simulateWalk } from "@gratweg/dev/simulator/walk";
import { describe, expect, it } from "vitest";
import { DEFAULT_PACE } from "../../pace/pace";
import { at, line, metresOf, network, NOW, way } from "../../routing/__tests__/tiny-network";
import { checkpointsOf } from "../common-way";
import { findEfforts } from "../efforts";
import { lineUp } from "../line-up";
import { matchParts } from "../match";
import { raceOf } from "../race";

const { graph } = network([
  way("-500,0 0,0 1000,0 2000,0 3000,0"),
  way("0,700 0,0"),
  way("1000,0 1000,500 2000,500 2000,0"),
]);

function walk(points, flatSpeedKmh, options = {}) {
  const geometry = line(points).map((point) => ({ ...at(point), ele: 1000 }));
  return simulateWalk(routeAlong(geometry, { ...DEFAULT_PACE, flatSpeedKmh }), {
    seed: 1,
    startAt: NOW,
    everyS: 2,
    ...options,
  });
}

function race(...tracks) {
  const { own, rival } = lineUp(
    ...tracks,
    checkpointsOf(...tracks.map((track) => findEfforts(matchParts([track], graph), "hike", graph))),
  );
  return raceOf(own, rival);
}

describe("a head-to-head", () => {
  it("starts both at the first common junction, and gives the gap where the one behind is", () => {
    const { own, rival, seconds, leadAfter } = race(walk("-500,0 3000,0", 6), walk("0,700 0,0 3000,0", 3.6));
    expect([own.seconds, rival.seconds, seconds]).toEqual([1800, 3000, 3000]);
    expect(leadAfter(0)).toBe(0);
    expect(metresOf(own.at(1500))[0]).toBeCloseTo(2500, 0);
    expect(metresOf(rival.at(1500))[0]).toBeCloseTo(1500, 0);
    expect(leadAfter(1500)).toBeCloseTo(600, 0);
    expect(leadAfter(3000)).toBeCloseTo(1200, 0);
  });

  it("loses the lead where the rest was taken, however the fixes wander meanwhile", () => {
    const own = walk("0,0 1000,0", 6, { errorM: 4, rests: [{ atM: 300, minutes: 10 }] });
    const { leadAfter } = race(own, walk("0,0 1000,0", 3.6, { errorM: 4, seed: 2 }));
    expect(Math.abs(leadAfter(150) - 60)).toBeLessThan(20);
    expect(Math.abs(leadAfter(900) + 400)).toBeLessThan(20);
  });

  it("goes on where the two take different ways and meet again", () => {
    const { leadAt, seconds } = race(walk("0,0 3000,0", 3.6), walk("0,0 1000,0 1000,500 2000,500 2000,0 3000,0", 3.6));
    expect(seconds).toBe(4000);
    expect([1000, 1500, 2000, 3000].map((atM) => Math.abs(Math.round(leadAt(atM) / 10) * 10))).toEqual([
      0, 500, 1000, 1000,
    ]);
  });
});
