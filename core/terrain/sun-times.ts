import { millisecondsInMinute } from "date-fns/constants";
import { getPosition } from "suncalc";
import type { SunEvent, SunSpell } from "../contract/panorama";
import { RADIANS_PER_DEGREE, type Point, type Point3 } from "../geo/point";
import { daylightAt } from "../time/daylight";
import { Horizon } from "./horizon";
import { roundDegrees, type WideTerrain } from "./sight";

/** As in an almanac, the sun is up while its upper edge is. */
const SUN_RADIUS_DEG = 0.27;

export interface SunPosition {
  /** Epoch milliseconds. */
  time: number;
  azimuthDeg: number;
  /** As it appears, lifted by refraction. */
  altitudeDeg: number;
}

export function sunAt({ lat, lon }: Point, time: number): SunPosition {
  const { azimuth, altitude } = getPosition(new Date(time), lat, lon);
  return { time, azimuthDeg: azimuth, altitudeDeg: altitude };
}

/** At every full `stepMin` of the clock between two times. */
export function sunPath(point: Point, from: Date, to: Date, stepMin = 1): SunPosition[] {
  const stepMs = stepMin * millisecondsInMinute;
  const first = Math.ceil(from.getTime() / stepMs);
  const length = Math.floor(to.getTime() / stepMs) - first + 1;
  return Array.from({ length }, (_, step) => sunAt(point, (first + step) * stepMs));
}

/** When the sun stands above the real skyline between two times, to the minute. */
export function sunSpellsBetween(terrain: WideTerrain, eye: Point3, from: Date, to: Date): SunSpell[] {
  const path = sunPath(eye, from, to);
  const sunSlopes = path.map(({ altitudeDeg }) =>
    Math.tan(Math.min(90, altitudeDeg + SUN_RADIUS_DEG) * RADIANS_PER_DEGREE),
  );
  const horizon = new Horizon(
    terrain,
    eye,
    path.map(({ azimuthDeg }) => azimuthDeg),
  );
  // Each line points at the sun, so it leaps over low ground, and the first ground above it settles the matter.
  horizon.slopes.set(sunSlopes);
  horizon.onRise = (minute) => horizon.end(minute);
  const { slopes, unknownSlopes } = horizon.advanceTo();
  const clears = (minute: number, ground: Float64Array): boolean =>
    minute < path.length && sunSlopes[minute]! >= ground[minute]!;
  // Where terrain is missing, the earth is still there: the sun counts from the flat horizon up.
  const isSunny = (minute: number): boolean =>
    clears(minute, slopes) && (clears(minute, unknownSlopes) || path[minute]!.altitudeDeg + SUN_RADIUS_DEG > 0);
  const eventAt = (minute: number): SunEvent => ({
    at: new Date(path[minute]!.time).toISOString(),
    azimuthDeg: roundDegrees(path[minute]!.azimuthDeg),
    isCertain: clears(minute, unknownSlopes),
  });

  const spells: SunSpell[] = [];
  for (let minute = 0; minute < path.length; minute++) {
    if (!isSunny(minute)) continue;
    const first = minute;
    while (isSunny(minute + 1)) minute++;
    spells.push({ from: eventAt(first), to: eventAt(minute) });
  }
  return spells;
}

/** A summit sees the sun before the flat horizon does, so the search runs from dawn to dusk. */
export function sunSpellsOn(terrain: WideTerrain, eye: Point3, day: Date): SunSpell[] {
  const { dawn, dusk } = daylightAt(eye, day);
  return sunSpellsBetween(terrain, eye, dawn, dusk);
}

export function sunshineMinutes(spells: readonly SunSpell[]): number {
  return spells.reduce(
    (sum, { from, to }) => sum + (Date.parse(to.at) - Date.parse(from.at)) / millisecondsInMinute,
    0,
  );
}
