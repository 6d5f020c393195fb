import { sum } from "d3-array";
import type { Lift } from "../contract/lifts";
import { planeDistanceM } from "../geo/plane";
import { findRides } from "../segments/own-power";
import type { Track } from "./track";

/** Makes each step of a ride on a mapped lift a pause, so that its fixes stay and count for nothing. */
export function pauseOnLifts(track: Track, lifts: readonly Lift[]): Track {
  const rides = findRides(track, lifts);
  if (rides.length === 0) return track;
  const isRiding = (index: number): boolean => rides.some(({ from, to }) => from <= index - 1 && index <= to);
  return track.map((fix, index) => (isRiding(index) ? { ...fix, resumes: true } : fix));
}

/** The length that `pauseOnLifts` takes off a track. */
export function riddenM(track: Track, lifts: readonly Lift[]): number {
  return sum(pauseOnLifts(track, lifts), (fix, index) =>
    fix.resumes && !track[index]!.resumes ? planeDistanceM(track[index - 1]!, fix) : 0,
  );
}
