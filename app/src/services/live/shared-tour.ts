import type { SharedTour } from "@gratweg/core/live/live-view";
import type { LiveTour } from "../guidance/live-tour";
import { liveEffort } from "../segments/live-effort";

export function sharedTourOf(tour: LiveTour): SharedTour {
  const { position, guidance, recorder, phase } = tour.state;
  return {
    walked: tour.track.concat(recorder.stay?.points ?? []),
    position,
    isPaused: phase !== "running",
    course: tour.course,
    guidance,
    effort: liveEffort(tour),
  };
}
