import { describe, expect, test } from "vitest";
import { statusAt } from "../../places/opening-status";
import { at } from "../../routing/__tests__/tiny-network";
import { readLift } from "../read-lift";
import { lastRideOn } from "../ride-check";
import { hoursFromTimetable } from "../timetable-hours";

const UPHILL = [
  { ...at([0, 0]), ele: 1000 },
  { ...at([0, 1300]), ele: 1500 },
];

describe("a mapped lift", () => {
  test.each([
    [{ aerialway: "cable_car" }, "bottom top"],
    [{ aerialway: "mixed_lift" }, "bottom top"],
    [{ aerialway: "gondola", oneway: "yes" }, "bottom"],
    [{ aerialway: "chair_lift" }, "bottom"],
    [{ aerialway: "chair_lift", oneway: "no" }, "bottom top"],
    [{ aerialway: "gondola", access: "customers" }, "bottom top"],
    [{ aerialway: "t-bar" }, undefined],
    [{ aerialway: "goods" }, undefined],
    [{ aerialway: "cable_car", access: "private" }, undefined],
    [{ aerialway: "cable_car", disused: "yes" }, undefined],
  ])("%o boards at: %s", (tags, stations) => {
    expect(readLift(1, tags, UPHILL)?.boardsAt.join(" ")).toBe(stations);
  });

  test("a chair that is drawn downhill still goes up", () => {
    const lift = readLift(1, { aerialway: "chair_lift" }, [...UPHILL].reverse());
    expect(lift).toMatchObject({ boardsAt: ["bottom"], line: UPHILL });
  });

  test.each([
    ["7", 7],
    ["7,5", 7.5],
    ["7 min", 7],
    ["7:30", 7.5],
    ["00:07", 7],
    ["00:07:30", 7.5],
    ["420", "estimated"],
    ["0", "estimated"],
    ["soon", "estimated"],
    [undefined, "estimated"],
  ])("the duration %s is %s", (tag, minutes) => {
    const lift = readLift(1, { aerialway: "chair_lift", "aerialway:duration": tag }, UPHILL);
    expect(lift.isEstimated ? "estimated" : Number(lift.durationMin.toFixed(3))).toBe(minutes);
  });
});

describe("hours from a timetable", () => {
  const on = (day, clock) => new Date(`2027-07-${day}T${clock}:00+02:00`);
  const rides = { 14: ["08:30", "09:00", "15:45", "16:10"], 15: [] };
  const departuresOn = (day) => rides[day.getUTCDate()]?.map((clock) => on(day.getUTCDate(), clock)) ?? null;
  const hours = hoursFromTimetable(departuresOn, on(14, "10:00"));

  test.each([
    [14, "08:45", "open"],
    [14, "12:00", "closed"],
    [14, "16:09", "open"],
    [14, "16:11", "closed"],
    [15, "09:00", "closed"],
    [16, "09:00", "unknown"],
  ])("on the %ith at %s the lift is %s", (day, clock, state) => {
    expect(statusAt(hours, on(day, clock)).state).toBe(state);
  });

  test("the last ride is that of the day, before and after it has left", () => {
    expect(lastRideOn(hours, on(14, "08:00"))).toEqual(on(14, "16:10"));
    expect(lastRideOn(hours, on(14, "20:00"))).toEqual(on(14, "16:10"));
    expect(lastRideOn(hours, on(15, "08:00"))).toBeNull();
  });

  test("an expired timetable gives no hours, rather than no service", () => {
    expect(hoursFromTimetable(departuresOn, on(16, "10:00"))).toBeNull();
  });
});
