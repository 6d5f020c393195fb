import { Refusal } from "@gratweg/core/contract/refusal";
import { focusManager, QueryClient } from "@tanstack/react-query";
import { BUSY_PAUSE_MS, FRESH_MS } from "@/constants/timing";

const BUSY_RETRIES = 2;

/** Not in the background, where React Query would hold the call until the app is opened. */
function retriesWhenBusy(failures: number, error: Error): boolean {
  return error instanceof Refusal && error.code === "busy" && failures < BUSY_RETRIES && focusManager.isFocused();
}

export function createAnswerCache(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Without a connection a call fails at once and says so, where React Query would wait in silence.
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        retry: retriesWhenBusy,
        // Spread, so that those who were refused together do not come back together.
        retryDelay: () => BUSY_PAUSE_MS * (1 + Math.random()),
        staleTime: FRESH_MS,
      },
      mutations: { networkMode: "always" },
    },
  });
}
