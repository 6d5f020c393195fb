import { describe, expect, test } from "vitest";
import { sportSchema } from "../../contract/activities";
import { offsetPoint } from "../../geo/plane";
import { createGpxReader } from "../../gpx/read-gpx";
import { buildPlaceIndex, PlaceIndex } from "../../places/place-index";
import { cleanTrack } from "../clean-track";
import { measureTrack } from "../figures";
import { outingsOfGpx, writeActivityGpx } from "../gpx-outings";
import { pauseOnLifts } from "../lift-rides";
import { nameOf } from "../names";
import { splitsOf } from "../splits";
import { sportNamed } from "../sports";
import { surroundingsOf } from "../surroundings";
import { distancesTravelled, toTrackPoints } from "../track";

const START = Date.UTC(2026, 6, 4, 6);

/** A kilometre east at 1 m/s, rising by 10 %. */
function walk({ eastM = 0, afterS = 0, ele = 1000, hr = 120 } = {}) {
  return Array.from({ length: 101 }, (_, step) => ({
    ...offsetPoint({ lat: 47.1, lon: 9.6 }, eastM + step * 10, 0),
    ele: ele + step,
    time: START + (afterS + step * 10) * 1000,
    hr,
  }));
}
const measure = (parts, terrain) => measureTrack(cleanTrack(parts, terrain));

describe("figures", () => {
  const BOTH = { distanceM: 2000, ascentM: 200, movingSeconds: 2000, avgHr: 130, maxHr: 140 };
  const later = (afterS) => walk({ eastM: 1900, ele: 1800, hr: 140, afterS });

  test("nothing is added across a pause, marked or silent", () => {
    expect(measure([walk(), later(1060)])).toMatchObject({ ...BOTH, elapsedSeconds: 2060 });
    expect(measure([[...walk(), ...later(2000)]])).toMatchObject({ ...BOTH, elapsedSeconds: 3000 });
  });

  test("a rest while recording is no moving time", () => {
    const rest = Array.from({ length: 120 }, (_, step) => ({
      ...walk().at(-1),
      time: START + (1010 + step * 10) * 1000,
    }));
    expect(measure([[...walk(), ...rest]])).toMatchObject({ movingSeconds: 1000, elapsedSeconds: 2200 });
  });

  test("a tracker that writes every ten minutes has no pauses", () => {
    const sparse = walk().flatMap((point, at) => (at % 20 ? [] : { ...point, time: START + at * 30_000 }));
    expect(measure([sparse])).toMatchObject({ distanceM: 1000, ascentM: 100 });
  });

  test("a wild fix, a wrong time and a repeated point add nothing", () => {
    const points = walk();
    Object.assign(points[30], { lat: 0, lon: 0 });
    points[60].time += 1e10;
    expect(measure([[...points, points[10]]])).toMatchObject({ distanceM: 980, ascentM: 98, elapsedSeconds: 1000 });
  });

  test("the leap from a stale first position is no distance", () => {
    expect(measure([[walk({ eastM: -20, afterS: -1 })[0], ...walk()]]).distanceM).toBe(1000);
  });

  test("zigzagging heights are no ascent, and gentle rollers are", () => {
    const ascentOf = (heightAt) =>
      measure([walk().map((point, at) => ({ ...point, ele: 500 + heightAt(at) }))]).ascentM;
    expect(ascentOf((at) => 5 * (at % 2))).toBeLessThan(2);
    expect(ascentOf((at) => 4 * Math.sin((at * Math.PI) / 25))).toBeGreaterThan(13);
  });

  test.each([null, 0, -32768])("the height %s comes from the terrain, or the track is refused", (ele) => {
    const parts = [walk().map((point) => ({ ...point, ele }))];
    expect(measure(parts, { heightAt: () => 1234 })).toMatchObject({ highestM: 1234, ascentM: 0 });
    expect(() => measure(parts, { heightAt: () => NaN })).toThrow("lacks heights");
  });

  test("a ride on a mapped lift adds only to the total time", () => {
    const ride = walk().map((point, at) => ({ ...point, ele: 500 + 5 * at, time: START + at * 2000 }));
    const track = cleanTrack([[...ride, ...walk({ eastM: 1000, afterS: 210 })]]);
    const figures = measureTrack(pauseOnLifts(track, [{ line: [ride[0], ride[100]] }]));
    expect(figures).toMatchObject({
      distanceM: expect.closeTo(1000, -2),
      ascentM: expect.closeTo(100, -1.5),
      elapsedSeconds: 1210,
    });
  });

  test("splits leave out pauses", () => {
    const track = cleanTrack([walk(), later(5000)]);
    const splits = splitsOf(track, distancesTravelled(track), 800);
    expect(splits.map(({ seconds, riseM }) => [seconds, riseM].map(Math.round))).toEqual([
      [800, 80],
      [800, 80],
      [400, 40],
    ]);
  });
});

test.each(sportSchema.options)("an exported %s is read back as it was", (sport) => {
  const track = cleanTrack([walk(), walk({ afterS: 1100 })]);
  const gpx = writeActivityGpx({ name: "<Mine>", sport, track: toTrackPoints(track) });
  const [outing] = outingsOfGpx(createGpxReader().write(gpx).close());
  expect(outing).toMatchObject({ name: "<Mine>", sport: sport === "other" ? null : sport });
  expect(cleanTrack(outing.parts)).toEqual(track);
});

test("sports are known by the words of services, in several languages", () => {
  const words = [
    "Nordic Ski",
    "Skilanglauf",
    "E-Bike Ride",
    "Mountain Bike Ride",
    "Traillauf",
    "Wanderung",
    "motorcycling",
    "text/html",
  ];
  expect(words.map(sportNamed)).toEqual(["xc", "xc", "ebike", "mtb", "run", "hike", "other", null]);
});

test("a name is the given one, else the highest summits, else the place, else the sport", () => {
  const summits = [
    { name: "Low", ele: 1 },
    { name: "High", ele: 3 },
    { name: "Middle", ele: 2 },
  ];
  const all = { givenName: "Mine", summits, locality: "Malbun", sport: "hike" };
  const names = [{}, { givenName: null }, { summits: [] }, { locality: null }].map(
    (less) => nameOf(Object.assign(all, less)).name,
  );
  expect(names).toEqual(["Mine", "High & Middle", "Malbun", "Hike"]);
});

test("the place is the hut at the high point, unless that lies in a hidden end", () => {
  const track = walk();
  const placeWithHutAt = (step) => {
    const places = [
      { ...track[0], id: "n1", type: "village", name: "Planken", grade: null },
      { ...track[step], id: "n2", type: "hut", name: "Gafadurahütte", grade: null },
    ];
    return surroundingsOf(track, new PlaceIndex(buildPlaceIndex(places))).locality;
  };
  expect([40, 75, 90].map(placeWithHutAt)).toEqual(["Planken", "Gafadurahütte", "Planken"]);
});
