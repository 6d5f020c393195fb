import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/layout/row";
import { Screen } from "@/components/layout/screen";
import { NoRouteNotice } from "@/components/routes/planner/no-route-notice";
import { PlanParts } from "@/components/routes/planner/plan-parts";
import { SaveAction } from "@/components/saved-routes/save/save-action";
import { EmptyNotice } from "@/components/status/empty-notice";
import { QueryState } from "@/components/status/query-state";
import { useCurrentPlan } from "@/hooks/routes/useCurrentPlan";
import { StagesEditor } from "./stages-editor";

const ACTIONS = [SaveAction];

export function StagesScreen(): ReactElement {
  const { t } = useTranslation("tours");
  const navigation = useNavigation();
  const { draft, plan, gradeLimit, isPending, noRoute, error, retry } = useCurrentPlan();
  const openMap = { label: t("toMap"), onPress: () => navigation.navigate("Tabs", { screen: "Map" }, { pop: true }) };
  const footer = plan && plan.stages.length > 0 && (
    <Row>
      <PlanParts parts={ACTIONS} plan={plan} />
    </Row>
  );

  return (
    <Screen title={t("stages.title")} footer={footer}>
      {draft.waypoints.length < 2 ? (
        <EmptyNotice icon="bed-outline" title={t("stages.noTour")} message={t("stages.noTourHint")} action={openMap} />
      ) : noRoute ? (
        <NoRouteNotice noRoute={noRoute} gradeLimit={gradeLimit} waypointCount={draft.waypoints.length} />
      ) : (
        <QueryState query={{ data: plan ?? undefined, error, isFetching: isPending, refetch: retry }}>
          {(tour) => <StagesEditor plan={tour} isPending={isPending} />}
        </QueryState>
      )}
    </Screen>
  );
}
