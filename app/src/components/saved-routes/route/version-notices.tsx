import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/status/notice";
import { useRouteRefresh, useSavedRoutes } from "@/hooks/saved-routes/useSavedRoutes";
import type { RouteProps } from "../route-props";

/** Says how this route stands to what the user's other devices hold. */
export function VersionNotices({ route }: RouteProps): ReactElement {
  const { t } = useTranslation("routes");
  const navigation = useNavigation();
  useRouteRefresh();
  const routes = useSavedRoutes();
  const other = routes.find(({ id }) => id === route.conflictOf);
  const isOutdated = routes.some(
    ({ id, contentVersion }) => id === route.id && contentVersion !== route.contentVersion,
  );

  return (
    <>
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
