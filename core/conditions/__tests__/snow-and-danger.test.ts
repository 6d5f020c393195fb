import { describe, expect, test } from "vitest";
import { dangerAlong, dangerAt } from "../avalanche";
import { readWinterWay } from "../read-winter-way";
import { judgeSnow, snowAlong } from "../snow";
import { winterStatus } from "../winter-status";

const NOW = new Date("2027-02-17T23:59:00+01:00");
const cells = (count, snowCover, date = "2027-02-17") => new Array(count).fill({ snowCover, date, isSample: false });
const unseen = (count) => new Array(count).fill(null);

describe("snow", () => {
  test.each([
    ["exactly 10 %", [cells(100, true), cells(900, false)], "clear"],
    ["just over 10 %", [cells(101, true), cells(899, false)], "snow"],
    ["exactly 2 days old", [cells(10, true, "2027-02-15")], "snow"],
    ["3 days old", [cells(10, true, "2027-02-14")], "outdated"],
    ["bare, but 3 days old", [cells(10, false, "2027-02-14")], "outdated"],
    ["bare below, and an old summit", [cells(80, false), cells(20, false, "2027-02-01")], "outdated"],
    ["fresh snow beside old cells", [cells(20, true), cells(80, false, "2027-02-01")], "snow"],
    ["bare below, and a summit never seen", [cells(80, false), unseen(20)], "incomplete"],
    ["some snow and some unseen, which add up", [cells(88, false), cells(6, true), unseen(6)], "incomplete"],
    ["no cells", [unseen(10)], "noData"],
  ])("%s", (_, parts, status) => {
    expect(judgeSnow(parts.flat(), NOW).status).toBe(status);
  });

  test("cells turn outdated at midnight in the Alps", () => {
    expect(judgeSnow(cells(1, false, "2027-02-15"), new Date("2027-02-18T00:00:00+01:00")).status).toBe("outdated");
  });

  const conditions = (first, last) => ({
    pointCount: 100,
    spacingM: 50,
    snow: [
      { first: 0, last: 99, ...cells(1, false)[0] },
      { first, last, ...cells(1, true)[0] },
    ],
  });

  test("a snowy stretch is marked below the warning", () => {
    expect(snowAlong(conditions(10, 13), NOW)).toMatchObject({
      status: "clear",
      stretches: [{ fromM: 475, toM: 675 }],
    });
  });

  test("snow under a lift does not count", () => {
    expect(snowAlong(conditions(10, 40), NOW).status).toBe("snow");
    expect(snowAlong(conditions(10, 40), NOW, [{ fromM: 400, toM: 2100 }])).toMatchObject({
      status: "clear",
      stretches: [],
    });
  });
});

describe("avalanche danger", () => {
  const time = (hour) => new Date(Date.UTC(2027, 1, 17, hour));
  const bulletin = (level, from, to) => ({
    level,
    issuedAt: time(from).toISOString(),
    validFrom: time(from).toISOString(),
    validTo: time(to).toISOString(),
  });

  test("the latest valid issue counts, and an expired one gives no level", () => {
    const issues = [bulletin(2, 7, 16), bulletin(3, -8, 16)];
    expect([6, 7].map((hour) => dangerAt(issues, time(hour)).level)).toEqual([3, 2]);
    expect(dangerAt(issues, time(16))).toMatchObject({ status: "expired", level: null, bulletin: { level: 2 } });
    expect(dangerAt(issues, time(30), time(8))).toMatchObject({ status: "notYet", level: null });
    expect(dangerAt([], time(8))).toMatchObject({ status: "none", level: null });
  });

  test("a route has the highest level that it meets, and tells when part of it has none", () => {
    const region = (level, first, last) => ({ bulletins: [bulletin(level, 7, 16)], runs: [{ first, last }] });
    const along = (avalanche, hour) => {
      const timeline = { startAt: time(hour), knots: { atM: [0, 4950], elapsedMin: [0, 120] } };
      return dangerAlong({ avalanche, pointCount: 100, spacingM: 50 }, timeline, time(8));
    };
    expect(along([region(1, 0, 97), region(4, 98, 99)], 8)).toMatchObject({ level: 4, isPartial: false });
    expect(along([region(1, 0, 50)], 8)).toMatchObject({ level: 1, isPartial: true });
    expect(along([region(1, 0, 99)], 15)).toMatchObject({ level: 1, isPartial: true });
    expect(along([region(1, 0, 99)], 30)).toMatchObject({ level: null, status: "notYet" });
  });
});

describe("the winter map", () => {
  test("a status holds for exactly 24 hours", () => {
    const statusAfter = (ms) => winterStatus({ open: true, statusAt: NOW.toISOString() }, new Date(NOW.getTime() + ms));
    expect([statusAfter(86_400_000), statusAfter(86_400_001)]).toEqual(["open", "unknown"]);
  });

  test.each([
    [{ "piste:type": "downhill", "piste:difficulty": "easy;expert" }, [], [{ kind: "piste", difficulty: "advanced" }]],
    [{ "piste:type": "downhill" }, [], [{ difficulty: null }]],
    [
      { "piste:type": "sled;hike", highway: "track", name: "Forststraße" },
      [],
      [{ kind: "toboggan", name: null }, { kind: "snowshoe" }],
    ],
    [
      { highway: "track" },
      [{ route: "piste", "piste:type": "nordic", name: "Loipe" }],
      [{ kind: "xc", name: "Loipe" }],
    ],
    [{ aerialway: "t-bar" }, [], [{ kind: "lift", liftType: "drag" }]],
    [{ aerialway: "goods" }, [{ route: "hiking" }], []],
  ])("reads %j", (tags, routes, facts) => {
    expect(readWinterWay(tags, routes)).toMatchObject(facts);
  });
});
