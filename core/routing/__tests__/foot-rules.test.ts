import { describe, expect, it } from "vitest";
import { readGrade } from "../tags/grade";
import { ACROSS, BACK, HIKING_ROUTE, linkedBy, namesOf, network, outcome, warningsOf, way } from "./tiny-network";

const LINK = "0,0 500,0 1000,0";

/** Which of two links is taken: the direct one, or one that is 17 % longer. */
function choice(directTags, longerTags, longerRoutes = [], landscape = {}) {
  const direct = way(LINK, { name: "direct", ...directTags });
  const longer = way("0,0 500,300 1000,0", { name: "longer", ...longerTags }, longerRoutes);
  return namesOf(linkedBy([direct, longer], landscape).plan(ACROSS)).join();
}

describe("the choice of ways", () => {
  it("takes the shorter of two like paths", () => expect(choice({}, {})).toBe("direct"));
  it("prefers a marked route", () => expect(choice({}, {}, [HIKING_ROUTE])).toBe("longer"));
  it("does not count a route that is only proposed", () => {
    expect(choice({}, {}, [{ ...HIKING_ROUTE, state: "proposed" }])).toBe("direct");
  });
  it("prefers a path to any road", () => {
    expect(choice({ highway: "residential" }, {})).toBe("longer");
    expect(choice({ highway: "secondary", sidewalk: "both" }, {})).toBe("longer");
  });
  it("prefers a road with a pavement to one without", () => {
    expect(choice({ highway: "secondary" }, { highway: "secondary", "sidewalk:left": "yes" })).toBe("longer");
  });
  it("avoids a path that is hard to see, and warns where it must be taken", () => {
    expect(choice({ trail_visibility: "bad" }, {})).toBe("longer");
    expect(warningsOf(linkedBy([way(LINK, { trail_visibility: "no" })]).plan(ACROSS))).toEqual(["poorVisibility"]);
  });
  it("crosses a square along its outline", () => {
    const square = way("0,0 0,50 1000,50 1000,0 1000,-80 0,-80 0,0", { highway: "pedestrian", area: "yes" });
    expect(linkedBy([square]).plan(ACROSS).distanceM).toBeCloseTo(2900, 0);
  });
});

describe("access on foot", () => {
  it.each([
    [{ highway: "motorway", foot: "yes" }, "footBan"],
    [{ highway: "trunk", motorroad: "yes" }, "footBan"],
    [{ highway: "construction" }, "disconnected"],
    [{ highway: "secondary", tunnel: "yes" }, "footBan"],
    [{ highway: "secondary", tunnel: "yes", sidewalk: "right" }, "passes"],
    [{ highway: "footway", tunnel: "yes" }, "passes"],
    [{ access: "private" }, "private"],
    [{ access: "no", foot: "yes" }, "passes"],
    [{ access: "yes", foot: "no" }, "footBan"],
    [{ access: "private;forestry" }, "private"],
    [{ access: "agricultural;forestry" }, "passes"],
    [{ access: "no", foot: "designated; permissive" }, "passes"],
    [{ access: "private", foot: "unknown" }, "private"],
    [{ vehicle: "no" }, "passes"],
    [{ ford: "yes" }, "passes"],
    [{ name: "Zustieg Klettersteig" }, "passes"],
  ])("%o: %s", (tags, expected) => expect(outcome(tags)).toBe(expected));

  it("judges a road tunnel whole, however it is split", () => {
    const tunnel = { highway: "tertiary", tunnel: "yes" };
    const through = (endM) =>
      linkedBy([way("0,0 100,0", tunnel), way(`100,0 ${endM},0`, tunnel), way(`${endM},0 1000,0`)]).refusal(ACROSS);
    expect(through(190)).toBeNull();
    expect(through(210)).not.toBeNull();
  });

  it.each([
    [{ barrier: "gate" }, "passes"],
    [{ barrier: "stile" }, "passes"],
    [{ ford: "yes" }, "passes"],
    [{ barrier: "gate", locked: "yes" }, "private"],
    [{ barrier: "gate", access: "private" }, "private"],
    [{ barrier: "gate", access: "private", foot: "yes" }, "passes"],
  ])("a node %o: %s", (tags, expected) => {
    for (const node of ["0,0", "500,0"]) expect(outcome({}, {}, { nodes: { [node]: tags } })).toBe(expected);
  });

  it("leads right up to a locked gate", () => {
    const { plan } = linkedBy([way(LINK)], { nodes: { "500,0": { barrier: "gate", locked: "yes" } } });
    expect(plan("0,0 495,0").distanceM).toBeCloseTo(495, 1);
  });

  it("is bound by oneway:foot, and not by oneway", () => {
    expect(outcome({ oneway: "yes" }, {}, { points: BACK })).toBe("passes");
    expect(outcome({ "oneway:foot": "yes" })).toBe("passes");
    expect(outcome({ "oneway:foot": "yes" }, {}, { points: BACK })).toBe("oneway");
  });
});

describe("conditional closures", () => {
  const on = (date, tags) => outcome(tags, { startAt: `${date}T09:00:00+01:00` });

  it.each([
    ["no @ (Nov 15-Apr 30)", "2027-04-30", "2027-05-01"],
    ["no @ (Nov 15 - Apr 30)", "2027-11-15", "2027-11-14"],
    ["no @ (June-Sept)", "2027-09-30", "2027-10-01"],
    ["no @ Dec-Mar", "2027-03-31", "2027-04-01"],
    ["no @ (15 Dec-15 Apr)", "2027-04-15", "2027-04-16"],
    ["no @ (15.12.-15.04.)", "2027-12-15", "2027-12-14"],
    ["no @ (Jul 1-15)", "2027-07-15", "2027-07-16"],
    ["no @ (Aug 15)", "2027-08-15", "2027-08-16"],
    ["no @ (2027 Mar 01-2027 Nov 30)", "2027-06-01", "2028-06-01"],
    ["no @ (2026 Nov 01-Mar 31)", "2027-03-31", "2027-11-01"],
    ["no @ (2027-03-01 - 2027-11-30)", "2027-11-30", "2027-12-01"],
    ["no @ (Jan 01-Mar 31,Dec 01-Dec 31)", "2027-12-05", "2027-11-05"],
    ["no @ (Feb; Sep 00:00-24:00)", "2027-09-05", "2027-08-05"],
    ["no @ (Mo-Fr)", "2027-07-16", "2027-07-17"],
    ["no @ (May-Oct Sa,Su)", "2027-07-18", "2027-11-07"],
    ["no @ winter", "2027-01-10", "2027-08-10"],
  ])("%s is closed on %s and open on %s", (condition, closed, open) => {
    for (const key of ["access:conditional", "foot:conditional"]) {
      expect([on(closed, { [key]: condition }), on(open, { [key]: condition })]).toEqual(["closed", "passes"]);
    }
  });

  it("opens a banned way in its season only", () => {
    const tags = { access: "no", "foot:conditional": "yes @ (Jul-Oct)" };
    expect([on("2027-07-01", tags), on("2027-06-30", tags)]).toEqual(["passes", "closed"]);
  });

  it("goes by the date in the Alps, and by today without a start time", () => {
    const tags = { "access:conditional": "no @ (Jul 14)" };
    expect(outcome(tags)).toBe("closed");
    expect(outcome(tags, { startAt: "2027-07-13T22:30:00Z" })).toBe("closed");
    expect(outcome(tags, { startAt: "2027-07-14T22:30:00Z" })).toBe("passes");
  });

  it.each([
    { "access:conditional": "no @ (22:00-06:00)" },
    { "foot:conditional": "no @ snow" },
    { "foot:conditional": "no @ market" },
    { access: "discouraged" },
    { "access:conditional": "no @ (Jul)", foot: "designated" },
  ])("warns of %o, on a way or a gate", (tags) => {
    expect(warningsOf(linkedBy([way(LINK, tags)]).plan(ACROSS))).toEqual(["restricted"]);
    const nodes = { "500,0": { barrier: "gate", ...tags } };
    expect(warningsOf(linkedBy([way(LINK)], { nodes }).plan(ACROSS))).toEqual(["restricted"]);
  });
});

describe("grades", () => {
  it.each([
    ["hiking", "T1"],
    ["demanding_mountain_hiking", "T3"],
    ["alpine_hiking", "T4"],
    ["T4", "T4"],
    ["t5", "T5"],
    ["T3-4", "T4"],
    ["hiking;demanding_alpine_hiking", "T5"],
    ["mountain_hiking - difficult_alpine_hiking", "T6"],
    ["Demanding Mountain Hiking", "T3"],
    ["yes", null],
    ["constructor", null],
  ])("reads %s as %s", (sac_scale, grade) => expect(readGrade({ sac_scale })).toBe(grade));

  it("counts roads and tracks as T1, and leaves a path ungraded", () => {
    const ways = [way("0,0 200,0", { highway: "track" }), way("200,0 700,0"), way("700,0 1000,0", { sac_scale: "T2" })];
    const { plan } = linkedBy(ways);
    expect(plan(ACROSS).stretches.map(({ grade }) => grade)).toEqual(["T1", "T1", null, "T2", "T1"]);
    expect(plan(ACROSS)).toMatchObject({ maxGrade: "T2", ungradedM: expect.closeTo(500, 1) });
    expect(plan("300,0 600,0").maxGrade).toBeNull();
  });

  it("stops at T3 by default, and names the least grade that gets through", () => {
    const { plan, refusal } = linkedBy([
      way(LINK, { sac_scale: "T6" }),
      way("0,0 500,2000 1000,0", { sac_scale: "T4" }),
    ]);
    expect(outcome({ sac_scale: "T3" })).toBe("passes");
    expect(refusal(ACROSS)).toEqual({
      reason: "Needs T4, your limit is T3.",
      cause: "limit",
      waypointIdx: null,
      legIdx: 0,
      fix: { gradeLimit: "T4" },
    });
    expect(plan(ACROSS, { gradeLimit: "T4" }).maxGrade).toBe("T4");
  });

  it("offers a fix that holds for every leg", () => {
    const ways = [way("0,0 300,0", { sac_scale: "T4" }), way("300,0 700,0"), way("700,0 1000,0", { sac_scale: "T5" })];
    expect(linkedBy(ways).refusal("-900,0 500,0 1900,0").fix).toEqual({ gradeLimit: "T5" });
  });

  it("offers a higher limit where the detour is over 1.5 times as long", () => {
    const withDetour = (northM) =>
      linkedBy([way(LINK, { sac_scale: "T4" }), way(`0,0 0,${northM} 1000,${northM} 1000,0`)]).plan("0,0 1000,0");
    expect(withDetour(240).shortcuts).toEqual([]);
    expect(withDetour(260).shortcuts).toEqual([{ legIdx: 0, savedM: 520, fix: { gradeLimit: "T4" } }]);
  });

  it.each([
    { highway: "via_ferrata" },
    { via_ferrata_scale: "0" },
    { sport: "via_ferrata" },
    { highway: "steps", name: "Via Ferrata Bony" },
    { name: "Kanzel-Klettersteig" },
  ])("needs the ferrata opt-in for %o", (tags) => {
    const { plan, refusal } = linkedBy([way(LINK, tags)]);
    expect(refusal(ACROSS, { gradeLimit: "T6" }).fix).toEqual({ allowFerrata: true });
    expect(warningsOf(plan(ACROSS, { allowFerrata: true }))).toEqual(["ferrata"]);
  });

  it("needs the glacier opt-in for the part of a path that is on the ice", () => {
    const glaciers = [["450,-99 650,-99 650,99 450,99 450,-99"]];
    const { plan, refusal } = linkedBy([way("0,0 400,0 480,0 560,0 640,0 700,0 1000,0")], { glaciers });
    expect(refusal(ACROSS, { gradeLimit: "T6", allowFerrata: true }).fix).toEqual({ allowGlacier: true });
    expect(plan("0,0 390,0").warnings).toEqual([]);
    expect(plan(ACROSS, { allowGlacier: true }).warnings).toMatchObject([
      { kind: "glacier", lengthM: expect.closeTo(300, 0) },
    ]);
  });

  it("sees a narrow tongue of ice between two points, and no ice on a rock island", () => {
    expect(outcome({}, {}, { glaciers: [["505,-99 515,-99 515,99 505,99 505,-99"]] })).toBe("limit");
    const island = ["-500,-500 1500,-500 1500,500 -500,500 -500,-500", "-50,-50 1050,-50 1050,50 -50,50 -50,-50"];
    expect(outcome({}, {}, { glaciers: [island] })).toBe("passes");
  });

  it("shuns a path that is ungraded, unmarked and steeper than 35 %", () => {
    const slope = (gradient) => ({ height: (_, northM) => 1000 + gradient * northM });
    const up = (ways, gradient = 0.4) => network(ways, slope(gradient)).plan("0,0 0,500");
    const zigzag = way("0,0 700,250 0,500", { name: "zigzag" });
    expect(namesOf(up([way("0,0 0,500"), zigzag]))).toEqual(["zigzag"]);
    expect(warningsOf(up([way("0,0 0,500")]))).toEqual(["steepUngraded"]);
    expect(warningsOf(up([way("0,0 0,500")], 0.3))).toEqual([]);
    expect(warningsOf(up([way("0,0 0,500", { sac_scale: "T2" })]))).toEqual([]);
    expect(warningsOf(up([way("0,0 0,500", {}, [HIKING_ROUTE])]))).toEqual([]);
  });
});
