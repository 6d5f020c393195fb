import { bisectCenter, sum } from "d3-array";
import type { Track } from "../../activities/track";
import type { Sport } from "../../contract/activities";
import type { TimedExtent } from "../../contract/learned-pace";
import type { FootProfile } from "../pace";
import { movingStrides } from "./strides";

export const CURVE_SLOPES = [-0.5, -0.4, -0.3, -0.2, -0.12, -0.05, 0, 0.05, 0.12, 0.2, 0.3, 0.4, 0.5];

/** What one activity on foot says about its walker. */
export interface PaceSample {
  profile: FootProfile;
  /** What was covered at about each slope. */
  bands: (TimedExtent & { slope: number })[];
}

const PROFILES: Partial<Record<Sport, FootProfile>> = { hike: "hike", snowshoe: "hike", run: "run" };

export function footProfileOf(sport: Sport): FootProfile | undefined {
  return PROFILES[sport];
}

/** `parts` come from `partsUnderOwnPower`. Null for a sport that is not on foot. */
export function samplePace(parts: readonly Track[], sport: Sport): PaceSample | null {
  const profile = footProfileOf(sport);
  if (!profile) return null;
  const bySlope = CURVE_SLOPES.map((): TimedExtent[] => []);
  for (const stride of parts.flatMap((part) => movingStrides(part, profile))) {
    bySlope[bisectCenter(CURVE_SLOPES, (stride.ascentM - stride.descentM) / stride.distanceM)]!.push(stride);
  }
  const bands = bySlope.map((strides, index) => ({ slope: CURVE_SLOPES[index]!, ...totalOf(strides) }));
  return { profile, bands: bands.filter(({ seconds }) => seconds > 0) };
}

export function totalOf(parts: readonly TimedExtent[]): TimedExtent {
  const of = (field: keyof TimedExtent): number => Math.round(10 * sum(parts, (part) => part[field])) / 10;
  return { distanceM: of("distanceM"), ascentM: of("ascentM"), descentM: of("descentM"), seconds: of("seconds") };
}
