import { bisectCenter, sum } from "d3-array";
import type { Sport } from "../../contract/activities";
import type { TimedExtent } from "../../contract/learned-pace";
import type { MatchedTrack } from "../../segments/match";
import type { FootProfile } from "../pace";
import { walkedStrides } from "./strides";

export const CURVE_SLOPES = [-0.5, -0.4, -0.3, -0.2, -0.12, -0.05, 0, 0.05, 0.12, 0.2, 0.3, 0.4, 0.5];

/** What one activity on foot says about its walker. */
export interface PaceSample {
  profile: FootProfile;
  /** As recorded, without lift rides. */
  gainM: number;
  /** What was covered at about each slope. */
  bands: (TimedExtent & { slope: number })[];
}

const PROFILES: Partial<Record<Sport, FootProfile>> = { hike: "hike", snowshoe: "hike", run: "run" };

export function footProfileOf(sport: Sport): FootProfile | undefined {
  return PROFILES[sport];
}

/** Null for a sport that is not on foot. */
export function samplePace(parts: readonly MatchedTrack[], sport: Sport): PaceSample | null {
  const profile = footProfileOf(sport);
  if (!profile) return null;
  const bySlope = CURVE_SLOPES.map((): TimedExtent[] => []);
  const walked = parts.map((part) => walkedStrides(part, profile));
  for (const stride of walked.flatMap(({ strides }) => strides)) {
    bySlope[bisectCenter(CURVE_SLOPES, stride.slope)]!.push(stride);
  }
  const bands = bySlope.map((strides, index) => ({ slope: CURVE_SLOPES[index]!, ...totalOf(strides) }));
  return {
    profile,
    gainM: Math.round(sum(walked, ({ gainM }) => gainM)),
    bands: bands.filter(({ seconds }) => seconds > 0),
  };
}

export function totalOf(parts: readonly TimedExtent[]): TimedExtent {
  const of = (field: keyof TimedExtent): number => Math.round(10 * sum(parts, (part) => part[field])) / 10;
  return { distanceM: of("distanceM"), ascentM: of("ascentM"), descentM: of("descentM"), seconds: of("seconds") };
}
