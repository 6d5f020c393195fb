import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { SheetSection } from "@/components/routes/planner/sheet-section";
import { StageList } from "./stage-list";

/** The days of a saved or shared tour. */
export function StagesSection({ plan, timeline }: PlanProps): ReactElement | null {
  const { t } = useTranslation("tours");
  const count = plan.stages.length;
  if (count === 0) return null;
  return (
    <SheetSection startsOpen icon="bed-outline" title={t("stages.title")} summary={t("stages.days", { total: count })}>
      <StageList plan={plan} timeline={timeline} />
    </SheetSection>
  );
}
