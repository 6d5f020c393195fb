import type { Stretch } from "@gratweg/core/contract/planning";
import { isOnFoot } from "@gratweg/core/pace/pace";
import { timeAtDistance } from "@gratweg/core/pace/timeline";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import { useAtom } from "jotai";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { scrubbedMAtom } from "@/atoms/draft-atom";
import { RouteKey } from "@/components/conditions/route/route-key";
import { useTemperatureTints } from "@/components/conditions/route/useConditionProfile";
import { useRouteOutlook } from "@/hooks/conditions/useRouteOutlook";
import { useFormat } from "@/hooks/useFormat";
import { ElevationProfile } from "../elevation/elevation-profile";
import { routeStrip } from "../elevation/route-strip";
import type { PlanProps } from "./plan-props";
import { SteadyHeight } from "./steady-height";
import { useProfileMarks } from "./wiring/useProfileMarks";

export function PlanProfile({ plan, timeline }: PlanProps): ReactElement {
  const { t } = useTranslation(["planner", "common"]);
  const format = useFormat();
  const [scrubbedM, setScrubbedM] = useAtom(scrubbedMAtom);
  const marks = useProfileMarks({ plan, timeline });
  const tints = useTemperatureTints({ plan, timeline });
  const { isPending } = useRouteOutlook(plan, timeline);
  const strip = useMemo(() => routeStrip(plan, timeline.distancesM), [plan, timeline]);

  function wayOf({ grade, surface, ride }: Stretch): string {
    if (ride) return t("way.lift");
    return isOnFoot(plan.profile) ? (grade ?? t("common:grade.ungraded")) : t(`surface.${surface}`);
  }

  function describe(atM: number): string[] {
    const stretch = plan.stretches.find(({ toIdx }) => timeline.distancesM[toIdx]! >= atM);
    return [...(stretch ? [wayOf(stretch)] : []), format.clock(roundToNearestMinutes(timeAtDistance(timeline, atM)))];
  }

  return (
    <SteadyHeight isLoading={isPending}>
      <ElevationProfile
        line={plan.geometry}
        marks={marks}
        strip={strip}
        tints={tints}
        rides={timeline.rides}
        cursorM={scrubbedM}
        onScrub={setScrubbedM}
        describe={describe}
      />
      <RouteKey plan={plan} timeline={timeline} />
    </SteadyHeight>
  );
}
