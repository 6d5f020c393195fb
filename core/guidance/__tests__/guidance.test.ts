import { auditWalk, listenTo } from "@gratweg/bench/suites/guidance/audit-walk";
import { driftingWalk } from "@gratweg/bench/suites/guidance/seeded-tours";
import { describe, expect, it } from "vitest";
import { offsetPoint } from "../../geo/plane";
import { DEFAULT_PACE } from "../../pace/pace";
import { retime } from "../../pace/route-time";
import { at, HIKING_ROUTE, metresOf, way } from "../../routing/__tests__/tiny-network";
import { planAlong } from "../../saved-routes/plan-along";
import { buildCourse } from "../course/course";
import { guidedDay } from "../course/guided-route";
import { remainingOf } from "../engine/progress";
import { NOT_STARTED } from "../engine/state";
import { guideAlong } from "../guide/route-guide";
import { recordedM } from "../recording/recorder";
import { advance, SETTING_OUT } from "../under-way";
import { courseOn, walk, walkAlong } from "./tiny-courses";

const SEEDS = [1, 2, 3];
const kindsOf = (course, fixes) =>
  listenTo(course, fixes).heard.flatMap(({ kind, turn }) => (kind === "remaining" ? [] : (turn ?? kind)));
const turnsOf = ({ manoeuvres }) =>
  manoeuvres.slice(0, -1).map(({ kind, turn, fork }) => [turn ?? kind, fork].filter(Boolean).join(" "));

const CROSSING = [way("0,0 0,500 0,1500"), way("-900,500 0,500 900,500", { name: "Steig" })];
const LOLLIPOP = [way("0,0 0,400"), way("0,400 -400,400 -400,1200 400,1200 400,400 0,400")];
const ROUND = "0,0 -400,800 400,800 0,0";

describe("junctions", () => {
  const STEM = way("0,0 0,500");
  const TRACK = { highway: "track" };
  it.each([
    ["a left turn", CROSSING, "0,0 -900,500", ["left"]],
    ["the same turn from the other side", CROSSING, "-900,500 0,0", ["right"]],
    ["a plain crossing", CROSSING, "0,0 0,1500", []],
    ["a crossing with a signpost", [CROSSING[0], way("0,500 900,500", {}, [HIKING_ROUTE])], "0,0 0,1500", ["straight"]],
    ["a fork", [STEM, way("0,500 -200,1200"), way("0,500 200,1200")], "0,0 -200,1200", ["straight left"]],
    [
      "the right fork of two that bend left",
      [STEM, way("0,500 -500,900"), way("0,500 -300,1100")],
      "0,0 -300,1100",
      ["straight right"],
    ],
    ["two ways to the left", [STEM, way("0,500 -600,800"), way("0,500 -600,200")], "0,0 -600,200", ["left left"]],
    [
      "a path straight on where the track bends away",
      [way("0,0 0,500 900,500", TRACK), way("0,500 0,1200")],
      "0,0 0,1200",
      ["straight"],
    ],
    [
      "a road past a path",
      [way("0,0 0,500 100,1200", { highway: "tertiary" }), way("0,500 -100,1200")],
      "0,0 100,1200",
      [],
    ],
    [
      "a staggered crossing",
      [way("0,0 0,500"), way("-500,500 0,500 4,500 500,500"), way("4,500 4,1200")],
      "0,0 4,1200",
      [],
    ],
    [
      "switchbacks where two ways meet end to end",
      [way("0,0 300,20"), way("300,20 0,40 300,60", TRACK)],
      "0,0 300,60",
      [],
    ],
    ["a waypoint a few steps up a side way", CROSSING, "0,0 10,500 0,1500", []],
    ["a side trip", CROSSING, "0,0 300,500 0,1500", ["right", "turnAround", "right"]],
  ])("%s", (_, ways, points, turns) => expect(turnsOf(courseOn(ways, points))).toEqual(turns));

  it("names the trail and where it leads", () => {
    const course = courseOn(CROSSING, "0,0 -900,500", { places: [["hut", "Hütte", "-900,520"]] });
    expect(listenTo(course, walk(course.plan)).heard.filter(({ kind }) => kind !== "remaining")).toMatchObject([
      { kind: "start", headingDeg: 0, towards: "Hütte" },
      { kind: "turn", name: "Steig", towards: "Hütte", branchesDeg: expect.arrayContaining([90]) },
      { kind: "arrived", place: "Hütte" },
    ]);
  });

  it("leads towards the summit just ahead, and not to what the way back passes", () => {
    const places = [
      ["hut", "Hütte", "10,250"],
      ["summit", "Spitz", "-70,500"],
    ];
    const { manoeuvres } = courseOn(CROSSING, "0,1500 -70,500 0,0", { places });
    expect(manoeuvres.map(({ towards, place }) => towards ?? place)).toEqual(["Spitz", "Spitz", "Hütte", null]);
  });

  it("counts a turn from the one before it while that is still to come", () => {
    const course = courseOn(
      [...CROSSING.slice(0, 1), way("0,500 20,500 500,500"), way("20,500 20,1400")],
      "0,0 20,1400",
    );
    const turns = listenTo(course, walk(course.plan)).heard.filter(({ kind }) => kind === "turn");
    expect(turns).toMatchObject([
      { turn: "right", thenAfterM: null },
      { turn: "left", thenAfterM: expect.closeTo(20, 0) },
    ]);
  });

  it("guides a line from a file, and says that its turns are unknown", () => {
    const { plan: planned, region } = courseOn(CROSSING, "0,0 -900,500");
    const plan = planAlong(
      planned.geometry.map((point) => ({ ...point, ...offsetPoint(point, 3, 3) })),
      planned,
    );
    const course = buildCourse({ plan, guide: guideAlong(region, plan) });
    expect(kindsOf(course, walk(plan))).toEqual(["start", "noJunctions", "arrived"]);
    expect(kindsOf(course, walkAlong("0,0 0,600"))).toContain("offRoute");
  });
});

describe("cautions", () => {
  const STRAIGHT = [way("0,0 0,2000")];
  const ramps =
    (...spans) =>
    (_, northM) =>
      spans.reduce((ele, [fromM, toM, slope]) => ele + slope * (Math.min(Math.max(northM, fromM), toM) - fromM), 1000);
  const steepOn = (...spans) =>
    courseOn(STRAIGHT, "0,0 0,2000", { height: ramps(...spans) }).cautions.filter(({ kind }) => kind === "steep");

  it("knows 25 % from more, up and down, and merges near sections", () => {
    expect(steepOn([0, 2000, 0.25])).toEqual([]);
    expect(steepOn([0, 2000, 0.26])).toMatchObject([{ slope: "up", percent: 26 }]);
    expect(steepOn([300, 500, 0.35], [600, 800, 0.35], [1400, 1600, -0.4]).map(({ slope }) => slope)).toEqual([
      "up",
      "down",
    ]);
  });

  it.each([
    ["path", 50, ["up"]],
    ["residential", 50, []],
    ["residential", 110, ["up"]],
  ])("judges a ramp of 30 %% that the height filter has flattened: %s, %i m", (highway, lengthM, slopes) => {
    const height = ramps([900, 900 + lengthM, 0.3]);
    const points = Array.from({ length: 81 }, (_, index) => `0,${index * 25}`).join(" ");
    const { plan, guide, cautions } = courseOn([way(points, { highway })], "0,0 0,2000", { height });
    const groundM = plan.geometry.map((point) => height(...metresOf(point)));
    expect(cautions).toEqual([]);
    expect(buildCourse({ plan, guide: { ...guide, groundM } }).cautions.map(({ slope }) => slope)).toEqual(slopes);
  });

  it("warns once of each rise in grade, at least 50 m ahead", () => {
    const grades = ["hiking", "demanding_mountain_hiking", "mountain_hiking", "demanding_mountain_hiking"];
    const course = courseOn(
      grades.map((sac_scale, n) => way(`0,${n * 400} 0,${n * 400 + 400}`, { sac_scale })),
      "0,0 0,1600",
    );
    const warnings = listenTo(course, walk(course.plan)).heard.filter(({ kind }) => kind === "harder");
    expect(warnings).toMatchObject([{ grade: "T3" }]);
    expect(warnings[0].trulyAtM).toBeLessThan(350);
  });
});

describe.each(SEEDS)("with a drifting error, seed %i", (seed) => {
  const drifting = { seed, errorM: 10 };
  const zigzag = Array.from({ length: 12 }, (_, bend) => `${(bend % 2) * 80},${bend * 8}`).join(" ");

  it.each([
    ["switchbacks closer than the error", [way(`${zigzag} 80,300 80,900`), way("80,300 500,300")], "0,0 500,300"],
    ["a loop on a stem", LOLLIPOP, ROUND],
    ["an out-and-back", CROSSING, "0,0 -300,500 0,0"],
    [
      "a figure of eight",
      [way("0,-300 0,0 0,300 300,300 300,0 0,0 -300,0 -300,-300 0,-300")],
      "0,-300 0,300 300,100 -300,0 0,-300",
    ],
  ])("keeps its place on %s", (_, ways, points) => {
    const course = courseOn(ways, points);
    const audit = auditWalk(course, driftingWalk(course, seed));
    expect(audit).toMatchObject({ misses: 0, falseAlarms: 0 });
    expect(audit.turnLeadsM.filter((leadM) => leadM < 10 || leadM > 160)).toEqual([]);
    expect(audit.arrivedBeforeEndM).toBeLessThan(60);
  });

  it("tells of a missed turn and of the return, by the compass and not by left or right", () => {
    const course = courseOn(CROSSING, "0,0 -900,500");
    const fixes = walkAlong("0,0 0,800 0,500 -900,500", drifting);
    expect(kindsOf(course, fixes).join(" ")).toMatch(/^start left offRoute (stillOffRoute )+rejoined arrived$/);
    const { heard } = listenTo(course, fixes);
    expect(heard.find(({ kind }) => kind === "offRoute").trulyAtM).toBeLessThan(600);
    expect(heard.find(({ kind }) => kind === "rejoined").headingDeg).toBeCloseTo(270, 0);
  });

  it("does not take the wrong branch of a loop for its way back", () => {
    const course = courseOn(LOLLIPOP, ROUND);
    const fixes = walkAlong("0,0 0,400 250,400 -400,400 -400,1200 400,1200 400,400 0,400 0,0", drifting);
    expect(kindsOf(course, fixes)).toEqual(["start", "left", "wrongWay", "returning", "rejoined", "left", "arrived"]);
  });

  it("takes up the route after a shortcut", () => {
    const fixes = walkAlong("0,0 0,400 -400,400 -400,600 400,600 400,400 0,400 0,0", drifting);
    const kinds = kindsOf(courseOn(LOLLIPOP, ROUND), fixes).filter((kind) => kind !== "stillOffRoute");
    expect(kinds).toEqual(["start", "left", "offRoute", "rejoined", "left", "arrived"]);
  });

  it("leads home someone who turns back before the far end", () => {
    const fixes = walkAlong("0,0 0,500 -400,500 0,500 0,0", drifting);
    expect(kindsOf(courseOn(CROSSING, "0,0 -900,500 0,0"), fixes)).toEqual([
      "start",
      "left",
      "turnedBack",
      "right",
      "arrived",
    ]);
  });

  it("gives no turns to someone who walks the route backwards", () => {
    const fixes = walkAlong("0,0 0,500 -300,500 0,500 0,200 0,500 -900,500", drifting);
    expect(kindsOf(courseOn(CROSSING, "0,0 -900,500"), fixes)).toEqual([
      "start",
      "left",
      "wrongWay",
      "rejoined",
      "left",
      "arrived",
    ]);
  });

  it("does not arrive on the way to the start of a round trip", () => {
    const course = courseOn([way("0,0 0,900 900,900 900,0 0,0")], "0,0 0,900 900,500 0,0");
    const { heard, state } = listenTo(course, walkAlong("400,0 0,0 0,300", drifting));
    expect(heard.map(({ kind }) => kind)).toEqual(["approach", "start", "remaining"]);
    expect(state.alongM).toBeCloseTo(300, -2);
  });
});

describe("fixes", () => {
  const course = courseOn(CROSSING, "0,0 -900,500");
  const spoil = (fromM, toM, change) =>
    walk(course.plan).flatMap((fix) => (fix.alongM > fromM && fix.alongM < toM ? change(fix) : fix));
  const aside = (fix, metres, accuracyM = fix.accuracyM) => ({ ...fix, ...offsetPoint(fix, metres, 0), accuracyM });

  it("takes several accurate ones to be off route", () => {
    expect(
      kindsOf(
        course,
        spoil(100, 103, (fix) => aside(fix, 300)),
      ),
    ).toEqual(["start", "left", "arrived"]);
    expect(
      kindsOf(
        course,
        spoil(100, 250, (fix) => aside(fix, 130, 45)),
      ),
    ).toEqual(["start", "left", "arrived"]);
  });

  it("says when they are useless, and never a turn that lies behind", () => {
    const kinds = kindsOf(
      course,
      spoil(200, 1000, (fix) => aside(fix, 500, 900)),
    );
    expect(kinds).toEqual(["start", "signalLost", "signalBack", "start", "arrived"]);
  });

  it("gives the same from a stored state", () => {
    const fixes = walk(course.plan, { errorM: 10 });
    const { state, heard } = listenTo(course, fixes.slice(0, 200));
    const rest = listenTo(course, fixes.slice(150), JSON.parse(JSON.stringify(state)));
    expect([...heard, ...rest.heard]).toEqual(listenTo(course, fixes).heard);
  });
});

describe("the day", () => {
  it("times what remains by today's pace, without its rests", () => {
    const course = courseOn([way("0,0 0,9000")], "0,0 0,9000");
    const atHalf = (route, options) =>
      remainingOf(
        course,
        listenTo(
          course,
          walk(route, { everyS: 5, ...options }).filter(({ alongM }) => alongM <= 4500),
        ).state,
      );
    expect(atHalf(course.plan, { rests: [{ atM: 2000, minutes: 45 }] })).toMatchObject({
      distanceM: expect.closeTo(4500, -2),
      minutes: expect.closeTo(60, -1),
    });
    expect(atHalf(retime(course.plan, { ...DEFAULT_PACE, flatSpeedKmh: 3 })).minutes).toBeGreaterThan(80);
  });

  it("announces a lift, and leaves its ride out of slopes, figures and recording", () => {
    const [bottom, top] = [at([0, 500]), at([0, 2000])];
    const lift = { id: "w1", name: "Bahn", kind: "gondola", line: [bottom, top], boardsAt: ["bottom"], durationMin: 6 };
    const station = (point, name) => ({ ...point, lift: { id: "w1", station: name } });
    const course = courseOn([way("-2500,500 0,500"), way("0,2000 2500,2000")], "0,0", {
      height: (_, northM) => 1000 + 0.5 * northM,
      wishes: { waypoints: [at([-400, 500]), station(bottom, "bottom"), station(top, "top"), at([400, 2000])] },
      context: { findLift: () => ({ ...lift, bottom, top }) },
    });
    const fixes = walk(course.plan);
    expect(kindsOf(course, fixes)).toEqual(["start", "board", "alight", "arrived"]);
    expect(remainingOf(course, NOT_STARTED)).toMatchObject({ distanceM: expect.closeTo(800, -1), ascentM: 0 });
    const { recorder } = fixes.reduce((underWay, fix) => advance(course, underWay, fix), SETTING_OUT);
    expect(recordedM(recorder)).toBeCloseTo(800, -2);
  });

  it("guides a staged tour a day at a time", () => {
    const hut = { ...at([0, 300]), night: { placeId: "n1", name: "Hütte" } };
    const tour = courseOn(CROSSING, "0,0", { wishes: { waypoints: [at([0, 0]), hut, at([-900, 500])] } });
    expect([0, 1].map((day) => buildCourse(guidedDay(tour, day)).manoeuvres)).toMatchObject([
      [{ kind: "finish", place: "Hütte" }],
      [
        { turn: "left", atM: expect.closeTo(200, 0) },
        { kind: "finish", atM: expect.closeTo(1100, 0) },
      ],
    ]);
  });
});
