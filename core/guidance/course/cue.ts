import type { Choice } from "../../contract/guidance";
import type { LiftKind, WarningKind, WayType } from "../../contract/planning";
import type { Grade } from "../../routing/grade";

export interface WayOn {
  /** The trail's name or number. */
  name: string | null;
  wayType: WayType;
  /** The next named place on the route. */
  towards: string | null;
}

/** Something to do at a point of the route. */
export type Manoeuvre = { atM: number } & (
  | ({ kind: "turn"; staysOnWay: boolean } & Omit<Choice, "fromIdx" | "toIdx"> & WayOn)
  | { kind: "turnAround"; place: string | null }
  | { kind: "board"; lift: LiftKind; name: string | null }
  | ({ kind: "alight"; headingDeg: number } & WayOn)
  | { kind: "finish"; place: string | null }
);

/** Something to know about the section from `atM` to `toM`. */
export type Caution = { atM: number; toM: number } & (
  | { kind: "steep"; slope: "up" | "down"; percent: number }
  | { kind: "harder"; grade: Grade }
  | { kind: "hazard"; hazard: WarningKind }
);

export type Cue = Manoeuvre | Caution;
