import { describe, expect, it } from "vitest";
import { network, way } from "../../routing/__tests__/tiny-network";
import { DEFAULT_PACE, paceOf } from "../pace";
import { retime } from "../route-time";
import { buildTimeline, distanceAtTime, timeAtDistance, timeAtIndex } from "../timeline";
import { signpostMinutes, walkingMinutes } from "../walking-time";

const { plan } = network(
  [
    way("0,0 1500,0", { highway: "unclassified" }),
    way("1500,0 2000,0", { bicycle: "dismount" }),
    way("2000,0 6000,0", { highway: "track" }),
  ],
  { height: (eastM) => 1600 - Math.abs(eastM - 3000) / 5 },
);
const startAt = new Date("2027-07-14T08:00:00+02:00");
const minutesTo = (time) => (time - startAt) / 60_000;

describe("times", () => {
  it("adds the times for distance, ascent and descent", () => {
    expect(walkingMinutes({ distanceM: 8000, ascentM: 800, descentM: 0 }, { flatSpeedKmh: 4, climbRateMh: 400 })).toBe(
      240,
    );
    expect(walkingMinutes({ distanceM: 9000, ascentM: 700, descentM: 250 }, DEFAULT_PACE)).toBe(270);
  });

  it("halves the shorter part in the signpost time", () => {
    expect(signpostMinutes({ distanceM: 8000, ascentM: 900, descentM: 0 })).toBe(240);
    expect(signpostMinutes({ distanceM: 12_000, ascentM: 0, descentM: 500 })).toBe(210);
  });

  it("runs in 0.6 of the walking time", () => {
    expect(plan("0,0 6000,0", { profile: "run" }).durationMin).toBeCloseTo(0.6 * plan("0,0 6000,0").durationMin, 9);
  });

  it.each(["hike", "run", "mtb"])("re-times a %s as the router would", (profile) => {
    const pace = paceOf({ flatSpeedKmh: 3, climbRateMh: 500, runFactor: 0.5, bikeLevel: "pro" });
    expect(retime(plan("0,0 6000,0", { profile }), pace).durationMin).toBe(
      plan("0,0 6000,0", { profile, ...pace }).durationMin,
    );
  });
});

describe("the timeline", () => {
  const hike = plan("0,0 3000,0 6000,0");

  it.each(["hike", "run", "mtb"])("passes a point of a %s when a route to that point would end", (profile) => {
    const whole = plan("0,0 3500,0 6000,0", { profile });
    const timeline = buildTimeline(whole, { startAt });
    expect(minutesTo(timeAtIndex(timeline, whole.waypointIdx[1]))).toBeCloseTo(
      plan("0,0 3500,0", { profile }).durationMin,
      2,
    );
    expect(minutesTo(timeline.endAt)).toBeCloseTo(whole.durationMin, 4);
  });

  it("adds the breaks", () => {
    expect(minutesTo(buildTimeline(hike, { startAt, breaksMin: 45 }).endAt)).toBeCloseTo(hike.durationMin + 45, 4);
  });

  it("works backwards from a deadline at the end, or on the way", () => {
    const forwards = buildTimeline(hike, { startAt, breaksMin: 20 });
    expect(buildTimeline(hike, { arriveAt: forwards.endAt, breaksMin: 20 })).toEqual(forwards);
    expect(buildTimeline(hike, { arriveAt: timeAtDistance(forwards, 2345), atM: 2345, breaksMin: 20 })).toEqual(
      forwards,
    );
  });

  it("tells where one is at a time", () => {
    const timeline = buildTimeline(hike, { startAt });
    expect(distanceAtTime(timeline, timeAtDistance(timeline, 4321))).toBeCloseTo(4321, 1);
    expect(distanceAtTime(timeline, new Date(0))).toBe(0);
  });

  it("lets a learned curve move the time at the top, but not the total", () => {
    const timeline = buildTimeline(hike, { startAt, curve: { slopes: [-0.1, 0.1], minutesPerKm: [10, 30] } });
    expect(minutesTo(timeAtDistance(timeline, 3000))).toBeCloseTo(0.75 * hike.durationMin, 0);
    expect(timeline.endAt).toEqual(buildTimeline(hike, { startAt }).endAt);
  });

  it("stands still on a route of no length", () => {
    expect(timeAtIndex(buildTimeline(plan("10,0 10,0"), { startAt }), 0)).toEqual(startAt);
  });
});
