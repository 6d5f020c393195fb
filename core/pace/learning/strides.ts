import { mean, median, sum } from "d3-array";
import type { Fix, Track } from "../../activities/track";
import type { TimedExtent } from "../../contract/learned-pace";
import { planeDistanceM } from "../../geo/plane";
import { roundTo } from "../../math/round";
import type { MatchedTrack } from "../../segments/match";
import { isHumanlyPossible } from "../../segments/own-power";
import { climbAlong, type Extent } from "../climb";
import { DEFAULT_PACE, type FootProfile } from "../pace";
import { walkingMinutes } from "../walking-time";
import { remeasurer } from "./mapped-extent";

/** Up a steep path a walker is slower than the fixes wander, so they are averaged and then taken in long strides. */
const AVERAGE_OVER_MS = 20_000;
const STRIDE_M = 30;
/** A stride that takes this many times as long as those round it, slope allowed for, holds a rest. */
const REST_FROM_RATIO = 2;
const NEIGHBOURS = 8;

export function standardSeconds(extent: Extent): number {
  return 60 * walkingMinutes(extent, DEFAULT_PACE);
}

export interface Stride extends TimedExtent {
  slope: number;
}

interface RecordedStride extends Stride {
  fromTime: number;
  toTime: number;
}

/**
 * An unbroken track in pieces of about 30 m, each with the time spent moving, and the gain that it recorded. What was
 * too fast to be anything but a ride is left out of both.
 */
export function walkedStrides(part: MatchedTrack, profile: FootProfile): { strides: Stride[]; gainM: number } {
  const isWalked = ({ distanceM, slope, seconds }: Stride): boolean =>
    isHumanlyPossible(profile, distanceM, slope * distanceM, seconds);
  const recorded = stridesOf(averaged(part.track));
  const walked = recorded.filter(isWalked);
  const ratios = walked.map((stride) => stride.seconds / standardSeconds(stride));
  const remeasure = remeasurer(part);

  const strides = walked.map((stride, index) => {
    const usual = median(ratios.slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS + 1))!;
    const seconds = ratios[index]! > REST_FROM_RATIO * usual ? usual * standardSeconds(stride) : stride.seconds;
    return { ...remeasure(stride, stride.fromTime, stride.toTime), slope: stride.slope, seconds };
  });
  const riddenM = sum(recorded, (stride) => (isWalked(stride) ? 0 : stride.ascentM));
  return { strides, gainM: climbAlong(part.track).ascentM - riddenM };
}

function averaged(track: Track): Track {
  const averages = [track[0]!];
  for (let first = 1, end = 2; end < track.length; end++) {
    if (end < track.length - 1 && track[end]!.time - track[first]!.time < AVERAGE_OVER_MS) continue;
    const fixes = track.slice(first, end);
    const of = (field: Exclude<keyof Fix, "hr" | "resumes">): number => mean(fixes, (fix) => fix[field])!;
    // Climbs are summed in whole decimetres.
    const ele = roundTo(of("ele"), 1);
    averages.push({ lat: of("lat"), lon: of("lon"), ele, time: of("time"), hr: null });
    first = end;
  }
  return [...averages, track.at(-1)!];
}

function stridesOf(fixes: Track): RecordedStride[] {
  const strides: RecordedStride[] = [];
  for (let from = 0, to = 1; to < fixes.length; to++) {
    const distanceM = planeDistanceM(fixes[from]!, fixes[to]!);
    if (distanceM < STRIDE_M) continue;
    const [fromTime, toTime] = [fixes[from]!.time, fixes[to]!.time];
    const slope = (fixes[to]!.ele - fixes[from]!.ele) / distanceM;
    strides.push({
      distanceM,
      ...climbAlong(fixes, from, to),
      slope,
      fromTime,
      toTime,
      seconds: (toTime - fromTime) / 1000,
    });
    from = to;
  }
  return strides;
}
