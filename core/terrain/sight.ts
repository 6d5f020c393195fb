import type { Bounds } from "../geo/bounds";
import { metresPerDegree } from "../geo/plane";
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Point } from "../geo/point";
import { roundTo } from "../math/round";
import type { Terrain } from "./terrain";

export const SIGHT_RANGE_M = 100_000;
/** Air bends a line of sight along the earth by this share of its curvature: the surveyor's standard value. */
const REFRACTION = 0.13;

export interface WideTerrain extends Terrain {
  readonly bounds: Bounds;
  /** Smoothed to suit samples this far apart. */
  atResolution(spacingM: number): Terrain;
}

/** How much lower ground at this distance looks than it is. */
export function dropM(distanceM: number): number {
  return (distanceM * distanceM * (1 - REFRACTION)) / (2 * EARTH_RADIUS_M);
}

export function degreesOfSlope(slope: number): number {
  return Math.atan(slope) / RADIANS_PER_DEGREE;
}

/** Finer than the eye resolves, and short in JSON. */
export function roundDegrees(degrees: number): number {
  return roundTo(degrees, 2);
}

/** From 0 up to 360. */
export function wrapDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** The shorter turn, from -180 up to 180, clockwise. */
export function turnDegrees(fromDeg: number, toDeg: number): number {
  return wrapDegrees(toDeg - fromDeg + 180) - 180;
}

/**
 * Metres east and north of an eye, in which lines of sight are straight. A flat grid of degrees would be 800 m off at
 * 100 km, since meridians converge; with that term it is within 30 m, and still needs no trigonometry per point.
 */
export class SightFrame {
  private readonly scale: Point;
  private readonly convergence: number;

  constructor(private readonly eye: Point) {
    this.scale = metresPerDegree(eye.lat);
    this.convergence = Math.tan(eye.lat * RADIANS_PER_DEGREE) / EARTH_RADIUS_M;
  }

  latAt(eastM: number, northM: number): number {
    return this.eye.lat + (northM - (eastM * eastM * this.convergence) / 2) / this.scale.lat;
  }

  lonAt(eastM: number, northM: number): number {
    return this.eye.lon + (eastM * (1 + northM * this.convergence)) / this.scale.lon;
  }

  sightTo({ lat, lon }: Point): { distanceM: number; azimuthDeg: number } {
    const gridNorthM = (lat - this.eye.lat) * this.scale.lat;
    const eastM = ((lon - this.eye.lon) * this.scale.lon) / (1 + gridNorthM * this.convergence);
    const northM = gridNorthM + (eastM * eastM * this.convergence) / 2;
    return {
      distanceM: Math.hypot(eastM, northM),
      azimuthDeg: wrapDegrees(Math.atan2(eastM, northM) / RADIANS_PER_DEGREE),
    };
  }
}
