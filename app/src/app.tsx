import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import { FONT_FILES } from "@/assets/fonts";
import { Providers } from "@/components/layout/providers";
import { CrashBoundary } from "@/components/status/crash-boundary";
import { CrashView } from "@/components/status/crash-view";
import { useStartup } from "@/hooks/useStartup";
import { Navigation } from "@/navigation/navigation";
import type { Services } from "@/services/services";

interface Props {
  services: Services;
}

export function App({ services }: Props): ReactElement | null {
  const [fontsLoaded, fontFault] = useFonts(FONT_FILES);
  const { store, status, restart } = useStartup(services);
  const settled = status !== "starting" && (fontsLoaded || fontFault !== null);

  useEffect(() => {
    if (settled) hideSplash();
  }, [settled]);

  if (!settled) return null;
  return (
    <Providers store={store}>
      <CrashBoundary>{status === "ready" ? <Navigation /> : <CrashView onRetry={restart} />}</CrashBoundary>
    </Providers>
  );
}
