import { dayPlans } from "@gratweg/core/stages/day-plan";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { OfflineLabel } from "@/components/status/offline-label";
import { usePlacesAlong } from "@/hooks/places/usePlacesAlong";
import { useNights } from "@/hooks/stages/useNights";
import { StageCard } from "./stage-card";

interface Props extends PlanProps {
  onChangeHut?: (dayIndex: number) => void;
}

export function StageList({ plan, timeline, onChangeHut }: Props): ReactElement {
  const { t } = useTranslation("places");
  const days = useMemo(() => dayPlans(plan, timeline), [plan, timeline]);
  const nights = useNights(plan, timeline);
  return (
    <>
      <OfflineLabel query={usePlacesAlong(plan)} />
      {days.map((day, dayIndex) => (
        <StageCard
          key={dayIndex}
          dayIndex={dayIndex}
          day={day}
          night={nights[dayIndex]}
          onChangeHut={onChangeHut && (() => onChangeHut(dayIndex))}
        />
      ))}
      <Text variant="bodySmall" muted>
        {t("opening.noBed")}
      </Text>
    </>
  );
}
