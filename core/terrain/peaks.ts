import type { Peak } from "../contract/panorama";
import type { Point3 } from "../geo/point";
import { lerp } from "../math/interpolate";
import { ON_SUMMIT_M, type Landscape } from "./eye";
import { groundAt, stepAt } from "./horizon";
import { altitudeOf } from "./outlines";
import { degreesOfSlope, dropM, roundDegrees, SIGHT_RANGE_M, SightFrame } from "./sight";

/** Ground this near a summit is the summit itself, and does not hide it. */
const OWN_TOP = { metres: 100, steps: 1 };
// What makes a summit striking, each as the metres of height that it is worth.
const WORTH_M = { onSkyline: 400, halvedDistance: 200 };
const ON_SKYLINE_DEG = 0.15;

/**
 * The named summits in range, nearest first. Each stands as high as the terrain does there: the model reads the ridges
 * before it low too, so its mapped height would lift it into view over ridges that really hide it.
 */
export function peaksInRange({ terrain, places }: Landscape, eye: Point3): Peak[] {
  const frame = new SightFrame(eye);
  return places.near(eye, SIGHT_RANGE_M, { types: ["summit"] }).flatMap(({ id, name, ele, lat, lon }) => {
    const { distanceM, azimuthDeg } = frame.sightTo({ lat, lon });
    const heightM = groundAt(terrain, distanceM).heightAt(lat, lon);
    if (!name || distanceM <= ON_SUMMIT_M || Number.isNaN(heightM)) return [];
    return {
      id,
      name,
      ele: Math.round(ele ?? heightM),
      distanceM: Math.round(distanceM),
      azimuthDeg: roundDegrees(azimuthDeg) % 360,
      altitudeDeg: altitudeOf((heightM - dropM(distanceM) - eye.ele) / distanceM),
    };
  });
}

/** How far out ground can hide the peak. */
export function foregroundM({ distanceM }: Peak): number {
  return distanceM - OWN_TOP.metres - OWN_TOP.steps * stepAt(distanceM);
}

/** How far the peak stands above a horizon that goes all round. */
export function clearanceDeg({ azimuthDeg, altitudeDeg }: Peak, slopes: Float64Array): number {
  const position = (azimuthDeg / 360) * slopes.length;
  const line = Math.floor(position);
  const [left, right] = [slopes[line]!, slopes[(line + 1) % slopes.length]!];
  return altitudeDeg - lerp(degreesOfSlope(left), degreesOfSlope(right), position - line);
}

export function mostStrikingFirst(peaks: readonly Peak[], skylineSlopes: Float64Array): Peak[] {
  const worthM = (peak: Peak): number =>
    peak.ele +
    (clearanceDeg(peak, skylineSlopes) > -ON_SKYLINE_DEG ? WORTH_M.onSkyline : 0) -
    Math.log2(peak.distanceM) * WORTH_M.halvedDistance;
  return [...peaks].sort((a, b) => worthM(b) - worthM(a));
}
