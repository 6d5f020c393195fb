import { arrivalAfter } from "@gratweg/core/places/reach-in-time";
import { hutChoices } from "@gratweg/core/stages/other-huts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/dialog/dialog";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { PlaceRow } from "@/components/places/place-row";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { useTourHuts } from "@/hooks/stages/useTourHuts";
import { useFormat } from "@/hooks/useFormat";
import { NightStatus } from "./night-status";

interface Props extends PlanProps {
  dayIndex: number;
  onDismiss: () => void;
}

export function HutDialog({ plan, timeline, dayIndex, onDismiss }: Props): ReactElement {
  const { t } = useTranslation("tours");
  const format = useFormat();
  const { query, spendNightsAt } = useTourHuts();
  const { startAt } = timeline.days[dayIndex]!;
  const dayTakes = (number: number, minutes: number): string =>
    `${t("stages.day", { number })}: ${format.duration(minutes)}`;

  return (
    <Dialog title={t("stages.hutFor", { number: dayIndex + 1 })} onDismiss={onDismiss}>
      <QueryState query={query} compact skeleton={<SkeletonRows count={3} />}>
        {(tour) => {
          const others = hutChoices(tour, plan.waypoints, dayIndex).filter(({ isCurrent }) => !isCurrent);
          if (others.length === 0) return <Text muted>{t("stages.noOtherHut")}</Text>;
          return (
            <Card rows>
              {others.map(({ hut: { place }, dayMin, nextDayMin, nights }, index) => (
                <PlaceRow
                  key={index}
                  place={place}
                  subtitle={`${dayTakes(dayIndex + 1, dayMin)}\n${dayTakes(dayIndex + 2, nextDayMin)}`}
                  onPress={() => {
                    spendNightsAt(nights);
                    onDismiss();
                  }}
                >
                  <NightStatus
                    place={place}
                    day={startAt}
                    arrival={arrivalAfter(startAt, dayMin + plan.options.breaksMin)}
                  />
                </PlaceRow>
              ))}
            </Card>
          );
        }}
      </QueryState>
    </Dialog>
  );
}
