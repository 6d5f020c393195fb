import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/status/notice";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { useFixWords } from "@/hooks/routes/useFixWords";
import { useFormat } from "@/hooks/useFormat";
import type { PlanProps } from "./plan-props";

/** Explains the longest detour that the user's limits cause. */
export function ShortcutOffer({ plan }: PlanProps): ReactElement | null {
  const { t } = useTranslation("planner");
  const format = useFormat();
  const wordsOf = useFixWords(plan.options.gradeLimit);
  const { applyFix } = useDraftEdits();
  const [best] = [...plan.shortcuts].sort((a, b) => b.savedM - a.savedM);
  if (!best) return null;

  const { needs, action } = wordsOf(best.fix);
  return (
    <Notice
      icon="call-split"
      title={t("shortcut", { length: format.distance(best.savedM) })}
      message={needs}
      action={{ label: action, onPress: () => applyFix(best.fix) }}
    />
  );
}
