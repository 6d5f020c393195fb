import { routeOptionsSchema } from "@gratweg/core/contract/planning";
import type { Predicament } from "@gratweg/core/escape/ways-out";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import type { Point } from "@gratweg/core/geo/point";
import { paceFactor } from "@gratweg/core/guidance/engine/todays-pace";
import { ON_WAY_M } from "@gratweg/core/routing/plan/snap";
import { useMemo, useState } from "react";
import type { LiveTour } from "@/services/guidance/live-tour";
import { usePace } from "../routes/usePace";
import { useNow } from "../useNow";
import { usePreferences } from "../usePreferences";

/** Changes by the minute and with real movement, not with each fix, so that the choices hold still under a thumb. */
export function usePredicament({ head, state }: LiveTour, position: Point): Predicament {
  const plan = head.route?.plan;
  const now = useNow();
  const pace = usePace(plan?.options.bikeLevel);
  const { gradeLimit } = usePreferences();
  const latest = { from: position, paceFactor: paceFactor(state.guidance.pace) };
  const [held, hold] = useState(latest);
  if (planeDistanceM(held.from, position) > ON_WAY_M) hold(latest);

  return useMemo(() => {
    const options = plan?.options ?? routeOptionsSchema.parse({ gradeLimit });
    return { ...held, now, pace, options, profile: plan?.profile ?? "hike" };
  }, [held, now, pace, plan, gradeLimit]);
}
