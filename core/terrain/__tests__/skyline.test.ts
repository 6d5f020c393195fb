import { describe, expect, test } from "vitest";
import { alpineDayOf, middayOf } from "../../time/day";
import { daylightAt } from "../../time/daylight";
import { panoramaFrom } from "../panorama";
import { SightFrame } from "../sight";
import { sunSpellsOn } from "../sun-times";

const EYE = { lat: 47, lon: 10 };
const RADIUS_M = 6_371_000 / (1 - 0.13);
const frame = new SightFrame(EYE);
const degrees = (radians) => (radians * 180) / Math.PI;
const radians = (angle) => (angle * Math.PI) / 180;
const pointAt = (eastM, northM) => ({ lat: frame.latAt(eastM, northM), lon: frame.lonAt(eastM, northM) });
const altitudeOf = (riseM, distanceM) => degrees(Math.atan(riseM / distanceM - distanceM / (2 * RADIUS_M)));

/** Terrain whose height depends only on the distance from the eye. */
function rings(heightAt, summits = []) {
  const terrain = {
    bounds: [0, 40, 20, 55],
    heightAt: (lat, lon) => heightAt(frame.sightTo({ lat, lon }).distanceM),
    atResolution: () => terrain,
  };
  return {
    terrain,
    places: { near: (_, radiusM) => summits.filter((summit) => frame.sightTo(summit).distanceM <= radiusM) },
  };
}
const summit = (name, eastM, northM, ele = null) => ({ id: name, name, ele, ...pointAt(eastM, northM) });

test.each([0, 45, 90, 200, 315])(
  "a line of sight at %i° is the straight one through space, out to 100 km",
  (azimuth) => {
    const inSpace = ({ lat, lon }) => {
      const [sine, cosine, turn] = [Math.sin(radians(lat)), Math.cos(radians(lat)), radians(lon - EYE.lon)];
      const normalM = 6_378_137 / Math.sqrt(1 - 0.00669438 * sine ** 2);
      return [normalM * cosine * Math.cos(turn), normalM * cosine * Math.sin(turn), normalM * (1 - 0.00669438) * sine];
    };
    const far = pointAt(1e5 * Math.sin(radians(azimuth)), 1e5 * Math.cos(radians(azimuth)));
    const [x, east, z] = inSpace(far).map((value, axis) => value - inSpace(EYE)[axis]);
    const north = z * Math.cos(radians(EYE.lat)) - x * Math.sin(radians(EYE.lat));
    expect((degrees(Math.atan2(east, north)) + 360) % 360).toBeCloseTo(azimuth, 1.4);
    expect(Math.hypot(x, east, z)).toBeCloseTo(1e5, -1.8);
    expect(frame.sightTo(far).azimuthDeg).toBeCloseTo(azimuth, 1.4);
  },
);

describe("the panorama", () => {
  test("from a tower over a plain, the horizon dips and lies as far as curvature and refraction say", () => {
    const { skyline } = panoramaFrom(
      rings((distanceM) => (distanceM < 10 ? 298 : 0)),
      EYE,
    );
    for (const { altitudeDeg, distanceM, unknownToDeg } of skyline.filter((_, line) => line % 100 === 0)) {
      expect(altitudeDeg).toBeCloseTo(-degrees(Math.sqrt((2 * 300) / RADIUS_M)), 2);
      expect(distanceM).toBeCloseTo(Math.sqrt(2 * 300 * RADIUS_M), -3);
      expect(unknownToDeg).toBeUndefined();
    }
  });

  test("a summit that only a flat earth would show is hidden, whatever its mapped height", () => {
    const ridges = [
      [10_000, 302],
      [60_000, 1902],
      [80_000, 3002],
    ];
    const height = (distanceM) => ridges.find(([atM]) => Math.abs(distanceM - atM) < 50)?.[1] ?? 0;
    const summits = [summit("Near", 10_000, 0), summit("Sunk", 0, 60_000, 2200), summit("Far", 0, -80_000, 3050)];
    const panorama = panoramaFrom(rings(height, summits), EYE);
    expect(panorama.peaks).toMatchObject([
      {
        name: "Far",
        ele: 3050,
        distanceM: 80_000,
        azimuthDeg: 180,
        altitudeDeg: expect.closeTo(altitudeOf(3000, 80_000)),
      },
      {
        name: "Near",
        ele: 302,
        distanceM: 10_000,
        azimuthDeg: 90,
        altitudeDeg: expect.closeTo(altitudeOf(300, 10_000)),
      },
    ]);
    const plainsEdgeM = Math.sqrt(2 * 2 * RADIUS_M);
    expect(panorama.ridges.slice(0, 2)).toMatchObject(
      [plainsEdgeM, 10_000].map((atM) => ({ distanceM: expect.closeTo(atM, -2.1) })),
    );
    expect(panorama.ridges[0].altitudesDeg).toHaveLength(panorama.skyline.length);
  });

  test.each([
    [100, expect.closeTo(altitudeOf(4808, 20_000), 0.8)],
    [600, undefined],
  ])(
    "where the terrain ends behind a ridge of %i m, the sky is unknown as high as a mountain could show",
    (ridgeM, unknownToDeg) => {
      const { skyline } = panoramaFrom(
        rings((distanceM) => (distanceM > 20_000 ? NaN : distanceM > 2000 ? ridgeM : 0)),
        EYE,
      );
      expect(skyline[450].unknownToDeg).toEqual(unknownToDeg);
    },
  );
});

describe("sun times", () => {
  const basin = (wallDeg) => rings((distanceM) => Math.min(distanceM, 1000) * Math.tan(radians(wallDeg))).terrain;
  const spellsIn = (wallDeg, day) => sunSpellsOn(basin(wallDeg), { ...EYE, ele: 0 }, middayOf(day));

  test.each([
    ["2027-06-21", 23.44, "11:21:50", 20],
    ["2027-06-21", 23.44, "11:21:50", 40],
    ["2027-12-21", -23.44, "11:17:55", 10],
  ])("on %s they follow the hour angle at which the sun clears a round wall", (day, declination, noon, wallDeg) => {
    const centreDeg = wallDeg - 0.27 - 1 / 60 / Math.tan(radians(wallDeg));
    const [lat, sun] = [radians(EYE.lat), radians(declination)];
    const hourAngle = Math.acos(
      (Math.sin(radians(centreDeg)) - Math.sin(lat) * Math.sin(sun)) / (Math.cos(lat) * Math.cos(sun)),
    );
    const minutesFromNoon = ({ at }) => (Date.parse(at) - Date.parse(`${day}T${noon}Z`)) / 60_000;
    const [{ from, to }, ...more] = spellsIn(wallDeg, day);
    expect(Math.abs(minutesFromNoon(from) + 4 * degrees(hourAngle))).toBeLessThan(1.3);
    expect(Math.abs(minutesFromNoon(to) - 4 * degrees(hourAngle))).toBeLessThan(1.3);
    expect([from.isCertain, to.isCertain, more]).toEqual([true, true, []]);
  });

  test("a deep basin has no sun in December", () => {
    expect(spellsIn(21, "2027-12-21")).toEqual([]);
  });

  test.each(["2027-06-21T00:05:00+02:00", "2027-06-21T23:55:00+02:00"])("the daylight at %s is that day's", (now) => {
    const { dawn, sunrise, sunset, dusk } = daylightAt(EYE, new Date(now));
    expect([new Date(now), dawn, dusk].map(alpineDayOf)).toEqual(Array(3).fill("2027-06-21"));
    expect((sunset - sunrise) / 60_000).toBeCloseTo(15 * 60 + 54, -0.5);
  });
});
