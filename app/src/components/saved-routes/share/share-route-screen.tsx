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
  return (
    <WithSavedRoute id={params.id}>
      {(route) => (
        <Screen title={t("share.title")}>
          <PictureCard key={`${route.contentVersion} ${route.name}`} route={route} />
          <Card rows>
            <LinkRow route={route} />
            <VisibilitySwitch route={route} />
          </Card>
          <Card rows>{renderEach(SHARE_ROWS, { route })}</Card>
        </Screen>
      )}
    </WithSavedRoute>
  );
}
