import type { Route } from "@gratweg/core/contract/saved-routes";
import { isOnFoot } from "@gratweg/core/pace/pace";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/layout/card";
import { renderEach } from "@/components/layout/render-each";
import { Screen } from "@/components/layout/screen";
import { VisibilitySwitch } from "../visibility-switch";
import { WithSavedRoute } from "../with-saved-route";
import { LinkRow } from "./link-row";
import { PictureCard } from "./picture-card";
import { SHARE_ROWS } from "./share-rows";

export function ShareRouteScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation("routes");
  const devicesFor = (route: Route): ReactElement => <Card rows>{renderEach(SHARE_ROWS, { route })}</Card>;
  return (
    <WithSavedRoute id={params.id}>
      {(route) => (
        <Screen title={t("share.title")}>
          {/* A ride is mostly shared with a bike computer. */}
          {!isOnFoot(route.profile) && devicesFor(route)}
          <PictureCard key={`${route.contentVersion} ${route.name}`} route={route} />
          <Card rows>
            <LinkRow route={route} />
            <VisibilitySwitch route={route} />
          </Card>
          {isOnFoot(route.profile) && devicesFor(route)}
        </Screen>
      )}
    </WithSavedRoute>
  );
}
