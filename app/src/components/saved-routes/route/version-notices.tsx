import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/status/notice";
import { OfflineLabel } from "@/components/status/offline-label";
import { useTimeline } from "@/hooks/routes/useTimeline";
import { useOwnTiming } from "@/hooks/saved-routes/useOwnTiming";
import { useRouteRefresh, useSavedRoutes } from "@/hooks/saved-routes/useSavedRoutes";
import { useTourFacts } from "@/hooks/tour-check/useTourFacts";
import type { RouteProps } from "../route-props";

/** Says how this route stands to what the user's other devices hold. */
export function VersionNotices({ route }: RouteProps): ReactElement {
  const { t } = useTranslation("routes");
  const navigation = useNavigation();
  const refresh = useRouteRefresh();
  const plan = useOwnTiming(route);
  const checkHasOwnLabel = useTourFacts(plan, useTimeline(plan)).query.dataUpdatedAt > 0;
  const routes = useSavedRoutes();
  const other = routes.find(({ id }) => id === route.conflictOf);
  const isOutdated = routes.some(
    ({ id, contentVersion }) => id === route.id && contentVersion !== route.contentVersion,
  );

  return (
    <>
      {!checkHasOwnLabel && <OfflineLabel query={refresh} />}
      {isOutdated && <Notice tone="caution" message={t("outdated")} />}
      {other && (
        <Notice
          icon="call-split"
          message={t("conflict.message")}
          action={{
            label: t("conflict.openOther"),
            onPress: () => navigation.navigate("SavedRoute", { id: other.id }),
          }}
        />
      )}
    </>
  );
}
