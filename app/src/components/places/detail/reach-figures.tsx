import type { RoutePlan } from "@gratweg/core/contract/planning";
import { arrivalAfter, judgeArrival } from "@gratweg/core/places/reach-in-time";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Figure } from "@/components/display/figure";
import { Row } from "@/components/layout/row";
import { PlanParts } from "@/components/routes/planner/plan-parts";
import { PlanWarnings } from "@/components/routes/planner/plan-warnings";
import { useClockOrDay } from "@/hooks/routes/useClockOrDay";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { ArrivalVerdict } from "../arrival-verdict";
import type { PlaceProps } from "./place-props";

const WARNINGS = [PlanWarnings];

interface Props extends PlaceProps {
  plan: RoutePlan;
}

export function ReachFigures({ place, plan }: Props): ReactElement {
  const { t } = useTranslation("places");
  const format = useFormat();
  const clockOrDay = useClockOrDay();
  const arrival = arrivalAfter(useNow(), plan.durationMin);
  const endsShort = plan.gaps.some(({ waypointIdx }) => waypointIdx > 0);

  return (
    <>
      <Row wrap spread>
        <Figure label={t("reach.time")} value={format.duration(plan.durationMin)} />
        <Figure label={t("reach.distance")} value={format.distance(plan.distanceM)} />
        <Figure label={t("reach.arrival")} value={clockOrDay(arrival)} />
      </Row>
      {place.opening && !endsShort && <ArrivalVerdict reach={judgeArrival(place.opening, arrival)} />}
      <PlanParts parts={WARNINGS} plan={plan} />
    </>
  );
}
