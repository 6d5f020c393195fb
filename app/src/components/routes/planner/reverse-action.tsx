import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { PlanAction } from "./plan-action";

export function ReverseAction(): ReactElement {
  const { t } = useTranslation("planner");
  return <PlanAction icon="swap-horizontal" label={t("tools.reverse")} onPress={useDraftEdits().reverse} />;
}
