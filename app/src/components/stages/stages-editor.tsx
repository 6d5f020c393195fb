import type { RoutePlan } from "@gratweg/core/contract/planning";
import { withoutNights } from "@gratweg/core/stages/nights";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/buttons/button";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { PlanWarnings } from "@/components/routes/planner/plan-warnings";
import { Loading } from "@/components/status/loading";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { useTimeline } from "@/hooks/routes/useTimeline";
import { HutDialog } from "./hut-dialog";
import { SplitForm } from "./split-form";
import { StageList } from "./stage-list";
import { TourOverview } from "./tour-overview";

interface Props {
  plan: RoutePlan;
  /** The plan is still that from before the last edit. */
  isPending: boolean;
}

export function StagesEditor({ plan, isPending }: Props): ReactElement {
  const { t } = useTranslation(["tours", "common"]);
  const timeline = useTimeline(plan);
  const { changeWaypoints } = useDraftEdits();
  const [isSplitting, setSplitting] = useState(false);
  const [changedDay, setChangedDay] = useState<number | null>(null);
  const total = plan.stages.length;

  return (
    <>
      <TourOverview plan={plan} />
      {total > 0 && (
        <Row spread>
          <Text variant="titleLarge">{t("stages.days", { total })}</Text>
          <Button
            kind="text"
            label={t(isSplitting ? "common:cancel" : "stages.splitAgain")}
            onPress={() => setSplitting(!isSplitting)}
          />
        </Row>
      )}
      {total === 0 || isSplitting ? (
        <SplitForm plan={plan} onSplit={() => setSplitting(false)} />
      ) : (
        !isPending && (
          <>
            <PlanWarnings plan={plan} timeline={timeline} />
            <StageList plan={plan} timeline={timeline} onChangeHut={setChangedDay} />
          </>
        )
      )}
      {isPending && <Loading />}
      {total > 0 && isSplitting && (
        <Button kind="text" label={t("stages.join")} onPress={() => changeWaypoints(withoutNights)} />
      )}
      {changedDay !== null && (
        <HutDialog plan={plan} timeline={timeline} dayIndex={changedDay} onDismiss={() => setChangedDay(null)} />
      )}
    </>
  );
}
