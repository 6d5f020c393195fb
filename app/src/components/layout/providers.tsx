import { QueryClientProvider } from "@tanstack/react-query";
import { Provider as StoreProvider } from "jotai";
import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { queryClientAtom } from "@/atoms/services-atom";
import type { Store } from "@/atoms/store";
import { ThemeProvider } from "./theme-provider";

interface Props {
  store: Store;
  children: ReactNode;
}

export function Providers({ store, children }: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreProvider store={store}>
          <QueryClientProvider client={store.get(queryClientAtom)}>
            <ThemeProvider>{children}</ThemeProvider>
          </QueryClientProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
