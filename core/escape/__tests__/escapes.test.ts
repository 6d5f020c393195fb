import { describe, expect, test } from "vitest";
import { runsOf } from "../../conditions/even-points";
import { hourOf } from "../../conditions/series";
import { routeOptionsSchema } from "../../contract/planning";
import { DEFAULT_PACE } from "../../pace/pace";
import { buildTimeline } from "../../pace/timeline";
import { buildPlaceIndex, PlaceIndex } from "../../places/place-index";
import { at, metresOf, namesOf, network, NOW, way } from "../../routing/__tests__/tiny-network";
import { findEscapes, findWayBack } from "../find-escapes";
import { innClosing, lastDeparture } from "../goal-deadlines";
import { packConditions, surveyGround } from "../kit/ground";
import { makeEscapeKit } from "../kit/make-kit";
import { packColumns } from "../kit/pack-columns";
import { unpackGraph } from "../kit/pack-network";
import { serviceOnArrival } from "../stop-service";
import { openKit, waysOut } from "../ways-out";

const [T1, T3, T4] = ["hiking", "demanding_mountain_hiking", "alpine_hiking"].map((sac_scale) => ({ sac_scale }));
const today = (time) => `2027-07-14T${time}:00+02:00`;
const interval = (state, from, to) => ({ state, from: today(from), to: today(to) });
const OPEN = [interval("open", "00:00", "23:59")];

const hut = (name, metres, intervals = OPEN) => {
  return { id: name, name, type: "hut", ...at(metres), ele: null, grade: null, opening: { intervals } };
};

function stop(name, metres, times, { validUntil = "2027-12-31", vehicle = "bus", leadsHome = false } = {}) {
  return {
    ...{ id: name, name, ...at(metres), vehicles: [vehicle], services: [{ line: "1" }] },
    ...{ from: today("04:00"), until: "2027-07-16T04:00:00+02:00" },
    timetables: [{ id: "feed", validFrom: "2027-01-01", validUntil }],
    departures: packColumns([
      times.map((time) => Date.parse(today(time)) / 60_000),
      times.map(() => 0),
      times.map(() => +leadsHome),
    ]),
    homewardUntil: "2027-07-16T04:00:00+02:00",
  };
}

/** `snowAt` and `levelAt` take metres east and north. */
function conditionsOf(network, { snowAt = () => false, levelAt = () => null, code = 0, seenOn = "2027-07-13" }) {
  const cellAt = (point) => ({ snowCover: snowAt(...metresOf(point)), date: seenOn, isSample: false });
  const survey = surveyGround(unpackGraph(network), cellAt);
  const issue = { issuedAt: today("05:00"), validFrom: today("00:00"), validTo: today("23:00") };
  const regions = [1, 4].map((level) => ({
    bulletins: [{ ...issue, level }],
    runs: runsOf(survey.points, (point) => levelAt(...metresOf(point)) === level || null),
  }));
  const values = { tempC: Array(12).fill(10), code: Array(12).fill(code) };
  const forecast = { ...at([0, 0]), ...issue, ele: 2000, firstHour: hourOf(NOW), values };
  return packConditions(survey, [forecast], regions);
}

/** Cuts out the kit of a route, sends it through JSON, and searches it at 08:00. */
function escapesOn(
  ways,
  { route, from = [0, 0], huts = [], stops = [], gradeLimit = "T3", paceFactor = 1, height, day },
) {
  const { graph, plan } = network(ways, { height });
  const planned = plan(route, { gradeLimit });
  const surroundings = { graph, places: new PlaceIndex(buildPlaceIndex(huts)) };
  const kit = makeEscapeKit(surroundings, undefined, { profile: "hike", gradeLimit, geometry: planned.geometry }, NOW);
  const conditions = day && conditionsOf(kit.network, day);
  const area = openKit(JSON.parse(JSON.stringify({ ...kit, huts, stops, conditions })));
  const options = routeOptionsSchema.parse({ gradeLimit });
  const out = waysOut(area, { profile: "hike", options, pace: DEFAULT_PACE, from: at(from), now: NOW, paceFactor });
  return out && { ...findEscapes(area, out), wayBack: findWayBack(planned, out) };
}
const goalsOf = (escapes) => escapes.map(({ hut, stop }) => (hut ?? stop).name);
const TRAIL = [way("-3000,0 0,0 1000,0 2000,0 3000,0", T1)];
const ALONG = { route: "-3000,0 3000,0" };

describe("the way", () => {
  test("is the easiest and not the shortest, also far outside the corridor", () => {
    const ways = [
      way("-500,0 0,0", T1),
      way("0,0 3000,0", { ...T3, name: "Ridge" }),
      way("0,0 0,2000", { ...T1, name: "Pasture" }),
      way("0,2000 1000,2000", { ...T1, name: "Pasture" }),
      way("1000,2000 2000,2000", { ...T1, name: "Pasture" }),
      way("2000,2000 3000,2000 3000,0", { ...T1, name: "Pasture" }),
    ];
    expect(namesOf(network(ways).plan("0,0 3000,0"))).toEqual(["Ridge"]);
    const [escape] = escapesOn(ways, { route: "-500,0 0,0", huts: [hut("Hut", [3000, 0])] }).confirmed;
    expect([namesOf(escape.plan), escape.plan.maxGrade]).toEqual([["Pasture"], "T1"]);
    expect(escape.guide().knowsAllJunctions).toBe(true);
  });

  test("leads off hard ground by as little of it as can be, and says how much", () => {
    const ways = [way("-3000,0 -200,0", T1), way("-200,0 900,0", T4)];
    const huts = [hut("Below", [-3000, 0]), hut("Beyond", [900, 0])];
    const { confirmed } = escapesOn(ways, { route: "-3000,0 900,0", gradeLimit: "T4", huts });
    expect(goalsOf(confirmed)).toEqual(["Below"]);
    expect(confirmed[0].hard.lengthM).toBeCloseTo(200, 0);
  });

  test("down is offered too, where the least hard ground means climbing back, unless it is of a harder kind", () => {
    const offered = (below) => {
      const ways = [way("-3000,0 -500,0", T1), way("-500,0 200,0", T4), way("200,0 900,0", below)];
      const huts = [hut("Above", [-3000, 0]), hut("Below", [900, 0])];
      const height = (eastM) => 1500 - eastM / 6;
      return goalsOf(escapesOn(ways, { route: "-3000,0 900,0", gradeLimit: "T5", huts, height }).confirmed);
    };
    expect(offered(T4)).toEqual(["Above", "Below"]);
    expect(offered({ sac_scale: "demanding_alpine_hiking" })).toEqual(["Above"]);
  });

  test("back to the route follows the paths", () => {
    const { wayBack } = escapesOn([...TRAIL, way("0,0 0,600 800,600 800,150", T1)], { ...ALONG, from: [800, 150] });
    expect(wayBack.plan.distanceM).toBeCloseTo(450 + 800 + 600, -1);
  });

  test("is not made up for someone far from any path", () => {
    expect(escapesOn(TRAIL, { ...ALONG, from: [0, 900], huts: [hut("Hut", [0, 0])] })).toBeNull();
  });
});

describe("the day's conditions", () => {
  const between = { ...ALONG, huts: [hut("West", [-3000, 0]), hut("East", [2000, 0])] };
  const first = (changes) => escapesOn(TRAIL, { ...between, ...changes }).confirmed[0].hut.name;

  test("lead round snow, and state what cannot be avoided", () => {
    const ways = [
      way("0,0 1000,0", { ...T1, name: "Shade" }),
      way("0,0 0,-300 1000,-300 1000,0", { ...T1, name: "Sun" }),
    ];
    const tour = { route: "0,0 1000,0", huts: [hut("Hut", [1000, 0])] };
    const wayUnder = (snowAt, seenOn) =>
      namesOf(escapesOn(ways, { ...tour, day: { snowAt, seenOn } }).confirmed[0].plan);
    expect([wayUnder(() => false), wayUnder((_, northM) => northM > -20)]).toEqual([["Shade"], ["Sun"]]);
    expect(
      wayUnder((_, northM) => northM > -20, "2027-02-01"),
      "last winter's snow",
    ).toEqual(["Shade"]);

    const day = { snowAt: (eastM) => eastM < -2050 };
    const [west, east] = escapesOn(TRAIL, { ...between, from: [-1500, 0], day }).confirmed;
    expect(west.outlook().snow.snowShare).toBeCloseTo(950 / 1500, 1);
    expect(west.outlook().snow.stretches[0].toM).toBeCloseTo(1500, -1);
    expect(east.outlook().snow.status).toBe("clear");
  });

  test("prefer the side with less avalanche danger, unless the ground was just seen bare", () => {
    const levelAt = (eastM) => (eastM > 100 ? 4 : 1);
    const { confirmed } = escapesOn(TRAIL, { ...between, day: { levelAt, snowAt: () => true } });
    expect(confirmed.map(({ hut, outlook }) => `${hut.name} ${outlook().avalanche.level}`)).toEqual([
      "West 1",
      "East 4",
    ]);
    expect([first({ day: { levelAt } }), first({ day: { levelAt, seenOn: "2027-07-01" } })]).toEqual(["East", "West"]);
  });

  test("lead down from a ridge in thunder, and say when it comes", () => {
    const height = (eastM) => Math.max(1600, 1900 + Math.min(0, eastM) / 2);
    const huts = [hut("West", [-2200, 0]), hut("East", [2000, 0])];
    const ways = [way("-3000,0 -600,0", T1), way("-600,0 0,0", T1), way("0,0 2000,0 3000,0", T1)];
    const [calm, stormy] = [0, 95].map(
      (code) => escapesOn(ways, { ...ALONG, huts, height, day: { code } }).confirmed[0],
    );
    expect(goalsOf([calm, stormy])).toEqual(["East", "West"]);
    expect([calm, stormy].map(({ outlook }) => outlook().weather.thunder?.time)).toEqual([undefined, NOW]);
  });

  test("are unknown, not fine, in a kit that holds none", () => {
    const { weather, snow, avalanche } = escapesOn(TRAIL, between).confirmed[0].outlook();
    expect([weather.status, snow.status, avalanche.status]).toEqual(["none", "noData", "none"]);
  });
});

describe("a goal", () => {
  test("that leads home is offered although three others are easier", () => {
    const stops = [500, 1000, 1500, 2000].map((eastM) =>
      stop(`${eastM}`, [eastM, 0], ["10:00"], { leadsHome: eastM === 2000 }),
    );
    expect(goalsOf(escapesOn(TRAIL, { ...ALONG, stops }).confirmed)).toEqual(["500", "1000", "2000"]);
  });

  test("that is an inn must be reached before it shuts, even if it opens again at night", () => {
    const hours = [
      interval("open", "06:00", "14:00"),
      interval("closed", "14:00", "18:00"),
      interval("open", "18:00", "23:59"),
    ];
    const huts = [{ ...hut("Inn", [2000, 0], hours), type: "inn" }];
    const [{ plan }] = escapesOn(TRAIL, { ...ALONG, huts }).confirmed;
    for (const start of ["09:00", "13:50"]) {
      const timeline = buildTimeline(plan, { startAt: new Date(today(start)) });
      expect(innClosing(huts, { plan, timeline })).toMatchObject({ kind: "inn", time: Date.parse(today("14:00")) });
    }
  });

  test("counts only if it is open on arrival, at today's pace, and unknown hours never do", () => {
    const huts = [
      hut("No hours", [1000, 0], [interval("unknown", "00:00", "23:59")]),
      hut("Closing", [2000, 0], [interval("open", "06:00", "08:35"), interval("closed", "08:35", "23:59")]),
      hut("Open", [-3000, 0]),
    ];
    const { confirmed, unconfirmed } = escapesOn(TRAIL, { ...ALONG, huts });
    expect([goalsOf(confirmed), goalsOf(unconfirmed)]).toEqual([["Closing", "Open"], ["No hours"]]);
    expect(goalsOf(escapesOn(TRAIL, { ...ALONG, huts, paceFactor: 1.5 }).confirmed)).toEqual(["Open"]);
  });

  test("that is no longer served is named as a way down only if it is no lift", () => {
    const stops = [stop("Lift", [1000, 0], ["08:15"], { vehicle: "cableCar" }), stop("Road", [3000, 0], ["08:15"])];
    const { confirmed, unconfirmed } = escapesOn(TRAIL, { ...ALONG, stops });
    expect([goalsOf(confirmed), goalsOf(unconfirmed)]).toEqual([[], ["Road"]]);
  });

  test("hours past a served stop is not offered, and that stop's last departure is the deadline", () => {
    const stops = [stop("Near", [1000, 0], ["10:00", "16:30"])];
    const { confirmed } = escapesOn(TRAIL, { ...ALONG, stops, huts: [hut("Far", [-3000, 0])], paceFactor: 4 });
    expect(goalsOf(confirmed)).toEqual(["Near"]);
    const [{ plan }] = confirmed;
    for (const start of ["09:00", "16:15"]) {
      const timeline = buildTimeline(plan, { startAt: new Date(today(start)) });
      expect(lastDeparture(stops, { plan, timeline }).by).toBe(Date.parse(today("16:20")));
    }
  });

  test("far away is not offered to someone beside a road, even after the last bus", () => {
    const goals = { huts: [hut("Far", [-3000, 0])], stops: [stop("Road", [3000, 0], [])] };
    const { confirmed, unconfirmed } = escapesOn(TRAIL, { ...ALONG, ...goals, from: [2900, 0] });
    expect([goalsOf(confirmed), goalsOf(unconfirmed)]).toEqual([[], ["Road"]]);
  });

  test.each([
    ["served", today("16:20"), {}],
    ["unserved", today("16:21"), {}],
    ["unserved", today("13:00"), {}],
    ["unknown", today("16:21"), { validUntil: "2027-07-13" }],
    ["unknown", "2027-07-16T12:00:00+02:00", {}],
  ])("with a last bus at 16:30 is %s at %s %o", (state, arrival, facts) => {
    expect(serviceOnArrival(stop("Stop", [0, 0], ["09:00", "16:30"], facts), new Date(arrival)).state).toBe(state);
  });
});
