import type { Lessons, TimedExtent } from "../../contract/learned-pace";
import { RUN_FACTOR } from "../../contract/planning";
import type { FootProfile } from "../pace";
import { fitCurve } from "./fit-curve";
import { LEARNED_FROM, MIN_GAIN_M } from "./learned-pace";
import { totalOf, type PaceSample } from "./pace-sample";

/** A stroll round the block, or a recording that was started by mistake, teaches nothing. */
const MIN_DISTANCE_M = 1000;

export function hasClimb({ gainM }: PaceSample): boolean {
  return gainM >= MIN_GAIN_M;
}

export function isOutingAs(profile: FootProfile, sample: PaceSample): boolean {
  return sample.profile === profile && totalOf(sample.bands).distanceM >= MIN_DISTANCE_M;
}

export function lessonsFrom(latestFirst: readonly PaceSample[]): Lessons {
  const latest = (isWanted: (sample: PaceSample) => boolean): PaceSample[] =>
    latestFirst.filter(isWanted).slice(0, LEARNED_FROM.max);
  const walks = latest((sample) => isOutingAs("hike", sample));
  const runs = latest((sample) => isOutingAs("run", sample));
  return {
    climbs: latest(hasClimb).map(climbOf),
    runs: runs.map(({ bands }) => totalOf(bands)),
    curves: {
      ...(walks.length >= LEARNED_FROM.min && { hike: fitCurve(walks) }),
      ...(runs.length >= LEARNED_FROM.min && { run: fitCurve(runs) }),
    },
  };
}

/** The uphill parts, in the time that walking them takes. */
function climbOf({ profile, bands }: PaceSample): TimedExtent {
  const uphill = totalOf(bands.filter(({ slope }) => slope > 0));
  return { ...uphill, seconds: Math.round(uphill.seconds / (profile === "run" ? RUN_FACTOR.default : 1)) };
}
