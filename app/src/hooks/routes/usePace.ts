import type { BikeLevel, Pace } from "@gratweg/core/contract/planning";
import { paceOf } from "@gratweg/core/pace/pace";
import { useMemo } from "react";
import { usePreferences } from "@/hooks/usePreferences";

/** The user's pace, at another rider level where a route has its own. */
export function usePace(bikeLevel?: BikeLevel): Pace {
  const preferences = usePreferences();
  return useMemo(() => paceOf({ bikeLevel }, paceOf(preferences)), [bikeLevel, preferences]);
}
