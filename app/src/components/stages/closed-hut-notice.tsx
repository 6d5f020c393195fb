import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { Notice } from "@/components/status/notice";
import { useNights } from "@/hooks/stages/useNights";

export function ClosedHutNotice({ plan, timeline }: PlanProps): ReactElement | null {
  const { t } = useTranslation("tours");
  const lines = useNights(plan, timeline).flatMap(({ name, closure }, index) =>
    closure ? t("stages.closedNight", { name, number: index + 1 }) : [],
  );
  return lines.length > 0 ? <Notice tone="danger" icon="bed-empty" message={lines.join("\n")} /> : null;
}
