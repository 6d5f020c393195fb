import { recordedM } from "@gratweg/core/guidance/recording/recorder";
import type { TourState } from "./live-tour";

export const RIDDEN_NOTE = "riddenM";

export function notedRiddenM({ notes }: TourState): number {
  return (notes[RIDDEN_NOTE] as number | undefined) ?? 0;
}

/** What is recorded, less the lift rides that `discountRides` has noted. */
export function coveredM(state: TourState): number {
  return Math.max(0, recordedM(state.recorder) - notedRiddenM(state));
}
