import { RADIANS_PER_DEGREE, type Point3 } from "../geo/point";
import { dropM, SIGHT_RANGE_M, SightFrame, type WideTerrain } from "./sight";
import type { Terrain } from "./terrain";

/** Nearer than this, a terrain model shows its own noise and not the ground. */
const FIRST_SAMPLE_M = 60;
const MIN_STEP_M = 20;
const STEP_PER_DISTANCE = 0.005;
/** Mont Blanc. It bounds what missing terrain could hide, and ends a line of sight that has passed above it. */
const HIGHEST_GROUND_M = 4_810;
/** Ground far below a line of sight needs room to rise to it, even at 72°. The samples on the way are left out. */
const STEEPEST_RISE = 3;
const MAX_STEPS_LEFT_OUT = 8;

export function stepAt(distanceM: number): number {
  return Math.max(MIN_STEP_M, distanceM * STEP_PER_DISTANCE);
}

export function groundAt(terrain: WideTerrain, distanceM: number): Terrain {
  return terrain.atResolution(stepAt(distanceM) / 2);
}

/**
 * Lines of sight from one eye, followed outwards together, so that neighbouring samples share a terrain tile.
 * Slopes are apparent rise over distance, after curvature and refraction.
 */
export class Horizon {
  /** For each line, of the highest ground so far. */
  readonly slopes: Float64Array;
  readonly distancesM: Float64Array;
  /** For each line, the most that the terrain missing along it could reach. */
  readonly unknownSlopes: Float64Array;
  /** Called when a line meets ground that shows above its highest so far, before that is replaced. */
  onRise?: (line: number, distanceM: number) => void;

  private readonly frame: SightFrame;
  private readonly easts: Float64Array;
  private readonly norths: Float64Array;
  private readonly resumeAtM: Float64Array;
  private nextM = FIRST_SAMPLE_M;

  constructor(
    private readonly terrain: WideTerrain,
    private readonly eye: Point3,
    azimuthsDeg: readonly number[],
  ) {
    this.frame = new SightFrame(eye);
    this.easts = Float64Array.from(azimuthsDeg, (azimuth) => Math.sin(azimuth * RADIANS_PER_DEGREE));
    this.norths = Float64Array.from(azimuthsDeg, (azimuth) => Math.cos(azimuth * RADIANS_PER_DEGREE));
    this.slopes = new Float64Array(azimuthsDeg.length).fill(-Infinity);
    this.unknownSlopes = this.slopes.slice();
    this.resumeAtM = new Float64Array(azimuthsDeg.length);
    this.distancesM = new Float64Array(azimuthsDeg.length);
  }

  advanceTo(limitM = SIGHT_RANGE_M): this {
    for (; this.nextM <= limitM; this.nextM += stepAt(this.nextM)) this.sampleRing(this.nextM);
    return this;
  }

  /** Follows the line no further. */
  end(line: number): void {
    this.resumeAtM[line] = Infinity;
  }

  private steepestAt(distanceM: number): number {
    return (HIGHEST_GROUND_M - this.eye.ele - dropM(distanceM)) / distanceM;
  }

  /** A gap in the terrain may have begun among the samples that were left out. */
  private gapStartM(line: number, foundAtM: number): number {
    for (let startM = foundAtM; ;) {
      const nearerM = startM - stepAt(startM);
      const [eastM, northM] = [this.easts[line]! * nearerM, this.norths[line]! * nearerM];
      const heightM = this.terrain.heightAt(this.frame.latAt(eastM, northM), this.frame.lonAt(eastM, northM));
      if (nearerM < FIRST_SAMPLE_M || !Number.isNaN(heightM)) return startM;
      startM = nearerM;
    }
  }

  private sampleRing(distanceM: number): void {
    const { slopes, unknownSlopes, resumeAtM, easts, norths, frame } = this;
    const [west, south, east, north] = this.terrain.bounds;
    const ground = groundAt(this.terrain, distanceM);
    const eyeLevelM = this.eye.ele + dropM(distanceM);
    const steepest = this.steepestAt(distanceM);
    const longestLeapM = MAX_STEPS_LEFT_OUT * stepAt(distanceM);
    for (let line = 0; line < slopes.length; line++) {
      if (distanceM < resumeAtM[line]! || slopes[line]! >= steepest) continue;
      const eastM = easts[line]! * distanceM;
      const northM = norths[line]! * distanceM;
      const lat = frame.latAt(eastM, northM);
      const lon = frame.lonAt(eastM, northM);
      const isLoaded = lon >= west && lon <= east && lat >= south && lat <= north;
      const slope = isLoaded ? (ground.heightAt(lat, lon) - eyeLevelM) / distanceM : NaN;
      if (slope > slopes[line]!) {
        this.onRise?.(line, distanceM);
        slopes[line] = slope;
        this.distancesM[line] = distanceM;
      } else if (Number.isNaN(slope)) {
        if (steepest > unknownSlopes[line]!) unknownSlopes[line] = this.steepestAt(this.gapStartM(line, distanceM));
      } else {
        resumeAtM[line] = distanceM + Math.min(longestLeapM, ((slopes[line]! - slope) * distanceM) / STEEPEST_RISE);
      }
    }
  }
}
