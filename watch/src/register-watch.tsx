import "@/i18n/intl";
import { registerRootComponent } from "expo";
import { useEffect, type ReactElement } from "react";
import { openTourSession } from "@/services/guidance/open-session";
import { speakWithoutScreen } from "@/services/guidance/speech";
import type { Services } from "@/services/services";
import { WatchApp } from "./watch-app";

export function registerWatch(services: Services): void {
  openTourSession(services);
  registerRootComponent(function Root(): ReactElement {
    useEffect(() => speakWithoutScreen, []);
    return <WatchApp services={services} />;
  });
}
