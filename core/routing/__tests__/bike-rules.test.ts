import { describe, expect, it } from "vitest";
import { ACROSS, BACK, BIKE_ROUTE, linkedBy, outcome, way } from "./tiny-network";

const LINK = "0,0 500,0 1000,0";
const BIKES = ["road", "gravel", "ebike", "mtb"];
const ALL = "road gravel ebike mtb";
const OFF_ROAD = "gravel ebike mtb";
const TRACK = { highway: "track" };
const PAVED = { surface: "asphalt" };
const LANE = { highway: "unclassified" };

function riders(tags, { routes = [], points = ACROSS, ...landscape } = {}) {
  const { refusal } = linkedBy([way(LINK, tags, routes)], landscape);
  return BIKES.filter((profile) => !refusal(points, { profile })).join(" ");
}

describe("which bikes a way carries", () => {
  it.each([
    [LANE, ALL],
    [{ highway: "secondary", surface: "gravel" }, OFF_ROAD],
    [{ highway: "service", tracktype: "grade2" }, OFF_ROAD],
    [{ ...LANE, surface: "asphalt;gravel" }, OFF_ROAD],
    [{ ...TRACK, ...PAVED }, ALL],
    [{ ...TRACK, tracktype: "grade1" }, OFF_ROAD],
    [{ ...TRACK, surface: "compacted" }, OFF_ROAD],
    [{ ...TRACK, surface: "gravel", tracktype: "grade4" }, "mtb"],
    [{ ...TRACK, surface: "gravel", smoothness: "very_bad" }, "mtb"],
    [{ ...TRACK, surface: "grass", tracktype: "grade2" }, "mtb"],
    [TRACK, "mtb"],
    [{ ...TRACK, smoothness: "impassable" }, ""],
    [{}, ""],
    [PAVED, ALL],
    [{ surface: "fine_gravel" }, "mtb"],
    [{ surface: "ground" }, ""],
    [{ surface: "unpaved" }, ""],
    [{ bicycle: "yes" }, "mtb"],
    [{ bicycle: "designated", surface: "compacted" }, OFF_ROAD],
    [{ bicycle: "yes", sac_scale: "hiking" }, "mtb"],
    [{ bicycle: "yes", sac_scale: "mountain_hiking" }, ""],
    [{ "mtb:scale": "1", sac_scale: "mountain_hiking" }, "mtb"],
    [{ "mtb:scale": "3", bicycle: "designated" }, ""],
    [{ "mtb:scale": "1-3" }, ""],
    [{ highway: "via_ferrata", bicycle: "yes", "mtb:scale": "0" }, ""],
  ])("%o: %s", (tags, expected) => expect(riders(tags)).toBe(expected));

  it("takes a signed bike route as a sign that a path is rideable", () => {
    expect(riders({}, { routes: [BIKE_ROUTE] })).toBe("mtb");
  });

  it("rides mtb:scale 2 downhill only, and 1 uphill too", () => {
    const height = (eastM) => 1000 + eastM / 10;
    expect(riders({ "mtb:scale": "2" }, { height, points: BACK })).toBe("mtb");
    expect(riders({ "mtb:scale": "2" }, { height })).toBe("");
    expect(riders({ "mtb:scale": "1" }, { height })).toBe("mtb");
  });
});

describe("bike bans", () => {
  it.each([
    [{ ...LANE, bicycle: "no" }, ""],
    [{ ...LANE, bicycle: "use_sidepath" }, ""],
    [{ highway: "motorway" }, ""],
    [{ highway: "footway", ...PAVED }, ""],
    [{ highway: "footway", ...PAVED, access: "yes" }, ""],
    [{ highway: "footway", ...PAVED, bicycle: "yes" }, ALL],
    [{ highway: "steps", ...PAVED }, ""],
    [{ ...LANE, vehicle: "no" }, ""],
    [{ ...LANE, vehicle: "agricultural;forestry" }, ""],
    [{ ...LANE, access: "forestry" }, ""],
    [{ ...LANE, vehicle: "forestry", bicycle: "permissive" }, ALL],
    [{ ...LANE, access: "no", vehicle: "destination" }, ALL],
    [{ ...LANE, motor_vehicle: "no" }, ALL],
    [{ ...LANE, "bicycle:conditional": "no @ (Jul)" }, ""],
    [{ ...LANE, "vehicle:conditional": "no @ (weight > 7.5)" }, ALL],
  ])("%o: %s", (tags, expected) => expect(riders(tags)).toBe(expected));

  it("holds on a signed route too", () => expect(riders({ bicycle: "no" }, { routes: [BIKE_ROUTE] })).toBe(""));

  it.each([
    [{ barrier: "bollard" }, ALL],
    [{ barrier: "gate", bicycle: "no" }, ""],
    [{ barrier: "lift_gate", vehicle: "no" }, ""],
    [{ barrier: "turnstile" }, ""],
    [{ barrier: "turnstile", bicycle: "yes" }, ALL],
  ])("a node %o: %s", (tags, expected) => expect(riders(LANE, { nodes: { "500,0": tags } })).toBe(expected));

  it("needs a permission or a signed route on Austrian tracks and paths", () => {
    const track = { ...TRACK, tracktype: "grade2" };
    expect(riders(track, { austria: true })).toBe("");
    expect(riders({ "mtb:scale": "0" }, { austria: true })).toBe("");
    expect(riders({ ...track, bicycle: "yes" }, { austria: true })).toBe(OFF_ROAD);
    expect(riders(track, { austria: true, routes: [BIKE_ROUTE] })).toBe(OFF_ROAD);
    expect(riders(LANE, { austria: true })).toBe(ALL);
  });
});

describe("one-ways", () => {
  it.each([
    [{ oneway: "yes" }, "passes", "oneway"],
    [{ oneway: "-1" }, "oneway", "passes"],
    [{ junction: "roundabout" }, "passes", "oneway"],
    [{ "oneway:bicycle": "yes" }, "passes", "oneway"],
    [{ oneway: "yes", "oneway:bicycle": "no" }, "passes", "passes"],
    [{ oneway: "yes", cycleway: "opposite_lane" }, "passes", "passes"],
    [{ oneway: "yes", "cycleway:left": "lane", "cycleway:left:oneway": "-1" }, "passes", "passes"],
  ])("%o: %s there, %s back", (tags, there, back) => {
    const ride = (points) => outcome({ ...LANE, ...tags }, { profile: "road" }, { points });
    expect([ride(ACROSS), ride(BACK)]).toEqual([there, back]);
  });

  it("goes round the block to a point just behind", () => {
    const { plan } = linkedBy([way(LINK, { ...LANE, oneway: "yes" }), way("1000,0 1000,200 0,200 0,0", LANE)]);
    expect(plan("400,0 600,0", { profile: "road" }).distanceM).toBeCloseTo(200, 0);
    expect(plan("600,0 400,0", { profile: "road" }).distanceM).toBeCloseTo(2200, 0);
  });
});

describe("a ride", () => {
  it("tells a road bike that the only link is unpaved, and offers the bike that gets through", () => {
    expect(linkedBy([way(LINK, { ...TRACK, surface: "gravel" })]).refusal(ACROSS, { profile: "road" })).toEqual({
      reason: "The way between waypoints 1 and 2 is not known to be paved.",
      cause: "unpaved",
      waypointIdx: null,
      legIdx: 0,
      fix: { profile: "gravel" },
    });
    expect(linkedBy([way(LINK, { bicycle: "no" })]).refusal(ACROSS, { profile: "mtb" })).toMatchObject({
      cause: "bikeBan",
      fix: { profile: "hike" },
    });
  });

  it.each(BIKES)("by %s takes the level's factor on the same path", (profile) => {
    const { plan } = linkedBy([way(LINK, LANE)], { height: (eastM) => 1000 + eastM / 20 });
    const [amateur, hobby, pro] = ["amateur", "hobby", "pro"].map((bikeLevel) => plan(ACROSS, { profile, bikeLevel }));
    expect(amateur.durationMin / hobby.durationMin).toBeCloseTo(1.3, 9);
    expect(pro.durationMin / hobby.durationMin).toBeCloseTo(0.8, 9);
    expect(amateur.geometry).toEqual(pro.geometry);
  });

  it("shows where to dismount, and times it as walking", () => {
    const { plan } = linkedBy([way(LINK, { highway: "footway", ...PAVED, bicycle: "dismount" })]);
    const pushed = plan("100,0 850,0", { profile: "road", bikeLevel: "pro" });
    expect(pushed.warnings).toMatchObject([{ kind: "pushing", lengthM: expect.closeTo(750, 1) }]);
    expect(pushed.durationMin).toBeCloseTo(10, 2);
  });
});
