import { interpolate, lastIndexAtMost } from "../math/interpolate";
import { heartFigures } from "./figures";
import type { Track } from "./track";

const SHORTEST_SHARE = 0.1;

export interface Split {
  fromM: number;
  toM: number;
  seconds: number;
  riseM: number;
  avgHr: number | null;
}

/** The track in pieces of one length, with nothing added across a pause. A tiny rest at the end is left out. */
export function splitsOf(track: Track, distancesM: Float64Array, lengthM: number): Split[] {
  const withoutPauses = (field: "time" | "ele"): number[] => {
    let skipped = 0;
    return track.map((fix, at) => fix[field] - (skipped += fix.resumes ? fix[field] - track[at - 1]![field] : 0));
  };
  const [times, heights] = [withoutPauses("time"), withoutPauses("ele")];
  const totalM = distancesM[track.length - 1] ?? 0;
  return Array.from({ length: Math.max(0, Math.ceil(totalM / lengthM - SHORTEST_SHARE)) }, (_, index) => {
    const [fromM, toM] = [index * lengthM, Math.min(totalM, (index + 1) * lengthM)];
    const change = (values: number[]): number =>
      interpolate(distancesM, values, toM) - interpolate(distancesM, values, fromM);
    const fixes = track.slice(lastIndexAtMost(distancesM, fromM), lastIndexAtMost(distancesM, toM) + 1);
    return { fromM, toM, seconds: change(times) / 1000, riseM: change(heights), avgHr: heartFigures(fixes).avgHr };
  });
}
