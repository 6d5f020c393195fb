import fc from "fast-check";
import { expect, it } from "vitest";
import { pullTaut } from "../build/taut-string";
import { network, way } from "./tiny-network";

const hill = (eastM) => 1000 + Math.max(0, 300 - Math.abs(eastM - 1000));

it("gives 4 hours for 8 km and 800 m at 4 km/h and 400 m/h, however the way is split", () => {
  const ways = [way("0,0 3000,0"), way("3000,0 3010,0"), way("3010,0 8000,0")];
  const { plan } = network(ways, { height: (eastM) => 1000 + eastM / 10 });
  expect(plan("0,0 8000,0", { flatSpeedKmh: 4, climbRateMh: 400 })).toMatchObject({
    distanceM: expect.closeTo(8000, 1),
    ascentM: 800,
    descentM: 0,
    durationMin: expect.closeTo(240, 2),
  });
});

it("follows the terrain between nodes that lie far apart", () => {
  expect(network([way("0,0 2000,0")], { height: hill }).plan("0,0 2000,0").ascentM).toBeGreaterThan(240);
});

it.each(["tunnel", "bridge"])("keeps a %s level between its ends, in however many pieces", (kind) => {
  const pieces = ["600,0 900,0", "900,0 905,0", "905,0 1100,0 1400,0"].map((points) => way(points, { [kind]: "yes" }));
  const height = (eastM) => hill(eastM) + eastM / 100;
  const nodes = { "1100,0": { barrier: "gate", bicycle: "no" } };
  const { plan } = network([way("0,0 600,0"), ...pieces, way("1400,0 2000,0")], { height, nodes });
  expect(plan("0,0 2000,0")).toMatchObject({ ascentM: 20, descentM: 0 });
});

it("does not count the terrain's ripples, within an edge or from one short edge to the next", () => {
  const height = (eastM) => 1000 + 2 * Math.sin((eastM * Math.PI) / 50);
  const points = Array.from({ length: 201 }, (_, index) => `${index * 25},0`);
  const short = points.slice(1).map((point, index) => way(`${points[index]} ${point}`));
  for (const ways of [[way(points.join(" "))], short]) {
    expect(network(ways, { height }).plan("0,0 5000,0").ascentM).toBeLessThan(2);
  }
});

it("invents no heights where the terrain ends", () => {
  const height = (eastM) => (eastM < 1500 ? 1000 : NaN);
  const { plan, refusal } = network([way("0,0 1000,0"), way("1000,0 3000,0")], { height });
  expect(plan("0,0 1000,0").geometry.every(({ ele }) => ele === 1000)).toBe(true);
  expect(refusal("0,0 2000,0")).toMatchObject({ cause: "noTerrain", waypointIdx: 1 });
  expect(refusal("0,0 2500,200").cause).toBe("noTerrain");
});

it("filters a line without moving its ends, leaving the slack or adding ascent", () => {
  const steps = fc.array(fc.tuple(fc.integer({ min: 1, max: 80 }), fc.integer({ min: 0, max: 30 })), { minLength: 2 });
  const ascent = (heights) => heights.slice(1).reduce((sum, height, at) => sum + Math.max(0, height - heights[at]), 0);
  const property = fc.property(steps, (points) => {
    let distanceM = 0;
    const raw = points.map(([, height]) => height);
    const taut = [...raw];
    pullTaut(
      points.map(([stepM]) => (distanceM += stepM)),
      taut,
      4,
    );
    expect([taut[0], taut.at(-1)]).toEqual([raw[0], raw.at(-1)]);
    expect(taut.every((height, index) => Math.abs(height - raw[index]) < 4.001)).toBe(true);
    expect(ascent(taut)).toBeLessThan(ascent(raw) + 0.001);
  });
  fc.assert(property, { seed: 1 });
});
