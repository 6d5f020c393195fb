import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/display/list-row";
import { useIsConnected } from "@/hooks/offline/useIsConnected";
import { useRouteChanges } from "@/hooks/saved-routes/useRouteChanges";
import { useIsPublicOnServer } from "@/hooks/saved-routes/useSavedRoutes";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";
import { NO_TOKEN_YET } from "@/utils/saved-routes/route-changes";
import { shareLink } from "@/utils/saved-routes/share-link";
import type { RouteProps } from "../route-props";

export function LinkRow({ route }: RouteProps): ReactElement {
  const { t } = useTranslation("routes");
  const { api, sharing } = useServices();
  const { label } = useRouteChanges();
  const snackbar = useSnackbar();
  const isOnline = useIsConnected();
  const works = useIsPublicOnServer(route.id);
  const hasToken = route.shareToken !== NO_TOKEN_YET;
  const isPrivate = route.visibility === "private";

  function hint(): string {
    if (!hasToken) return t("link.notSynced");
    if (isPrivate) return t(isOnline ? "link.makesPublic" : "link.makesPublicLater");
    return t(works ? "link.hint" : "link.worksLater");
  }

  async function share(): Promise<void> {
    // Not awaited: a browser allows the clipboard only straight after a tap.
    if (isPrivate) void label(route, { visibility: "public" });
    const outcome = await sharing.shareLink({ url: shareLink(api.baseUrl, route.shareToken), title: route.name });
    if (outcome === "copied") snackbar.show(t("link.copied"));
  }

  return (
    <ListRow
      icon="link-variant"
      title={t("link.title")}
      subtitle={hint()}
      chevron={false}
      onPress={hasToken ? () => void share().catch(snackbar.showError) : undefined}
    />
  );
}
