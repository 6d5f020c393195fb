import type { Course } from "../course/course";
import type { UsableReading } from "../reading";
import { promptsFor, wayOnPrompt } from "./announce";
import type { GuidanceState, Guided } from "./state";
import { toleranceM } from "./tolerances";
import { trackFrom } from "./tracker";

/** Carries on from a point that the walker has reached along the route, such as the far end of a tunnel. */
export function catchUp(course: Course, state: GuidanceState, reading: UsableReading, atM: number): GuidanceState {
  return {
    ...state,
    status: "onRoute",
    alongM: atM,
    alongTime: reading.time,
    tracker: trackFrom(course.marks, atM),
    search: null,
    pace: { ...state.pace, lap: null },
  };
}

/** Takes up the route at a point, and says again what lies ahead of it. */
export function join(
  course: Course,
  state: GuidanceState,
  reading: UsableReading,
  { atM, kind }: { atM: number; kind: "start" | "rejoined" | "turnedBack" },
): Guided {
  // Left and right hold only for someone who comes along the route. Whoever comes back to a junction from the wrong
  // branch is given the compass direction of the way on, and not the turn.
  const unsureToM = atM + (kind === "rejoined" || state.search?.hasLeftLine ? toleranceM("onRoute", reading) : 0);
  const here = course.manoeuvres.filter((cue) => cue.kind === "turn" && cue.atM >= atM && cue.atM <= unsureToM);
  const fromM = here[0]?.atM ?? atM;

  const due = course.announcements.filter(({ byM }) => byM <= fromM);
  return {
    state: { ...catchUp(course, state, reading, atM), nextAnnouncement: due.length },
    prompts: [
      kind === "turnedBack" ? { kind } : wayOnPrompt(course, kind, fromM),
      ...due.filter(({ cue }) => cue.kind !== "turn").flatMap((announcement) => promptsFor(announcement, atM)),
    ],
  };
}
