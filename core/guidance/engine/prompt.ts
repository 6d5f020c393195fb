import type { Cue, WayOn } from "../course/cue";

export interface Pointer {
  distanceM: number;
  headingDeg: number;
}

export type CuePrompt = Cue & {
  inM: number;
  /** Set while the manoeuvre before is still to come: the distance from that one, which is then the one to say. */
  thenAfterM: number | null;
};

/** Facts only: the app words them in the user's language and units. */
export type Prompt =
  | CuePrompt
  | ({ kind: "start" | "rejoined"; headingDeg: number } & WayOn)
  | ({ kind: "approach" | "offRoute" | "stillOffRoute" | "returning" } & Pointer)
  | { kind: "remaining"; distanceM: number; ascentM: number; minutes: number }
  | { kind: "arrived"; place: string | null }
  | { kind: "noJunctions" | "wrongWay" | "turnedBack" | "signalLost" | "signalBack" };
