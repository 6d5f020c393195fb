import "@/i18n/intl";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { App } from "@/app";
import type { Services } from "@/services/services";
import { openTourSession } from "@/services/guidance/open-session";
import { reviveSpeech } from "@/services/guidance/speech";
import { openWidget } from "@/services/widget/widget-keeper";

/** What every entry point calls, with the outside world that it has built. */
export function registerApp(services: Services): void {
  openTourSession(services);
  openWidget(services);
  void preventAutoHideAsync();
  registerRootComponent(function Root(): ReactElement {
    useEffect(() => reviveSpeech(), []);
    return <App services={services} />;
  });
}
