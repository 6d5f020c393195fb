import type { NoRoute } from "@gratweg/core/contract/planning";
import type { Grade } from "@gratweg/core/routing/grade";
import { MAX_SNAP_M } from "@gratweg/core/routing/plan/snap";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/status/notice";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { useFixWords } from "@/hooks/routes/useFixWords";
import { useWaypointTitle } from "@/hooks/routes/useWaypointTitle";
import { useFormat } from "@/hooks/useFormat";

interface Props {
  noRoute: NoRoute;
  gradeLimit: Grade;
  waypointCount: number;
}

export function NoRouteNotice({ noRoute, gradeLimit, waypointCount }: Props): ReactElement {
  const { t } = useTranslation("planner");
  const format = useFormat();
  const titleOf = useWaypointTitle(waypointCount);
  const wordsOf = useFixWords(gradeLimit);
  const { applyFix, undo } = useDraftEdits();
  const { cause, waypointIdx, legIdx, fix } = noRoute;

  const indexes =
    waypointIdx !== null ? [waypointIdx] : legIdx !== null && waypointCount > 2 ? [legIdx, legIdx + 1] : [];
  const where = indexes.length > 0 && `${indexes.map(titleOf).join(" – ")}:`;
  const needs = fix && wordsOf(fix).needs;
  const why = cause === "limit" && needs ? null : t(`noRoute.${cause}`, { reach: format.distance(MAX_SNAP_M) });

  return (
    <Notice
      tone="danger"
      title={t("noRoute.title")}
      message={[where, why, needs].filter(Boolean).join(" ")}
      action={
        fix ? { label: wordsOf(fix).action, onPress: () => applyFix(fix) } : { label: t("fix.undo"), onPress: undo }
      }
    />
  );
}
