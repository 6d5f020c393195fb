import { expect, it } from "vitest";
import { planOnGraph } from "../plan/plan-route";
import { at, metresOf, network, NOW, way } from "./tiny-network";

const TRAIL = way("0,0 3000,0");
const snapped = (plan) => plan.waypoints.map((point) => metresOf(point).map((metres) => Math.round(metres) + 0));

it("snaps to the nearest point of a way, and counts no straight line", () => {
  const plan = network([TRAIL]).plan("1234,40 2345,-30");
  expect(snapped(plan)).toEqual([
    [1234, 0],
    [2345, 0],
  ]);
  expect(plan.distanceM).toBeCloseTo(1111, 1);
  expect(plan.geometry.every((point) => Math.abs(metresOf(point)[1]) < 0.02)).toBe(true);
  expect(plan.gaps).toEqual([]);
});

it("states a gap over 50 m, with the place that was asked for", () => {
  const plan = network([TRAIL]).plan("0,49 2000,415", {}, { placeNameAt: () => "Falknis" });
  expect(plan.gaps).toEqual([{ waypointIdx: 1, gapM: 415, placeName: "Falknis" }]);
});

it("says when no way is within 500 m, and when a point is off the map", () => {
  const { graph, refusal } = network([TRAIL]);
  expect(refusal("0,0 2000,499")).toBeNull();
  expect(refusal("0,0 2000,501")).toMatchObject({ cause: "noWay", waypointIdx: 1, fix: null });
  for (const far of [
    { lat: 48.86, lon: 2.35 },
    { lat: 90, lon: 180 },
  ]) {
    expect(() => planOnGraph(graph, { profile: "hike", waypoints: [far, at([0, 0])] }, { now: NOW })).toThrow(
      expect.objectContaining({ details: expect.objectContaining({ cause: "outsideRegion", waypointIdx: 0 }) }),
    );
  }
  expect(network([]).refusal("0,0 10,0").cause).toBe("outsideRegion");
});

it("passes over a tunnel's interior", () => {
  const { plan } = network([TRAIL, way("0,0 1000,200 3000,0", { tunnel: "yes" })]);
  expect(snapped(plan("0,0 1000,200"))[1]).toEqual([1000, 0]);
});

it("passes over a stray fragment", () => {
  expect(snapped(network([TRAIL, way("900,200 1100,200")]).plan("0,0 1000,200"))[1]).toEqual([1000, 0]);
});

it("takes a stray fragment where no other way is in reach", () => {
  const { plan, refusal } = network([TRAIL, way("900,800 1100,800")]);
  expect(plan("900,800 1100,800").distanceM).toBeCloseTo(200, 1);
  expect(refusal("0,0 1000,800").reason).toBe("No open way connects waypoints 1 and 2.");
});

it("refuses a tour of over 2,000 km before it searches", () => {
  const { plan } = network([way("0,0 30000,0")]);
  expect(() => plan(Array(40).fill("0,0 30000,0").join(" "), {}, { allowance: { steps: 0 } })).toThrow(
    expect.objectContaining({ details: expect.objectContaining({ cause: "tooLong" }) }),
  );
});

it("does not take a way for stray because one profile cannot reach it", () => {
  const street = { highway: "residential" };
  const { refusal } = network([
    way("0,0 1000,0 3000,0", street),
    way("1000,0 1000,200", { highway: "track", surface: "gravel" }),
    way("1000,200 1100,200", street),
  ]);
  expect(refusal("0,0 1050,200", { profile: "road" })).toMatchObject({ cause: "unpaved", legIdx: 0 });
});

it("does not jump from a way that is excluded to one over 100 m off", () => {
  const withSpur = (tags) => network([way("0,0 1000,0 3000,0"), way("1000,0 1000,400", tags)]);
  const { plan, refusal } = withSpur({ sac_scale: "alpine_hiking" });
  expect(refusal("0,0 1020,300")).toMatchObject({ reason: "Needs T4, your limit is T3.", waypointIdx: 1 });
  expect(snapped(plan("0,0 1020,90"))[1]).toEqual([1020, 0]);
  expect(plan("0,0 1030,300").gaps).toMatchObject([{ gapM: 300 }]);
  expect(withSpur({ access: "private" }).refusal("0,0 1000,300").reason).toBe("The way at waypoint 2 is private.");
});

it("gives a route of no length between a point and itself", () => {
  expect(network([TRAIL]).plan("550,0 550,0")).toMatchObject({ distanceM: 0, durationMin: 0, waypointIdx: [0, 0] });
});
