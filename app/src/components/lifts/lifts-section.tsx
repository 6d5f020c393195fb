import { MAX_WAYPOINTS } from "@gratweg/core/contract/planning";
import { withoutRide, withRide } from "@gratweg/core/lifts/add-ride";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { useLiftsNear } from "@/hooks/lifts/useLiftsNear";
import { useCurrentPlan } from "@/hooks/routes/useCurrentPlan";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { LiftOffer } from "./lift-offer";
import { RidesSection } from "./rides-section";

/** The planner's rides, and the lifts that could be added. */
export function LiftsSection({ plan, timeline }: PlanProps): ReactElement {
  const { t } = useTranslation(["tours", "places"]);
  const { changeWaypoints } = useDraftEdits();
  const { isPending } = useCurrentPlan();
  const query = useLiftsNear(plan);
  const count = query.data?.items.length;
  const failure = query.error ? t("places:along.notKnown") : "";

  return (
    <RidesSection
      plan={plan}
      timeline={timeline}
      emptySummary={count === undefined ? failure : count > 0 ? t("lifts.nearby", { total: count }) : t("lifts.none")}
      onRemove={(rideIndex) => !isPending && changeWaypoints((waypoints) => withoutRide(waypoints, rideIndex))}
    >
      <QueryState query={query} compact skeleton={<SkeletonRows count={2} />}>
        {({ items }) =>
          items.length === 0 ? (
            <Text muted>{t("lifts.noneHint")}</Text>
          ) : (
            <Section title={t("lifts.near")}>
              <Card rows>
                {items.map((lift) => (
                  <LiftOffer
                    key={lift.id}
                    lift={lift}
                    disabled={isPending || plan.waypoints.length + 2 > MAX_WAYPOINTS}
                    onRide={(from) => changeWaypoints((waypoints) => withRide(waypoints, plan, lift, from))}
                  />
                ))}
              </Card>
            </Section>
          )
        }
      </QueryState>
    </RidesSection>
  );
}
