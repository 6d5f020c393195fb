import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { isLoop } from "@/utils/routes/waypoints";
import { PlanAction } from "./plan-action";
import type { PlanProps } from "./plan-props";

export function ReturnAction({ plan }: PlanProps): ReactElement {
  const { t } = useTranslation("planner");
  const { returnToStart } = useDraftEdits();
  return (
    <PlanAction
      icon="arrow-u-left-top"
      label={t("tools.return")}
      disabled={isLoop(plan.waypoints)}
      onPress={returnToStart}
    />
  );
}
