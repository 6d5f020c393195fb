import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SignInGate } from "@/components/account/sign-in-gate";
import { Button } from "@/components/buttons/button";
import { Screen } from "@/components/layout/screen";
import { useSession } from "@/hooks/account/useSession";
import { useOpenGpx } from "@/hooks/saved-routes/useOpenGpx";
import { useSavedRoutes } from "@/hooks/saved-routes/useSavedRoutes";
import { NoRoutes } from "./no-routes";
import { RouteList } from "./route-list";

export function SavedRoutesScreen(): ReactElement {
  const { t } = useTranslation("routes");
  const session = useSession();
  const routes = useSavedRoutes();
  const { open, isBusy } = useOpenGpx();
  const openGpx = <Button kind="text" icon="file-import-outline" label={t("gpx.open")} busy={isBusy} onPress={open} />;

  return (
    <Screen title={t("list.title")} scroll={routes.length === 0} actions={session && openGpx}>
      <SignInGate icon="bookmark-outline" reason={t("signIn.list")}>
        {routes.length === 0 ? <NoRoutes /> : <RouteList routes={routes} />}
      </SignInGate>
    </Screen>
  );
}
