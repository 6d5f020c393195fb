import { seededRandom } from "@gratweg/dev/simulator/random";
import { routeAlong, simulateWalk } from "@gratweg/dev/simulator/walk";
import { describe, expect, it } from "vitest";
import { at, line, network, NOW, way } from "../../routing/__tests__/tiny-network";
import { findEfforts } from "../efforts";
import { matchParts } from "../match";
import { partsUnderOwnPower } from "../own-power";
import { segmentsAlong } from "../route-segments";
import { judgeWalk } from "./judge-walk";

const level = () => 1000;
const slope = (eastM) => 1000 + eastM * 0.2;
const through = (points, height = level) => line(points).map((point) => ({ ...at(point), ele: height(...point) }));
const walk = (points, { height, ...options } = {}) =>
  simulateWalk(routeAlong(through(points, height)), { seed: 1, startAt: NOW, everyS: 5, ...options });
const fixes = (points, everyS, height) =>
  through(points, height).map((point, index) => ({ ...point, time: NOW.getTime() + index * everyS * 1000, hr: null }));
const effortsOf = ({ graph }, track, sport = "hike", lifts = []) =>
  findEfforts(matchParts(partsUnderOwnPower(track, lifts), graph), sport, graph);
const secondsOf = (...args) => effortsOf(...args).map(({ seconds }) => seconds);

/** Forks at 0,0 and 900,0, with these ways between them. */
const between = (ways, landscape) =>
  network([way("0,-300 0,0 0,300"), way("900,-300 900,0 900,300"), ...ways], landscape);
const straight = between([way("0,0 900,0")]);

describe("a segment", () => {
  const idsOn = (map, points = "0,0 900,0") => effortsOf(map, walk(points)).map(({ segment }) => segment.id);

  it("runs from fork to fork, through gates and changes of surface, and has a direction", () => {
    const ways = [way("0,0 200,0 300,0"), way("900,0 300,0", { highway: "track", name: "Alpweg" })];
    const map = between(ways, { nodes: { "200,0": { barrier: "gate", bicycle: "no" } }, height: slope });
    const [up, down, ...more] = effortsOf(map, walk("0,0 900,0 0,0", { height: slope }));
    expect(more).toEqual([]);
    expect(up.segment).toMatchObject({ id: "2_5", gainM: 180, lossM: 0, wayType: "track", wayName: "Alpweg" });
    expect(up.segment.lengthM).toBeCloseTo(900, 0);
    expect(down.segment).toMatchObject({ id: "5_2", gainM: 0, lossM: 180 });
  });

  it("keeps its id when its way is redrawn, split and reversed, and when another is mapped beside it", () => {
    const updated = between([way("900,0 500,8"), way("0,0 100,-6 500,8"), way("0,0 450,-400 900,0")]);
    expect(idsOn(updated)).toEqual(idsOn(straight));
    expect(idsOn(updated, "0,0 450,-400 900,0")).toEqual(["2_5_2"]);
  });

  it("tells the two ways round a loop apart, and gives one effort for each lap", () => {
    const loop = "300,0 300,300 0,300 0,0";
    const map = network([way("-500,0 0,0"), way(`0,0 ${loop}`)]);
    const [first, second] = idsOn(map, `0,0 ${loop} ${loop}`);
    expect(second).toBe(first);
    expect([first, ...idsOn(map, "0,0 0,300 300,300 300,0 0,0")].sort()).toEqual(["2_2", "2_2_2"]);
  });
});

describe("an effort", () => {
  it("needs both junctions within 25 m of the line between two fixes, and interpolates the times", () => {
    const beside = (northM) => fixes([-90, 270, 630, 990].map((eastM) => `${eastM},${northM}`).join(" "), 240);
    expect(secondsOf(straight, beside(24.5))).toEqual([600]);
    expect(effortsOf(straight, beside(24.5))[0].startedAt).toMatch(/T06:0(0:59|1:00)/);
    expect(secondsOf(straight, beside(25.5))).toEqual([]);
    expect(secondsOf(straight, walk("0,0 870,0 0,0"))).toEqual([]);
  });

  it("counts a rest on the way, but none at a junction", () => {
    const resting = (atM) => walk("0,-300 0,0 900,0 900,300", { rests: [{ atM, minutes: 20 }] });
    expect(secondsOf(straight, resting(700))).toEqual([240, 720 + 1200, 240]);
    expect(secondsOf(straight, resting(300))).toEqual([240, 720, 240]);
  });

  it("goes on over a pause on the spot, but not over one that was spent travelling", () => {
    const paused = (from, to) =>
      walk("0,0 900,0").flatMap((fix, i) => (i > from && i < to ? [] : { ...fix, resumes: i === to }));
    expect(secondsOf(straight, paused(50, 53))).toEqual([720]);
    expect(secondsOf(straight, paused(50, 90))).toEqual([]);
  });

  it("is not given for a shortcut, a detour, or a line straight through tight switchbacks", () => {
    const zigzag = (widthM, stepM) =>
      `0,0 ${Array.from({ length: 900 / stepM - 1 }, (_, i) => `${(i + 1) * stepM},${i % 2 ? widthM : -widthM}`).join(" ")} 900,0`;
    for (const path of [zigzag(80, 150), zigzag(18, 20)]) {
      expect(effortsOf(between([way(path)]), walk(path))).toHaveLength(1);
      expect(effortsOf(between([way(path)]), walk("0,0 900,0", { errorM: 3 }))).toEqual([]);
    }
    expect(effortsOf(straight, walk("0,0 400,0 400,60 400,0 900,0"))).toEqual([]);
  });

  it("is not given for a lift overhead, mapped or not", () => {
    const map = between([way("0,0 900,0")], { height: slope });
    const chairlift = fixes("0,0 225,0 450,0 675,0 900,0", 100, slope);
    const lifts = [{ line: through("0,0 900,0", slope) }];
    expect(secondsOf(map, chairlift, "hike")).toEqual([]);
    expect(secondsOf(map, chairlift, "mtb")).toEqual([400]);
    expect(secondsOf(map, chairlift, "mtb", lifts)).toEqual([]);
    expect(effortsOf(map, walk("0,0 900,0", { height: slope }), "hike", lifts)).toHaveLength(1);
  });

  it("has a climbing efficiency of vertical metres an hour by heart rate, and none without a heart rate", () => {
    const map = between([way("0,0 900,0")], { height: slope });
    const track = fixes("0,0 300,0 600,0 900,0", 600, slope);
    const beating = track.map((fix, index) => ({ ...fix, hr: [90, 110, 120, 130][index] }));
    expect(effortsOf(map, beating)).toMatchObject([{ seconds: 1800, avgHr: 120, climbEfficiency: 3 }]);
    expect(effortsOf(map, track)).toMatchObject([{ avgHr: null, climbEfficiency: null }]);
    expect(effortsOf(map, track)[0].splits).toEqual([0, 180, 360, 540, 720, 900, 1080, 1260, 1440, 1620, 1800]);
  });

  it("counts on a pavement beside the road too, marked as the worse fit", () => {
    const map = between([way("0,0 900,0", { highway: "residential" }), way("0,0 10,8 890,8 900,0")]);
    const efforts = effortsOf(map, walk("0,0 900,0"));
    expect(efforts.map(({ segment, isBeside }) => `${segment.wayType} ${isBeside}`)).toEqual([
      "street false",
      "path true",
    ]);
    const along = segmentsAlong(through("0,-300 0,0 900,0 900,100"), map.graph);
    expect(along.map(({ segment, fromM, toM }) => [segment.id, Math.round(fromM), Math.round(toM)])).toEqual([
      ["1_2", 0, 300],
      ["2_5", 300, 1200],
    ]);
  });
});

it("finds 98 % of the long segments of noisy walks through a maze of winding paths, and none astray", () => {
  const random = seededRandom(8);
  const corner = (column, row) => [column * 260, row * 70];
  const winding = ([x, y]) => [1, 2, 3, 4, 5].map((i) => [x + i * 43, y + Math.round(random(-30, 30))]);
  const ways = [];
  for (let column = 0; column < 12; column++) {
    for (let row = 0; row < 5; row++) {
      const from = corner(column, row);
      ways.push(
        way([from, ...winding(from), corner(column + 1, row)].join(" ")),
        way([from, corner(column, row + 1)].join(" ")),
      );
    }
  }
  const { graph } = network(ways, { height: (eastM) => 1000 + 150 * Math.sin(eastM / 600) });
  const walks = Array.from({ length: 30 }, (_, seed) => {
    const ends = [corner(0, seed % 5), corner(12, (seed * 3) % 5)].map(at);
    return judgeWalk(graph, seed % 2 ? ends : ends.reverse(), { seed, everyS: seed + 1 });
  });
  const all = (kind) => walks.flatMap((judged) => judged[kind]);
  expect(all("walked").length).toBeGreaterThan(290);
  expect(all("missed").length / all("walked").length).toBeLessThanOrEqual(0.02);
  expect([...all("astray"), ...all("doubled")]).toEqual([]);
});
