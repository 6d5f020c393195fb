import { seededRandom } from "@gratweg/dev/simulator/random";
import { routeAlong, simulateWalk } from "@gratweg/dev/simulator/walk";
import { describe, expect, it } from "vitest";
import { changeSettings, DEFAULT_SETTINGS } from "../../account/settings";
import { at, NOW } from "../../routing/__tests__/tiny-network";
import { matchParts } from "../../segments/match";
import { minutesPerKmAt } from "../gradient-curve";
import { lessonsFrom } from "../learning/lessons";
import { samplePace } from "../learning/pace-sample";
import { pastPredictions, typicalError } from "../learning/past-predictions";
import { DEFAULT_PACE } from "../pace";
import { buildTimeline } from "../timeline";

/** Legs of [metres, slope], on a path that winds a little. */
function path(legs) {
  const points = [{ ...at([0, 0]), ele: 800 }];
  let [eastM, northM] = [0, 0];
  for (const [lengthM, slope] of legs) {
    for (let step = 0; step < lengthM / 20; step++) {
      const heading = Math.sin(points.length / 4);
      [eastM, northM] = [eastM + 20 * Math.cos(heading), northM + 20 * Math.sin(heading)];
      points.push({ ...at([eastM, northM]), ele: points.at(-1).ele + 20 * slope });
    }
  }
  return points;
}

const MOUNTAIN = path([
  [600, 0],
  [800, 0.12],
  [1000, 0.3],
  [400, 0],
  [1000, -0.3],
]);

function outing({ geometry = MOUNTAIN, sport = "hike", pace = {}, ...options } = {}) {
  const route = routeAlong(geometry, { ...DEFAULT_PACE, ...pace }, sport === "run" ? "run" : "hike");
  return samplePace(matchParts([simulateWalk(route, { seed: 1, startAt: NOW, everyS: 10, ...options })]), sport);
}

const climbing = (climbRateMh, options) => outing({ pace: { climbRateMh }, ...options });
const taught = (samples, settings = {}) =>
  changeSettings(DEFAULT_SETTINGS, { ...settings, lessons: lessonsFrom(samples) });
const expectWithin = (value, expected, share) =>
  expect(Math.abs(value / expected - 1), `${value} for ${expected}`).toBeLessThan(share);

describe("the automatic climb rate", () => {
  it("is given back to a walker who keeps the predicted times, through rests and noisy fixes", () => {
    const random = seededRandom(6);
    for (let everyS = 1; everyS <= 30; everyS++) {
      const pace = { flatSpeedKmh: random(3, 6), climbRateMh: random(200, 1000) };
      const rests = [{ atM: random(700, 2300), minutes: random(3, 30) }];
      const samples = [0, 1, 2].map((day) => outing({ pace, rests, everyS, errorM: 6, seed: everyS * 3 + day }));
      expectWithin(taught(samples, { flatSpeedKmh: pace.flatSpeedKmh }).climbRateMh, pace.climbRateMh, 0.04);
    }
  });

  it("needs three activities with 200 m of gain", () => {
    const hill = climbing(500, { geometry: path([[1000, 0.19]]) });
    expect(taught([climbing(500), climbing(500), hill]).climbRateMh).toBe(350);
    expectWithin(taught([climbing(500), climbing(900), hill, climbing(300)]).climbRateMh, 500, 0.01);
  });

  it("is the median of the last twenty", () => {
    const samples = [...Array(11).fill(climbing(600)), ...Array(30).fill(climbing(300))];
    expectWithin(taught(samples).climbRateMh, 600, 0.01);
    expectWithin(taught(samples.slice(2)).climbRateMh, 300, 0.01);
  });

  it("stays within 150 and 1,500 m/h, and follows the flat speed", () => {
    expect(taught(Array(3).fill(climbing(90))).climbRateMh).toBe(150);
    const learned = taught(Array(3).fill(climbing(500)));
    expect(changeSettings(learned, { flatSpeedKmh: 3.5 }).climbRateMh).toBeGreaterThan(560);
    expect(changeSettings(learned, { flatSpeedKmh: 1 }).climbRateMh).toBe(1500);
  });

  it("leaves a typed rate alone, and comes back when asked", () => {
    const learned = taught(Array(3).fill(climbing(500)));
    const typed = changeSettings(learned, { climbRateMh: 420 });
    expect(changeSettings(typed, { lessons: learned.lessons })).toMatchObject({
      climbRateMh: 420,
      climbSource: "manual",
    });
    expect(changeSettings(typed, { climbSource: "auto" })).toEqual(learned);
  });

  it("reads a run by the default factor, and nothing from bikes, skis or a lift ride", () => {
    expectWithin(taught(Array(3).fill(climbing(450, { sport: "run" }))).climbRateMh, 450, 0.01);
    expect(["mtb", "ski", "skitour"].map((sport) => outing({ sport }))).toEqual([null, null, null]);
    const ride = path([[2000, 0.4]]).map((point, index) => ({ ...point, time: index * 5000, hr: null }));
    expect(samplePace(matchParts([ride]), "hike")).toMatchObject({ bands: [], gainM: 0 });
  });
});

it("learns the running factor from three runs", () => {
  const walks = Array(5).fill(climbing(400));
  const run = outing({ sport: "run", pace: { climbRateMh: 400, runFactor: 0.45 } });
  expect(taught([run, run, ...walks]).runFactor).toBe(0.6);
  expect(taught([run, run, run, ...walks]).runFactor).toBe(0.45);
});

it("learns a gradient curve, which moves the times along a route and never its total", () => {
  const nimbleDownhill = { slopes: [-0.3, 0, 0.12, 0.3], minutesPerKm: [18, 13, 30, 70] };
  const { hike, run } = taught(Array(6).fill(outing({ curve: nimbleDownhill }))).lessons.curves;
  expect(run).toBeUndefined();
  expectWithin(minutesPerKmAt(hike, 0.3) / minutesPerKmAt(hike, -0.3), 70 / 18, 0.05);

  const [formula, learned, truth] = [undefined, hike, nimbleDownhill].map(
    (curve) => buildTimeline(routeAlong(MOUNTAIN), { startAt: NOW, curve }).elapsedMin,
  );
  const summit = 120;
  expect(learned.at(-1)).toBeCloseTo(formula.at(-1), 6);
  expect(truth[summit] - formula[summit]).toBeGreaterThan(20);
  expect(Math.abs(truth[summit] - learned[summit])).toBeLessThan(2);
});

it("predicts each past outing from those before it alone", () => {
  const samples = Array.from({ length: 9 }, (_, day) => ({ ...climbing(700), activityId: `${day}`, startedAt: "" }));
  const predictions = pastPredictions(samples, DEFAULT_SETTINGS);
  expect(predictions.map(({ predictedMin, standardMin }) => predictedMin === standardMin).indexOf(true)).toBe(6);
  expect(typicalError(predictions, "predictedMin")).toBeLessThan(0.01);
  expect(typicalError(predictions, "standardMin")).toBeGreaterThan(0.2);
});
