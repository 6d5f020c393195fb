import { expect, test } from "vitest";
import { rivalryOf } from "../rivals";

const outing = (day, minutes, more) => ({
  startedAt: `${day}T08:00:00Z`,
  elapsedSeconds: 60 * minutes,
  distanceM: 6000,
  share: 1,
  ...more,
});
const OWN = outing("2026-08-01", 100);

function judge(rivals) {
  const { rank, count, picks } = rivalryOf(OWN, rivals);
  return [`${rank} of ${count}`, ...picks.map(({ reason, rival }) => `${reason} ${rival.startedAt.slice(0, 10)}`)];
}

test("the outings to race are the fastest, the one of a year before and the previous one", () => {
  const rivals = [
    outing("2026-09-01", 90),
    outing("2026-07-01", 105),
    outing("2025-09-20", 95),
    outing("2025-07-25", 110),
  ];
  expect(judge(rivals)).toEqual(["3 of 5", "fastest 2026-09-01", "yearBefore 2025-07-25", "previous 2026-07-01"]);
});

test("an outing is offered once, and a longer tour or another way does not count", () => {
  const others = [outing("2026-07-01", 300, { distanceM: 14_000 }), outing("2026-06-01", 50, { share: 0.5 })];
  expect(judge([...others, outing("2025-08-01", 120)])).toEqual(["1 of 2", "runnerUp 2025-08-01"]);
  expect(judge(others)).toEqual(["1 of 1"]);
});
