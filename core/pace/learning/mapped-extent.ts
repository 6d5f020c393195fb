import { cumsum } from "d3-array";
import type { Track } from "../../activities/track";
import { interpolate, lastIndexAtMost } from "../../math/interpolate";
import type { Match, MatchedTrack } from "../../segments/match";
import { fixAt } from "../../segments/track-position";
import type { Extent } from "../climb";

/** Beyond this the terrain model is wrong there, or the track was on another way. */
const RISE_MAY_DIFFER = { metres: 15, share: 0.2 };
const FIELDS = ["distanceM", "ascentM", "descentM"] as const;

/** How much of a path is done at each time. */
type Progress = Record<keyof Extent, ArrayLike<number>> & { times: number[] };

export type Remeasure = (recorded: Extent, fromTime: number, toTime: number) => Extent;

/**
 * Measures what a track covered between two times as the planner would, wherever it followed a segment. Fixes cut every
 * bend, and a pace that was learned from them alone would be too slow for the planner's longer lines.
 */
export function remeasurer({ track, matches }: MatchedTrack): Remeasure {
  const paths = matches
    .filter((match) => !match.isBeside && risesAlike(track, match))
    .map((match) => progressOf(track, match));
  const starts = paths.map(({ times }) => times[0]!);

  return (recorded, fromTime, toTime) => {
    const extent = { distanceM: 0, ascentM: 0, descentM: 0 };
    let [doneUntil, mappedMs] = [fromTime, 0];
    for (let index = Math.max(0, lastIndexAtMost(starts, fromTime)); starts[index]! < toTime; index++) {
      const path = paths[index]!;
      const [from, to] = [Math.max(doneUntil, starts[index]!), Math.min(toTime, path.times.at(-1)!)];
      if (to <= from) continue;
      for (const field of FIELDS) {
        extent[field] += interpolate(path.times, path[field], to) - interpolate(path.times, path[field], from);
      }
      [doneUntil, mappedMs] = [to, mappedMs + to - from];
    }
    for (const field of FIELDS) extent[field] += recorded[field] * (1 - mappedMs / (toTime - fromTime));
    return extent;
  };
}

function risesAlike(track: Track, { from, to, path }: Match): boolean {
  const recordedM = fixAt(track, to).ele - fixAt(track, from).ele;
  const mappedM = path.at(-1)!.ele - path[0]!.ele;
  return Math.abs(recordedM - mappedM) <= RISE_MAY_DIFFER.metres + RISE_MAY_DIFFER.share * Math.abs(mappedM);
}

function progressOf(track: Track, { from, to, path, lengthM, times }: Match): Progress {
  const risesM = path.map(({ ele }, index) => ele - (path[index - 1]?.ele ?? ele));
  return {
    times: [fixAt(track, from).time, ...times.slice(1, -1), fixAt(track, to).time],
    distanceM: path.map((_, index) => (lengthM * index) / (path.length - 1)),
    ascentM: cumsum(risesM, (riseM) => Math.max(0, riseM)),
    descentM: cumsum(risesM, (riseM) => Math.max(0, -riseM)),
  };
}
