import type { Outline, Panorama, Peak, SkylinePoint } from "../contract/panorama";
import type { Point } from "../geo/point";
import { eyeAt, type Landscape } from "./eye";
import { Horizon, stepAt } from "./horizon";
import { altitudeOf, joinCrests, risingStretches, type Crest } from "./outlines";
import { clearanceDeg, foregroundM, mostStrikingFirst, peaksInRange } from "./peaks";
import { SIGHT_RANGE_M } from "./sight";

const LINES = 1_800;
const AZIMUTHS_DEG = Array.from({ length: LINES }, (_, line) => (line * 360) / LINES);

const LAYERS = 26;
export const NEAREST_LAYER_M = 100;
const LAYER_DISTANCES_M = Array.from(
  { length: LAYERS },
  (_, layer) => NEAREST_LAYER_M * (SIGHT_RANGE_M / NEAREST_LAYER_M) ** (layer / (LAYERS - 1)),
);

/** A crest is drawn when it hides at least this much ground. */
const MIN_HIDDEN = { distanceShare: 0.05, steps: 4 };

export function panoramaFrom(landscape: Landscape, point: Point): Panorama {
  const eye = eyeAt(landscape, point);
  const horizon = new Horizon(landscape.terrain, eye, AZIMUTHS_DEG);
  const { slopes, distancesM } = horizon;

  const crestsByLine = AZIMUTHS_DEG.map((): Crest[] => []);
  const noteCrest = (line: number, nextSeenM: number): void => {
    const distanceM = distancesM[line]!;
    const hidesEnough =
      nextSeenM - distanceM > distanceM * MIN_HIDDEN.distanceShare + MIN_HIDDEN.steps * stepAt(distanceM);
    if (hidesEnough && distanceM > 0) crestsByLine[line]!.push({ distanceM, slope: slopes[line]! });
  };
  horizon.onRise = noteCrest;

  const candidates = peaksInRange(landscape, eye);
  const peaks: Peak[] = [];
  const layers: Outline[] = [];
  let next = 0;
  for (const layerM of LAYER_DISTANCES_M) {
    const nearer = slopes.slice();
    for (let peak; (peak = candidates[next]) && foregroundM(peak) <= layerM; next++) {
      if (clearanceDeg(peak, horizon.advanceTo(foregroundM(peak)).slopes) > 0) peaks.push(peak);
    }
    layers.unshift(...risingStretches(horizon.advanceTo(layerM).slopes, nearer, layerM));
  }
  for (let line = 0; line < LINES; line++) noteCrest(line, Infinity);

  return {
    eyeEleM: Math.round(eye.ele),
    skyline: skylineOf(horizon),
    layers,
    ridges: joinCrests(crestsByLine),
    peaks: mostStrikingFirst(peaks, slopes),
  };
}

function skylineOf({ slopes, distancesM, unknownSlopes }: Horizon): SkylinePoint[] {
  return AZIMUTHS_DEG.map((azimuthDeg, line) => ({
    azimuthDeg,
    altitudeDeg: altitudeOf(slopes[line]!),
    distanceM: Math.round(distancesM[line]!),
    unknownToDeg: unknownSlopes[line]! > slopes[line]! ? altitudeOf(unknownSlopes[line]!) : undefined,
  }));
}
