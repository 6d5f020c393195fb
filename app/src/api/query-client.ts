import { QueryClient } from "@tanstack/react-query";
import { FRESH_MS } from "@/constants/timing";

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Without a connection a call fails at once and says so, where React Query would wait in silence.
      queries: { networkMode: "always", refetchOnReconnect: true, retry: false, staleTime: FRESH_MS },
      mutations: { networkMode: "always" },
    },
  });
}
