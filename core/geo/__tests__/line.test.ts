import fc from "fast-check";
import { getPreciseDistance } from "geolib";
import { expect, test } from "vitest";
import { distancesAlong, nearestOnLine, pointAlong } from "../line";
import { offsetPoint, planeDistanceM } from "../plane";

const origin = { lat: 47, lon: 9.5 };
const at = (eastM, northM, ele = 0) => ({ ...offsetPoint(origin, eastM, northM), ele });
const corner = [at(0, 0, 1000), at(100, 0, 1010), at(100, 200, 1050)];

test("the plane distance is within 0.1 % of geolib's up to 100 km", () => {
  const metres = fc.integer({ min: -70_000, max: 70_000 });
  fc.assert(
    fc.property(metres, metres, (eastM, northM) => {
      const precise = getPreciseDistance(origin, at(eastM, northM), 0.001);
      expect(Math.abs(planeDistanceM(origin, at(eastM, northM)) - precise)).toBeLessThan(precise * 0.001 + 0.01);
    }),
    { seed: 1 },
  );
});

test("a point along a line lies between its neighbours, and stops at the ends", () => {
  const distances = distancesAlong(corner);
  expect(pointAlong(corner, distances, 200).ele).toBeCloseTo(1030);
  expect(pointAlong(corner, distances, -5)).toEqual(corner[0]);
  expect(pointAlong(corner, distances, 900)).toEqual(corner[2]);
});

test("the nearest position is on a segment, not at a corner", () => {
  expect(nearestOnLine(corner, at(130, 50))).toEqual({
    index: 1,
    fraction: expect.closeTo(0.25),
    offLineM: expect.closeTo(30),
  });
});
