import { lengthOf } from "@gratweg/core/routing/plan/extent";
import { hasUnknownWays } from "@gratweg/core/saved-routes/unknown-ways";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { Notice } from "@/components/status/notice";
import { useFormat } from "@/hooks/useFormat";

/** Says how much is known of a line that did not come from the router. */
export function DrawnLineNotice({ plan }: Pick<PlanProps, "plan">): ReactElement | null {
  const { t } = useTranslation("routes");
  const format = useFormat();
  if (!hasUnknownWays(plan)) return null;
  if (!plan.stretches.some(({ matched }) => matched)) {
    return <Notice tone="caution" title={t("unknownWays.title")} message={t("unknownWays.message")} />;
  }

  const offWaysM = lengthOf(plan.stretches.filter(({ wayType }) => wayType === "unknown"));
  const offWays = offWaysM > 0 ? `${t("matchedWays.offWays", { length: format.distance(offWaysM) })} ` : "";
  return <Notice tone="caution" title={t("matchedWays.title")} message={offWays + t("matchedWays.message")} />;
}
