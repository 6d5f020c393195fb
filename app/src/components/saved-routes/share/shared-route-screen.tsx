import { Refusal } from "@gratweg/core/contract/refusal";
import { getSharedRoute } from "@gratweg/core/contract/saved-routes";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";
import { Button } from "@/components/buttons/button";
import { Screen } from "@/components/layout/screen";
import { EmptyNotice } from "@/components/status/empty-notice";
import { QueryState } from "@/components/status/query-state";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { APP_ORIGIN, shareLink } from "@/utils/saved-routes/share-link";
import { RouteView } from "../route/route-view";
import { SharedRouteFooter } from "./shared-route-footer";

/** Where a share link leads. It needs no account. */
export function SharedRouteScreen({ route: { params } }: StaticScreenProps<{ token: string }>): ReactElement {
  const { t } = useTranslation("routes");
  const { token } = params;
  const query = useApiQuery(getSharedRoute, { token });

  if (query.error instanceof Refusal && query.error.status === 404) {
    return (
      <Screen title={t("shared.title")}>
        <EmptyNotice icon="link-variant-off" title={t("shared.dead")} message={t("shared.deadHint")} />
      </Screen>
    );
  }

  const openInApp = (
    <Button
      kind="text"
      label={t("shared.openInApp")}
      onPress={() => void Linking.openURL(shareLink(APP_ORIGIN, token))}
    />
  );
  return (
    <Screen
      title={t("shared.title")}
      scroll={false}
      actions={Platform.OS === "web" && openInApp}
      footer={query.data && <SharedRouteFooter route={query.data} />}
    >
      <QueryState query={query}>{(route) => <RouteView key={token} route={route} />}</QueryState>
    </Screen>
  );
}
