import { RADIANS_PER_DEGREE, type Point3 } from "../geo/point";
import { dropM, SIGHT_RANGE_M, SightFrame, type WideTerrain } from "./sight";
import type { Terrain } from "./terrain";

/** Nearer than this, a terrain model shows its own noise and not the ground. */
const FIRST_SAMPLE_M = 60;
const MIN_STEP_M = 20;
const STEP_PER_DISTANCE = 0.005;
/** Mont Blanc. It bounds what missing terrain could hide, and ends a line of sight that has passed above it. */
const HIGHEST_GROUND_M = 4_810;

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
    this.distancesM = new Float64Array(azimuthsDeg.length);
  }

  advanceTo(limitM = SIGHT_RANGE_M): this {
    for (; this.nextM <= limitM; this.nextM += stepAt(this.nextM)) this.sampleRing(this.nextM);
    return this;
  }

  private sampleRing(distanceM: number): void {
    const { slopes, unknownSlopes, easts, norths, frame } = this;
    const [west, south, east, north] = this.terrain.bounds;
    const ground = groundAt(this.terrain, distanceM);
    const eyeLevelM = this.eye.ele + dropM(distanceM);
    const steepest = (HIGHEST_GROUND_M - eyeLevelM) / distanceM;
    for (let line = 0; line < slopes.length; line++) {
      if (slopes[line]! >= steepest) continue;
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
      } else if (Number.isNaN(slope) && steepest > unknownSlopes[line]!) {
        unknownSlopes[line] = steepest;
      }
    }
  }
}
