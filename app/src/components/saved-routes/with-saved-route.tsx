import type { Route } from "@gratweg/core/contract/saved-routes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SignInGate } from "@/components/account/sign-in-gate";
import { Screen } from "@/components/layout/screen";
import { EmptyNotice } from "@/components/status/empty-notice";
import { Loading } from "@/components/status/loading";
import { QueryState } from "@/components/status/query-state";
import { useSavedRoute } from "@/hooks/saved-routes/useSavedRoute";
import { useRouteRefresh } from "@/hooks/saved-routes/useSavedRoutes";

interface Props {
  id: string;
  children: (route: Route) => ReactElement;
}

/** A screen about one saved route, or one that says why the route is not there. */
export function WithSavedRoute({ id, children }: Props): ReactElement {
  const { t } = useTranslation("routes");
  const query = useSavedRoute(id);
  const { isFetching } = useRouteRefresh();
  if (query.data) return children(query.data);

  const missing = (
    <EmptyNotice icon="map-marker-question-outline" title={t("missing.title")} message={t("missing.message")} />
  );
  return (
    <Screen title={t("route")}>
      <SignInGate icon="bookmark-outline" reason={t("signIn.list")}>
        {query.summary && <QueryState query={query}>{children}</QueryState>}
        {!query.summary && (isFetching ? <Loading /> : missing)}
      </SignInGate>
    </Screen>
  );
}
