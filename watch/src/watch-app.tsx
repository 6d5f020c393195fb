import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { Provider as StoreProvider } from "jotai";
import type { ReactElement } from "react";
import { ThemeProvider } from "react-native-paper";
import { FONT_FILES } from "@/assets/fonts";
import { queryClientAtom } from "@/atoms/services-atom";
import { CrashBoundary } from "@/components/status/crash-boundary";
import { useStartup } from "@/hooks/useStartup";
import type { Services } from "@/services/services";
import { WATCH_TASKS } from "./atoms/watch-tasks";
import { CrashPage } from "./kit/crash-page";
import { Dial } from "./kit/dial";
import { WATCH_THEME } from "./kit/look";
import { Toast } from "./kit/toast";
import { Screens } from "./screens/screens";

export function WatchApp({ services }: { services: Services }): ReactElement {
  const [fontsLoaded, fontFault] = useFonts(FONT_FILES);
  const { store, status, restart } = useStartup(services, WATCH_TASKS);
  const hasType = fontsLoaded || fontFault !== null;
  return (
    <StoreProvider store={store}>
      <QueryClientProvider client={store.get(queryClientAtom)}>
        <ThemeProvider theme={WATCH_THEME}>
          <Dial>
            {status === "failed" && <CrashPage onRetry={restart} />}
            {status === "ready" && hasType && (
              <CrashBoundary fallback={CrashPage}>
                <Screens />
                <Toast />
              </CrashBoundary>
            )}
          </Dial>
        </ThemeProvider>
      </QueryClientProvider>
    </StoreProvider>
  );
}
