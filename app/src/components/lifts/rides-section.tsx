import { isOnFoot } from "@gratweg/core/pace/pace";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { SheetSection } from "@/components/routes/planner/sheet-section";
import { useLiftChecks } from "@/hooks/lifts/useLiftChecks";
import { useFormat } from "@/hooks/useFormat";
import { RideRow } from "./ride-row";

interface Props extends PlanProps {
  /** For a route with no ride. Without it, such a route has no section. */
  emptySummary?: string;
  onRemove?: (rideIndex: number) => void;
  children?: ReactNode;
}

export function RidesSection({ plan, timeline, emptySummary, onRemove, children }: Props): ReactElement | null {
  const { t } = useTranslation("tours");
  const format = useFormat();
  const checks = useLiftChecks(plan, timeline);
  if (checks.length === 0 && emptySummary === undefined) return null;

  const time = format.duration(checks.reduce((sum, { stretch }) => sum + stretch.ride.durationMin, 0));
  return (
    <SheetSection
      icon="gondola"
      title={t("lifts.title")}
      summary={checks.length > 0 ? t("lifts.rides", { count: checks.length, time }) : emptySummary}
    >
      {checks.length > 0 && (
        <>
          <Card rows>
            {checks.map((check, index) => (
              <RideRow
                key={index}
                check={check}
                withBike={!isOnFoot(plan.profile)}
                onRemove={onRemove && (() => onRemove(index))}
              />
            ))}
          </Card>
          <Text variant="bodySmall" muted>
            {t("lifts.counting")}
          </Text>
        </>
      )}
      {children}
    </SheetSection>
  );
}
