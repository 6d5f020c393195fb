import { MADE_BOARD } from "@gratweg/test/support/made-board";
import { expect, test } from "vitest";
import { glanceAt, glanceChanges } from "../glance";

const on = (time) => new Date(`2027-${time}:00+02:00`);
const clock = (departure) => departure?.time.slice(11, 16);
const told = ({ rows }) =>
  rows.map(({ next, last, isNextDay }) => `${next.headsign} ${clock(next)} ${isNextDay ? "first" : clock(last)}`);

test.each([
  ["07-31T08:00", "running", ["Stadt 08:12 19:50", "Pass 16:30 16:30"]],
  ["07-31T08:13", "running", ["Stadt 09:12 19:50", "Pass 16:30 16:30"]],
  ["07-31T19:50", "running", ["Stadt 19:50 19:50", "Pass 07:30 first"]],
  ["07-31T23:30", "over", ["Stadt 05:50 first", "Pass 07:30 first"]],
  ["08-01T04:00", "running", ["Stadt 05:50 19:50", "Pass 07:30 16:30"]],
  ["08-02T04:00", "usedUp", []],
])("a board from the morning of 31 July, read at %s", (time, state, rows) => {
  const glance = glanceAt(MADE_BOARD, on(time));
  expect([glance.state, told(glance)]).toEqual([state, rows]);
});

test("an expired timetable is not the end of the day's service", () => {
  const timetables = [{ ...MADE_BOARD.timetables[0], validUntil: "2027-07-30", kind: "rebuilt" }];
  const glance = glanceAt({ ...MADE_BOARD, departures: [], timetables }, on("07-31T09:00"));
  expect(glance).toMatchObject({ state: "unknown", coverage: "expired", kind: "rebuilt" });
});

test("nothing but the minutes changes between two of its changes", () => {
  const moments = [on("07-31T08:00"), ...glanceChanges(MADE_BOARD, on("07-31T08:00"))];
  moments.slice(1).forEach((end, index) => {
    expect(told(glanceAt(MADE_BOARD, new Date(end - 1)))).toEqual(told(glanceAt(MADE_BOARD, moments[index])));
  });
  expect(glanceAt(MADE_BOARD, moments.at(-1)).state).toBe("usedUp");
});
