import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyNotice } from "@/components/status/empty-notice";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { useRouteRefresh } from "@/hooks/saved-routes/useSavedRoutes";

/** Says that there are none only once the server has said so. */
export function NoRoutes(): ReactElement {
  const { t } = useTranslation("routes");
  const navigation = useNavigation();
  const plan = (): void => navigation.navigate("Tabs", { screen: "Map" }, { pop: true });
  return (
    <QueryState query={useRouteRefresh()} skeleton={<SkeletonRows />}>
      {() => (
        <EmptyNotice
          icon="bookmark-outline"
          title={t("list.empty")}
          message={t("list.emptyHint")}
          action={{ label: t("list.plan"), onPress: plan }}
        />
      )}
    </QueryState>
  );
}
