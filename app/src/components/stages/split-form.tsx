import type { RoutePlan } from "@gratweg/core/contract/planning";
import { HOURS_PER_DAY, TOUR_DAYS } from "@gratweg/core/contract/stages";
import { chooseNights, daysWished } from "@gratweg/core/stages/split";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/buttons/button";
import { Text } from "@/components/display/text";
import { MomentField } from "@/components/form/moment-field";
import { SegmentedChoice } from "@/components/form/segmented-choice";
import { Stepper } from "@/components/form/stepper";
import { Card } from "@/components/layout/card";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { useTourHuts } from "@/hooks/stages/useTourHuts";
import { useFormat } from "@/hooks/useFormat";
import { NoHutFits } from "./no-hut-fits";

const USUAL_HOURS_PER_DAY = 7;

interface Props {
  plan: RoutePlan;
  onSplit: () => void;
}

export function SplitForm({ plan, onSplit }: Props): ReactElement {
  const { t } = useTranslation(["tours", "places"]);
  const format = useFormat();
  const { setOptions } = useDraftEdits();
  const { query, startAt, spendNightsAt } = useTourHuts();
  const [byDays, setByDays] = useState(true);
  const [hoursPerDay, setHoursPerDay] = useState(USUAL_HOURS_PER_DAY);
  const [days, setDays] = useState(plan.stages.length || daysWished(plan, { hoursPerDay }));
  const wish = byDays ? { days } : { hoursPerDay };

  return (
    <>
      <Card>
        <SegmentedChoice
          label={t("stages.splitBy")}
          choices={[
            { value: true, label: t("stages.byDays") },
            { value: false, label: t("stages.byHours") },
          ]}
          value={byDays}
          onChange={setByDays}
        />
        {byDays ? (
          <Stepper
            {...TOUR_DAYS}
            label={t("stages.byDays")}
            value={days}
            format={(total) => t("stages.days", { total })}
            onChange={setDays}
          />
        ) : (
          <Stepper
            {...HOURS_PER_DAY}
            label={t("stages.byHours")}
            value={hoursPerDay}
            step={0.5}
            format={(hours) => t("stages.upTo", { time: format.duration(hours * 60) })}
            onChange={setHoursPerDay}
          />
        )}
        <MomentField
          label={t("stages.start")}
          mode="datetime"
          value={startAt}
          onChange={(time) => setOptions({ startAt: time.toISOString() })}
        />
      </Card>
      <QueryState query={query} compact skeleton={<SkeletonRows count={1} />}>
        {(tour) => {
          const nights = chooseNights(tour, wish, startAt);
          if (!nights) return <NoHutFits tour={tour} wish={wish} startAt={startAt} />;
          const split = (): void => {
            spendNightsAt(nights);
            onSplit();
          };
          const huts = nights.map(({ place }) => place.name || t("places:kinds.hut")).join(", ");
          return (
            <>
              <Text muted>{t("stages.nightsAt", { count: nights.length, huts })}</Text>
              <Button icon="bed-outline" label={t("stages.split", { total: nights.length + 1 })} onPress={split} />
            </>
          );
        }}
      </QueryState>
    </>
  );
}
