import { describe, expect, test } from "vitest";
import { buildCourse } from "../../guidance/course/course";
import { NOT_STARTED } from "../../guidance/engine/state";
import { asWalked } from "../day-walk";
import { turnBack } from "../turn-back";
import { at, tour } from "./made-tours";

const HOME = [0, 0, 0];
/** Three hours up and 2 h 24 down. */
const SUMMIT = [4500, 0, 700];
const OUT_AND_BACK = tour(HOME, SUMMIT, HOME);
const LOOP = tour(HOME, [4500, 0, 0], [4500, 4500, 0], [0, 4500, 0], HOME);
const CROSSING = tour(HOME, SUMMIT, [9000, 0, 0]);

function underWay(plan, { atM, now, by, kind = "dusk", deadlineM, pace = NOT_STARTED.pace, others = [] }) {
  const course = buildCourse({ plan, guide: null });
  const deadlines = [{ kind, by, atM: deadlineM }, ...others].map((each) => {
    const time = at(each.by).getTime() + 10_000;
    return { kind: each.kind, atM: each.atM ?? course.lengthM, by: time, time };
  });
  return turnBack(course, deadlines, asWalked(course, { ...NOT_STARTED, alongM: atM, pace }, at(now)));
}

describe("in time", () => {
  test("the summit must be left the time of the way down before the deadline", () => {
    expect(underWay(OUT_AND_BACK, { atM: 0, now: "10:00", by: "17:00" })).toMatchObject({
      leave: { from: "farEnd", by: at("14:36") },
      marginMin: 96,
      urgency: "ample",
    });
  });

  test("a slow day brings that time forward", () => {
    const pace = { plannedMin: 80, spentMin: 105, lap: null };
    expect(underWay(OUT_AND_BACK, { atM: 4000, now: "13:15", by: "17:00", pace })).toMatchObject({
      leave: { by: at("14:00") },
      urgency: "tight",
    });
  });

  test("a deadline before the top sets the start, and counts no more once it is passed", () => {
    const lift = { by: "11:00", kind: "lift", deadlineM: 1500 };
    expect(underWay(CROSSING, { ...lift, atM: 0, now: "09:00" }).leave).toMatchObject({
      from: "start",
      by: at("10:00"),
    });
    expect(underWay(CROSSING, { ...lift, atM: 2000, now: "12:00" })).toBeNull();
  });
});

describe("too late for the whole route", () => {
  const advice = (plan, atM, now, more) => underWay(plan, { atM, now, by: "17:00", ...more }).late;
  const about = (minutes) => expect.closeTo(minutes, 0);

  test("an out-and-back is cut short, at first later and then at once", () => {
    const early = advice(OUT_AND_BACK, 0, "14:00");
    expect(early.kind).toBe("turnEarly");
    expect(at("15:40") - early.by).toBeLessThanOrEqual(60_000);
    expect(early.by <= at("15:40")).toBe(true);
    expect(advice(OUT_AND_BACK, 2480, "15:39")).toMatchObject({ kind: "turnNow", marginMin: 1 });
    expect(advice(OUT_AND_BACK, 3000, "16:00")).toMatchObject({ kind: "turnNow", marginMin: -36 });
    expect(advice(OUT_AND_BACK, 4600, "16:00").kind).toBe("goOn");
    expect(advice(OUT_AND_BACK, 0, "17:30").kind).toBe("tooLate");
  });

  test("a loop is walked back only from its first half", () => {
    expect(advice(LOOP, 8250, "16:00")).toMatchObject({ kind: "turnNow", savedMin: about(20) });
    expect(advice(LOOP, 9750, "16:00")).toMatchObject({ kind: "goOn", onMin: about(110) });
  });

  test("a crossing gives both times while the start is nearer, and promises nothing there", () => {
    expect(advice(CROSSING, 2250, "15:00")).toEqual({
      kind: "back",
      to: "start",
      backMin: about(72),
      onMin: about(234),
    });
    expect(advice(CROSSING, 5000, "16:00").kind).toBe("goOn");
  });

  test("nobody is told how near the start is when a via ferrata lies between", () => {
    const plan = { ...CROSSING, warnings: [{ kind: "ferrata", fromIdx: 10, toIdx: 15, lengthM: 450 }] };
    expect(advice(plan, 800, "15:00").kind).toBe("back");
    expect(advice(plan, 2250, "15:00")).toEqual({ kind: "ferrataBehind" });
  });

  test("nearer is by time: nobody is sent back up", () => {
    expect(advice(tour([0, 0, 1500], [6000, 0, 0]), 2800, "16:30").kind).toBe("goOn");
  });

  test("a summit beside a crossing is left out, which saves the day", () => {
    const pass = [6000, 0, 300];
    const plan = tour(HOME, pass, [6000, 2000, 800], pass, [8000, 0, 0]);
    expect(advice(plan, 6200, "15:00").kind).toBe("turnEarly");
  });

  test("going on is not called shorter where it needs a missed lift, and nothing beyond that is promised", () => {
    const lift = { kind: "lift", deadlineM: 8000, others: [{ kind: "dusk", by: "21:00" }] };
    expect(underWay(CROSSING, { ...lift, atM: 6000, now: "16:30", by: "17:00" })).toMatchObject({
      late: { kind: "back", onMin: null },
      next: null,
    });
    const bus = { ...lift, kind: "connection", atM: 6000, now: "16:30", by: "17:00" };
    expect(underWay(CROSSING, bus).next.deadline.kind).toBe("dusk");
  });
});
