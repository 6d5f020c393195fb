import { expect, test } from "vitest";
import { offsetPoint } from "../../geo/plane";
import { outingsOfGpx } from "../gpx-outings";

const PLAN = {
  creator: "https://www.komoot.de",
  metres: (step) => 4 + ((step * 37) % 90),
  ms: (metres) => metres * 913,
};

test.each([
  ["a plan from Komoot", {}, false],
  ["another maker's file", { creator: "Garmin Connect" }, true],
  ["a receiver's beat", { ms: (metres, step) => metres * 1000 + (step % 9) }, true],
  ["evenly spaced points", { metres: (step) => 12 + (step % 9) }, true],
  ["one rest", { ms: (metres, step) => (step === 90 ? 120_400 : PLAN.ms(metres)) }, true],
])("times of %s", (_, change, areKept) => {
  const { creator, metres, ms } = { ...PLAN, ...change };
  const points = [{ lat: 47, lon: 9.5, time: Date.UTC(2026, 6, 1) }];
  for (let step = 0; step < 100; step++) {
    points.push({ ...offsetPoint(points[step], metres(step), 0), time: points[step].time + ms(metres(step), step) });
  }
  const [{ parts }] = outingsOfGpx({ creator, lines: [{ kind: "track", type: null, segments: [points] }] });
  expect(parts[0][0].time).toBe(areKept ? points[0].time : null);
});
