import { describe, expect, test } from "vitest";
import { routeOptionsSchema } from "../../contract/planning";
import { DEFAULT_PACE } from "../../pace/pace";
import { buildTimeline } from "../../pace/timeline";
import { buildPlaceIndex, PlaceIndex } from "../../places/place-index";
import { at, namesOf, network, NOW, way } from "../../routing/__tests__/tiny-network";
import { findEscapes, findWayBack } from "../find-escapes";
import { makeEscapeKit } from "../kit/make-kit";
import { packColumns } from "../kit/pack-columns";
import { lastDeparture } from "../last-departure";
import { serviceOnArrival } from "../stop-service";
import { openKit, waysOut } from "../ways-out";

const [T1, T3, T4] = ["hiking", "demanding_mountain_hiking", "alpine_hiking"].map((sac_scale) => ({ sac_scale }));
const today = (time) => `2027-07-14T${time}:00+02:00`;
const interval = (state, from, to) => ({ state, from: today(from), to: today(to) });
const OPEN = [interval("open", "00:00", "23:59")];

const hut = (name, metres, intervals = OPEN) => {
  return { id: name, name, type: "hut", ...at(metres), ele: null, grade: null, opening: { intervals } };
};

function stop(name, metres, times, { validUntil = "2027-12-31", vehicle = "bus" } = {}) {
  return {
    ...{ id: name, name, ...at(metres), vehicles: [vehicle], services: [{ line: "1" }] },
    ...{ from: today("04:00"), until: "2027-07-16T04:00:00+02:00" },
    timetables: [{ id: "feed", validFrom: "2027-01-01", validUntil }],
    departures: packColumns([times.map((time) => Date.parse(today(time)) / 60_000), times.map(() => 0)]),
  };
}

/** Cuts out the kit of a route, sends it through JSON, and searches it at 08:00. */
function escapesOn(ways, { route, from = [0, 0], huts = [], stops = [], gradeLimit = "T3", paceFactor = 1, height }) {
  const { graph, plan } = network(ways, { height });
  const planned = plan(route, { gradeLimit });
  const surroundings = { graph, places: new PlaceIndex(buildPlaceIndex(huts)) };
  const kit = makeEscapeKit(surroundings, undefined, { profile: "hike", gradeLimit, geometry: planned.geometry }, NOW);
  const area = openKit(JSON.parse(JSON.stringify({ ...kit, huts, stops })));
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

describe("a goal", () => {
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
