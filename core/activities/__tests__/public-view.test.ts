import fc from "fast-check";
import { getDistance } from "geolib";
import { expect, test } from "vitest";
import { offsetPoint } from "../../geo/plane";
import { buildPlaceIndex, PlaceIndex } from "../../places/place-index";
import { factsOf } from "../activity-record";
import { publicViewOf } from "../public-view";
import { surroundingsOf } from "../surroundings";

const HOME = { lat: 47.1, lon: 9.6 };
const START = Date.UTC(2026, 6, 4, 6);
const STEPS_PER_LEG = 15;
const at = (eastM, northM) => offsetPoint(HOME, eastM, northM);

const WAY = { id: "1_2", lossM: 0, wayType: "path", wayName: null, fromName: null, toName: null };
const GRID = [-600, -300, 0, 300, 600];
const SUMMITS = GRID.flatMap((x) =>
  GRID.map((y) => ({
    ...at(x, y),
    id: `n${x},${y}`,
    name: `Peak ${x},${y}`,
    type: "summit",
    ele: 2000 - x,
    grade: null,
  })),
);
const places = new PlaceIndex(buildPlaceIndex(SUMMITS));

function trackThrough(corners) {
  const spots = corners.slice(1).flatMap(([x, y], leg) => {
    const [fromX, fromY] = corners[leg];
    return Array.from({ length: STEPS_PER_LEG }, (_, step) => [
      fromX + ((x - fromX) * step) / STEPS_PER_LEG,
      fromY + ((y - fromY) * step) / STEPS_PER_LEG,
    ]);
  });
  return [...spots, corners.at(-1)].map(([x, y], index) => ({
    ...at(x, y),
    ele: 1500 + y / 5,
    time: START + index * 30_000,
    hr: 133,
  }));
}

function viewOf(track) {
  const { summits, locality } = surroundingsOf(track, places);
  const labels = {
    id: "00000000-0000-4000-8000-000000000000",
    ownerId: "secret",
    externalId: "secret",
    visibility: "public",
    isSample: false,
  };
  const record = {
    ...labels,
    ...factsOf({ sport: "hike", device: "secret" }, track),
    summits,
    locality,
    weather: null,
    photoIds: [],
  };
  const efforts = track.slice(5).map((to, index) => {
    const segment = { ...WAY, fromJunction: offsetPoint(track[index], 20, 0), toJunction: to, lengthM: 1, gainM: 1 };
    const ids = { id: "e", segmentId: WAY.id, isBeside: false, activityId: record.id, ownerId: "secret" };
    return {
      ...ids,
      segment,
      startedAt: new Date(track[index].time).toISOString(),
      seconds: 150,
      avgHr: 133,
      climbEfficiency: 3,
    };
  });
  return publicViewOf(record, track, efforts, "");
}

function pointsIn(value) {
  if (typeof value !== "object" || value === null) return [];
  return "lat" in value ? [value] : Object.values(value).flatMap(pointsIn);
}

const metres = fc.oneof(fc.constantFrom(...GRID), fc.integer({ min: -700, max: 700 }));
const wanderings = fc.array(fc.tuple(metres, metres), { minLength: 2, maxLength: 8 }).map(trackThrough);
const forAllTracks = (check) => fc.assert(fc.property(wanderings, check), { seed: 8, numRuns: 150 });

test("no public answer holds a point within 200 m of either end, a heart rate or an owner's id", () => {
  forAllTracks((track) => {
    const view = viewOf(track);
    const gaps = pointsIn(view).flatMap((point) =>
      [track[0], track.at(-1)].map((end) => getDistance(point, end, 0.01)),
    );
    expect(Math.min(...gaps)).toBeGreaterThan(200);
    expect(JSON.stringify(view)).not.toMatch(/secret|(hr|Hr|Efficiency)":\d/);
  });
});

test("no public figure changes with what is hidden", () => {
  forAllTracks((track) => {
    const view = viewOf(track);
    const shownTimes = view.track.map(({ t }) => Date.parse(t));
    const isBetween = (time) => time > shownTimes[0] && time < shownTimes.at(-1);
    const other = track.map((fix) => {
      if (shownTimes.includes(fix.time)) return { ...fix, hr: 90 };
      const shiftMs = isBetween(fix.time) ? 0 : fix.time > shownTimes[0] ? 600_000 : -600_000;
      return { ...fix, ele: 4000, time: fix.time + shiftMs };
    });
    expect(viewOf(other)).toEqual(view);
  });
});

test("the way taken within 200 m of home changes nothing that is public", () => {
  const [north, south] = [60, -60].map((detourM) =>
    viewOf(
      trackThrough([
        [0, 0],
        [20, detourM],
        [40, 0],
        [900, 0],
      ]),
    ),
  );
  expect(north).toEqual(south);
  expect(north).toMatchObject({ name: "Peak 300,0 & Peak 600,0", distanceM: 459, efforts: { length: 4 } });
});

test("passing home again leaves a gap that counts for nothing", () => {
  const view = viewOf(
    trackThrough([
      [0, 0],
      [600, 0],
      [0, 0],
      [-600, 0],
    ]),
  );
  expect(view.track.filter(({ resumes }) => resumes)).toHaveLength(1);
  expect(view.distanceM).toBe(360 + 360 + 120);
});

test("first fixes from where the watch was last used do not uncover the true start", () => {
  const [first, ...rest] = trackThrough([
    [0, 0],
    [600, 0],
    [0, 0],
    [-600, 0],
  ]);
  const stale = [-2000, -1000].map((ms) => ({ ...first, ...at(9000, 0), time: START + ms }));
  const { track } = viewOf([...stale, { ...first, resumes: true }, ...rest]);
  expect(Math.min(...track.map((point) => getDistance(point, HOME)))).toBeCloseTo(240, -1);
});
