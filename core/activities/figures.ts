import type { TrackFigures } from "../contract/activities";
import { planeDistanceM } from "../geo/plane";
import { climbAlong } from "../pace/climb";
import { partsBetweenPauses, type Fix, type Track } from "./track";

// Fixes nearer together than this differ mostly by their error, which would add up to distance.
export const MIN_STEP_M = 4;
// Slower than a tired walker on the steepest path.
const MIN_MOVING_KMH = 0.5;
const HEART_RATE_HOLDS_MS = 300_000;

/** Of a track with at least one fix. */
export function measureTrack(track: Track): TrackFigures {
  const sums = { distanceM: 0, ascentM: 0, descentM: 0, movingSeconds: 0 };
  for (const part of partsBetweenPauses(track)) {
    const { ascentM, descentM } = climbAlong(part);
    sums.ascentM += ascentM;
    sums.descentM += descentM;
    let from = part[0]!;
    for (const fix of part) {
      const stepM = planeDistanceM(from, fix);
      if (stepM < MIN_STEP_M && fix !== part[part.length - 1]) continue;
      const slowestSeconds = (3.6 * Math.hypot(stepM, fix.ele - from.ele)) / MIN_MOVING_KMH;
      sums.distanceM += stepM;
      sums.movingSeconds += Math.min((fix.time - from.time) / 1000, slowestSeconds);
      from = fix;
    }
  }
  return {
    startedAt: new Date(track[0]!.time).toISOString(),
    distanceM: Math.round(sums.distanceM),
    ascentM: Math.round(sums.ascentM),
    descentM: Math.round(sums.descentM),
    movingSeconds: Math.round(sums.movingSeconds),
    elapsedSeconds: Math.round((track.at(-1)!.time - track[0]!.time) / 1000),
    highestM: Math.round(highestFix(track).ele),
    ...heartFigures(track),
  };
}

export function highestFix(track: Track): Fix {
  return track.reduce((highest, fix) => (fix.ele > highest.ele ? fix : highest));
}

/** The average is over time, since watches record more often where the way bends. */
export function heartFigures(track: Track): Pick<TrackFigures, "avgHr" | "maxHr"> {
  let [weighted, totalMs, maxHr] = [0, 0, 0];
  track.forEach(({ hr, time, resumes }, index) => {
    if (hr === null) return;
    const heldMs = index === 0 || resumes ? 1 : Math.min(HEART_RATE_HOLDS_MS, time - track[index - 1]!.time);
    weighted += hr * heldMs;
    totalMs += heldMs;
    maxHr = Math.max(maxHr, hr);
  });
  return totalMs > 0 ? { avgHr: Math.round(weighted / totalMs), maxHr } : { avgHr: null, maxHr: null };
}
