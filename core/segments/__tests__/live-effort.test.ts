import { expect, test } from "vitest";
import { effortSoFar, runAt } from "../live-effort";

// 2 km at 20 %. The best effort took 500 s for the first half of the segment, and 700 s for the second.
const course = { timeline: { distancesM: [0, 2000] }, ascentsM: [0, 400] };
const climb = { segment: { gainM: 200, lossM: 0 }, fromM: 100, toM: 1100, best: { splits: [0, 500, 1200] } };
const at = (alongM, seconds) => ({ alongM, alongTime: seconds * 1000 });

test("the clock starts where the walker crosses the start, between two fixes, and runs to the end", () => {
  const run = runAt([climb], null, at(90, 0), at(130, 40));
  expect(run.startTime).toBe(10_000);
  expect(runAt([climb], run, at(130, 40), at(1099, 900))).toBe(run);
  expect(runAt([climb], run, at(1099, 900), at(1101, 902))).toBeNull();
});

test.each([
  [at(600, 450), 150, { leadSeconds: 50, climbRateMh: 800, climbEfficiency: 5.33, leftM: 500 }],
  [at(850, 900), null, { leadSeconds: -50, climbRateMh: 600, climbEfficiency: null }],
  [at(120, 20), 150, { seconds: 20, climbRateMh: null, climbEfficiency: null }],
])("it is compared with the best effort at the same place: %o", (now, avgHr, expected) => {
  expect(effortSoFar(course, { ...climb, startTime: 0 }, now, avgHr)).toMatchObject(expected);
});

test("a segment joined part-way is not timed", () => {
  const run = runAt([climb], null, null, at(400, 0));
  expect(effortSoFar(course, run, at(600, 200), 150)).toMatchObject({ seconds: null, leadSeconds: null, share: 0.5 });
});
