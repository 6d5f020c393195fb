import { effortSoFar, type LiveEffort, type SegmentRun } from "@gratweg/core/segments/live-effort";
import { bisector, mean } from "d3-array";
import type { LiveTour } from "../guidance/live-tour";

export const SEGMENT_NOTE = "segment";

const byTime = bisector(({ time }: { time: number }) => time);

export function notedRun({ state }: LiveTour): SegmentRun | null {
  return (state.notes[SEGMENT_NOTE] as SegmentRun | undefined) ?? null;
}

/** On the segment that the walker is on, as `timeSegments` has noted it. */
export function liveEffort(tour: LiveTour): LiveEffort | null {
  const { course, state, track } = tour;
  const run = notedRun(tour);
  if (!course || !run || state.guidance.status !== "onRoute") return null;
  const avgHr = mean(track.slice(byTime.left(track, run.startTime ?? Infinity)), ({ hr }) => hr);
  return effortSoFar(course, run, state.guidance, avgHr ? Math.round(avgHr) : null);
}
