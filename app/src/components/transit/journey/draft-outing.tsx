import type { Direction } from "@gratweg/core/contract/journeys";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/screen";
import { EmptyNotice } from "@/components/status/empty-notice";
import { QueryState } from "@/components/status/query-state";
import { useCurrentPlan } from "@/hooks/routes/useCurrentPlan";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { withOptions } from "@/utils/routes/draft";
import { RouteOuting, type JourneyChoice } from "./route-outing";

interface Props {
  opensWith?: Direction;
  Chooser?: typeof RouteOuting;
}

export function DraftOuting({ opensWith, Chooser = RouteOuting }: Props): ReactElement {
  const { t } = useTranslation(["transit", "tours"]);
  const navigation = useNavigation();
  const { plan, isPending, error, retry } = useCurrentPlan();
  const { change } = useDraftEdits();
  const choose = ({ journeys, startAt }: JourneyChoice): void =>
    change((draft) => withOptions({ ...draft, journeys }, { startAt }));

  if (plan) return <Chooser plan={plan} opensWith={opensWith} onChoose={choose} />;
  const openMap = {
    label: t("tours:toMap"),
    onPress: () => navigation.navigate("Tabs", { screen: "Map" }, { pop: true }),
  };
  return (
    <Screen title={t("journey.title")}>
      <QueryState query={{ data: isPending || error ? undefined : null, error, isFetching: isPending, refetch: retry }}>
        {() => (
          <EmptyNotice
            icon="map-marker-path"
            title={t("journey.noRoute")}
            message={t("journey.planFirst")}
            action={openMap}
          />
        )}
      </QueryState>
    </Screen>
  );
}
