import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EscapeBadge } from "@/components/escape/escape-badge";
import { GuideBadge } from "@/components/guidance/start/guide-badge";
import { Screen } from "@/components/layout/screen";
import { RouteBadges } from "../route-badges";
import { WithSavedRoute } from "../with-saved-route";
import { ManageRows } from "./manage-rows";
import { OfflineBadge } from "./offline-badge";
import { RouteFooter } from "./route-footer";
import { RouteView } from "./route-view";
import { VersionNotices } from "./version-notices";

export function SavedRouteScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation("routes");
  return (
    <WithSavedRoute key={params.id} id={params.id}>
      {(route) => (
        <Screen title={t("route")} scroll={false} footer={<RouteFooter route={route} />}>
          <RouteView
            route={route}
            notices={<VersionNotices route={route} />}
            badges={
              <>
                <OfflineBadge route={route} />
                <GuideBadge route={route} />
                <EscapeBadge route={route} />
                <RouteBadges route={route} />
              </>
            }
          >
            <ManageRows route={route} />
          </RouteView>
        </Screen>
      )}
    </WithSavedRoute>
  );
}
