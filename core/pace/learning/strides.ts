import { mean, median } from "d3-array";
import type { Fix, Track } from "../../activities/track";
import type { TimedExtent } from "../../contract/learned-pace";
import { planeDistanceM } from "../../geo/plane";
import { isHumanlyPossible } from "../../segments/own-power";
import { climbAlong, type Extent } from "../climb";
import { DEFAULT_PACE, type FootProfile } from "../pace";
import { walkingMinutes } from "../walking-time";

/** Up a steep path a walker is slower than the fixes wander, so they are averaged and then taken in long strides. */
const AVERAGE_OVER_MS = 20_000;
const STRIDE_M = 30;
/** A stride that takes this many times as long as those round it, slope allowed for, holds a rest. */
const REST_FROM_RATIO = 2;
const NEIGHBOURS = 8;

export function standardSeconds(extent: Extent): number {
  return 60 * walkingMinutes(extent, DEFAULT_PACE);
}

/** An unbroken track in pieces of about 30 m, each with the time spent moving. What was ridden is left out. */
export function movingStrides(track: Track, profile: FootProfile): TimedExtent[] {
  const strides = stridesOf(averaged(track)).filter(({ distanceM, ascentM, descentM, seconds }) =>
    isHumanlyPossible(profile, distanceM, ascentM - descentM, seconds),
  );
  const ratios = strides.map((stride) => stride.seconds / standardSeconds(stride));
  return strides.map((stride, index) => {
    const usual = median(ratios.slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS + 1))!;
    return ratios[index]! > REST_FROM_RATIO * usual ? { ...stride, seconds: usual * standardSeconds(stride) } : stride;
  });
}

function averaged(track: Track): Track {
  const averages = [track[0]!];
  for (let first = 1, end = 2; end < track.length; end++) {
    if (end < track.length - 1 && track[end]!.time - track[first]!.time < AVERAGE_OVER_MS) continue;
    const fixes = track.slice(first, end);
    const of = (field: Exclude<keyof Fix, "hr" | "resumes">): number => mean(fixes, (fix) => fix[field])!;
    // Climbs are summed in whole decimetres.
    const ele = Math.round(of("ele") * 10) / 10;
    averages.push({ lat: of("lat"), lon: of("lon"), ele, time: of("time"), hr: null });
    first = end;
  }
  return [...averages, track.at(-1)!];
}

function stridesOf(fixes: Track): TimedExtent[] {
  const strides: TimedExtent[] = [];
  for (let from = 0, to = 1; to < fixes.length; to++) {
    const distanceM = planeDistanceM(fixes[from]!, fixes[to]!);
    if (distanceM < STRIDE_M) continue;
    strides.push({ distanceM, ...climbAlong(fixes, from, to), seconds: (fixes[to]!.time - fixes[from]!.time) / 1000 });
    from = to;
  }
  return strides;
}
