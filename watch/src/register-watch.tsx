import "@/i18n/intl";
import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { openTourSession } from "@/services/guidance/open-session";
import type { Services } from "@/services/services";
import { WatchApp } from "./watch-app";

export function registerWatch(services: Services): void {
  openTourSession(services);
  registerRootComponent(function Root(): ReactElement {
    return <WatchApp services={services} />;
  });
}
