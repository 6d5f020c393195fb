import type { Pace, Profile } from "@gratweg/core/contract/planning";
import type { Grade } from "@gratweg/core/routing/grade";
import { useAtomValue } from "jotai";
import { draftAtom } from "@/atoms/draft-atom";
import { usePace } from "@/hooks/routes/usePace";
import { usePreferences } from "@/hooks/usePreferences";

/** How a new route would be planned, so that a time shown beside a place is the one that the planner then gives. */
export function useTravel(): Pace & { profile: Profile; gradeLimit: Grade } {
  const { profile } = useAtomValue(draftAtom);
  const { gradeLimit } = usePreferences();
  return { ...usePace(), profile, gradeLimit };
}
