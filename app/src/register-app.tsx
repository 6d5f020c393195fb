import "@/i18n/intl";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";
import { App } from "@/app";
import type { Services } from "@/services/services";
import { openTourSession } from "@/services/guidance/open-session";

/** What every entry point calls, with the outside world that it has built. */
export function registerApp(services: Services): void {
  openTourSession(services);
  void preventAutoHideAsync();
  registerRootComponent(function Root(): ReactElement {
    return <App services={services} />;
  });
}
