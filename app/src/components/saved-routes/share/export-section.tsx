import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/layout/card";
import { renderEach } from "@/components/layout/render-each";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { SheetSection } from "@/components/routes/planner/sheet-section";
import { SendPlanToWatchRow } from "@/components/watch/send-plan-row";
import { useCurrentPlan } from "@/hooks/routes/useCurrentPlan";
import { useEditedRoute } from "@/hooks/saved-routes/useEditedRoute";
import { useSuggestedName } from "@/hooks/saved-routes/useSuggestedName";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { FILE_ROWS } from "./share-rows";

/** Files are written on the device, so they need neither an account nor a saved route. */
export function ExportSection({ plan }: PlanProps): ReactElement {
  const { t } = useTranslation("routes");
  const { isPending } = useCurrentPlan();
  return (
    <SheetSection icon="export-variant" title={t("export.title")} summary={t("export.summary")}>
      {isPending ? <SkeletonRows /> : <ExportRows plan={plan} />}
    </SheetSection>
  );
}

function ExportRows({ plan }: { plan: RoutePlan }): ReactElement {
  const { edited, isSaved } = useEditedRoute(plan);
  const suggestedName = useSuggestedName(plan);
  // The saved route has its junctions on the device.
  const route = edited && isSaved ? edited : { ...plan, name: edited?.name ?? suggestedName };
  return (
    <Card rows>
      <SendPlanToWatchRow plan={plan} />
      {renderEach(FILE_ROWS, { route })}
    </Card>
  );
}
