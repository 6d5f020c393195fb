import type { Walker } from "@gratweg/core/contract/journeys";
import { atom } from "jotai";
import { preferencesAtom } from "../preferences-atom";

/** How the user gets to a stop. */
export const walkerAtom = atom((get): Walker => {
  const { gradeLimit, flatSpeedKmh, climbRateMh } = get(preferencesAtom);
  return { gradeLimit, flatSpeedKmh, climbRateMh };
});
