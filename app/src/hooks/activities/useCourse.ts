import { distancesTravelled, toTrack, type Fix, type Track } from "@gratweg/core/activities/track";
import type { PublicActivity } from "@gratweg/core/contract/activities";
import { bisector } from "d3-array";
import { useMemo } from "react";

export interface Course {
  track: Track;
  /** To each fix. They end at the activity's distance, which leaves out the jitter between fixes. */
  distancesM: Float64Array;
}

const byTime = bisector(({ time }: Fix) => time);

/** How far along the course its owner was at an instant. */
export function distanceAt({ track, distancesM }: Course, instant: string): number {
  return distancesM[byTime.center(track, Date.parse(instant))]!;
}

export function useCourse({ track: points, distanceM }: Pick<PublicActivity, "track" | "distanceM">): Course {
  return useMemo(() => {
    const travelledM = distancesTravelled(points);
    const scale = distanceM / (travelledM[points.length - 1] || 1);
    return { track: toTrack(points), distancesM: travelledM.map((atM) => atM * scale) };
  }, [points, distanceM]);
}
