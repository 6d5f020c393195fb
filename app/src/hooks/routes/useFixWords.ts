import type { RouteFix } from "@gratweg/core/contract/planning";
import type { Grade } from "@gratweg/core/routing/grade";
import { useTranslation } from "react-i18next";

/** Says what stands in the way, and labels the tap that lifts it. */
export function useFixWords(limit: Grade): (fix: RouteFix) => { needs: string; action: string } {
  const { t } = useTranslation("planner");
  return (fix) => {
    const limits = (["gradeLimit", "allowFerrata", "allowGlacier"] as const).filter((field) => fix[field]);
    const values = { grade: fix.gradeLimit, limit };
    const actions = [
      fix.profile && t("fix.profile", { profile: t(`profile.${fix.profile}`) }),
      limits.length > 0 && t("fix.allow", { what: limits.map((field) => t(`fix.${field}`, values)).join(" + ") }),
    ];
    return {
      needs: limits.map((field) => t(`needs.${field}`, values)).join(" "),
      action: actions.filter(Boolean).join(" · "),
    };
  };
}
