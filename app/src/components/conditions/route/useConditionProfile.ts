import { useMemo } from "react";
import type { ProfileMark, ProfileTint } from "@/components/routes/elevation/profile-parts";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { useRouteOutlook } from "@/hooks/conditions/useRouteOutlook";
import { useTheme } from "@/hooks/useTheme";
import { temperatureSpans } from "@/utils/conditions/route-paint";
import { lookOf } from "./hazard-look";

export function useTemperatureTints({ plan, timeline }: PlanProps): ProfileTint[] | undefined {
  const passings = useRouteOutlook(plan, timeline).data?.weather.passings;
  return useMemo(() => {
    const tints = temperatureSpans(passings ?? []).flatMap(({ fromM, toM, color }) =>
      [fromM, toM].map((atM) => ({ atM, color })),
    );
    return tints.length > 0 ? tints : undefined;
  }, [passings]);
}

export function useWeatherMarks({ plan, timeline }: PlanProps): ProfileMark[] {
  const { tones } = useTheme();
  const changes = useRouteOutlook(plan, timeline).data?.weather.changes ?? [];
  return changes
    .filter(({ spot }) => spot.atM > 0)
    .sort((a, b) => Number(b.hazard === "thunder") - Number(a.hazard === "thunder"))
    .map((change) => ({ atM: change.spot.atM, symbol: lookOf(change).icon, colors: tones[lookOf(change).tone] }));
}
